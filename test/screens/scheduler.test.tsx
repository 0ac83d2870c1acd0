import { at } from '../support/builders';
import {
  button,
  choose,
  heading,
  openRecipe,
  openRunningBake,
  phone,
  pickTime,
  screen,
  tap,
  timeline,
} from '../support/screens';

const schedule = () => openRecipe({}, '/schedule');

it('puts the steps under day headings and marks those at night', async () => {
  await schedule();

  await pickTime(at('18:00'));

  expect(heading('Today · Mon 1 Feb')).toBeVisible();
  expect(heading('Tomorrow · Tue 2 Feb')).toBeVisible();
  expect(button('03:15 Bake, Hands-on, 45 min, At night')).toBeVisible();
});

it('lets a plan with night steps be confirmed', async () => {
  await schedule();

  await pickTime(at('18:00'));
  await tap('Confirm');

  expect(heading('Starts in')).toBeVisible();
});

it('moves the plan to another day in one tap', async () => {
  await schedule();

  await choose('Wed 3');

  expect(screen.getByText(/^Ready Wednesday 19:00/)).toBeVisible();
});

it('offers the earliest ready time when the chosen one is too soon', async () => {
  await schedule();
  await choose('Ready by');
  await pickTime(at('12:00'));

  await tap('Ready by today 19:00 instead');

  expect(timeline()[0]).toBe('09:00 Mix');
  expect(button('Confirm')).toBeEnabled();
});

it('checks again on Confirm that the start has not passed', async () => {
  await schedule();
  await pickTime(at('09:05'));

  phone.now = at('09:06');
  await tap('Confirm');

  expect(screen.getByText('Start time has passed')).toBeVisible();
  expect(phone.disk.rows('SELECT * FROM bake')).toEqual([]);
});

it.each([
  [
    'forward',
    '2027-03-28T08:00+02:00',
    ['21:00 Mix', '21:30 Bulk rise', '07:15 Bake', '08:00 Ready'],
  ],
  ['back', '2027-10-31T08:00+01:00', ['23:00 Mix', '23:30 Bulk rise', '07:15 Bake', '08:00 Ready']],
])('plans across the night that clocks go %s, and says so', async (direction, ready, times) => {
  phone.timeZone = 'Europe/Paris';
  await schedule();

  await choose('Ready by');
  await pickTime(Date.parse(ready));

  expect(timeline()).toEqual(times);
  expect(screen.getByText(`Clocks go ${direction} 1 h during this bake`)).toBeVisible();
});

it('follows a phone that is set to the 12-hour clock', async () => {
  phone.uses24Hours = false;

  await schedule();

  expect(timeline().at(-1)).toBe('7:00\u00a0PM Ready');
});

it('changes the time of a scheduled bake', async () => {
  await openRunningBake({}, { mode: 'startAt', anchorTime: at('10:00') });

  await tap('Change time');
  await pickTime(at('11:00'));
  await tap('Confirm');

  expect(timeline()[0]).toBe('11:00 Mix');
  expect(phone.disk.rows('SELECT startTime FROM bake')).toEqual([{ startTime: at('11:00') }]);
});
