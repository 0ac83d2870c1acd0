/** Sorts pasted lines into a name, ingredients, steps and notes. */
import { hasAmount } from './ingredient';
import { REPEATS } from './length';
import {
  isBareSection,
  isHeading,
  isOrder,
  namesLevain,
  roleOf,
  type Section,
  sectionNamed,
} from './lineKind';
import type { Line } from './lines';
import { inFigures, mentionsTime } from './times';
import { findWeights } from './weights';
import { wordCount } from './words';
import { tidy } from '../input/number';
import { guessKind } from '../recipe/guess';
import { LIMITS } from '../recipe/limits';

export interface Entry extends Line {
  /** The nearest heading above, tidied. */
  heading: string;
  /** Found where an ingredient or a step wasn't expected. */
  isAside: boolean;
}

export interface Outline {
  name: string;
  ingredients: Entry[];
  steps: Entry[];
  notes: string[];
}

const TITLE_LABEL = /^(?:title|recipe): ["']?(.+?)["']?$/i;
const MOST_TITLE_WORDS = 14;
const TIME_IN_BRIEF = /^\w+ time\b/i;
const ALTERNATIVE = /\b(?:alternate|alternatives?|variations?)\b/;
const SPOKEN = /\b(?:i|you|we|this|is|are|will)\b/i;

export function isOverLimits(rows: { ingredients: unknown[]; steps: unknown[] }): boolean {
  return rows.ingredients.length > LIMITS.ingredients || rows.steps.length > LIMITS.steps;
}

/** Stops as soon as there are more rows than a recipe may have. */
export function outlineOf(lines: Line[]): Outline {
  const title = lines.find(({ text }) => TITLE_LABEL.test(text)) ?? lines.slice(0, 1).find(isTitle);
  const name = title?.text.replace(TITLE_LABEL, '$1') ?? '';
  const outline: Outline = { name, ingredients: [], steps: [], notes: isLong(name) ? [name] : [] };
  let section: Section = 'open';
  let heading = '';
  let isAlternative = false;

  for (const line of withHeadingsAsLabels(lines.filter((line) => line !== title))) {
    if (isOverLimits(outline)) break;
    if (!isHeading(line)) {
      addLine(
        outline,
        { ...line, heading, isAside: isAlternative || section === 'notes' },
        section,
      );
      continue;
    }
    const tidied = tidy(line.text);
    const isUnderLevain =
      section !== 'notes' &&
      namesLevain(heading) &&
      !outline.ingredients.some((entry) => entry.heading === heading);
    section = sectionNamed(tidied) ?? (section === 'notes' ? 'open' : section);
    // "Ingredients" straight under "Levain" lists the levain's.
    if (!isBareSection(tidied) || !isUnderLevain) heading = tidied;
    // An alternative may have headings of its own, so nothing says where it ends.
    if (ALTERNATIVE.test(tidied)) isAlternative = true;

    if (mentionsTime(line.text)) outline.steps.push({ ...line, heading, isAside: true });
    else if (REPEATS.test(inFigures(line.text)))
      outline.steps.push({ ...line, heading, isAside: false });
    else if (!isBareSection(tidied) || section === 'notes') outline.notes.push(line.text);
  }
  return outline;
}

/** Text that is cut to make a name is kept whole in the notes. */
function isLong(text: string): boolean {
  return text.length > LIMITS.nameLength;
}

function isTitle(line: Line): boolean {
  const tidied = tidy(line.text);
  if (isBareSection(tidied) || tidied.startsWith('ingredients') || findWeights(tidied).length > 0)
    return false;
  if (isHeading({ ...line, mark: 'none' }) && /^(?:for |levain|leaven|starter)/.test(tidied))
    return false;
  if (line.mark !== 'none') return line.mark === 'heading';
  if (wordCount(tidied) > MOST_TITLE_WORDS || isOrder(tidied)) return false;
  const isMeasured = /^\d/.test(tidied)
    ? hasAmount(tidied)
    : /\d/.test(tidied) && mentionsTime(tidied);
  return !isMeasured || /(?:sourdough|bread|loaf)$/.test(tidied);
}

/** "Autolyse" over a paragraph of method becomes "Autolyse: Mix the…", which is one step. */
function withHeadingsAsLabels(lines: Line[]): Line[] {
  const joined: Line[] = [];
  for (const line of lines) {
    const above = joined.at(-1);
    if (
      above &&
      isLabel(above) &&
      line.mark === 'none' &&
      !isHeading(line) &&
      roleOf(line, 'open') === 'step'
    ) {
      const text = `${above.text.replace(/[:.]$/, '')}: ${line.text}`;
      joined.splice(-1, 1, {
        text,
        original: `${above.original}\n${line.original}`,
        mark: 'number',
      });
    } else {
      joined.push(line);
    }
  }
  return joined;
}

function isLabel(line: Line): boolean {
  return isHeading(line) && !sectionNamed(tidy(line.text));
}

function addLine({ ingredients, steps, notes }: Outline, entry: Entry, section: Section): void {
  const role = roleOf(entry, section);
  if (role === 'prose') {
    notes.push(entry.text);
  } else if (role === 'step') {
    const isChat = section !== 'method' && entry.mark === 'none' && SPOKEN.test(entry.text);
    const isRemark = (isChat && !isOrder(entry.text)) || TIME_IN_BRIEF.test(entry.text);
    steps.push({ ...entry, isAside: entry.isAside || isRemark });
  } else {
    // Times above the ingredient list are usually a summary of the method below it.
    if (ingredients.length === 0 && section !== 'method' && section !== 'notes') {
      for (const step of steps) step.isAside = true;
    }
    const isAside = entry.isAside || SPOKEN.test(entry.text.split(/[,(]/)[0] ?? '');
    ingredients.push(...itemsOf(entry.text).map((text) => ({ ...entry, text, isAside })));
    if (isOrder(entry.text) && mentionsTime(entry.text)) steps.push({ ...entry, isAside: true });
    else if (isLong(entry.text)) notes.push(entry.text);
  }
}

/** "500 g flour, 350 g water" is two ingredients, and "500 g flour, sifted" is one. */
function itemsOf(text: string): string[] {
  const items = text.split(/[,;] (?=\d)/);
  const isList = !text.includes('(') && items.every((item) => guessKind(item) && hasAmount(item));
  return isList ? items : [text];
}
