import { Platform } from 'react-native';

import {
  choose,
  field,
  forceQuit,
  heading,
  openApp,
  openTab,
  phone,
  screen,
  tap,
  type,
} from '../support/screens';

async function editInOunces() {
  await phone.addRecipe();
  await openApp('/settings');
  await choose('oz');
  await openTab('Recipes');
  await tap(/Country loaf/);
  expect(screen.getByText('17.6 oz')).toBeVisible();
  await tap('Edit');
}

it('reads a bare number as ounces, and changes no weight that was not edited', async () => {
  await editInOunces();
  expect(field('Ingredient 1 weight')).toHaveDisplayValue('17.6 oz');

  type('Ingredient 2 weight', '16');
  await tap('Save');

  const grams = phone.disk
    .rows('SELECT grams FROM ingredient ORDER BY position')
    .map((row) => row.grams);
  expect(grams).toEqual([500, 453.59237, 100]);
});

it('follows the phone’s clock style until the baker chooses', async () => {
  await phone.addBake(await phone.addRecipe());
  await openApp('/settings');
  expect(screen.getByRole('switch', { name: '24-hour clock' })).toBeChecked();

  await tap('24-hour clock', 'switch');
  forceQuit();
  await openApp('/bakes');

  expect(screen.getByText('Next: Bulk rise, 9:30 AM')).toBeVisible();
});

it('opens without waiting for a slow store', async () => {
  phone.billing.delayMs = 60_000;

  await openApp();

  expect(heading('No recipes yet')).toBeVisible();
});

it('shows the trial that was started from Settings', async () => {
  await openApp('/settings');

  await tap('See plans');
  await tap('Start free trial');

  expect(screen.getByText('Free trial until Mon 8 Feb')).toBeVisible();
});

it('says just "Active" when the store gives no dates', async () => {
  phone.billing.entitlement = {
    active: true,
    productId: 'loafclock_plus_annual',
    expiresAt: null,
    isTrial: false,
  };

  await openApp('/settings');

  expect(screen.getByText('Active')).toBeVisible();
});

it('opens the store’s page to manage the subscription', async () => {
  await openApp('/settings');

  await tap('Manage subscription');

  expect(phone.billing.timesManaged).toBe(1);
});

it.each(['Privacy', 'Terms'])('names this phone’s store on the %s page', async (page) => {
  await openApp('/settings');

  await tap(page);

  expect(
    screen.getAllByText(Platform.OS === 'ios' ? /the App Store/ : /Google Play/)[0],
  ).toBeVisible();
});
