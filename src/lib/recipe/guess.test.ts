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
  ['Red Fife', undefined],
])('takes "%s" for %s', (name, kind) => {
  expect(guessKind(name)).toBe(kind);
});

it.each([
  ['Autolyse', 'rest'],
  ['Rest after mixing', 'rest'],
  ['Fold during bulk', 'active'],
  ['Dimple', undefined],
])('takes the step "%s" for %s', (title, type) => {
  expect(guessStepType(title)).toBe(type);
});
