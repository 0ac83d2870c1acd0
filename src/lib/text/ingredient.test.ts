import { readIngredientLine } from './ingredient';
import { type IngredientLine, kindOf } from '../draft/draft';

function read(text: string): IngredientLine {
  return readIngredientLine({ text, original: text, mark: 'none' }, 'g');
}

it.each([
  ['500g bread flour', 'Bread flour', '500 g', 'flour'],
  ['Rye flour: 1.2 kg', 'Rye flour', '1,200 g', 'flour'],
  ['1 000 g flour', 'Flour', '1,000 g', 'flour'],
  ['3¾ cups (450 g) of spelt', 'Spelt', '450 g', 'flour'],
  ['1 cup plus 2 tbsp (270 g) water', 'Water', '270 g', 'water'],
  ['500 g / 1 lb 2 oz flour', 'Flour', '500 g', 'flour'],
  ['1 lb 4 oz flour', 'Flour', '567 g', 'flour'],
  ['350 ml water at 27 °C', 'Water at 27 °C', '350 g', 'water'],
  ['300 g 00 flour', '00 flour', '300 g', 'flour'],
  ['Flour type 65 500 g', 'Flour type 65', '500 g', 'flour'],
  ['Salt....10,5 g', 'Salt', '10.5 g', 'salt'],
  ['Starter 100 g 20%', 'Starter', '100 g', 'starter'],
  ['400 g flour, plus more for dusting', 'Flour, plus more for dusting', '400 g', 'flour'],
])('reads "%s" with no doubt', (text, name, weight, kind) => {
  const row = read(text);

  expect([row.name, row.weight, kindOf(row), row.doubt]).toEqual([name, weight, kind, undefined]);
});

it.each([
  ['2 cups flour', 'noWeight'],
  ['2 eggs', 'noWeight'],
  ['200 ml milk', 'noWeight'],
  ['12 fl oz water', 'noWeight'],
  ['Starter: 90', 'noWeight'],
  ['350–375 g water', 'unclearWeight'],
  ['350/375 g water', 'unclearWeight'],
  ['350 g water + 25 g', 'unclearWeight'],
  ['300 g water plus 2 tbsp', 'unclearWeight'],
  ['2 x 7 g yeast', 'unclearWeight'],
  ['3 eggs (50 g each)', 'unclearWeight'],
  ['1.125 g yeast', 'unclearWeight'],
])('leaves the weight of "%s" empty and asks', (line, reason) => {
  expect(read(line)).toMatchObject({ weight: '', doubt: { reason, line } });
});

it.each([
  ['300 g water or milk', 'unclearKind'],
  ['50 g flour for the levain', 'unclearKind'],
  ['20 g semolina for dusting', 'notInDough'],
  ['30 g rice flour', 'notInDough'],
])('asks how "%s" counts in the dough', (text, reason) => {
  expect(read(text).doubt?.reason).toBe(reason);
});

it('leaves the kind of an unknown name for the baker to choose', () => {
  expect(kindOf(read('400 g Red Fife'))).toBeUndefined();
});
