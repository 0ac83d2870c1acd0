import { NUMBER, numberValue, type Refusal, refuse, tidy } from './number';
import { type Bounds, isWithin } from '../recipe/limits';

export type PercentProblem = 'empty' | 'notNumber' | 'outOfRange';
export type PercentReading = { ok: true; percent: number } | Refusal<PercentProblem>;

const PERCENT = new RegExp(`^(-?)(${NUMBER})\\.? ?(?:%|percent)?$`);

export function readPercent(text: string, bounds: Bounds): PercentReading {
  const tidied = tidy(text);
  if (tidied === '') return refuse('empty');

  const [, minus, digits] = PERCENT.exec(tidied) ?? [];
  const percent = digits === undefined ? null : numberValue(digits, false);
  if (percent === null) return refuse('notNumber');
  return !minus && isWithin(percent, bounds) ? { ok: true, percent } : refuse('outOfRange');
}
