import { readWeight } from './weight';
import cases from '../../../test/cases/typed-input.json';

const REASONS = {
  empty: 'empty',
  'not a number': 'notNumber',
  'not a weight': 'notWeight',
  'out of range': 'outOfRange',
};

it.each(cases.weights.filter((c) => !c.refused))(
  'reads "$text" in $unit',
  ({ text, unit, grams }) => {
    expect(readWeight(text, unit)).toEqual({ ok: true, grams: expect.closeTo(grams, 2.7) });
  },
);

it.each(cases.weights.filter((c) => c.refused))(
  'refuses "$text" as $refused',
  ({ text, unit, refused }) => {
    expect(readWeight(text, unit)).toEqual({ ok: false, reason: REASONS[refused] });
  },
);

it.each([
  ['1\u00a0000\u00a0g', 1000],
  ['1’000', 1000],
  ['５００', 500],
  ['\ufeff500 grams.', 500],
  ['1.250,5', 1250.5],
  ['1 kg 200', 1200],
  ['½ kg', 500],
  ['about 500g', 500],
])('reads %j as keyboards and web pages give it', (text, grams) => {
  expect(readWeight(text, 'g')).toEqual({ ok: true, grams });
});

it.each(['50 50', '400-500', '1/0', '4 oz 1 lb', '1,00,0'])('makes no guess at "%s"', (text) => {
  expect(readWeight(text, 'g')).toEqual({ ok: false, reason: 'notNumber' });
});
