/** A recipe while it is being written: every field is the text that the baker typed. */
import { readDuration } from '../input/duration';
import { type TemperatureUnit, writeTemperature } from '../input/temperature';
import { readWeight, type WeightReading, type WeightUnit } from '../input/weight';
import { writeDuration, writeLeeway, writeWeight } from '../input/write';
import { usualLeeway } from '../planning/leeway';
import { guessKind, guessStepType } from '../recipe/guess';
import {
  DEFAULT_DOUGH_CELSIUS,
  DEFAULT_STARTER_HYDRATION,
  FRIDGE_LEEWAY,
  leewayOf,
} from '../recipe/recipe';
import type {
  Ingredient,
  IngredientKind,
  RecipeContent,
  RestPlace,
  Step,
  StepType,
} from '../recipe/types';
import type { Doubt } from '../text/doubt';

/** What the baker measures in. */
export interface Units {
  units: WeightUnit;
  temperatureUnit: TemperatureUnit;
}

export interface TypedWeight {
  weight: string;
  /** What `weight` stands for when we wrote it, so that rounding it for show changes nothing. */
  exactGrams?: number;
}

interface Line {
  key: string;
  doubt?: Doubt;
  /** Typing the amount settles a doubt, though its pasted line shows until the field is left. */
  isRetyped?: boolean;
}

export interface IngredientLine extends Line, TypedWeight {
  name: string;
  kind: IngredientKind;
  /** Until the baker chooses, the kind follows the name. */
  isChosen: boolean;
}

export interface StepLine extends Line {
  title: string;
  type: StepType;
  /** Until the baker chooses, the type follows the title. */
  isChosen: boolean;
  duration: string;
  leeway: string;
  /** The leeway came from a range typed as the length, so it goes when the length is retyped. */
  isLeewayFromLength?: boolean;
  place?: RestPlace;
  note: string;
}

export interface Draft {
  name: string;
  notes: string;
  starterHydration: string;
  loaves: string;
  writtenFor: string;
  ingredients: IngredientLine[];
  steps: StepLine[];
}

let linesMade = 0;
const newKey = (): string => `line${++linesMade}`;

export function blankIngredient(kind: IngredientKind): IngredientLine {
  return { key: newKey(), name: '', kind, isChosen: false, weight: '' };
}

export function blankStep(): StepLine {
  const blanks = { title: '', duration: '', leeway: '', note: '' };
  return { key: newKey(), type: 'active', isChosen: false, ...blanks };
}

export function blankDraft({ temperatureUnit }: Units): Draft {
  return {
    name: '',
    notes: '',
    starterHydration: `${DEFAULT_STARTER_HYDRATION}%`,
    loaves: '1',
    writtenFor: writeTemperature(DEFAULT_DOUGH_CELSIUS, temperatureUnit),
    ingredients: (['flour', 'water', 'starter', 'salt'] as const).map(blankIngredient),
    steps: [blankStep()],
  };
}

export function ingredientLine(
  { name, kind, grams }: Ingredient,
  unit: WeightUnit,
): IngredientLine {
  return { key: newKey(), name, kind, isChosen: true, ...writtenWeight(grams, unit) };
}

export function writtenWeight(grams: number, unit: WeightUnit): TypedWeight {
  return { weight: writeWeight(grams, unit), exactGrams: grams };
}

export function stepLine(step: Step): StepLine {
  const leeway = leewayOf(step);
  return {
    key: newKey(),
    title: step.title,
    type: step.type,
    isChosen: true,
    duration: writeDuration(step.durationMin),
    leeway: leeway ? writeLeeway(leeway) : '',
    place: step.place,
    note: step.note,
  };
}

export function draftOf(recipe: RecipeContent, { units, temperatureUnit }: Units): Draft {
  return {
    name: recipe.name,
    notes: recipe.notes,
    starterHydration: `${recipe.starterHydration}%`,
    loaves: String(recipe.loaves),
    writtenFor: writeTemperature(recipe.writtenForC, temperatureUnit),
    ingredients: recipe.ingredients.map((ingredient) => ingredientLine(ingredient, units)),
    steps: recipe.steps.map(stepLine),
  };
}

/** Undefined when the name doesn't tell: the baker has to choose, because hydration hangs on it. */
export function kindOf(line: IngredientLine): IngredientKind | undefined {
  return line.isChosen || line.name.trim() === '' ? line.kind : guessKind(line.name);
}

export function typeOf(line: StepLine): StepType {
  return line.isChosen ? line.type : (guessStepType(line.title) ?? line.type);
}

export function weightOf({ weight, exactGrams }: TypedWeight, unit: WeightUnit): WeightReading {
  return exactGrams === undefined ? readWeight(weight, unit) : { ok: true, grams: exactGrams };
}

/** Rewrites a readable weight as it was understood: "1.2kg" becomes "1,200 g". */
export function withTidyWeight<Typed extends TypedWeight>(line: Typed, unit: WeightUnit): Typed {
  const reading = weightOf(line, unit);
  if (!reading.ok) return line;
  return { ...line, ...writtenWeight(reading.grams, unit) };
}

/** Rewrites a readable length as it was understood. A range's two ends move to the leeway. */
export function withTidyDuration(line: StepLine): StepLine {
  const reading = readDuration(line.duration);
  if (!reading.ok) return line;
  const range = leewayOf(reading);
  const tidied = { ...line, duration: writeDuration(reading.durationMin) };
  return range ? { ...tidied, leeway: writeLeeway(range), isLeewayFromLength: true } : tidied;
}

export function retypedLength(line: StepLine, duration: string): Partial<StepLine> {
  return { duration, leeway: line.isLeewayFromLength ? '' : line.leeway, isRetyped: true };
}

/** Marking a rest as in the fridge proposes a leeway, unless it has one. */
export function placed(line: StepLine, place: RestPlace | undefined): Partial<StepLine> {
  if (place !== 'fridge' || line.leeway.trim() !== '') return { place };
  const length = readDuration(line.duration);
  const leeway = length.ok ? usualLeeway(length.durationMin, place) : FRIDGE_LEEWAY;
  return { place, leeway: writeLeeway(leeway), isLeewayFromLength: false };
}

export function openDoubt({ doubt, isRetyped }: Line): Doubt | undefined {
  return isRetyped ? undefined : doubt;
}
