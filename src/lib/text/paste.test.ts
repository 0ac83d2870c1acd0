import { MOST_PASTED_CHARACTERS, readPastedRecipe } from './paste';
import type { Draft, Units } from '../draft/draft';
import { readDraft } from '../draft/read';

const UNITS: Units = { units: 'g', temperatureUnit: 'C' };

const LOAF = `# Harbour loaf
A family favourite.
Makes 2 loaves
Dough temperature: 77°F

## Ingredients
- 900 g bread flour
- 650 ml water
- 180 g starter (80% hydration)

## Method
1. **Mix:** knead for 8 minutes.
2. Refrigerate for 10 to
   14 hours.`;

function paste(...lines: string[]): Draft {
  const reading = readPastedRecipe(lines.join('\n'), UNITS);
  if (!reading.ok) throw new Error(reading.reason);
  return reading.draft;
}

function reasons(rows: Draft['ingredients'] | Draft['steps']): (string | undefined)[] {
  return rows.map((row) => row.doubt?.reason);
}

it.each([
  ['as Markdown', LOAF],
  ['as plain text', LOAF.replace(/#+ |\*\*|^- /gm, '')],
  ['with Windows line ends', `\ufeff${LOAF.replace(/\n/g, '\r\n')}`],
  ['with no-break spaces', LOAF.replace(/ /g, '\u00a0')],
])('makes a clear recipe ready to save, pasted %s', (_, text) => {
  const { recipe } = readDraft(paste(text), { ...UNITS, nameOfKind: (kind) => kind });

  expect(recipe).toEqual({
    name: 'Harbour loaf',
    notes: 'A family favourite.\nMakes 2 loaves\nDough temperature: 77°F',
    loaves: 2,
    writtenForC: 25,
    starterHydration: 80,
    ingredients: [
      { name: 'Bread flour', kind: 'flour', grams: 900 },
      { name: 'Water', kind: 'water', grams: 650 },
      { name: 'Starter (80% hydration)', kind: 'starter', grams: 180 },
    ],
    steps: [
      { title: 'Mix', type: 'active', durationMin: 8, note: 'Mix: knead for 8 minutes.' },
      {
        title: 'Refrigerate',
        type: 'rest',
        durationMin: 720,
        shortestMin: 600,
        longestMin: 840,
        place: 'fridge',
        note: 'Refrigerate for 10 to 14 hours.',
      },
    ],
  });
});

it.each([
  ['nothing', 'empty', ' \n'],
  ['over 20,000 characters', 'tooLong', 'a'.repeat(20_001)],
  ['101 ingredients', 'tooManyLines', '5 g salt\n'.repeat(101)],
  ['201 steps', 'tooManyLines', 'Rest 5 min\n'.repeat(201)],
  ['a chat message', 'noRecipe', 'Hello!\nSee you on Sunday.'],
])('refuses %s as %s', (_, reason, text) => {
  expect(readPastedRecipe(text, UNITS)).toEqual({ ok: false, reason });
});

it('reads a paste of exactly the most characters', () => {
  expect(paste(LOAF.padEnd(MOST_PASTED_CHARACTERS)).name).toBe('Harbour loaf');
});

describe('ingredients', () => {
  it('reads the rows of a table', () => {
    const { ingredients } = paste('| Flour | 500 g | 100% |', '|---|---|---|', 'Water\t350 g\t70%');

    expect(ingredients.map(({ name, weight }) => `${name} ${weight}`)).toEqual([
      'Flour 500 g',
      'Water 350 g',
    ]);
  });

  it('splits a list that is written on one line', () => {
    const { ingredients } = paste('500 g flour, 350 g water, 2 tsp salt');

    expect(ingredients.map(({ weight }) => weight)).toEqual(['500 g', '350 g', '']);
  });

  it('flags a levain’s parts, which would count twice', () => {
    const draft = paste('For the levain', '50 g flour', '50 g water', 'Dough', '100 g levain');

    expect(reasons(draft.ingredients)).toEqual(['levainPart', 'levainPart', undefined]);
  });

  it('flags two starters, as one may go into the other', () => {
    const draft = paste('20 g starter', '500 g flour', '100 g levain');

    expect(reasons(draft.ingredients)).toEqual(['countedTwice', undefined, 'countedTwice']);
  });

  it('offers an ingredient that only a step weighs out', () => {
    const { ingredients } = paste('500 g flour', 'Mix 500 g flour with 11 g fine salt.');

    expect(ingredients).toMatchObject([
      { name: 'Flour' },
      { name: 'Fine salt', weight: '11 g', doubt: { reason: 'notListed' } },
    ]);
  });

  it('flags a flour that is listed again without its remark', () => {
    const draft = paste('450 g rye flour (stoneground)', '40 g rye flour');

    expect(reasons(draft.ingredients)).toEqual(['countedTwice', 'countedTwice']);
  });

  it('offers a step’s flour when the list holds less than that', () => {
    expect(paste('40 g rye flour', 'Stir in 600 g white flour.').ingredients[1]).toMatchObject({
      weight: '600 g',
      doubt: { reason: 'notListed' },
    });
  });

  it('offers an unknown name that a step weighs out beside a known one', () => {
    const { ingredients } = paste('1. Mix 200 g Red Fife and 150 g water.');

    expect(ingredients.map(({ weight }) => weight)).toEqual(['200 g', '150 g']);
  });

  it('takes no ingredient from the weight of a piece', () => {
    expect(paste('1. Divide into 90 g pieces.').ingredients).toEqual([]);
  });

  it('asks for salt that the method uses and the list leaves out', () => {
    expect(paste('500 g flour', 'Add a spoon of salt.').ingredients[1]).toMatchObject({
      name: 'Salt',
      weight: '',
      doubt: { reason: 'noWeight' },
    });
  });

  it('takes a cup of levain for an ingredient, not a heading', () => {
    expect(reasons(paste('Ingredients', '1 cup levain').ingredients)).toEqual(['noWeight']);
  });

  it('keeps a listed ingredient that has no amount', () => {
    expect(paste('Ingredients', '* Nigella').ingredients).toMatchObject([
      { name: 'Nigella', weight: '', doubt: { reason: 'noWeight', line: '* Nigella' } },
    ]);
  });

  it('takes no step from a time that describes the starter', () => {
    expect(paste('100 g starter, fed 8 hours ago').steps).toEqual([]);
  });
});

describe('starter hydration', () => {
  it.each([
    ['100 g starter', '100%'],
    ['100 g starter (20%)', '100%'],
    ['100 g starter\nHydration: 75%', '100%'],
    ['100 g starter\nI keep a 60% hydration starter.', '60%'],
  ])('reads %j as %s', (text, hydration) => {
    expect(paste(text).starterHydration).toBe(hydration);
  });

  it.each([
    '100 g stiff starter',
    '100 g levain (60%)',
    'Levain:\n100 g flour\n50 g water\nDough:\n150 g levain',
  ])('is left empty and asked for in %j', (text) => {
    const draft = paste(text);

    expect([draft.starterHydration, reasons(draft.ingredients).at(-1)]).toEqual([
      '',
      'starterHydration',
    ]);
  });
});

describe('steps', () => {
  it('takes a heading over a paragraph for its title', () => {
    const { steps } = paste('Method', '### First rise', 'Leave it somewhere warm for 4 hours.');

    expect(steps).toMatchObject([{ title: 'First rise', duration: '4 h', place: 'counter' }]);
  });

  it('asks where a rest is when the step before puts the dough in the fridge', () => {
    const { steps } = paste('1. Put it in the fridge.', '2. Proof for 4 hours.');

    expect(reasons(steps)).toEqual(['noTime', 'unclearPlace']);
  });

  it('flags a time that sums up the recipe above its ingredients', () => {
    expect(reasons(paste('Rye', 'Bake: 45 min', '500 g rye').steps)).toEqual(['maybeNotStep']);
  });

  it('flags a timeline that repeats the method', () => {
    const { steps } = paste('Timeline', '- Bake 40 min', 'Method', '1. Bake for 40 minutes.');

    expect(reasons(steps)).toEqual(['maybeNotStep', undefined]);
  });

  it('flags a timed instruction that is among the notes', () => {
    expect(reasons(paste('Notes', 'Cool for 2 hours.').steps)).toEqual(['maybeNotStep']);
  });

  it('flags a heading that repeats the steps under it', () => {
    const { steps } = paste('Method', 'Do this three times:', '- Rest 20 minutes');

    expect(reasons(steps)).toEqual(['repeats', undefined]);
  });

  it('keeps a step that follows a clock time and a dash', () => {
    expect(reasons(paste('Method', '6:40 pm — Preheat the stone').steps)).toEqual(['noTime']);
  });

  it.each(['Alternative', 'Variations'])('flags every step below the heading %s', (heading) => {
    const { steps } = paste('1. Rest 1 hour.', `## ${heading}`, '### Sunday', '- Rest 2 hours');

    expect(reasons(steps)).toEqual([undefined, 'maybeNotStep']);
  });

  it('flags a time that is about keeping the starter', () => {
    const { steps } = paste('1. Rest 1 hour.', '## Feeding', '- Refrigerate for 2 days');

    expect(reasons(steps)).toEqual([undefined, 'maybeNotStep']);
  });

  it('keeps the total time in the notes', () => {
    expect(paste('500 g flour', 'Total time: 20 hours')).toMatchObject({
      steps: [],
      notes: 'Total time: 20 hours',
    });
  });
});
