/** Reads the layout that `share.ts` writes. A line that someone changed is read like any other. */
import { exactTemperature } from './details';
import { readIngredientLine } from './ingredient';
import { roleOf } from './lineKind';
import { linesOf, splitLines } from './lines';
import { HEADINGS, KIND_TAG, PLACE_WORDS, TYPE_WORDS } from './share';
import { readStepLine } from './step';
import { asName } from './words';
import {
  blankStep,
  type Draft,
  type IngredientLine,
  ingredientLine,
  type StepLine,
  type Units,
} from '../draft/draft';
import { readDuration } from '../input/duration';
import { readWeight, type WeightUnit } from '../input/weight';
import { guessKind } from '../recipe/guess';
import { LIMITS } from '../recipe/limits';
import { INGREDIENT_KINDS, REST_PLACES, STEP_TYPES } from '../recipe/types';

const FACTS =
  /^Makes (\d+) loa(?:f|ves) Starter hydration: ([\d.]+%) Dough temperature: ([\d.]+) °C \(\d+ °F\)$/;
const FACT_LINES = 3;
const INGREDIENT = /^•\s([\d.,]+\s(?:g|oz))\s(.+)$/s;
const STEP = new RegExp(
  String.raw`^\d+\. (.+) [—–-] (\d[\d hmin]{2,8}) (${Object.values(TYPE_WORDS).join('|')})` +
    String.raw`(?: (${Object.values(PLACE_WORDS).join('|')}))?(?: \(([\d hmin–-]+)\))?$`,
  's',
);
const STEP_NOTE = /^\s*> ?/;

/** Null when the text isn't a shared recipe. */
export function readSharedRecipe(text: string, { units, temperatureUnit }: Units): Draft | null {
  const lines = splitLines(text);
  const start = lines.findIndex((_, index) => factsAt(lines, index));
  if (start < 1) return null;

  const [, loaves = '', starterHydration = '', celsius] = factsAt(lines, start) ?? [];
  const greeting = lines.slice(0, start - 1);
  const [body, notes] = splitAt(lines.slice(start + FACT_LINES), HEADINGS.notes);
  const [listed, method] = splitAt(body, HEADINGS.steps);
  const { steps, prose } = readSteps(method);
  const name = lines[start - 1]?.trim() ?? '';
  return {
    name: fits(name) ? name : asName(name),
    notes: [...(fits(name) ? [] : [name]), ...greeting, ...prose, ...notes].join('\n').trim(),
    loaves,
    starterHydration,
    writtenFor: exactTemperature(Number(celsius), temperatureUnit),
    ingredients: splitAt(listed, HEADINGS.ingredients)
      .flat()
      .flatMap((line) => readListed(line, units)),
    steps,
  };
}

function factsAt(lines: string[], index: number): RegExpExecArray | null {
  const facts = lines.slice(index, index + FACT_LINES).join(' ');
  return FACTS.exec(facts.replace(/\s+/g, ' ').trim());
}

function fits(name: string): boolean {
  return [...name].length <= LIMITS.nameLength;
}

function splitAt(lines: string[], heading: string): [string[], string[]] {
  const index = lines.findIndex((line) => line.trim() === heading);
  return index < 0 ? [lines, []] : [lines.slice(0, index), lines.slice(index + 1)];
}

function readListed(pasted: string, unit: WeightUnit): IngredientLine[] {
  const [, amount = '', tagged = ''] = INGREDIENT.exec(pasted.trim()) ?? [];
  const name = tagged.replace(KIND_TAG, '');
  const tag = KIND_TAG.exec(tagged)?.[1];
  const kind = INGREDIENT_KINDS.find((known) => known === tag) ?? guessKind(name);
  const weight = readWeight(amount, 'g');
  if (weight.ok && kind && fits(name))
    return [ingredientLine({ name, kind, grams: weight.grams }, unit)];
  return linesOf(pasted).map((line) => readIngredientLine(line, unit));
}

function readSteps(method: string[]): { steps: StepLine[]; prose: string[] } {
  const steps: StepLine[] = [];
  const prose: string[] = [];
  for (const pasted of method) {
    const above = steps.at(-1);
    const step = readWrittenStep(pasted);
    if (step) {
      steps.push(step);
    } else if (above && STEP_NOTE.test(pasted)) {
      above.note += (above.note === '' ? '' : '\n') + pasted.replace(STEP_NOTE, '');
    } else {
      for (const line of linesOf(pasted)) {
        if (roleOf(line, 'method') === 'prose') prose.push(line.text);
        else steps.push(readStepLine(line));
      }
    }
  }
  return { steps, prose };
}

function readWrittenStep(pasted: string): StepLine | null {
  const [, title = '', duration = '', typeWord, placeWords, leeway = ''] =
    STEP.exec(pasted.trim()) ?? [];
  const type = STEP_TYPES.find((known) => TYPE_WORDS[known] === typeWord);
  const place = REST_PLACES.find((known) => PLACE_WORDS[known] === placeWords);
  if (!type || !fits(title) || !readDuration(duration).ok) return null;
  return { ...blankStep(), title, type, isChosen: true, duration, leeway, place };
}
