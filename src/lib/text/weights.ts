/** Finds the weight on an ingredient's line. */
import { NUMBER, numberValue, type Refusal, refuse, tidy } from '../input/number';
import { readWeight } from '../input/weight';

/** A number that isn't the tail of a word, of another number or of a row of dots. */
export const WHOLE_NUMBER = String.raw`(?<!\w|\d[.,/:]|\d{3} \d{3} )(?!(?<=[.,)])[.,])${NUMBER}`;

export const METRIC = 'g|gr|gms?|grams?|grammes?|kgs?|kilos?|kilograms?';
export const IMPERIAL = 'oz|ounces?|lbs?|pounds?';
export const MILLILITRES = 'mls?|millilit(?:re|er)s?';

const AMOUNT = new RegExp(
  String.raw`(${WHOLE_NUMBER}) ?(?:(?:lbs?|pounds?)[.,]? ${NUMBER} ?(?=oz|ounce))?` +
    String.raw`(?:${METRIC}|(${IMPERIAL})|(${MILLILITRES}))\b`,
  'g',
);
const FLOUR_GRADE = /\b(?:type|tipo|t) ?\d+ (?=\W*\d)|(?:^| )00 /g;
/** Ends the text before "350-375 g", "2 x 400 g" and "2 (400 g) tins". */
const RANGE_OR_COUNT = /\d ?(?:-|~|to|or|and|x|×|\*|\+|\/) ?$|^\d+ \(?$|\b(?:two|three|four) \(?$/;
/** Follows the weight in "50 g each" and "300 g water plus 2 tbsp". */
const MORE_TO_COME =
  /\b(?:each|per)\b|(?:\b(?:plus|minus|and|x)|[+&×]) ?\d|, \d+ (?!deg|to)[a-z]{3}/;
/** "350/375 g", "1.125 g" and "rye 85 500 g" each read two ways. */
const TWO_READINGS = /\d\/\d{2,} ?g|[1-9]\.(?!000)\d{3} ?g|[a-z] \d{1,3} \d{3} ?g/;
/** How far a recipe's own rounding takes its ounces from its grams. */
const CONVERSION_SLACK = 0.15;

export interface FoundWeight {
  /** Missing when the number is zero or can't be read. */
  grams?: number;
  system: 'metric' | 'imperial' | 'millilitres';
  start: number;
  end: number;
}

export function findWeights(tidied: string): FoundWeight[] {
  return [...tidied.matchAll(AMOUNT)].map((match) => {
    const [whole, digits = '', imperial, millilitres] = match;
    const reading = readWeight(millilitres ? String(numberValue(digits, true)) : whole, 'g');
    const weighedIn = imperial ? 'imperial' : 'metric';
    return {
      grams: reading.ok && reading.grams > 0 ? reading.grams : undefined,
      system: millilitres ? 'millilitres' : weighedIn,
      start: match.index,
      end: match.index + whole.length,
    };
  });
}

/** A line may give its weight again in other units. Millilitres count only for water. */
export function soleWeight(
  text: string,
  isWater: boolean,
): { ok: true; grams: number } | Refusal<'noWeight' | 'unclearWeight'> {
  const tidied = tidy(text).replace(FLOUR_GRADE, ' ');
  const weights = findWeights(tidied).filter(({ system }) => isWater || system !== 'millilitres');
  const best =
    weights.find(({ system }) => system === 'metric') ??
    weights.find(({ system }) => system === 'millilitres') ??
    weights[0];
  if (!best?.grams) return refuse('noWeight');

  const { grams } = best;
  const isConversion = (other: FoundWeight): boolean =>
    other.system !== best.system && Math.abs((other.grams ?? 0) / grams - 1) < CONVERSION_SLACK;
  const isClear =
    weights.every((other) => other === best || isConversion(other)) &&
    !RANGE_OR_COUNT.test(tidied.slice(0, best.start)) &&
    !MORE_TO_COME.test(tidied.slice(best.end)) &&
    !TWO_READINGS.test(tidied);
  return isClear ? { ok: true, grams } : refuse('unclearWeight');
}
