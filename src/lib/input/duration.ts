import { type Refusal, refuse, tidy } from './number';
import { addTerms, splitTerms, type Unit, unitNamed } from './quantity';
import { isWithin, LIMITS } from '../recipe/limits';
import type { Leeway } from '../recipe/types';

export type DurationProblem = 'empty' | 'noLength' | 'partOfMinute' | 'backward' | 'outOfRange';
export type DurationReading =
  ({ ok: true; durationMin: number } & Partial<Leeway>) | Refusal<DurationProblem>;

const MINUTE: Unit = { names: ['m', 'mn', 'min', 'mins', 'minute', 'minutes'], size: 1 };
const HOUR: Unit = { names: ['h', 'hr', 'hrs', 'hour', 'hours'], size: 60, followedBy: MINUTE };
const TIME_UNITS: Unit[] = [
  MINUTE,
  HOUR,
  { names: ['d', 'day', 'days'], size: 1440, followedBy: HOUR },
];

/** Reads a duration field. A range gives its midpoint, rounded up, and its two ends. */
export function readDuration(text: string): DurationReading {
  const tidied = inDigits(tidy(text));
  if (tidied === '') return refuse('empty');
  if (/^- ?[\d.,]/.test(tidied)) return refuse('outOfRange');

  const [first = '', second, ...more] = tidied.split(/ ?(?:-|to) ?/);
  if (more.length > 0) return refuse('noLength');
  return second === undefined ? readLength(first, MINUTE) : readRange(first, second);
}

function inDigits(text: string): string {
  return text
    .replace(/^(?:a )?half (?:an )?hour$/, '30 min')
    .replace(/^(?:an?|one) (hour|day|minute)$/, '1 $1')
    .replace(/(\d+):([0-5]\d)(?!\d)(?: ?(?:hours?|hrs?|h)\b)?/g, '$1 h $2 min');
}

function readLength(text: string, assumed: Unit): DurationReading {
  const terms = splitTerms(text);
  const minutes = terms && addTerms(terms, TIME_UNITS, assumed);
  if (minutes === null) return refuse('noLength');

  // "1,5" is far more often an hour and a half than ninety seconds.
  const isInMinutes = (firstUnit(text) ?? assumed) === MINUTE;
  if (isInMinutes && !Number.isInteger(minutes)) return refuse('partOfMinute');

  const durationMin = Math.round(minutes);
  return isWithin(durationMin, LIMITS.stepMinutes)
    ? { ok: true, durationMin }
    : refuse('outOfRange');
}

function readRange(from: string, to: string): DurationReading {
  const longest = readLength(to, firstUnit(from) ?? MINUTE);
  if (!longest.ok) return longest;
  // A bare first number shares the second's unit: "4-6 h".
  const shortest = readLength(from, firstUnit(to) ?? MINUTE);
  if (!shortest.ok) return shortest;
  if (shortest.durationMin > longest.durationMin) return refuse('backward');
  return {
    ok: true,
    durationMin: Math.ceil((shortest.durationMin + longest.durationMin) / 2),
    shortestMin: shortest.durationMin,
    longestMin: longest.durationMin,
  };
}

function firstUnit(text: string): Unit | undefined {
  return unitNamed(splitTerms(text)?.[0]?.unitName ?? '', TIME_UNITS);
}
