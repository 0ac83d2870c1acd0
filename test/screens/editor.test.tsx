import { fireEvent } from '@testing-library/react-native';

import { stepsOf } from '../support/builders';
import {
  button,
  choose,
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

const edit = (changes = {}) => openRecipe(changes, '/edit');
const storedSteps = () => phone.disk.rows('SELECT * FROM step ORDER BY position');
const storedTitles = () => storedSteps().map((step) => step.title);

it('updates hydration and total time as the baker types', async () => {
  await edit();

  fireEvent.changeText(field('Ingredient 2 weight'), '400');
  fireEvent.changeText(field('Step 1 length'), '1h30');

  expect(screen.getByLabelText('Hydration: 81.8%')).toBeVisible();
  expect(screen.getByLabelText('Total time: 11 h')).toBeVisible();
});

it('shows how a weight was understood', async () => {
  await edit();

  fireEvent.changeText(field('Ingredient 1 weight'), '1,2kg');
  expect(screen.getByText('Read as 1,200 g')).toBeVisible();

  fireEvent(field('Ingredient 1 weight'), 'blur');
  expect(field('Ingredient 1 weight')).toHaveDisplayValue('1,200 g');
});

it('keeps an unreadable weight as typed, and saves nothing', async () => {
  await edit();
  const before = phone.disk.dump();

  type('Ingredient 2 weight', '2 cups');
  await tap('Save');

  expect(field('Ingredient 2 weight')).toHaveDisplayValue('2 cups');
  expect(screen.getByText('That isn’t a weight. Use g, kg, oz or lb.')).toBeVisible();
  expect(phone.disk.dump()).toEqual(before);
});

it('shows no hydration while a weight is unreadable', async () => {
  await edit();

  type('Ingredient 2 weight', 'lots');

  expect(screen.getByLabelText('Hydration: —')).toBeVisible();
});

it.each([
  ['Name', '  ', 'Give it a name.'],
  ['Name', 'x'.repeat(61), 'Keep the name to 60 characters.'],
  ['Starter hydration', '0', 'Starter hydration is a percentage from 1 to 500.'],
  ['Step 1 length', '4 days', 'A step takes from 1 min to 72 h.'],
  ['Notes', 'x'.repeat(5001), 'Keep notes to 5,000 characters.'],
])('says what is wrong with %s', async (label, text, message) => {
  await edit();

  type(label, text);
  await tap('Save');

  expect(screen.getByText(message)).toBeVisible();
});

it('keeps a range typed on a rest as its leeway', async () => {
  await edit();

  fireEvent.changeText(field('Step 2 length'), '4-6 hours');
  await tap('Save');

  expect(storedSteps()[1]).toMatchObject({ durationMin: 300, shortestMin: 240, longestMin: 360 });
});

it('guesses a kind from the name until the baker chooses one', async () => {
  await openApp('/recipe/new');

  type('Ingredient 2 name', 'Rye flour');
  await tap('Ingredient 2: Flour');
  await choose('Other');
  type('Ingredient 2 name', 'Rye flour, to dust');

  expect(button('Ingredient 2: Other')).toBeVisible();
});

it('asks for the kind of an unknown ingredient rather than count it as its row’s', async () => {
  await openApp('/recipe/new');

  type('Ingredient 1 weight', '400');
  type('Ingredient 2 name', 'Red Fife');
  type('Ingredient 2 weight', '100');

  expect(screen.getByText('Choose its kind, so that hydration is right.')).toBeVisible();
  expect(screen.getByLabelText('Hydration: —')).toBeVisible();
});

it('forgets a mistyped range when the length is corrected', async () => {
  await edit();

  type('Step 2 length', '4-6');
  type('Step 2 length', '5h');
  await tap('Save');

  expect(storedSteps()[1]).toMatchObject({ durationMin: 300, shortestMin: null });
});

it('starts a new step from the return key on the last one', async () => {
  await edit();

  fireEvent(field('Step 3 length'), 'submitEditing');
  await settle();

  expect(field('Step 4 title')).toHaveDisplayValue('');
});

it('adds folds in the middle of a recipe', async () => {
  await edit();

  await tap('Step 1 options');
  await tap('Folds below');
  await tap('Add 4 folds');
  await tap('Save');

  expect(storedTitles().slice(-3)).toEqual(['Fold 4', 'Bulk rise', 'Bake']);
});

it('reorders steps by dragging', async () => {
  await edit();

  fireEvent(screen.getByLabelText('Recipe'), 'dragEnd', { from: 2, to: 0 });
  await tap('Save');

  expect(storedTitles()).toEqual(['Bake', 'Mix', 'Bulk rise']);
});

it('reorders steps without dragging', async () => {
  await edit();

  await tap('Step 1 options');
  await tap('Move down');
  await tap('Save');

  expect(storedTitles()).toEqual(['Bulk rise', 'Mix', 'Bake']);
});

it('adds folds at the spacing asked for', async () => {
  await edit({ steps: [] });

  await tap('Add folds');
  await tap('Folds: fewer');
  type('Time between folds', '45');
  await tap('Add 3 folds');
  await tap('Save');

  expect(storedTitles()).toEqual(['Rest', 'Fold 1', 'Rest', 'Fold 2', 'Rest', 'Fold 3']);
  expect(storedSteps().map((step) => step.durationMin)).toEqual([43, 2, 43, 2, 43, 2]);
});

it('refuses a 201st step', async () => {
  await edit({ steps: stepsOf(Array(200).fill(5)) });

  await tap('Add step');

  expect(screen.getByText('A recipe can have up to 200 steps.')).toBeOnTheScreen();
});

it('asks before changes are lost, and keeps them on a no', async () => {
  await edit();
  type('Name', 'Miche');

  await tap('Close');
  await tap('Keep editing');

  expect(field('Name')).toHaveDisplayValue('Miche');
});

it('discards changes on a yes', async () => {
  await edit();
  type('Name', 'Miche');

  await tap('Close');
  await tap('Discard');

  expect(button(/Country loaf/)).toBeVisible();
});

it('closes without asking when nothing has changed', async () => {
  await edit();
  fireEvent(field('Ingredient 1 weight'), 'blur');

  await tap('Close');

  expect(heading('Recipes')).toBeVisible();
});

it('deletes a recipe with its bakes and their notices, after saying so', async () => {
  const recipeId = await phone.addRecipe();
  await phone.addBake(recipeId);
  await openApp(`/recipe/${recipeId}/edit`);

  await tap('Delete recipe');
  expect(screen.getByText(/Its 1 bake and 0 photos go with it/)).toBeOnTheScreen();
  await tap('Delete');

  expect(heading('No recipes yet')).toBeVisible();
  expect(phone.disk.dump()).toMatchObject({ recipe: [], step: [], bake: [], bakeStep: [] });
  expect(phone.notifier.pending).toEqual([]);
});
