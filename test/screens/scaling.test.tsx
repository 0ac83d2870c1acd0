import { fireEvent } from '@testing-library/react-native';

import { loaf } from '../support/builders';
import {
  choose,
  field,
  forceQuit,
  openApp,
  openRecipe,
  phone,
  screen,
  settle,
  tap,
  timeline,
  type,
  wait,
} from '../support/screens';

const ingredients = [...loaf().ingredients, { name: 'Salt', grams: 11, kind: 'salt' }];
const weights = () =>
  screen
    .getAllByText(/^[\d,.]+ g$/)
    .slice(0, 4)
    .map((text) => text.props.children);

beforeEach(() => openRecipe({ ingredients }));

it('shows baker’s percentages and the dough’s figures', () => {
  expect(screen.getByText('20%')).toBeVisible();
  expect(screen.getByText('70% hydration without the starter')).toBeVisible();
  expect(screen.getByLabelText('Dough: 961 g')).toBeVisible();
  expect(screen.getByLabelText('Salt: 2%')).toBeVisible();
  expect(screen.getByLabelText('Prefermented flour: 9.1%')).toBeVisible();
});

it.each([
  ['Loaves', '24', ['12,000 g', '8,400 g', '2,400 g', '264 g']],
  ['Each loaf', '750', ['390 g', '273 g', '78 g', '8.6 g']],
  ['Total flour', '1.1 kg', ['1,000 g', '700 g', '200 g', '22 g']],
])('scales by %s', async (label, text, expected) => {
  type(label, text);
  await settle();

  expect(weights()).toEqual(expected);
});

it('refuses a batch with more than 100 kg of anything', async () => {
  type('Total flour', '100 kg');
  await tap('Loaves: more');

  expect(screen.getByText(/100,000 g of any ingredient/)).toBeVisible();
  expect(field('Loaves')).toHaveDisplayValue('1');
});

it('goes back to the batch it had when a field is cleared digit by digit', async () => {
  fireEvent(field('Each loaf'), 'focus');
  for (const text of ['96', '9', '']) fireEvent.changeText(field('Each loaf'), text);
  await settle();

  expect(weights()[0]).toBe('500 g');
});

it.each([
  ['Name', 'Miche', '1,000 g'],
  ['Ingredient 1 weight', '600', '600 g'],
])('keeps a batch through an edit only if the amounts stay: %s', async (label, text, flour) => {
  await tap('Loaves: more');

  await tap('Edit');
  type(label, text);
  await tap('Save');

  expect(weights()[0]).toBe(flour);
});

it('remembers the batch, and leaves the recipe as written', async () => {
  await tap('Loaves: more');

  forceQuit();
  await openApp();
  await tap(/Country loaf/);

  expect(weights()[0]).toBe('1,000 g');
  expect(phone.disk.rows("SELECT grams FROM ingredient WHERE kind = 'flour'")).toEqual([
    { grams: 500 },
  ]);
});

it('takes the batch, but not its factor on the times, into the live bake and its record', async () => {
  await tap('Loaves: more');

  await tap('Schedule bake');
  expect(screen.getByText('Schedule 2 loaves')).toBeVisible();
  await tap('Confirm');
  expect(timeline().at(-1)).toBe('19:00 Ready');
  await choose('Ingredients');
  expect(weights()[0]).toBe('1,000 g');

  await wait(600);
  await tap('Save');
  await tap(/Country loaf/);
  expect(weights()[0]).toBe('1,000 g');
});
