export const INGREDIENT_KINDS = ['flour', 'water', 'starter', 'salt', 'other'] as const;
export type IngredientKind = (typeof INGREDIENT_KINDS)[number];

export interface Ingredient {
  name: string;
  grams: number;
  kind: IngredientKind;
}

/** An active step needs the baker's hands; a rest needs only time. */
export const STEP_TYPES = ['active', 'rest'] as const;
export type StepType = (typeof STEP_TYPES)[number];

/** A rise on the counter goes faster in a warm kitchen. A rest in the fridge doesn't. */
export const REST_PLACES = ['counter', 'fridge'] as const;
export type RestPlace = (typeof REST_PLACES)[number];

/** How short and how long a rest may run without harming the loaf. */
export interface Leeway {
  shortestMin: number;
  longestMin: number;
}

export interface Step extends Partial<Leeway> {
  title: string;
  durationMin: number;
  type: StepType;
  place?: RestPlace;
  /** Only in a bake's snapshot: the length that the step had before the plan was fitted. */
  unfittedMin?: number;
  note: string;
}

/** All that a baker writes down. A bake keeps its own copy, so later edits don't reach it. */
export interface RecipeContent {
  name: string;
  notes: string;
  starterHydration: number;
  loaves: number;
  /** The dough temperature that the times are written for. */
  writtenForC: number;
  ingredients: Ingredient[];
  steps: Step[];
}

export interface Recipe extends RecipeContent {
  id: string;
  createdAt: number;
  updatedAt: number;
}

export interface RecipeSummary {
  id: string;
  name: string;
  totalMin: number;
  hydration: number | null;
  lastBakedAt: number | null;
}
