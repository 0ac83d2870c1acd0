/** Finds the starter's hydration, which is easily mistaken for the dough's. */
import { STARTER } from './ingredient';
import { sentencesOf } from './words';
import { tidy } from '../input/number';
import { readPercent } from '../input/percent';
import { LIMITS } from '../recipe/limits';
import { DEFAULT_STARTER_HYDRATION } from '../recipe/recipe';

const PERCENT = String.raw`\b(\d{1,3}(?:[.,]\d+)?) ?(?:%|percent)`;
const ANY_PERCENT = new RegExp(PERCENT, 'g');
const HYDRATION = new RegExp(`${PERCENT}[ -]?hydrat|hydration(?:[ :=(]|of|is){1,4}${PERCENT}`, 'g');
const STARTER_HYDRATION = new RegExp(
  `${PERCENT}[ -]hydration (?:sourdough |rye )?${STARTER.source}|` +
    `${STARTER.source}(?:[ (]|at|is){1,5}(?:${HYDRATION.source})`,
  'g',
);
const STIFF = /\b(?:stiff|firm|madre)\b/;
const STIFF_STARTER = new RegExp(`${STIFF.source} (?:\\w+ )?${STARTER.source}`);
/** A smaller percentage beside a starter is its share of the flour. */
const LEAST_LIKELY_HYDRATION = 40;

interface Mentions {
  /** The starters' own lines in the ingredient list. */
  starters: string[];
  prose: string[];
  /** The recipe builds a levain from unequal flour and water. */
  isBuiltUnevenly: boolean;
}

/** The usual hydration when nothing speaks of another, and null when the text is unclear. */
export function statedHydration({ starters, prose, isBuiltUnevenly }: Mentions): number | null {
  const rows = starters.map(tidy);
  const sentences = prose
    .flatMap((text) => sentencesOf(tidy(text)))
    .filter((text) => STARTER.test(text));

  const stated = [...percentsIn(rows, HYDRATION), ...percentsIn(sentences, STARTER_HYDRATION)];
  const [percent = DEFAULT_STARTER_HYDRATION] = stated;
  if (stated.some((other) => other !== percent)) return null;
  if (percent !== DEFAULT_STARTER_HYDRATION) return percent;
  if (isBuiltUnevenly || rows.some((text) => STIFF.test(text))) return null;
  if (stated.length > 0) return percent;

  const hinted = [...percentsIn(rows, ANY_PERCENT), ...percentsIn(sentences, HYDRATION)];
  const mayDiffer =
    hinted.some((other) => other >= LEAST_LIKELY_HYDRATION && other !== percent) ||
    sentences.some((text) => STIFF_STARTER.test(text));
  return mayDiffer ? null : percent;
}

function percentsIn(texts: string[], pattern: RegExp): number[] {
  return texts
    .flatMap((text) => [...text.matchAll(pattern)])
    .map((match) => readPercent(match.slice(1).find(Boolean) ?? '', LIMITS.starterHydration))
    .flatMap((reading) => (reading.ok ? reading.percent : []));
}
