/** First guesses from a name, so that a baker seldom has to choose a kind or a type. */
import { searchable } from '../search';
import type { IngredientKind, StepType } from './types';

/** The first match wins: "rye starter" is a starter, and "wheat bran" is not flour. */
const KIND_WORDS: [IngredientKind, RegExp][] = [
  ['starter', /\b(starter|levain|leaven|lievito|sourdough$|sour$)/],
  ['other', /\b(oil|butter|\w*milk|eggs?|yolks?|sugar|honey|syrup|molasses|yeast|malt)\b/],
  [
    'other',
    /\b(\w*seeds?|\w*nuts?|bran|germ|flakes|oats|berries|raisins|olives|cheese)\b(?! flour)/,
  ],
  ['water', /\bwater\b/],
  ['salt', /\bsalt\b/],
  ['flour', /\b(flours?|\w*wheat|rye|spelt|semolina|semola|wholemeal|einkorn|emmer|durum)\b/],
];

export function guessKind(name: string): IngredientKind | undefined {
  // What it is comes before what it is for: "Water for the levain".
  const [subject = ''] = searchable(name).split(/[,(]|\b(?:for|with|from|to)\b/);
  return KIND_WORDS.find(([, words]) => words.test(subject.trim()))?.[0];
}

const STEP_WORDS =
  /\b(?:(rest|autoly|fermentoly|bulk|proo?f|prove|proving|ris(?:e|ing)|retard|ferment|ripen|cool|chill|soak|wait|warm up|fridge|refrigerat|let\b|leave\b)|(mix|knead|fold|shape|divide|feed|build|bake|add|score|stretch))/;

/** The earliest telling word decides: "Rest after mixing" is a rest, "Fold during bulk" is not. */
export function guessStepType(title: string): StepType | undefined {
  const match = STEP_WORDS.exec(searchable(title));
  if (!match) return undefined;
  return match[1] ? 'rest' : 'active';
}
