import { at, stepsOf } from '../../../test/support/builders';
import { clockChangeMinutes, localTime } from '../time';
import { hasStartPassed, planSpan } from './plan';

const tenHours = stepsOf([30, 570]);
const inLondon = (time) => localTime(time, 'Europe/London').toFormat('ccc HH:mm');

it('accepts a start in the current minute', () => {
  const anchor = { mode: 'startAt', anchorTime: at('09:00') };

  expect(hasStartPassed(tenHours, anchor, at('09:00:59'))).toBe(false);
  expect(hasStartPassed(tenHours, anchor, at('09:01:00'))).toBe(true);
});

it('refuses a ready time that would have had to start already', () => {
  expect(hasStartPassed(tenHours, { mode: 'readyBy', anchorTime: at('18:00') }, at('09:00'))).toBe(
    true,
  );
});

it('starts an hour earlier by the clock on the night that clocks go forward', () => {
  const span = planSpan(tenHours, {
    mode: 'readyBy',
    anchorTime: Date.parse('2027-03-28T08:00+01:00'),
  });

  expect(inLondon(span.start)).toBe('Sat 21:00');
  expect(clockChangeMinutes(span, 'Europe/London')).toBe(60);
});

it('ends an hour earlier by the clock on the night that clocks go back', () => {
  const span = planSpan(tenHours, {
    mode: 'startAt',
    anchorTime: Date.parse('2027-10-30T22:00+01:00'),
  });

  expect(inLondon(span.end)).toBe('Sun 07:00');
  expect(clockChangeMinutes(span, 'Europe/London')).toBe(-60);
});
