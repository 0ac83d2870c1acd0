import { at, clockOf } from './support/builders';
import {
  button,
  choose,
  countdown,
  forceQuit,
  openApp,
  openRecipe,
  openRunningBake,
  openTab,
  phone,
  pickTime,
  screen,
  setAppState,
  tap,
  timeline,
  type,
  wait,
} from './support/screens';

const pendingTimes = () => phone.notifier.pending.map(({ fireAt }) => clockOf(fireAt));

it('check 1: a first recipe appears in the list with its hydration', async () => {
  await openApp();
  expect(screen.getByText('No recipes yet')).toBeVisible();

  await tap('New recipe');
  type('Name', 'Country loaf');
  type('Ingredient 1 weight', '500');
  type('Ingredient 2 weight', '350');
  type('Ingredient 3 weight', '100');
  await tap('Add step');
  await tap('Add step');
  ['Mix', 'Bulk rise', 'Bake'].forEach((title, index) => {
    type(`Step ${index + 1} title`, title);
    type(`Step ${index + 1} length`, '1h');
  });
  await tap('Save');
  await tap('Back');

  expect(screen.getByText('1 recipe')).toBeVisible();
  expect(button(/Country loaf/)).toHaveTextContent(/3 h in all72\.7% hydration/);
});

it('check 2: the calculator in reverse asks for 750 g of water', async () => {
  await openApp();
  await openTab('Calculator');

  await choose('Water');
  type('Flour', '1000');
  type('Target hydration', '75');
  type('Starter', '0');

  expect(screen.getByLabelText('Water to add: 750 g')).toBeVisible();
});

it('check 3: ten hours ready by 10:00 tomorrow start at midnight, with a night warning', async () => {
  await openRecipe();
  await tap('Schedule bake');

  await choose('Ready by');
  await pickTime(at('10:00', 1));

  expect(timeline()[0]).toBe('00:00 Mix');
  expect(screen.getByText('2 steps fall at night')).toBeVisible();
});

it('check 4: a start an hour ago is refused', async () => {
  await openRecipe();
  await tap('Schedule bake');

  await pickTime(at('08:00'));

  expect(screen.getByText('Start time has passed')).toBeVisible();
  expect(button('Confirm')).toBeDisabled();
});

it('check 5: a notice arrives in the background, grouped under its bake', async () => {
  const steps = ['Mix', 'Fold'].map((title) => ({
    title,
    durationMin: 1,
    type: 'active',
    note: '',
  }));
  await openRecipe({ steps });
  await tap('Schedule bake');
  await pickTime(at('09:00'));
  await tap('Confirm');

  await setAppState('background');
  await wait(1);

  const [bake] = phone.disk.rows('SELECT id FROM bake');
  expect(phone.notifier.arrived).toMatchObject([
    { title: 'Country loaf', body: 'Now: Fold, 1 min. Ready at 09:02.', groupId: bake.id },
  ]);
});

it('check 6: extending a step moves later times and replaces their notices', async () => {
  await openRunningBake();
  expect(pendingTimes()).toEqual(['09:25', '09:30', '18:10', '18:15', '19:00']);

  await tap('+15 min');

  expect(timeline()).toEqual(['09:00 Mix', '09:45 Bulk rise', '18:30 Bake', '19:15 Ready']);
  expect(pendingTimes()).toEqual(['09:40', '09:45', '18:25', '18:30', '19:15']);
});

it('check 7: a ten-minute pause is silent and shifts the pending steps', async () => {
  await openRunningBake();
  await wait(24);

  await tap('Pause');
  await wait(10);
  await tap('Resume');

  expect(phone.notifier.arrived).toEqual([]);
  expect(timeline()).toEqual(['09:00 Mix', '09:40 Bulk rise', '18:25 Bake', '19:10 Ready']);
});

it('check 8: tapping a step shows its length, its offset and the time to the end', async () => {
  await openRecipe();

  await tap(/^Bulk rise/);

  expect(screen.getByLabelText('Takes: 8 h 45')).toBeVisible();
  expect(screen.getByLabelText('From start: 30 min')).toBeVisible();
  expect(screen.getByLabelText('To the end: 9 h 30')).toBeVisible();
});

it('check 9: a finished bake goes into the history with its photos and rating', async () => {
  phone.billing.grant();
  await openRunningBake();
  await wait(600);

  await tap('Take photo');
  await tap('Choose photos');
  await choose('4 stars');
  await tap('Save');

  const photos = phone.disk.rows('SELECT id FROM photo ORDER BY rowid');
  expect(photos).toHaveLength(2);
  expect(screen.getByRole('heading', { name: 'Bake history' })).toBeVisible();
  expect(screen.getByLabelText('Crumb photo')).toHaveProp('source', {
    uri: `file:///photos/${photos[1].id}.thumb.jpg`,
  });
  expect(screen.getByRole('img', { name: '4 stars' })).toBeVisible();
});

it('check 10: a free baker with three recipes meets the Paywall at New recipe', async () => {
  for (const name of ['Rye', 'Miche', 'Focaccia']) await phone.addRecipe({ name });
  await openApp();

  await tap('New recipe');

  expect(screen.getByRole('heading', { name: 'Add another recipe with Plus' })).toBeVisible();
});

it('check 11: without permission there is a banner, and the countdown still runs', async () => {
  phone.notifier.permission = 'denied';
  await openRunningBake();

  await wait(1);

  expect(screen.getByText('Notifications are off')).toBeVisible();
  expect(button('Turn on in system settings')).toBeVisible();
  expect(countdown()).toHaveTextContent('29:00');
});

it('check 12: the countdown allows for the time that the app was closed', async () => {
  await openRunningBake();
  expect(countdown()).toHaveTextContent('30:00');

  forceQuit();
  await phone.pass(2);
  await openApp('/bakes');
  await tap(/Country loaf/);

  expect(countdown()).toHaveTextContent('28:00');
});
