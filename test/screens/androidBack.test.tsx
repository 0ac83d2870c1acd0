import { BackHandler } from 'react-native';

import {
  button,
  heading,
  meanwhile,
  openRecipe,
  openRunningBake,
  screen,
  tap,
  type,
} from '../support/screens';

let handlers;
beforeEach(() => {
  handlers = new Set();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_event, handler) => {
    handlers.add(handler);
    return { remove: () => handlers.delete(handler) };
  });
});

/** The latest handler goes first, and the first to answer true ends it. */
const pressBack = () => meanwhile(() => [...handlers].reverse().some((handler) => handler()));

it('asks before it leaves an editor with changes', async () => {
  await openRecipe({}, '/edit');
  type('Name', 'Miche');

  await pressBack();

  expect(heading('Discard your changes?')).toBeOnTheScreen();
});

it('closes a dialog and stays on its screen', async () => {
  await openRunningBake();
  await tap('Cancel bake');

  await pressBack();

  expect(screen.queryByText('Cancel this bake?')).toBeNull();
  expect(button('Step done')).toBeVisible();
});
