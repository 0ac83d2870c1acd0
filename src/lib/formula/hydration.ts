import { roundTo, sum } from '../numbers';
import type { Ingredient, IngredientKind } from '../recipe/types';

export type Weighed = Pick<Ingredient, 'grams' | 'kind'>;

export interface FlourAndWater {
  flour: number;
  water: number;
}

export function gramsOfKind(ingredients: Weighed[], kind: IngredientKind): number {
  return sum(ingredients.filter((item) => item.kind === kind).map((item) => item.grams));
}

/** A starter is flour and water, in the ratio that its hydration gives. */
export function starterParts(grams: number, starterHydration: number): FlourAndWater {
  const flour = (grams * 100) / (100 + starterHydration);
  return { flour, water: grams - flour };
}

/** All the flour and water in a dough, the starter's included. Salt and "other" are neither. */
export function doughTotals(ingredients: Weighed[], starterHydration: number): FlourAndWater {
  const starter = starterParts(gramsOfKind(ingredients, 'starter'), starterHydration);
  return {
    flour: gramsOfKind(ingredients, 'flour') + starter.flour,
    water: gramsOfKind(ingredients, 'water') + starter.water,
  };
}

/** Water as a share of flour, to one decimal. Null when there is no flour. */
export function hydrationPercent(ingredients: Weighed[], starterHydration: number): number | null {
  const { flour, water } = doughTotals(ingredients, starterHydration);
  return percentOf(water, flour);
}

export function percentOf(grams: number, flour: number): number | null {
  return flour === 0 ? null : roundTo((grams * 100) / flour, 1);
}

const ENRICHED_SHARE_OF_FLOUR = 0.15;

/** Milk, eggs and butter make a dough wetter than its hydration says. */
export function isEnriched(ingredients: Weighed[], starterHydration: number): boolean {
  const { flour } = doughTotals(ingredients, starterHydration);
  return flour > 0 && gramsOfKind(ingredients, 'other') / flour >= ENRICHED_SHARE_OF_FLOUR;
}
