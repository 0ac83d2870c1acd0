/** Turns pasted English text into a draft for the editor. What is unclear is marked, not guessed. */
import { statedDetails } from './details';
import { readFormula } from './formula';
import { linesOf } from './lines';
import { type Entry, isOverLimits, outlineOf } from './outline';
import { isChilled } from './place';
import { readSharedRecipe } from './readShared';
import { readStepLine } from './step';
import { inFigures, mentionsTime } from './times';
import { asName } from './words';
import { blankDraft, type Draft, type StepLine, type Units } from '../draft/draft';
import { type Refusal, refuse } from '../input/number';

export const MOST_PASTED_CHARACTERS = 20_000;

const SUMMARY = /timeline|schedule|overview|timing/;
const STARTER_UPKEEP = /feeding|maintenance|maintaining/;

export function readPastedRecipe(
  text: string,
  units: Units,
): { ok: true; draft: Draft } | Refusal<'empty' | 'tooLong' | 'tooManyLines' | 'noRecipe'> {
  if (text.length > MOST_PASTED_CHARACTERS) return refuse('tooLong');
  if (text.trim() === '') return refuse('empty');

  const draft = readSharedRecipe(text, units) ?? readAnyRecipe(text, units);
  if (!draft) return refuse('noRecipe');
  return isOverLimits(draft) ? refuse('tooManyLines') : { ok: true, draft };
}

function readAnyRecipe(text: string, units: Units): Draft | null {
  const outline = outlineOf(linesOf(text));
  const formula = readFormula(outline, units.units);
  if (formula.ingredients.length + outline.steps.length === 0) return null;
  return {
    ...blankDraft(units),
    ...statedDetails([outline.name, ...outline.notes], units.temperatureUnit),
    ...formula,
    name: asName(outline.name),
    notes: outline.notes.join('\n'),
    steps: readMethod(outline.steps),
  };
}

/** A timeline beside the method tells the same steps again. */
function readMethod(entries: Entry[]): StepLine[] {
  const hasMethod = entries.some(({ heading }) => !SUMMARY.test(heading));
  return entries.map((entry, index) => {
    // An untimed "Put it in the fridge" may say where the next step's wait happens.
    const above = inFigures(entries[index - 1]?.text ?? '');
    const isPutAway = isChilled(above) && !mentionsTime(above);
    const step = readStepLine(entry, isPutAway ? above : entry.heading);
    const isSummary = hasMethod && SUMMARY.test(entry.heading);
    const isAside = entry.isAside || isSummary || STARTER_UPKEEP.test(entry.heading);
    return isAside ? { ...step, doubt: { reason: 'maybeNotStep', line: entry.original } } : step;
  });
}
