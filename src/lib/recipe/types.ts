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

/** How short and how long a rest may run without harming the loaf. */
export interface Leeway {
  shortestMin: number;
  longestMin: number;
}

export interface Step extends Partial<Leeway> {
  title: string;
  durationMin: number;
  type: StepType;
  note: string;
}

/** All that a baker writes down. A bake keeps its own copy, so later edits don't reach it. */
export interface RecipeContent {
  name: string;
  notes: string;
  starterHydration: number;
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
