import * as fc from 'fast-check';

import { readPastedRecipe } from './paste';
import { writeRecipeText } from './share';
import formulas from '../../../test/cases/formulas.json';
import type { Draft, Units } from '../draft/draft';
import { readDraft } from '../draft/read';
import { GRAMS_IN_OUNCE } from '../input/weight';
import { INGREDIENT_KINDS, type RecipeContent, REST_PLACES, type Step } from '../recipe/types';

const METRIC: Units = { units: 'g', temperatureUnit: 'C' };
const IMPERIAL: Units = { units: 'oz', temperatureUnit: 'F' };

const LOAF: RecipeContent = {
  name: 'Sunday loaf',
  notes: 'Best on the second day.',
  starterHydration: 80,
  loaves: 2,
  writtenForC: 25,
  ingredients: [
    { name: 'Red Fife', grams: 1000, kind: 'flour' },
    { name: 'Water', grams: 720, kind: 'water' },
  ],
  steps: [
    { title: 'Mix', type: 'active', durationMin: 10, note: 'Wet hands.\nNo dry bits.' },
    {
      title: 'Proof',
      type: 'rest',
      durationMin: 720,
      shortestMin: 480,
      longestMin: 1440,
      place: 'fridge',
      note: '',
    },
  ],
};

function draftFrom(text: string, units = METRIC): Draft {
  const reading = readPastedRecipe(text, units);
  if (!reading.ok) throw new Error(reading.reason);
  return reading.draft;
}

function recipeFrom(text: string, units = METRIC): RecipeContent | undefined {
  return readDraft(draftFrom(text, units), { ...units, nameOfKind: (kind) => kind }).recipe;
}

it('writes a recipe as a readable message', () => {
  expect(writeRecipeText(LOAF)).toBe(`Sunday loaf
Makes 2 loaves
Starter hydration: 80%
Dough temperature: 25 °C (77 °F)

Ingredients
• 1,000 g Red Fife (flour)
• 720 g Water

Steps
1. Mix — 10 min hands-on
   > Wet hands.
   > No dry bits.
2. Proof — 12 h rest in the fridge (8–24 h)

Notes
Best on the second day.`);
});

it.each(formulas)(
  'pastes $name back unchanged',
  ({ name, starterHydration, ingredients, steps }) => {
    const noted = steps.map((step) => ({ ...step, note: '' }));
    const recipe = { ...LOAF, name, starterHydration, ingredients, steps: noted } as RecipeContent;

    expect(recipeFrom(writeRecipeText(recipe))).toEqual(recipe);
  },
);

it('pastes back from a mail that changed its line ends and indents', () => {
  expect(recipeFrom(writeRecipeText(LOAF).replace(/\n */g, '\r\n'))).toEqual(LOAF);
});

it('keeps a greeting above a shared recipe in the notes', () => {
  const recipe = recipeFrom(`Try this!\n${writeRecipeText(LOAF)}`);

  expect(recipe).toEqual({ ...LOAF, notes: 'Try this!\nBest on the second day.' });
});

it('flags an unclear line that a friend added to a shared recipe', () => {
  const text = writeRecipeText(LOAF).replace('Water', 'Water\n• 2 tsp salt');

  expect(draftFrom(text).ingredients[2]?.doubt).toEqual({
    reason: 'noWeight',
    line: '• 2 tsp salt',
  });
});

describe('any recipe', () => {
  const piece = fc.oneof(
    fc.constantFrom(
      'Notes',
      'Steps',
      'Ingredients',
      'Makes 2 loaves',
      '(flour)',
      ' (other)',
      'salt',
    ),
    fc.constantFrom('• 5 g ', '1. ', ' — 5 min rest', '> ', '00', '½', '🍞', ' ', '\t', '\u2028'),
    fc.string({ maxLength: 5 }),
    fc.string({ unit: 'grapheme', maxLength: 2 }),
  );
  const line = fc.array(piece, { maxLength: 4 }).map((pieces) => pieces.join(''));
  const name = line.map((text) => text.trim()).filter(Boolean);
  const notes = fc
    .array(fc.oneof(line, fc.constantFrom('', writeRecipeText(LOAF))), { maxLength: 4 })
    .map((lines) => lines.join('\n').trim());
  const grams = fc.oneof(
    fc.nat(100_000),
    fc.nat(20_000).map((thousandths) => thousandths / 1000),
    fc.nat(500).map((tenths) => (tenths / 10) * GRAMS_IN_OUNCE),
    fc.nat(3000).map((thirds) => thirds / 3),
  );
  const minutes = fc.integer({ min: 1, max: 4320 });
  const leeway = fc.tuple(minutes, minutes, minutes).map((lengths) => ({
    durationMin: lengths[0],
    shortestMin: Math.min(...lengths),
    longestMin: Math.max(...lengths),
  }));
  const basics = { title: name, note: notes, durationMin: minutes };
  const place = fc.constantFrom(undefined, ...REST_PLACES);
  const rest = fc.record({ ...basics, type: fc.constant('rest'), place });
  const step: fc.Arbitrary<Step> = fc.oneof(
    fc.record({ ...basics, type: fc.constant('active') }),
    rest,
    fc.tuple(rest, leeway).map(([fixed, range]) => ({ ...fixed, ...range })),
  );
  const anyRecipe = fc.record({
    name,
    notes,
    starterHydration: fc.integer({ min: 1000, max: 500_000 }).map((value) => value / 1000),
    loaves: fc.integer({ min: 1, max: 999 }),
    writtenForC: fc.integer({ min: 1000, max: 4000 }).map((value) => value / 100),
    ingredients: fc.array(fc.record({ name, grams, kind: fc.constantFrom(...INGREDIENT_KINDS) })),
    steps: fc.array(step),
  });

  it('pastes back unchanged, whatever its names and the reader’s units', () => {
    const survives = fc.property(anyRecipe, fc.constantFrom(METRIC, IMPERIAL), (recipe, units) => {
      expect(recipeFrom(writeRecipeText(recipe), units)).toEqual(recipe);
    });

    fc.assert(survives, { seed: 6, numRuns: 300 });
  });
});
