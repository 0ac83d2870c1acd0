import * as fc from 'fast-check';

import { readDuration } from './duration';
import { writeDuration, writeLeeway } from './write';
import cases from '../../../test/cases/typed-input.json';

const REASONS = {
  empty: 'empty',
  'out of range': 'outOfRange',
  'part of a minute: ask whether hours were meant': 'partOfMinute',
  'no length given': 'noLength',
  'range runs backward': 'backward',
};

it.each(cases.durations.filter((c) => !c.refused))('reads "$text"', ({ text, ...expected }) => {
  expect(readDuration(text)).toEqual({ ok: true, ...expected });
});

it.each(cases.durations.filter((c) => c.refused))(
  'refuses "$text": $refused',
  ({ text, refused }) => {
    expect(readDuration(text)).toEqual({ ok: false, reason: REASONS[refused] });
  },
);

it.each([
  ['1 hour and 15 minutes', 75],
  ['1 hr, 15 mins.', 75],
  ['1:30 h', 90],
  ['half an hour', 30],
  ['an hour', 60],
])('reads "%s"', (text, durationMin) => {
  expect(readDuration(text)).toEqual({ ok: true, durationMin });
});

it.each(['1:75', '30 sec', '1 30', '1-2-3', '4-'])('makes no guess at "%s"', (text) => {
  expect(readDuration(text)).toEqual({ ok: false, reason: 'noLength' });
});

const minutes = fc.integer({ min: 1, max: 4320 });

it('reads back any length that it wrote', () => {
  fc.assert(
    fc.property(minutes, (durationMin) => {
      expect(readDuration(writeDuration(durationMin))).toEqual({ ok: true, durationMin });
    }),
    { seed: 1 },
  );
});

it('reads back any leeway that it wrote', () => {
  fc.assert(
    fc.property(minutes, minutes, (a, b) => {
      const leeway = { shortestMin: Math.min(a, b), longestMin: Math.max(a, b) };
      expect(readDuration(writeLeeway(leeway))).toMatchObject(leeway);
    }),
    { seed: 1, numRuns: 500 },
  );
});
