import {
  button,
  choose,
  heading,
  meanwhile,
  openApp,
  phone,
  screen,
  setAppState,
  tap,
} from '../support/screens';

async function hitTheGate(store = {}) {
  const recipeId = await phone.addRecipe();
  await phone.addBake(recipeId);
  await openApp(`/recipe/${recipeId}`);
  Object.assign(phone.billing, store);
  await tap('Schedule bake');
}

const seconds = (count) => meanwhile(() => jest.advanceTimersByTime(count * 1000));
const cached = () => phone.disk.rows('SELECT active, productId FROM entitlement');

it('shows both plans at the store’s prices, and what follows the trial', async () => {
  await hitTheGate();

  expect(screen.getByText('$19.99 a year')).toBeVisible();
  expect(screen.getByText('$2.99 a month')).toBeVisible();
  expect(screen.getByText(/^7 days free, then \$19\.99 a year\. It renews/)).toBeVisible();
});

it('says nothing of a trial to a baker who has had one', async () => {
  await hitTheGate({ hasHadTrial: true });

  expect(button('Subscribe')).toBeVisible();
  expect(screen.queryByText(/days free|trial/)).toBeNull();
});

it('buys the chosen plan and carries on to the Scheduler', async () => {
  await hitTheGate();

  await choose(/a month/);
  await tap('Start free trial');

  expect(button('Confirm')).toBeVisible();
  expect(cached()).toEqual([{ active: 1, productId: 'loafclock_plus_monthly' }]);
});

it('gives a slow store ten seconds, then offers to try again', async () => {
  await hitTheGate({ delayMs: 60_000 });

  await seconds(7);
  expect(screen.getByLabelText('Loading plans')).toBeVisible();
  await seconds(1);
  expect(screen.getByText('The store is taking too long to answer.')).toBeVisible();

  phone.billing.delayMs = 0;
  await tap('Try again');
  expect(button('Start free trial')).toBeVisible();
});

it('lets the store’s payment sheet take as long as it likes', async () => {
  await hitTheGate();
  phone.billing.delayMs = 60_000;

  await tap('Start free trial');
  await seconds(60);

  expect(button('Confirm')).toBeVisible();
});

it('says when the store cannot be reached', async () => {
  await hitTheGate({ isOffline: true });

  expect(screen.getByText(/The store can’t be reached/)).toBeVisible();
});

it.each([
  ['refused', 1],
  ['cancelled', 0],
])(
  'returns to the recipe with nothing changed when a purchase is %s',
  async (verdict, messages) => {
    await hitTheGate({ verdict });

    await tap('Start free trial');

    expect(heading('Country loaf')).toBeVisible();
    expect(screen.queryAllByText(/The store declined/)).toHaveLength(messages);
    expect(cached()).toEqual([{ active: 0, productId: null }]);
  },
);

it('says that a purchase is pending, and unlocks when it clears', async () => {
  await hitTheGate({ verdict: 'pending' });

  await tap('Start free trial');
  expect(screen.getByText('Your purchase is waiting for approval')).toBeVisible();

  await meanwhile(() => phone.billing.grant());
  expect(button('Confirm')).toBeVisible();
});

it('restores a subscription from the store account', async () => {
  await hitTheGate();
  Object.assign(phone.billing, {
    entitlement: {
      active: true,
      productId: 'loafclock_plus_annual',
      expiresAt: null,
      isTrial: false,
    },
  });

  await tap('Restore purchases');

  expect(button('Confirm')).toBeVisible();
});

it.each([
  [false, 'This store account has no subscription to restore.'],
  [true, 'The store can’t be reached. Check your connection.'],
])('tells nothing to restore from a failure (offline: %s)', async (isOffline, message) => {
  await hitTheGate();
  phone.billing.isOffline = isOffline;

  await tap('Restore purchases');

  expect(screen.getByText(message)).toBeOnTheScreen();
});

it('does not let a slow refresh undo a purchase', async () => {
  await hitTheGate();
  phone.billing.delayMs = 8000;
  await setAppState('active');
  phone.billing.delayMs = 0;

  await tap('Start free trial');
  await seconds(8);

  expect(cached()).toMatchObject([{ active: 1 }]);
});

it('closes to the screen that it came from', async () => {
  await hitTheGate();

  await tap('Close');

  expect(heading('Country loaf')).toBeVisible();
});
