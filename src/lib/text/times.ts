/** Finds the lengths of time in a step. Temperatures and clock times have no unit of time. */
import { WHOLE_NUMBER } from './weights';
import { NUMBER, tidy } from '../input/number';

const ONES = 'one two three four five six seven eight nine'.split(' ');
const TEENS = 'ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen'.split(' ');
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');
const SMALL = [...ONES, ...TEENS];
const SPELLED = new RegExp(
  String.raw`\b(?:(?:${TENS.join('|')})(?:[ -](?:${ONES.join('|')}))?|${SMALL.join('|')})\b`,
  'g',
);

const MINUTES = '(?:minutes?|mins?|m)(?![a-z])';
const HOURS = '(?:hours?|hrs?|h)(?![a-z])';
const UNIT = String.raw` ?(?:h ?[0-5]\d(?=$|[-.,;)])|h[0-5]\d\b(?! ?${MINUTES})|${HOURS}(?:(?: and)? ?\d+ ?${MINUTES})?|${MINUTES}|days?\b)`;
const TIME = new RegExp(`${WHOLE_NUMBER}(?:(?:${UNIT})? ?(?:-|to) ?${NUMBER})?${UNIT}`, 'g');

/** Times that give no number of minutes. */
const VAGUE_TIME =
  /\b(?:over ?night|all (?:night|day)|(?:few|several|couple(?: of)?|some) (?:more )?(?:min|hour|day)|\d+ ?(?:sec|week))/g;

function spelledValue(words: string): string {
  const [first = '', second = ''] = words.split(/[ -]/);
  if (SMALL.includes(first)) return String(SMALL.indexOf(first) + 1);
  return String((TENS.indexOf(first) + 2) * 10 + ONES.indexOf(second) + 1);
}

/** Tidies a sentence and writes its numbers and times as `readDuration` takes them. */
export function inFigures(text: string): string {
  return tidy(text)
    .replace(/https?:\S+/g, '')
    .replace(SPELLED, spelledValue)
    .replace(
      /(?<!of |half |\/\d )\b(?:an|another|a further|an additional|an extra) hour/g,
      '1 hour',
    )
    .replace(/\b(\d+) (?:hours? and a half|and a half hours?)/g, '$1.5 hours')
    .replace(/(\d) (?:and|&) (\d\/\d)/g, '$1 $2')
    .replace(/\b(?:(?:a )?half[ -](?:an )?|1\/2 an )hour/g, '30 min')
    .replace(/\b1 hour or 2\b/g, '1-2 hours')
    .replace(/(\d)(?:-| more | additional | extra | further )(?=min|hour|day)/g, '$1 ')
    .replace(/\bbetween (\d[\d./]*(?: [a-z]+)?) and (?=\d)/g, '$1-')
    .replace(/(\d)(?: or |-to-|- to | ?~ ?|--)(?=\d)/g, '$1-');
}

export function findTimes(figures: string): string[] {
  return figures.match(TIME) ?? [];
}

export function findVagueTimes(figures: string): string[] {
  return figures.match(VAGUE_TIME) ?? [];
}

export function mentionsTime(text: string): boolean {
  const figures = inFigures(text);
  return findTimes(figures).length + findVagueTimes(figures).length > 0;
}
