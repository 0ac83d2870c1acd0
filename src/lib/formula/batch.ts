import { roundTo } from '../numbers';
import { doughTotals } from './hydration';
import { doughWeight } from './percentages';
import { isWithin, LIMITS } from '../recipe/limits';
import type { RecipeContent } from '../recipe/types';

/** How much of a recipe to make. Every weight is multiplied by `factor`; no time is. */
export interface Batch {
  loaves: number;
  factor: number;
}

export const BATCH_MEASURES = ['eachLoaf', 'totalFlour'] as const;
export type BatchMeasure = (typeof BATCH_MEASURES)[number];

export function asWritten({ loaves }: RecipeContent): Batch {
  return { loaves, factor: 1 };
}

/** More or fewer loaves of the same size. */
export function withLoaves(batch: Batch, loaves: number): Batch {
  return { loaves, factor: roundTo((batch.factor * loaves) / batch.loaves, 12) };
}

export function measureOf(
  recipe: RecipeContent,
  { loaves, factor }: Batch,
  measure: BatchMeasure,
): number {
  if (measure === 'eachLoaf') return (doughWeight(recipe.ingredients) * factor) / loaves;
  return doughTotals(recipe.ingredients, recipe.starterHydration).flour * factor;
}

/** The same number of loaves, resized so that the measure comes to `grams`. */
export function withMeasure(
  recipe: RecipeContent,
  { loaves }: Batch,
  measure: BatchMeasure,
  grams: number,
): Batch {
  return { loaves, factor: grams / measureOf(recipe, { loaves, factor: 1 }, measure) };
}

/** A batch is a multiple of what is written, so it means something else once that has changed. */
export function makesTheSame(a: RecipeContent, b: RecipeContent): boolean {
  return a.loaves === b.loaves && doughWeight(a.ingredients) === doughWeight(b.ingredients);
}

export function isScaled({ factor }: Batch): boolean {
  return roundTo(factor, 6) !== 1;
}

export function isMakeable({ ingredients }: RecipeContent, { factor }: Batch): boolean {
  return factor > 0 && ingredients.every(({ grams }) => isWithin(grams * factor, LIMITS.grams));
}

/** To what a kitchen scale can weigh: small weights keep their decimals. */
export function weighable(grams: number): number {
  if (grams >= 100) return Math.round(grams);
  return roundTo(grams, grams >= 1 ? 1 : 3);
}

export function scaled(recipe: RecipeContent, batch: Batch): RecipeContent {
  const ingredients = recipe.ingredients.map((item) => ({
    ...item,
    grams: weighable(item.grams * batch.factor),
  }));
  return {
    ...recipe,
    loaves: batch.loaves,
    ingredients: isScaled(batch) ? ingredients : recipe.ingredients,
  };
}
