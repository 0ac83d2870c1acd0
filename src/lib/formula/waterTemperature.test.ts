import { waterTemperature } from './waterTemperature';

const celsius = (fahrenheit) => (fahrenheit - 32) / 1.8;

it.each([
  ['Cook’s Illustrated', [75, 71, 71, 71], 'mixer', 67],
  ['The Perfect Loaf', [78, 72, 75, 75], 'stirred', 90],
])('agrees with the example in %s', (_source, fahrenheits, mixing, expected) => {
  const [dough, flour, room, starter] = fahrenheits.map(celsius);

  expect(waterTemperature({ dough, flour, room, starter, mixing })).toBeCloseTo(celsius(expected));
});

it('has one factor fewer without a starter', () => {
  expect(
    waterTemperature({ dough: 25, flour: 20, room: 21, starter: null, mixing: 'stirred' }),
  ).toBe(34);
});
