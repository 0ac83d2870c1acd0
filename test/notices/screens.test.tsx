import { clockOf } from '../support/builders';
import {
  field,
  heading,
  meanwhile,
  openApp,
  openRecipe,
  openRunningBake,
  phone,
  screen,
  setAppState,
  showScreens,
  tap,
  type,
  wait,
} from '../support/screens';

const pendingTimes = () => phone.notifier.pending.map(({ fireAt }) => clockOf(fireAt));
const tapLatestNotice = () => phone.notifier.press(phone.notifier.arrived.at(-1), 'notice');

it('asks for permission at the first Confirm, and not before', async () => {
  await openRecipe({}, '/schedule');
  expect(phone.notifier.timesAsked).toBe(0);

  await tap('Confirm');

  expect(phone.notifier.timesAsked).toBe(1);
});

it('opens the bake whose notice starts the app', async () => {
  await phone.addBake(await phone.addRecipe());
  await phone.pass(30);

  phone.boot();
  await tapLatestNotice();
  await showScreens('/');

  expect(heading('Bulk rise')).toBeVisible();
});

it('loses no draft when a notice is tapped in the middle of it', async () => {
  await phone.addBake(await phone.addRecipe());
  await openApp('/recipe/new');
  type('Name', 'Rye');
  await wait(30);

  await meanwhile(tapLatestNotice);
  expect(heading('Bulk rise')).toBeVisible();
  await tap('Back');

  expect(field('Name')).toHaveDisplayValue('Rye');
});

it('links to system settings, and drops the banner on coming back with permission', async () => {
  phone.notifier.permission = 'denied';
  await openRunningBake();

  await tap('Turn on in system settings');
  phone.notifier.permission = 'granted';
  await setAppState('active');

  expect(phone.notifier.openedSettings).toEqual(['permission']);
  expect(screen.queryByText('Notifications are off')).toBeNull();
});

it('warns on a live bake that reminders may be late without exact alarms', async () => {
  phone.notifier.inTheWay.add('exactAlarms');
  await openRunningBake();

  await tap('Allow exact alarms');

  expect(phone.notifier.openedSettings).toEqual(['exactAlarms']);
});

it('shows a scheduling failure until a second try works', async () => {
  phone.notifier.refuses = () => true;
  await openRunningBake();
  expect(screen.getByText('Some reminders couldn’t be set')).toBeVisible();

  phone.notifier.refuses = () => false;
  await tap('Try again');

  expect(screen.queryByText('Some reminders couldn’t be set')).toBeNull();
  expect(phone.notifier.pending).toHaveLength(5);
});

describe('in Settings', () => {
  it.each([
    ['5-minute warning', ['09:30', '18:15', '19:00']],
    ['Step start', ['09:25', '18:10']],
  ])('switching off "%s" removes those notices', async (label, left) => {
    await phone.addBake(await phone.addRecipe());
    await openApp('/settings');

    await tap(label, 'switch');

    expect(pendingTimes()).toEqual(left);
  });

  it('the reminder check lists what is in the way beside what is not', async () => {
    phone.notifier.inTheWay.add('battery');

    await openApp('/settings');

    expect(screen.getByText('Notifications are allowed')).toBeVisible();
    expect(screen.getByText('Battery limits are on')).toBeVisible();
  });

  it('a test arrives the way a step’s notice does', async () => {
    await openApp('/settings');

    await tap('Send a test');
    await wait(1);

    expect(phone.notifier.showing).toMatchObject([
      { body: 'This is how you will be told of each step.' },
    ]);
  });
});
