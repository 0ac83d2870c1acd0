import { BUILT_IN_RECIPES } from '@/data/builtIn';
import { contentOf } from '@/lib/recipe/recipe';

import {
  field,
  forceQuit,
  heading,
  openApp,
  openRecipe,
  phone,
  screen,
  tap,
  type,
} from '../support/screens';

const TEXT = `Weekend loaf

Ingredients
500 g bread flour
1 1/2 cups (350 g) water
100 g starter
2 tsp salt

Method
Mix for 10 minutes.
Let it rise for 4-6 hours.
Bake for 45 minutes.`;

async function paste(text) {
  await openApp('/recipe/new');
  await tap('Paste a recipe');
  type('Recipe text', text);
  await tap('Read it');
}

it('shows an unclear line as it was pasted, and will not save around it', async () => {
  await paste(TEXT);

  await tap('Save');

  expect(screen.getByText('“2 tsp salt”')).toBeVisible();
  expect(field('Ingredient 4 weight')).toHaveDisplayValue('');
  expect(phone.disk.rows('SELECT * FROM recipe')).toEqual([]);
});

it('saves once the baker has given the missing weight', async () => {
  await paste(TEXT);

  type('Ingredient 4 weight', '11');
  await tap('Save');

  expect(heading('Weekend loaf')).toBeVisible();
  expect(screen.getByLabelText('Total time: 5 h 55')).toBeVisible();
});

it('gives the untimed hands-on steps five minutes in one tap, and no untimed rest', async () => {
  await paste('Loaf\n\n500 g flour\n\nMix the dough.\nLet it rise until doubled.\nShape the loaf.');

  await tap('Give 2 untimed hands-on steps 5 min each');

  expect([1, 2, 3].map((number) => field(`Step ${number} length`).props.value)).toEqual([
    '5 min',
    '',
    '5 min',
  ]);
});

it('refuses more than 20,000 characters, and keeps the text', async () => {
  const long = TEXT.repeat(200);

  await paste(long);

  expect(screen.getByText(/20,000 characters/)).toBeVisible();
  expect(field('Recipe text').props.value).toBe(long);
});

it('asks before a pasted draft is dropped', async () => {
  await paste(TEXT);

  await tap('Close');

  expect(heading('Discard your changes?')).toBeOnTheScreen();
});

it.each([BUILT_IN_RECIPES[0], BUILT_IN_RECIPES[4]])(
  'gets $name back from its shared text',
  async (original) => {
    await openRecipe(original);
    await tap('Share as text');
    forceQuit();

    await paste(phone.documents.shared.text);
    await tap('Save');

    const [, copy] = phone.disk.rows('SELECT id FROM recipe ORDER BY rowid');
    expect(contentOf(await phone.recipe(copy.id))).toEqual(original);
  },
);
