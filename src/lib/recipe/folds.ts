import type { Step } from './types';

export const FOLD_MINUTES = 2;
export const FOLD_COUNTS = { min: 1, max: 12 };

export interface Folds {
  count: number;
  /** From the start of one fold to the start of the next. */
  apartMin: number;
}

/** A rest and then a fold, so many times over. */
export function foldSteps(
  { count, apartMin }: Folds,
  titles: { rest: string; fold: (number: number) => string },
): Step[] {
  return Array.from({ length: count }, (_, index): Step[] => [
    { title: titles.rest, type: 'rest', durationMin: apartMin - FOLD_MINUTES, note: '' },
    { title: titles.fold(index + 1), type: 'active', durationMin: FOLD_MINUTES, note: '' },
  ]).flat();
}
