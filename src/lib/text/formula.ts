/** Reads the ingredients as a whole: what may count twice, and what the list leaves out. */
import { type DoubtReason, withDoubt } from './doubt';
import { OUTSIDE_DOUGH, readIngredientLine } from './ingredient';
import { namesLevain } from './lineKind';
import type { Line } from './lines';
import type { Entry, Outline } from './outline';
import { statedHydration } from './starter';
import { findWeights } from './weights';
import { type Draft, type IngredientLine, kindOf } from '../draft/draft';
import { tidy } from '../input/number';
import type { WeightUnit } from '../input/weight';
import { sum } from '../numbers';
import { anyOf, guessKind } from '../recipe/guess';
import type { IngredientKind } from '../recipe/types';

interface Listed {
  entry: Entry;
  row: IngredientLine;
}

const BASICS = ['flour', 'water', 'starter', 'salt'] as const;
const TOTAL = anyOf('total overall');
/** Up to four words after a weight, as far as the first that can't be part of a name. */
const NAME_AFTER =
  /^(?: of)?(?: the)?((?: (?!(?:and|with|to|in|into|for|then|at|on|until)\b)[a-z-]+){1,4})/;

export function readFormula(
  outline: Outline,
  unit: WeightUnit,
): Pick<Draft, 'ingredients' | 'starterHydration'> {
  const read = (entry: Entry): Listed => ({ entry, row: readIngredientLine(entry, unit) });
  const listed = outline.ingredients.map(read);
  const levain = listed.filter(isLevainPart);
  const dough = listed.filter((item) => !isLevainPart(item));
  const unlisted = outline.steps.flatMap((step) => unlistedIn(step, dough, levain)).map(read);
  const weighed = [...listed, ...unlisted];
  const all = [...weighed, ...missingBasics(outline.steps, weighed).map(read)];

  const hydration = statedHydration({
    starters: all.filter(({ row }) => row.kind === 'starter').map(({ entry }) => entry.text),
    prose: [...outline.notes, ...outline.steps.map(({ text }) => text)],
    isBuiltUnevenly: gramsOf(levain, 'flour') !== gramsOf(levain, 'water'),
  });
  const ingredients = all.map((item) => {
    const isUnknownStarter = hydration === null && item.row.kind === 'starter';
    const reason = listDoubt(item, dough) ?? (isUnknownStarter ? 'starterHydration' : undefined);
    return withDoubt(item.row, reason, item.entry.original);
  });
  return { ingredients, starterHydration: hydration === null ? '' : `${hydration}%` };
}

function isLevainPart({ entry: { heading } }: Listed): boolean {
  return namesLevain(heading);
}

function gramsOf(items: Listed[], kind: IngredientKind): number {
  return sum(items.map(({ row }) => (row.kind === kind ? (row.exactGrams ?? 0) : 0)));
}

function listDoubt(item: Listed, dough: Listed[]): DoubtReason | undefined {
  const { entry, row } = item;
  if (entry.isAside) return 'notListed';
  if (isLevainPart(item)) return 'levainPart';
  if (kindOf(row) !== 'other' && OUTSIDE_DOUGH.test(entry.heading)) return 'notInDough';
  const hasTwin = dough.some((other) => other !== item && isSameThing(other.row, row));
  return hasTwin || TOTAL.test(`${entry.heading} ${tidy(row.name)}`) ? 'countedTwice' : undefined;
}

function isSameThing(one: IngredientLine, other: IngredientLine): boolean {
  if (one.kind !== other.kind || one.kind === 'other') return false;
  return one.kind === 'starter' || bareName(one) === bareName(other);
}

function bareName({ name }: IngredientLine): string {
  return name.toLowerCase().replace(/(?:,| \().*/, '');
}

/** Flour, water, starter or salt that the method uses and no row accounts for. */
function missingBasics(steps: Entry[], items: Listed[]): Entry[] {
  return BASICS.flatMap((kind) => {
    const word = anyOf(kind);
    if (items.some(({ row }) => row.kind === kind || word.test(tidy(row.name)))) return [];
    const step = steps.find(({ text }) => word.test(text.toLowerCase()));
    return step ? { ...step, text: kind, heading: '', isAside: true } : [];
  });
}

/** What a step weighs out, as in "add 18 g salt", when the list doesn't hold that much of it. */
function unlistedIn(step: Line, dough: Listed[], levain: Listed[]): Entry[] {
  const tidied = tidy(step.text);
  const unlisted = findWeights(tidied).flatMap(({ start, end, grams = 0 }) => {
    const name = NAME_AFTER.exec(tidied.slice(end))?.[1];
    if (!name) return [];
    const kind = guessKind(name);
    const words = anyOf(name);
    const isLike = ({ row }: Listed): boolean =>
      kind && kind !== 'other' ? row.kind === kind : words.test(row.name.toLowerCase());
    const isListed =
      sum(dough.filter(isLike).map(({ row }) => row.exactGrams ?? 0)) >= grams ||
      levain.some((item) => isLike(item) && item.row.exactGrams === grams);
    return isListed ? [] : { kind, text: tidied.slice(start, end) + name };
  });
  // An unknown name is an ingredient only beside a known one: "cut into 90 g pieces" adds nothing.
  if (!unlisted.some(({ kind }) => kind)) return [];
  return unlisted.map(({ text }) => ({ ...step, text, heading: '', isAside: true }));
}
