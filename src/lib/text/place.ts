/** Decides where a rest happens. */
import type { Timing } from './length';
import type { RestPlace } from '../recipe/types';

const OUT_OF_FRIDGE = /\b(?:from|out of) (?:the |your )?(?:fridge|refrigerator)/g;
/** A bare "4 c" is four cups unless "at" comes before it. */
const COLD =
  /fridge|refrigerat|retard|\bchill\b|\bcold[ -](?:pro|ferm|ris|bulk|rest)|\b(?:[2-7] ?(?:° ?c|degrees)|at (?:\w+ |\d-)?[2-7] ?c|(?:3\d|4[0-5]) ?(?:°|degrees)? ?f)\b/;
const WARM = /room[ -]temp|\bcounter|\bwarm(?! water)/;
const ELSEWHERE = /freezer|cellar|garage|somewhere co|\b(?:cool|cold) (?:place|spot|room)/;
const RISING = /\b(?:bulk|ris(?:e|ing)|proof|prov(?:e|ing)|ferment|ripen|doubl)/;
const COOLING = /\bcool(?:ing)?\b(?! room| water)/;
/** A rest this long could as well be in the fridge as out of it. */
const LONG_REST_MIN = 8 * 60;

export function isChilled(figures: string): boolean {
  return COLD.test(figures.replace(OUT_OF_FRIDGE, ''));
}

/** `context` is the step's whole text with its heading. */
export function readPlace(
  { before, after, minutes }: Timing,
  context: string,
): { place?: RestPlace; isClear: boolean } {
  const [during = ''] = after.split(/\b(?:then|before|and)\b|;/);
  const said = `${before} ${during}`;

  if (ELSEWHERE.test(said)) return { isClear: false };
  if (isChilled(said)) return { place: 'fridge', isClear: !WARM.test(before + after) };
  if (isChilled(context)) return { isClear: false };
  if (COOLING.test(said)) return { isClear: true };
  if (WARM.test(context)) return { place: 'counter', isClear: true };
  if (minutes >= LONG_REST_MIN) return { isClear: false };
  return { place: RISING.test(said) ? 'counter' : undefined, isClear: true };
}
