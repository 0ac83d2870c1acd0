/** First guesses from a name, so that a baker seldom has to choose a kind or a type. */
import { searchable } from '../search';
import type { IngredientKind, StepType } from './types';

/** Matches any of the space-separated patterns as a whole word, singular or plural. */
export function anyOf(words: string): RegExp {
  return new RegExp(`\\b(?:${words.trim().split(/\s+/).join('|')})s?\\b`);
}

/** The first match wins: "rye starter" is a starter, "malt flour" is flour and "wheat bran" is not. */
const KIND_WORDS: [IngredientKind | undefined, RegExp][] = [
  ['starter', anyOf('starter levain leaven lievito madre culture discard sourdough$ sour$')],
  ['other', anyOf('(?:rose|blossom|coconut).water (?:almond|coconut).flour wheat.gluten')],
  ['flour', anyOf('flour')],
  ['water', anyOf('water')],
  ['salt', anyOf('salt')],
  [
    'other',
    anyOf(String.raw`oil butter lard \w*milk cream yogh?urt egg yolk sugar honey syrup molasses yeast
      malt \w*seed \w*nut sesame caraway bran germ flake oat \w*berries raisin olive cheese
      cheddar rosemary garlic cinnamon cocoa chocolate cracked rolled chop kernel`),
  ],
  // A grain in these forms may or may not count as flour.
  [
    undefined,
    anyOf('cooked soaked soaker sprouted scald porridge poolish biga sponge old crumb beer'),
  ],
  [
    'flour',
    anyOf(String.raw`\w*wheat rye spelt semolina semola wholemeal whole.?grain einkorn emmer durum
      kamut khorasan barley manitoba all.purpose strong.white t\d{2,3} tipo`),
  ],
];

export function guessKind(name: string): IngredientKind | undefined {
  // What it is comes before what it is for: "Water for the levain".
  const withoutAsides = searchable(name).replace(
    /\([^()]*\)|\b(?:active|bubbly|ripe|mature|fed|warm|fine),/g,
    '',
  );
  const [subject = ''] = withoutAsides.split(/[,(]|\b(?:for|with|from|to)\b/);
  return KIND_WORDS.find(([, words]) => words.test(subject.trim()))?.[0];
}

const REST_WORDS =
  /rest(?! of)|autoly|bulk|proo?f|prov(?:e|ing)|ris(?:e|ing)|retard|ferment|ripen|cool|chill|soak|wait|warm up|fridge|refrigerat|let\b|leave\b|sit\b|stand\b(?! mixer)|relax|set aside/;
const HANDS_ON_WORDS =
  /mix|knead|fold|shape|divide|feed|build|bake|add|score|stretch|stir|combine|whisk|preshape|shaping|laminat|cook|boil/;
const STEP_WORDS = new RegExp(`\\b(?:(${REST_WORDS.source})|${HANDS_ON_WORDS.source})`);

/** The earliest telling word decides: "Rest after mixing" is a rest, "Fold during bulk" is not. */
export function guessStepType(title: string): StepType | undefined {
  const match = STEP_WORDS.exec(searchable(title));
  if (!match) return undefined;
  return match[1] ? 'rest' : 'active';
}
