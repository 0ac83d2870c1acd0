import { act, fireEvent } from '@testing-library/react-native';

import { idle } from '../fakes/FakePhone';
import { at, handsOn, loaf } from '../support/builders';
import {
  button,
  choose,
  countdown,
  heading,
  openApp,
  openRunningBake,
  phone,
  screen,
  tap,
  timeline,
  type,
  wait,
} from '../support/screens';

const mockWakeLocks = new Set();
jest.mock('../../node_modules/expo-keep-awake/src/ExpoKeepAwake', () => ({
  activate: async (tag) => mockWakeLocks.add(tag),
  deactivate: async (tag) => mockWakeLocks.delete(tag),
}));

it('moves on to the next step by the clock, and ticks the last one off', async () => {
  await openRunningBake();

  await wait(30);

  expect(heading('Bulk rise')).toBeVisible();
  expect(button('09:00 Mix, Hands-on, 30 min, done')).toBeVisible();
});

it('shows how far along the bake is', async () => {
  await openRunningBake();

  await wait(150);

  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 25 });
});

it('has the step’s note and the ingredients at hand', async () => {
  await openRunningBake({ steps: [handsOn('Mix', 10, { note: 'Until no dry flour is left' })] });

  await choose('Ingredients');

  expect(screen.getByText('Until no dry flour is left')).toBeVisible();
  expect(screen.getByText('350 g')).toBeVisible();
});

it('keeps the screen awake for a hands-on step and no longer', async () => {
  await openRunningBake();
  expect(mockWakeLocks.size).toBe(1);

  await wait(30);
  expect(mockWakeLocks.size).toBe(0);
});

it('ends one step, not two, on a double tap', async () => {
  await openRunningBake();

  fireEvent.press(button('Step done'));
  await act(idle);
  await tap('Step done');

  expect(heading('Bulk rise')).toBeVisible();
});

it('does not end a long rest with a tap that was meant for the step before it', async () => {
  await openRunningBake();
  await wait(30.01);

  await tap('Step done');

  expect(heading('Bulk rise')).toBeVisible();
});

it('shows in a pause when later steps would come if it ended now', async () => {
  await openRunningBake();
  await tap('Pause');

  await wait(120);

  expect(timeline()).toEqual(['09:00 Mix', '11:30 Bulk rise', '20:15 Bake', '21:00 Ready']);
});

it('goes back to a rest when the dough is not ready', async () => {
  await openRunningBake();
  await wait(560);

  await tap('Not ready yet');
  await tap('2. Bulk rise, until 18:35');

  expect(countdown()).toHaveTextContent('15:00');
  expect(timeline()).toEqual(['09:30 Bulk rise', '18:35 Bake', '19:20 Ready', '09:00 Mix']);
});

it('says how far a Ready-by bake has drifted', async () => {
  await openRunningBake({}, { mode: 'readyBy', anchorTime: at('19:00') });

  await tap('+5 min');

  expect(screen.getByText('5 min later than planned')).toBeVisible();
});

it('counts down to a scheduled bake, and can start it now', async () => {
  await openRunningBake({}, { mode: 'startAt', anchorTime: at('11:00') });
  expect(countdown()).toHaveTextContent('2:00:00');

  await tap('Start now');

  expect(timeline()[0]).toBe('09:00 Mix');
});

it('cancels a bake only after asking', async () => {
  await openRunningBake();

  await tap('Cancel bake');
  expect(phone.notifier.pending).toHaveLength(5);
  await tap('Yes, cancel it');

  expect(heading('No bakes running')).toBeVisible();
  expect(phone.notifier.pending).toEqual([]);
});

it('is not changed by an edit to its recipe', async () => {
  const recipeId = await phone.addRecipe();
  const bakeId = await phone.addBake(recipeId);
  const { recipes } = phone.app;

  await recipes.save(loaf({ steps: [handsOn('Knead', 5)] }), await phone.recipe(recipeId));
  await openApp(`/bake/${bakeId}`);

  expect(timeline()).toEqual(['09:00 Mix', '09:30 Bulk rise', '18:15 Bake', '19:00 Ready']);
});

it('is a tap away from the Recipes tab', async () => {
  await phone.addBake(await phone.addRecipe());
  await openApp();

  await tap(/^Bulk rise · Country loaf/);

  expect(heading('Mix')).toBeVisible();
});

describe('when the last step ends', () => {
  it('moves to Finish bake, whose rating and notes go to the history', async () => {
    await openRunningBake();

    await wait(600);
    await choose('4 stars');
    type('Notes', 'Good ear');
    await tap('Save');

    expect(heading('Bake history')).toBeVisible();
    expect(screen.getByRole('img', { name: '4 stars' })).toBeVisible();
    expect(screen.getByText('Good ear')).toBeVisible();
  });

  it('can put the loaf back in the oven', async () => {
    await openRunningBake();
    await wait(600);

    await tap('Not ready yet');
    await tap('3. Bake, until 19:15');

    expect(countdown()).toHaveTextContent('15:00');
    expect(phone.disk.rows('SELECT * FROM bakeLog')).toEqual([]);
  });

  it('waits on Active bakes if another screen is open', async () => {
    await phone.addBake(await phone.addRecipe());
    await openApp('/bakes');

    await wait(700);

    expect(screen.getByText('Ready to log')).toBeVisible();
    expect(screen.getByText('Finished today 19:00')).toBeVisible();
  });

  it('keeps an unrated log of a bake that is dismissed', async () => {
    await phone.addBake(await phone.addRecipe());
    await phone.pass(700);
    await openApp('/bakes');

    await tap('Dismiss');

    expect(heading('No bakes running')).toBeVisible();
    expect(phone.disk.rows('SELECT rating, finishedAt FROM bakeLog')).toEqual([
      { rating: null, finishedAt: at('19:00') },
    ]);
  });
});
