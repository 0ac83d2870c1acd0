import { fireEvent } from '@testing-library/react-native';

import { at } from '../support/builders';
import { heading, openApp, openRecipe, phone, screen, tap, timeline } from '../support/screens';

let taps;
beforeEach(() => {
  taps = jest.spyOn(fireEvent, 'press').mockClear();
});

it('gets from a fresh install to a scheduled bake in four taps, with no typing', async () => {
  await openApp();

  await tap('Choose a built-in recipe');
  await tap(/^Overnight country loaf/);
  await tap('Schedule bake');
  await tap('Confirm');

  expect(heading('Starts in')).toBeVisible();
  expect(taps).toHaveBeenCalledTimes(4);
});

it('bakes a recipe again in three taps, planned as it was last time', async () => {
  await phone.addBake(await phone.addRecipe(), { mode: 'readyBy', anchorTime: at('20:00') });
  phone.now = at('12:00', 3);
  await openApp();

  await tap(/^Country loaf/);
  await tap('Schedule bake');
  await tap('Confirm');

  const [bake] = phone.disk.rows("SELECT mode, anchorTime FROM bake WHERE state = 'scheduled'");
  expect(bake).toEqual({ mode: 'readyBy', anchorTime: at('20:00', 4) });
  expect(taps).toHaveBeenCalledTimes(3);
});

it('opens the Scheduler on a time with no night step', async () => {
  phone.now = at('15:00');

  await openRecipe({}, '/schedule');

  expect(timeline()).toEqual(['20:45 Mix', '21:15 Bulk rise', '06:00 Bake', '06:45 Ready']);
  expect(screen.queryByText(/at night/)).toBeNull();
});

it('stores no built-in recipe that was only looked at', async () => {
  await openApp();

  await tap('New recipe');
  await tap('Built-in recipes');
  await tap('Close');

  expect(heading('No recipes yet')).toBeVisible();
});
