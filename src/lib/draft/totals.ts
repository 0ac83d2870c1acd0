/** A draft's live totals. An unreadable amount makes a total unknown; it never counts as zero. */
import { type Draft, kindOf, type StepLine, weightOf } from './draft';
import type { Weighed } from '../formula/hydration';
import { readDuration } from '../input/duration';
import { readPercent } from '../input/percent';
import type { WeightUnit } from '../input/weight';
import { LIMITS } from '../recipe/limits';

export interface Dough {
  ingredients: Weighed[];
  starterHydration: number;
}

export function doughOf(draft: Draft, unit: WeightUnit): Dough | null {
  const starter = readPercent(draft.starterHydration, LIMITS.starterHydration);
  if (!starter.ok) return null;

  const ingredients: Weighed[] = [];
  for (const line of draft.ingredients) {
    const weight = weightOf(line, unit);
    const kind = kindOf(line);
    if (weight.ok && kind) ingredients.push({ kind, grams: weight.grams });
    else if (line.weight.trim() !== '') return null;
  }
  return { ingredients, starterHydration: starter.percent };
}

export function typedMinutes(steps: StepLine[]): number | null {
  let total = 0;
  for (const line of steps) {
    const length = readDuration(line.duration);
    if (length.ok) total += length.durationMin;
    else if (length.reason !== 'empty') return null;
  }
  return total;
}
