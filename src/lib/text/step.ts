/** Reads one step's line. Its whole text becomes the step's note. */
import { type DoubtReason, withDoubt } from './doubt';
import { readTiming, type Timing } from './length';
import type { Line } from './lines';
import { isChilled, readPlace } from './place';
import { findTimes, inFigures } from './times';
import { asName, sentencesOf } from './words';
import { blankStep, type StepLine, withTidyDuration } from '../draft/draft';
import { guessStepType } from '../recipe/guess';
import type { StepType } from '../recipe/types';

const LABEL = /^(?!day \d)([a-z][^:.,]{1,40})(?::|(?<!\d) [-–—]) /i;
const CLAUSE_BREAK = /[;(]|[,:](?!\d)| - |\b(?:and(?! fold)|then)\b/;
/** Words that look like what to do, and only describe a thing or another step. */
const NOT_ORDERS =
  /\b(?:\w{3,}ed|mixture|mixer|additional|(?:mixing|proofing|proving) b\w+|cool water|let(?= \w+ (?:bake|cook)))\b|\b(?:until|before|after)\b.*/g;
const TRAILING_WORDS =
  /(?: (?:for|about|around|approx\w*\.?|roughly|another|an?|additional|further|at least|up to|~))+$/;
const TIP =
  /^(?:note|tip|optional|alternative|or\b|if\b|you can|(?:make|create) (?:the|a|your) starter)/;
const OVEN = /\b(?:bake|cook|oven|lid)\b/;
const LEAVING = /\b(?:cover(?:ed)?|allow|give|put|place|set|keep|pause|walk|let|return)\b/;
const PREHEAT = /\b(?:pre-?)?heat\b/;
const LONGEST_HANDS_ON_MIN = 25;
const LONGEST_BAKE_MIN = 120;

/** `leadIn` is text above the step that may say where the dough is. */
export function readStepLine({ text, original }: Line, leadIn = ''): StepLine {
  const label = LABEL.exec(text)?.[1];
  const figures = withoutEcho(inFigures(text), inFigures(label ?? ''));
  const [opening = text] = sentencesOf(text);
  const title = asName(label ?? opening.replace(/[.:]$/, ''));
  const untimed = { ...blankStep(), title, type: guessStepType(text) ?? 'active', note: text };

  const timing = readTiming(figures);
  if (!timing.ok) {
    const isPutAway = timing.reason === 'noTime' && isChilled(figures);
    const row: StepLine = { ...untimed, place: isPutAway ? 'fridge' : undefined };
    return withDoubt(row, timing.reason, original);
  }

  const { clause, type, isClear } = readAction(timing);
  const where = type === 'rest' ? readPlace(timing, `${leadIn} ${figures}`) : undefined;
  const row = withTidyDuration({
    ...untimed,
    title: label || clause === '' ? title : asName(clause),
    type,
    isChosen: true,
    duration: timing.time,
    place: where?.place,
  });
  const checks: [DoubtReason, boolean][] = [
    ['maybeNotStep', TIP.test(figures) || TIP.test(timing.before)],
    ['unclearType', !isClear],
    ['unclearPlace', where?.isClear === false],
    ['openEnded', timing.isOpenEnded],
  ];
  return withDoubt(row, checks.find(([, applies]) => applies)?.[0], original);
}

/** "Autolyse (1 h): rest for an hour" gives one time twice. */
function withoutEcho(figures: string, label: string): string {
  const [first, second] = findTimes(figures);
  return first && first === second && label.includes(first) ? figures.replace(first, '') : figures;
}

function typesIn(clause: string): StepType[] {
  const words = clause.replace(NOT_ORDERS, '').split(/ (?!of\b|aside\b)/);
  return [...new Set(words.flatMap((word) => guessStepType(word) ?? []))];
}

/** The clause nearest the time says what it is for: "Mix, then rest 30 min" is a rest. */
function readAction({ before, after, minutes }: Timing): {
  clause: string;
  type: StepType;
  isClear: boolean;
} {
  const [following = ''] = after.replace(/^\W+/, '').split(CLAUSE_BREAK);
  const clauses = [
    ...before.split(CLAUSE_BREAK).reverse(),
    ...(before.length < 4 ? [following] : []),
  ];
  const telling = clauses.find((text) => typesIn(text).length > 0 || PREHEAT.test(text)) ?? '';
  const [type = 'active', ...others] = [...typesIn(telling), ...typesIn(following)];
  const isAgreed = typesIn(telling).length > 0 && others.every((other) => other === type);

  // "Leave in the oven" may be a bake, and "Mix and cover for an hour" isn't an hour of mixing.
  const isInOven = OVEN.test(before + following.replace(NOT_ORDERS, ''));
  const longest = isInOven ? LONGEST_BAKE_MIN : LONGEST_HANDS_ON_MIN;
  const isLeftAlone = !isInOven && LEAVING.test(before.slice(before.lastIndexOf(telling)));
  const isLikely =
    type === 'rest' ? !isInOven || /\bcool/.test(telling) : minutes <= longest && !isLeftAlone;
  const clause = telling
    .replace(/ (?:at|to) \d.*|[.)]$/, '')
    .trim()
    .replace(TRAILING_WORDS, '');
  return { clause, type, isClear: isAgreed && isLikely };
}
