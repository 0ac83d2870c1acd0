/** Reads one ingredient's line. */
import { type Ingredient, parseIngredient } from 'parse-ingredient';

import { type DoubtReason, withDoubt } from './doubt';
import type { Line } from './lines';
import { findWeights, IMPERIAL, METRIC, MILLILITRES, soleWeight } from './weights';
import { asName } from './words';
import { blankIngredient, type IngredientLine, ingredientLine } from '../draft/draft';
import { tidy } from '../input/number';
import type { WeightUnit } from '../input/weight';
import { anyOf, guessKind } from '../recipe/guess';
import type { IngredientKind } from '../recipe/types';

export const STARTER = anyOf('starter levain leaven lievito');
export const OUTSIDE_DOUGH = anyOf(String.raw`dust\w* sprinkl\w* topping top garnish brushing
  greasing coating for.boiling poaching bath steam\w* banneton basket work.surface rice.flour`);

const FIGURE = String.raw`\.?[\d¼-¾⅐-⅞][\d.,/⁄¼-¾⅐-⅞]*(?: \d/\d| [¼-¾⅐-⅞]| 000)?`;
const MEASURES = `${METRIC}|${IMPERIAL}|${MILLILITRES}|cups?|tsp|tbsp|t(?:ea|able)spoons?`;
const MEASURE = new RegExp(
  String.raw`(?:about |~)?(?<!\w)(?:${FIGURE}(?: ?[-–] ?| to ))?${FIGURE} ?(?:(?:${MEASURES})\b\.?|%(?! ?[a-z]))`,
  'gi',
);
const KINDS_THAT_MATTER = [
  STARTER,
  anyOf('flour'),
  anyOf('water'),
  anyOf('salt'),
  anyOf('milk beer whey'),
];
/** An amount and a name fit well inside this. */
const TELLING_LENGTH = 200;

/** A weight, a volume, a count, or "all of the levain". */
export function hasAmount(text: string): boolean {
  if (findWeights(tidy(text)).length > 0 || /^all (?:of|the) /i.test(text)) return true;
  return Boolean(parsedAmount(text)?.quantity);
}

function parsedAmount(text: string): Ingredient | undefined {
  return /[\d¼-¾⅐-⅞]/.test(text) ? parseIngredient(text.slice(0, TELLING_LENGTH))[0] : undefined;
}

export function ingredientName(text: string): string {
  const unlinked = text.slice(0, TELLING_LENGTH).replace(/\[([^\]]*)\]\([^)]*\)/g, '$1');
  const unmeasured = unlinked
    .replace(MEASURE, ' ')
    .replace(/[([](?:[\s,;/+]|or|plus)*[)\]]/g, ' ')
    .replace(/\s+/g, ' ')
    .replace(/ ,/g, ',')
    .replace(/^(?:[ ,.:;/+=–—-]|(?:of|or|plus|and) )+|[ ,.:;/=–—-]+$/gi, '');
  const parsed = parsedAmount(unmeasured);
  // A number with no unit stays: it is the 00 of a flour or the 2 of "2 eggs".
  return parsed?.unitOfMeasure && parsed.quantity ? parsed.description : unmeasured;
}

export function readIngredientLine({ text, original }: Line, unit: WeightUnit): IngredientLine {
  const fullName = ingredientName(text);
  const name = asName(fullName);
  const kind = guessKind(fullName);
  const weight = soleWeight(text, kind === 'water');
  if (!weight.ok) {
    return withDoubt({ ...blankIngredient(kind ?? 'other'), name }, weight.reason, original);
  }
  const row = ingredientLine({ name, kind: kind ?? 'other', grams: weight.grams }, unit);
  return withDoubt({ ...row, isChosen: Boolean(kind) }, nameDoubt(tidy(fullName), kind), original);
}

function nameDoubt(name: string, kind: IngredientKind | undefined): DoubtReason | undefined {
  if (name === '' || KINDS_THAT_MATTER.filter((words) => words.test(name)).length > 1) {
    return 'unclearKind';
  }
  // "Flour, plus more for dusting" weighs only what goes into the dough.
  const [weighed = ''] = name.split(/\+|\bplus\b|.\b(?:more|extra)\b/);
  return kind !== 'other' && OUTSIDE_DOUGH.test(weighed) ? 'notInDough' : undefined;
}
