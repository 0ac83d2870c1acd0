import { type Refusal, refuse, tidy } from './number';
import { addTerms, splitTerms, type Term, type Unit, unitNamed } from './quantity';
import { isWithin, LIMITS } from '../recipe/limits';

export type WeightUnit = 'g' | 'oz';
export type WeightProblem = 'empty' | 'notNumber' | 'notWeight' | 'outOfRange';
export type WeightReading = { ok: true; grams: number } | Refusal<WeightProblem>;

export const GRAMS_IN_OUNCE = 28.349523125;

const GRAM: Unit = {
  names: ['g', 'gr', 'gm', 'gms', 'gram', 'grams', 'gramme', 'grammes'],
  size: 1,
};
const OUNCE: Unit = { names: ['oz', 'ounce', 'ounces'], size: GRAMS_IN_OUNCE };
const WEIGHT_UNITS: Unit[] = [
  GRAM,
  OUNCE,
  { names: ['kg', 'kgs', 'kilo', 'kilos', 'kilogram', 'kilograms'], size: 1000, followedBy: GRAM },
  { names: ['lb', 'lbs', 'pound', 'pounds'], size: 16 * GRAMS_IN_OUNCE, followedBy: OUNCE },
];

/** Reads a weight field. A number with no unit is in `unit`, the one the baker weighs in. */
export function readWeight(text: string, unit: WeightUnit): WeightReading {
  const tidied = tidy(text);
  if (tidied === '') return refuse('empty');
  if (/^- ?[\d.,]/.test(tidied)) return refuse('outOfRange');

  const terms = splitTerms(tidied);
  if (!terms) return refuse('notNumber');
  if (endsInAnotherMeasure(terms)) return refuse('notWeight');

  const grams = addTerms(terms, WEIGHT_UNITS, unit === 'g' ? GRAM : OUNCE);
  if (grams === null) return refuse('notNumber');
  return isWithin(grams, LIMITS.grams) ? { ok: true, grams } : refuse('outOfRange');
}

/** "2 cups", "330 ml". */
function endsInAnotherMeasure(terms: Term[]): boolean {
  const name = terms.at(-1)?.unitName ?? '';
  return name !== '' && !unitNamed(name, WEIGHT_UNITS);
}
