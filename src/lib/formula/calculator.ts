import { doughTotals, type Weighed } from './hydration';

/** A dough in four figures, as the calculator sees it. */
export interface Amounts {
  flour: number;
  water: number;
  starter: number;
  starterHydration: number;
}

export const AMOUNT_KINDS = ['flour', 'water', 'starter'] as const;

export function asIngredients(amounts: Amounts): Weighed[] {
  return AMOUNT_KINDS.map((kind) => ({ kind, grams: amounts[kind] }));
}

/** The water to add for a hydration. Negative when the starter alone brings more than that. */
export function waterFor(targetPercent: number, amounts: Omit<Amounts, 'water'>): number {
  const dry = doughTotals(asIngredients({ ...amounts, water: 0 }), amounts.starterHydration);
  return (targetPercent * dry.flour) / 100 - dry.water;
}
