import { at } from '../../../test/support/builders';
import { HOUR } from '../time';
import { busyIntervals, clashes, DEFAULT_SLEEP } from './busyHours';

function isAtNight(type, start, end) {
  return clashes({ type, start, end }, busyIntervals([DEFAULT_SLEEP], { start, end }, 'UTC'));
}

it.each([
  ['22:59', false],
  ['23:00', true],
  ['05:59', true],
  ['06:00', false],
])('a rest that starts at %s is at night: %s', (clock, expected) => {
  expect(isAtNight('rest', at(clock), at(clock) + 10 * HOUR)).toBe(expected);
});

it('counts a hands-on step that runs into the night', () => {
  expect(isAtNight('active', at('22:30'), at('23:01'))).toBe(true);
});

it('leaves out a hands-on step that ends as the night begins', () => {
  expect(isAtNight('active', at('22:30'), at('23:00'))).toBe(false);
});

it.each([
  ['2027-03-14', 6],
  ['2027-11-07', 8],
])('makes the New York night before %s %d hours long', (date, hours) => {
  const during = Date.parse(`${date}T08:00Z`);

  const [night] = busyIntervals(
    [DEFAULT_SLEEP],
    { start: during, end: during },
    'America/New_York',
  );

  expect((night.end - night.start) / HOUR).toBe(hours);
});
