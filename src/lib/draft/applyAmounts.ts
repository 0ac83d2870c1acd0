import {
  blankIngredient,
  type Draft,
  type IngredientLine,
  kindOf,
  weightOf,
  writtenWeight,
} from './draft';
import { weighable } from '../formula/batch';
import { AMOUNT_KINDS, type Amounts } from '../formula/calculator';
import type { WeightUnit } from '../input/weight';
import { sum } from '../numbers';
import type { IngredientKind } from '../recipe/types';

/** Writes the calculator's figures into a draft. */
export function applyAmounts(draft: Draft, amounts: Amounts, unit: WeightUnit): Draft {
  let { ingredients } = draft;
  for (const kind of AMOUNT_KINDS) ingredients = withTotal(ingredients, kind, amounts[kind], unit);
  return { ...draft, ingredients, starterHydration: `${amounts.starterHydration}%` };
}

/** Several rows of a kind keep their proportions, and a missing kind gets a row. */
function withTotal(
  lines: IngredientLine[],
  kind: IngredientKind,
  total: number,
  unit: WeightUnit,
): IngredientLine[] {
  function gramsOf(line: IngredientLine): number {
    const weight = weightOf(line, unit);
    return kindOf(line) === kind && weight.ok ? weight.grams : 0;
  }

  const present = sum(lines.map(gramsOf));
  if (present === total) return lines;
  if (present > 0) {
    return lines.map((line) =>
      gramsOf(line) > 0
        ? { ...line, ...writtenWeight(weighable((gramsOf(line) * total) / present), unit) }
        : line,
    );
  }

  const empty = lines.find((line) => kindOf(line) === kind && line.weight.trim() === '');
  const filled = { ...(empty ?? blankIngredient(kind)), ...writtenWeight(total, unit) };
  return empty ? lines.map((line) => (line === empty ? filled : line)) : [...lines, filled];
}
