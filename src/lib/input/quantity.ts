/** Reads an amount that may span several units: "1 lb 4 oz", "1 day 2 hours", "1h30". */
import { NUMBER, numberValue } from './number';

export interface Unit {
  names: string[];
  /** In grams or in minutes. */
  size: number;
  /** The unit of a bare number that follows this one: the 30 of "1h30". */
  followedBy?: Unit;
}

export interface Term {
  digits: string;
  /** Empty when the number stands alone. */
  unitName: string;
}

const TERM = new RegExp(String.raw`^(${NUMBER}) ?([a-z]*)\.?(?:,? and |, | & | )?`);

/** Splits tidied text into numbers with their units. Null if anything else is in it. */
export function splitTerms(text: string): Term[] | null {
  const terms: Term[] = [];
  let rest = text;
  while (rest !== '') {
    const match = TERM.exec(rest);
    if (!match) return null;
    const [whole, digits = '', unitName = ''] = match;
    terms.push({ digits, unitName });
    rest = rest.slice(whole.length);
  }
  return terms.length > 0 ? terms : null;
}

export function unitNamed(name: string, units: Unit[]): Unit | undefined {
  return units.find((unit) => unit.names.includes(name));
}

/** Adds the terms up. Null unless each has a known unit, smaller than the one before. */
export function addTerms(terms: Term[], units: Unit[], assumed: Unit): number | null {
  let total = 0;
  let previous: Unit | undefined;
  for (const { digits, unitName } of terms) {
    const implied: Unit | undefined = previous ? previous.followedBy : assumed;
    const unit: Unit | undefined = unitName === '' ? implied : unitNamed(unitName, units);
    if (!unit || (previous && unit.size >= previous.size)) return null;
    const value = numberValue(digits, unit.size === 1);
    if (value === null) return null;
    total += value * unit.size;
    previous = unit;
  }
  return total;
}
