/** The calculator's fields as typed, and what follows from them. */
import { type TypedWeight, weightOf, writtenWeight } from './draft';
import type { Checked } from './read';
import type { Dough } from './totals';
import { weighable } from '../formula/batch';
import { type Amounts, waterFor } from '../formula/calculator';
import { gramsOfKind } from '../formula/hydration';
import { readPercent } from '../input/percent';
import type { WeightUnit } from '../input/weight';
import { roundTo } from '../numbers';
import { LIMITS } from '../recipe/limits';
import { DEFAULT_STARTER_HYDRATION } from '../recipe/recipe';

export type WeightField = 'flour' | 'water' | 'starter';

export interface CalculatorForm extends Record<WeightField, TypedWeight> {
  /** What is worked out. */
  mode: 'hydration' | 'water';
  starterHydration: string;
  target: string;
}

export function formOf(dough: Dough | null, unit: WeightUnit): CalculatorForm {
  function totalOf(kind: WeightField): TypedWeight {
    const grams = gramsOfKind(dough?.ingredients ?? [], kind);
    return grams > 0 ? writtenWeight(grams, unit) : { weight: '' };
  }
  return {
    mode: 'hydration',
    flour: totalOf('flour'),
    water: totalOf('water'),
    starter: totalOf('starter'),
    starterHydration: `${dough?.starterHydration ?? DEFAULT_STARTER_HYDRATION}%`,
    target: '',
  };
}

/** An empty weight means none of it. There is a value only for a dough with flour in it. */
export function readForm(form: CalculatorForm, unit: WeightUnit): Checked<Amounts, CalculatorForm> {
  const problems: Checked<Amounts, CalculatorForm>['problems'] = {};

  function grams(field: WeightField): number {
    const weight = weightOf(form[field], unit);
    if (!weight.ok && weight.reason !== 'empty') problems[field] = `weight.${weight.reason}`;
    return weight.ok ? weight.grams : 0;
  }

  const [flour, starter] = [grams('flour'), grams('starter')];
  const starterPercent = readPercent(form.starterHydration, LIMITS.starterHydration);
  if (!starterPercent.ok)
    return { problems: { ...problems, starterHydration: 'starterHydration' } };
  const dry = { flour, starter, starterHydration: starterPercent.percent };

  function waterNeeded(): number | undefined {
    const target = readPercent(form.target, LIMITS.starterHydration);
    if (!target.ok) {
      if (target.reason !== 'empty') problems.target = 'target';
      return undefined;
    }
    const needed = roundTo(waterFor(target.percent, dry), 6);
    if (needed < 0) problems.target = 'starterTooWet';
    if (needed > LIMITS.grams.max) problems.target = 'weight.outOfRange';
    return weighable(Math.abs(needed));
  }

  const water = form.mode === 'hydration' ? grams('water') : waterNeeded();
  const isUsable = water !== undefined && flour + starter > 0 && Object.keys(problems).length === 0;
  return isUsable ? { problems, value: { ...dry, water } } : { problems };
}
