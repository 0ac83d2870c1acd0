import { sum } from '../numbers';
import {
  doughTotals,
  gramsOfKind,
  hydrationPercent,
  percentOf,
  starterParts,
  type Weighed,
} from './hydration';

export function doughWeight(ingredients: Weighed[]): number {
  return sum(ingredients.map(({ grams }) => grams));
}

/** Against the flour that is weighed out, as recipes print it. */
export function shareOfFlour(grams: number, ingredients: Weighed[]): number | null {
  return percentOf(grams, gramsOfKind(ingredients, 'flour'));
}

export function hydrationWithoutStarter(ingredients: Weighed[]): number | null {
  return hydrationPercent(
    ingredients.filter(({ kind }) => kind !== 'starter'),
    0,
  );
}

/** Against all the flour in the dough, the starter's included. */
export function overallShares(
  ingredients: Weighed[],
  starterHydration: number,
): Record<'salt' | 'prefermented', number | null> {
  const { flour } = doughTotals(ingredients, starterHydration);
  const starter = starterParts(gramsOfKind(ingredients, 'starter'), starterHydration);
  return {
    salt: percentOf(gramsOfKind(ingredients, 'salt'), flour),
    prefermented: percentOf(starter.flour, flour),
  };
}
