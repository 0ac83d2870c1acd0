/** Decides how long a step takes, or why its text doesn't say. */
import type { DoubtReason } from './doubt';
import { findTimes, findVagueTimes } from './times';
import { sentencesOf } from './words';
import { readDuration } from '../input/duration';
import { type Refusal, refuse } from '../input/number';
import { anyOf } from '../recipe/guess';

/** A step's one time, and the rest of the sentence on either side of it. */
export interface Timing {
  time: string;
  minutes: number;
  before: string;
  after: string;
  isOpenEnded: boolean;
}

export const REPEATS = anyOf(String.raw`every repeat\w* interval twice \d+.(?:more.)?(?:times|sets)
  (?:sets|rounds|series).of (?:min|minute|hour)s?.apart in.between (?:between|after).each between.(?:fold|set)
  (?:[2-9]|few|several).(?:more.)?(?:coil.|stretch\w*.\S+.)?folds`);
/** "After 30 minutes", "1 hour before baking" and "keeps for 3 days" aren't a step's length. */
const MOMENT_BEFORE =
  /\b(?:after|last|first|within|in|at|by)(?: about| around| the)? ~?$|\b(?:if|keeps|store|freeze|not|don't)\b[^,]*$/;
const MOMENT_AFTER =
  /^\)? (?:later|ahead|earlier|beforehand|in advance|into|each|per|(?:on )?(?:a|each|either) side|mark)\b/;
const RELATIVE_AFTER = /^(?: or so)? (?:before|prior|after)\b/;
const OPEN_BEFORE =
  /(?:\b(?:at least|up to|at most|than|minimum|maximum|max|over|under)(?: of| about| for)?|[<>]) ?$|\bat least \d/;
const OPEN_AFTER = /^\+|^ (?:minimum|max)|\bor (?:even )?(?:more|longer|less)\b/;
/** A time that is left once the readable one is taken out: "14+ hours", "a day". */
const OTHER_TIME = /\b(?:min|minute|hour|hr|week)s?\b|\b(?:days|a day)\b/;
/** A second time that leaves its unit out: "then 25 uncovered". */
const BARE_TIME =
  /\b(?:then|another|further|and|for|plus|\+) \d{1,2}(?:-\d+)?(?=$|[.,;)](?!\d)| (?:more|with|uncovered|lid|at\b))/;
/** A wait of its own beside the timed one: "then let it rise until doubled". */
const UNTIMED_WAIT =
  /\b(?:rise|proof|prove|ferment|rest|sit|bak(?:e|ing))\b[^.,]{0,40} until|\b(?:let|leave|allow) (?:\w+ ){0,3}(?:rise|proof|prove|rest)\b|(?:\band|\bthen|\.) bake\b/;
const SHORTEST_NIGHT_MIN = 6 * 60;
/** "Fold 2 - 30 min" is the second fold, and no range is that wide. */
const WIDEST_RANGE = 6;

export function readTiming(figures: string): ({ ok: true } & Timing) | Refusal<DoubtReason> {
  const [time, ...others] = findTimes(figures);
  if (REPEATS.test(figures)) return refuse('repeats');
  if (time === undefined) return refuse('noTime');
  const besides = figures.replace(time, '');
  if (others.length > 0 || OTHER_TIME.test(besides) || BARE_TIME.test(besides))
    return refuse('severalTimes');

  const reading = readDuration(time);
  if (!reading.ok) return refuse('unclearTime');
  const { durationMin: minutes, shortestMin = minutes, longestMin = minutes } = reading;
  const sentence = sentencesOf(figures).find((text) => text.includes(time)) ?? figures;
  const [before = '', after = ''] = sentence.split(time);

  // "Overnight (8-12 hours)" is one time, and "2 hours or overnight" is two.
  const spellsOutNight = shortestMin >= SHORTEST_NIGHT_MIN && !/\bthen\b|\bup to\b/.test(sentence);
  const isSameTime = (vague: string): boolean =>
    spellsOutNight && vague.endsWith('night') && sentence.includes(vague);
  if (UNTIMED_WAIT.test(figures.replace(before + time, ''))) return refuse('severalTimes');
  if (!findVagueTimes(figures).every(isSameTime)) return refuse('severalTimes');
  const isPartlyRead = /(?:half|\d) (?:to|or) $/.test(before) || /^ \d\d\b/.test(after);
  if (isPartlyRead || longestMin > shortestMin * WIDEST_RANGE || isMoment(before, time, after)) {
    return refuse('unclearTime');
  }
  const isOpenEnded = OPEN_BEFORE.test(before) || OPEN_AFTER.test(after);
  return { ok: true, time, minutes, before, after, isOpenEnded };
}

function isMoment(before: string, time: string, after: string): boolean {
  const isClock = before === '' && /^\d+h\d\d$|^\d{4}/.test(time);
  const isRelative = RELATIVE_AFTER.test(after) && !/\b(?:for|wait|cool|rest)\b[^,]*$/.test(before);
  return isClock || isRelative || MOMENT_BEFORE.test(before) || MOMENT_AFTER.test(after);
}
