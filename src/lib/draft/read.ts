/** Turns a draft into a recipe, or says what is wrong with each of its fields. */
import {
  type Draft,
  type IngredientLine,
  kindOf,
  openDoubt,
  type StepLine,
  typeOf,
  type Units,
  weightOf,
  withTidyDuration,
} from './draft';
import { type DurationProblem, readDuration } from '../input/duration';
import { readLoaves } from '../input/loaves';
import { readPercent } from '../input/percent';
import { readTemperature } from '../input/temperature';
import type { WeightProblem } from '../input/weight';
import { LIMITS } from '../recipe/limits';
import { leewayOf } from '../recipe/recipe';
import type { Ingredient, IngredientKind, RecipeContent, Step } from '../recipe/types';

export type Problem =
  | `weight.${WeightProblem}`
  | `duration.${DurationProblem}`
  | 'noName'
  | 'noKind'
  | 'nameTooLong'
  | 'notesTooLong'
  | 'starterHydration'
  | 'target'
  | 'starterTooWet'
  | 'batch'
  | 'loaves'
  | 'temperature'
  | 'unsettled'
  | 'notRange'
  | 'outsideLeeway';

/** `value` is there only when no field has a problem. A blank line has neither. */
export interface Checked<Value, Fields> {
  value?: Value;
  problems: { [Field in keyof Fields]?: Problem };
}

export interface ReadOptions extends Units {
  /** The name of an ingredient that was given only a weight. */
  nameOfKind: (kind: IngredientKind) => string;
}

function firstProblem({ problems }: { problems: object }): Problem | undefined {
  return Object.values(problems).find(Boolean);
}

function isBlank(...texts: string[]): boolean {
  return texts.every((text) => text.trim() === '');
}

function nameProblem(name: string): Problem | undefined {
  if (name === '') return 'noName';
  return [...name].length > LIMITS.nameLength ? 'nameTooLong' : undefined;
}

export function notesProblem(notes: string): Problem | undefined {
  return notes.trim().length > LIMITS.notesLength ? 'notesTooLong' : undefined;
}

export function readIngredient(
  line: IngredientLine,
  { units, nameOfKind }: ReadOptions,
): Checked<Ingredient, IngredientLine> {
  const doubt = openDoubt(line) && 'unsettled';
  if (isBlank(line.name, line.weight)) return { problems: { doubt } };
  const kind = kindOf(line);
  const name = line.name.trim() || (line.kind === 'other' ? '' : nameOfKind(line.kind));
  const weight = weightOf(line, units);

  const checked: Checked<Ingredient, IngredientLine> = {
    problems: {
      name: nameProblem(name),
      doubt,
      kind: kind ? undefined : 'noKind',
      weight: weight.ok ? undefined : `weight.${weight.reason}`,
    },
  };
  if (!weight.ok || !kind || firstProblem(checked)) return checked;
  return { ...checked, value: { name, kind, grams: weight.grams } };
}

export function readStep(typed: StepLine): Checked<Step, StepLine> {
  const doubt = openDoubt(typed) && 'unsettled';
  if (isBlank(typed.title, typed.duration, typed.note)) return { problems: { doubt } };
  const line = withTidyDuration(typed);
  const title = line.title.trim();
  const type = typeOf(line);
  const length = readDuration(line.duration);

  const checked: Checked<Step, StepLine> = {
    problems: {
      doubt,
      title: nameProblem(title),
      duration: length.ok ? undefined : `duration.${length.reason}`,
      note: notesProblem(line.note),
    },
  };
  if (!length.ok || firstProblem(checked)) return checked;

  const step: Step = { title, type, durationMin: length.durationMin, note: line.note.trim() };
  if (type === 'active') return { problems: {}, value: step };
  return withLeeway({ ...step, place: line.place }, line.leeway);
}

function withLeeway(step: Step, text: string): Checked<Step, StepLine> {
  if (isBlank(text)) return { problems: {}, value: step };
  const reading = readDuration(text);
  if (!reading.ok) return { problems: { leeway: `duration.${reading.reason}` } };
  const leeway = leewayOf(reading);
  if (!leeway) return { problems: { leeway: 'notRange' } };
  if (step.durationMin < leeway.shortestMin || step.durationMin > leeway.longestMin) {
    return { problems: { leeway: 'outsideLeeway' } };
  }
  return { problems: {}, value: { ...step, ...leeway } };
}

type Details = Omit<RecipeContent, 'ingredients' | 'steps'>;

export function readDetails(draft: Draft, { temperatureUnit }: Units): Checked<Details, Draft> {
  const loaves = readLoaves(draft.loaves);
  const writtenForC = readTemperature(draft.writtenFor, temperatureUnit, LIMITS.doughCelsius);
  const name = draft.name.trim();
  const hydration = readPercent(draft.starterHydration, LIMITS.starterHydration);

  const checked: Checked<Details, Draft> = {
    problems: {
      name: nameProblem(name),
      starterHydration: hydration.ok ? undefined : 'starterHydration',
      loaves: loaves === null ? 'loaves' : undefined,
      writtenFor: writtenForC === null ? 'temperature' : undefined,
      notes: notesProblem(draft.notes),
    },
  };
  if (!hydration.ok || loaves === null || writtenForC === null || firstProblem(checked))
    return checked;
  const value = {
    name,
    notes: draft.notes.trim(),
    starterHydration: hydration.percent,
    loaves,
    writtenForC,
  };
  return { ...checked, value };
}

export interface DraftFault {
  part: 'details' | 'ingredient' | 'step';
  index: number;
  problem: Problem;
}

export interface DraftReading {
  /** Missing while there is any fault. */
  recipe?: RecipeContent;
  faults: DraftFault[];
}

export function readDraft(draft: Draft, options: ReadOptions): DraftReading {
  const details = readDetails(draft, options);
  const ingredients = draft.ingredients.map((line) => readIngredient(line, options));
  const steps = draft.steps.map(readStep);

  const faults = [
    ...faultsOf('details', [details]),
    ...faultsOf('ingredient', ingredients),
    ...faultsOf('step', steps),
  ];
  if (!details.value || faults.length > 0) return { faults };
  const recipe = {
    ...details.value,
    ingredients: ingredients.flatMap(({ value }) => value ?? []),
    steps: steps.flatMap(({ value }) => value ?? []),
  };
  return { recipe, faults };
}

function faultsOf(part: DraftFault['part'], lines: { problems: object }[]): DraftFault[] {
  return lines.flatMap((line, index) => {
    const problem = firstProblem(line);
    return problem ? { part, index, problem } : [];
  });
}
