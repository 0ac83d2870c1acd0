import { guessKind, guessStepType } from './guess';

it.each([
  ['Strong white flour', 'flour'],
  ['Whole rye', 'flour'],
  ['Rye starter', 'starter'],
  ['Water added with salt', 'water'],
  ['Flour for the levain', 'flour'],
  ['Sea salt flakes', 'salt'],
  ['T65', 'flour'],
  ['Salted butter', 'other'],
  ['Wheat bran', 'other'],
  ['Sourdough culture', 'starter'],
  ['Rose water', 'other'],
  ['Cracked rye', 'other'],
  ['Warm (30 °C) water', 'water'],
  ['Bubbly, active starter', 'starter'],
  ['Cooked barley', undefined],
  ['Red Fife', undefined],
])('takes "%s" for %s', (name, kind) => {
  expect(guessKind(name)).toBe(kind);
});

it.each([
  ['Autolyse', 'rest'],
  ['Rest after mixing', 'rest'],
  ['Fold during bulk', 'active'],
  ['Set aside', 'rest'],
  ['Stand mixer, low speed', 'active'],
  ['With the rest of the flour, knead', 'active'],
  ['Dimple', undefined],
])('takes the step "%s" for %s', (title, type) => {
  expect(guessStepType(title)).toBe(type);
});
