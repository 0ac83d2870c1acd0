import {
  button,
  choose,
  field,
  heading,
  openApp,
  openRecipe,
  phone,
  screen,
  tap,
  type,
} from '../support/screens';

const TWO_FLOURS = [
  { name: 'White', grams: 400, kind: 'flour' },
  { name: 'Rye', grams: 100, kind: 'flour' },
  { name: 'Water', grams: 350, kind: 'water' },
];

const fillIn = (fields) => Object.entries(fields).forEach(([label, text]) => type(label, text));
const stored = () =>
  phone.disk
    .rows('SELECT name, grams FROM ingredient ORDER BY position')
    .map(({ name, grams }) => `${grams} ${name}`);

it('gives hydration with the totals behind it', async () => {
  await openApp('/calculator');

  fillIn({ Flour: '500', Water: '350', Starter: '150', 'Starter hydration': '50' });

  expect(screen.getByLabelText('Hydration: 66.7%')).toBeVisible();
  expect(screen.getByText('Total flour 600 g · total water 400 g')).toBeVisible();
});

it('shows a dash and cannot apply with no flour', async () => {
  await openApp('/calculator');

  fillIn({ Flour: '0', Water: '350' });

  expect(screen.getByLabelText('Hydration: —')).toBeVisible();
  expect(button('Apply to recipe')).toBeDisabled();
});

it('explains a target that the starter alone overshoots', async () => {
  await openApp('/calculator');
  await choose('Water');

  fillIn({ Flour: '100', Starter: '400', 'Target hydration': '50' });

  expect(screen.getByText(/The starter alone/)).toBeVisible();
  expect(button('Apply to recipe')).toBeDisabled();
});

it('applies from the editor, keeping two flours in proportion and adding the starter', async () => {
  await openRecipe({ ingredients: TWO_FLOURS }, '/edit');

  await tap('Calculator');
  expect(field('Flour')).toHaveDisplayValue('500 g');
  fillIn({ Flour: '1 kg', Starter: '200' });
  await tap('Apply to recipe');
  await tap('Save');

  expect(stored()).toEqual(['800 White', '200 Rye', '350 Water', '200 Starter']);
});

it.each([
  [/Country loaf/, ['400 White', '100 Rye', '400 Water']],
  ['A new recipe', ['500 g', '400 g']],
])('applies from the tab to %s', async (target, expected) => {
  await phone.addRecipe({ ingredients: TWO_FLOURS });
  await openApp('/calculator');
  fillIn({ Flour: '500', Water: '400' });

  await tap('Apply to recipe');
  await tap(target);

  expected.forEach((row, index) =>
    expect(field(`Ingredient ${index + 1} weight`)).toHaveDisplayValue(`${parseInt(row)} g`),
  );
});

it('carries its amounts through the Paywall into a fourth recipe', async () => {
  for (const name of ['A', 'B', 'C']) await phone.addRecipe({ name });
  await openApp('/calculator');
  fillIn({ Flour: '500', Water: '400' });

  await tap('Apply to recipe');
  await tap('A new recipe');
  expect(heading('Add another recipe with Plus')).toBeVisible();
  await tap('Start free trial');

  expect(field('Ingredient 2 weight')).toHaveDisplayValue('400 g');
});

it('works out the water temperature in °F', async () => {
  await openApp('/calculator');
  await choose('Temperature');
  await choose('°F');
  await choose('Stand mixer');

  fillIn({ 'Wanted dough': '75', Room: '71', Flour: '71', Starter: '71' });

  expect(screen.getByLabelText('Water temperature: 67 °F')).toBeVisible();
});
