import { hydrationPercent, isEnriched } from './hydration';
import formulas from '../../../test/cases/formulas.json';

it.each(formulas)('gives $hydration% for $name', ({ ingredients, starterHydration, hydration }) => {
  expect(hydrationPercent(ingredients, starterHydration)).toBe(hydration);
});

it('has no hydration without flour', () => {
  expect(hydrationPercent([{ kind: 'water', grams: 350 }], 100)).toBeNull();
});

it('counts neither salt nor milk as water', () => {
  const dough = [
    { kind: 'flour', grams: 500 },
    { kind: 'water', grams: 100 },
    { kind: 'salt', grams: 10 },
    { kind: 'other', grams: 250 },
  ];

  expect(hydrationPercent(dough, 100)).toBe(20);
});

it.each([
  [20, false],
  [250, true],
])('with %d g of butter to 500 g of flour, is enriched: %s', (grams, expected) => {
  const dough = [
    { kind: 'flour', grams: 500 },
    { kind: 'other', grams },
  ];

  expect(isEnriched(dough, 100)).toBe(expected);
});
