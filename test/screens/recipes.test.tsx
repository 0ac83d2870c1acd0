import {
  button,
  field,
  heading,
  openApp,
  openRecipe,
  phone,
  screen,
  settle,
  tap,
  type,
} from '../support/screens';

async function search(text) {
  type('Search recipes', text);
  await settle();
}

const cardNames = () =>
  screen.queryAllByText(/^(Pain|Rugbrød|100%|Country)/).map((title) => title.props.children);

describe('searching', () => {
  beforeEach(async () => {
    for (const name of ['Pain de Méteil', 'Rugbrød', '100% rye']) await phone.addRecipe({ name });
    await openApp();
  });

  it.each([
    ['METEIL', 'Pain de Méteil'],
    [' méteil  pain ', 'Pain de Méteil'],
    ['rugbrod', 'Rugbrød'],
    ['%', '100% rye'],
  ])('finds just one recipe for "%s"', async (text, name) => {
    await search(text);

    expect(cardNames()).toEqual([name]);
  });

  it('offers a way back when nothing matches', async () => {
    await search("baker's brioche");
    expect(heading("Nothing matches “baker's brioche”")).toBeVisible();

    await tap('Clear search');

    expect(cardNames()).toHaveLength(3);
  });
});

it('shows when a recipe was last baked', async () => {
  await phone.addBake(await phone.addRecipe());
  await phone.pass(3 * 24 * 60);

  await openApp();

  expect(screen.getByText('Last baked Mon 1 Feb')).toBeVisible();
});

it('duplicates a recipe and leaves the first as it was', async () => {
  await openRecipe();

  await tap('Duplicate');
  expect(field('Name')).toHaveDisplayValue('Country loaf copy');
  type('Ingredient 2 weight', '400');
  await tap('Save');

  expect(heading('Country loaf copy')).toBeVisible();
  expect(phone.disk.rows('SELECT hydration FROM recipe ORDER BY name')).toEqual([
    { hydration: 72.7 },
    { hydration: 81.8 },
  ]);
});

it('says why a recipe with no steps cannot be scheduled', async () => {
  await openRecipe({ steps: [] });

  expect(button('Schedule bake')).toBeDisabled();
  expect(screen.getByText('A recipe needs at least one step to be scheduled')).toBeVisible();
});

it('explains the hydration of a dough made with milk', async () => {
  const ingredients = [
    { name: 'Flour', grams: 500, kind: 'flour' },
    { name: 'Milk', grams: 300, kind: 'other' },
  ];

  await openRecipe({ ingredients });

  expect(screen.getByText('Hydration counts only water and starter')).toBeVisible();
});

it.each(['/recipe/gone', '/recipe/gone/edit', '/bake/gone', '/bake/gone/finish', '/nowhere'])(
  'leads back to the recipes from %s',
  async (link) => {
    await openApp(link);

    await tap('Go to recipes');

    expect(heading('No recipes yet')).toBeVisible();
  },
);
