/** Which notices the phone should be holding. */
import { endOf } from '../bake/steps';
import type { Bake } from '../bake/types';
import type { Settings } from '../settings';
import { HOUR, MINUTE, SECOND } from '../time';
import { bySoonest, createCue, type Cue, cuesOf, startsHandsOn, WARNING_MINUTES } from './cues';

/** Anything nearer might have passed by the time the phone gets it, and would be refused. */
export const LEAST_NOTICE_MS = 2 * SECOND;

/** Android may run an inexact alarm up to an hour late. */
const LONGEST_DELAY_MS = HOUR;

/** Android stops showing an app's notifications at 50, countdowns and group summaries included. */
const MOST_DELIVERED = 12;

/** One refill notice is easy to miss, so this many of the last notices all make the request. */
const LAST_FEW = 10;

export interface Situation {
  bakes: Bake[];
  settings: Pick<Settings, 'notifyStepStart' | 'notifyWarning'>;
  now: number;
  capacity: number;
  pendingIds: Set<string>;
}

export interface Wanted {
  /** To be scheduled. */
  upcoming: Cue[];
  /** On their way already: too near to schedule again, and not to be cancelled. */
  due: Cue[];
}

export function wantedCues({ bakes, settings, now, capacity, pendingIds }: Situation): Wanted {
  const cues = bySoonest(bakes.flatMap(cuesOf));
  const starts = settings.notifyStepStart ? cues.filter(({ kind }) => kind !== 'warning') : [];
  const warnings = settings.notifyWarning ? cues.filter(({ kind }) => kind === 'warning') : [];
  const isAhead = (cue: Cue): boolean => cue.fireAt >= now + LEAST_NOTICE_MS;

  // A force-stop leaves notices listed that will never fire, so these get half the room at most.
  const due = [...warnings, ...starts]
    .filter((cue) => !isAhead(cue) && pendingIds.has(cue.id) && isStillNews(cue, now))
    .slice(-Math.floor(capacity / 2));

  const room = capacity - due.length;
  return { due, upcoming: fitInto(room, starts.filter(isAhead), warnings.filter(isAhead), now) };
}

function isStillNews({ kind, fireAt, step }: Cue, now: number): boolean {
  if (kind === 'warning') return step.plannedStart > now;
  const wasMarkedDone = endOf(step) < step.plannedEnd;
  return !wasMarkedDone && fireAt > now - LONGEST_DELAY_MS;
}

/** Starts go first. If even they don't fit, the last slot asks the baker to open the app. */
function fitInto(room: number, starts: Cue[], warnings: Cue[], now: number): Cue[] {
  const firstLeftOut = starts[room - 1];
  if (starts.length <= room || !firstLeftOut) return [...starts, ...warnings].slice(0, room);

  // In a crowded few minutes, ask halfway there: by then some slots will have come free.
  const askAt = Math.max(
    firstLeftOut.fireAt - WARNING_MINUTES * MINUTE,
    Math.round((now + firstLeftOut.fireAt) / 2),
    now + 2 * LEAST_NOTICE_MS,
  );
  return [
    ...starts
      .slice(0, room - 1)
      .map((cue, index) => ({ ...cue, isNearCap: index >= room - LAST_FEW })),
    createCue('refill', askAt, firstLeftOut.bake, firstLeftOut.step),
  ];
}

/** Of the notices that have arrived and still hold: each bake's latest, and its latest hands-on. */
export function worthKeeping(bakes: Bake[], deliveredIds: Set<string>): Cue[] {
  const kept = bakes.flatMap((bake) => {
    const arrived = cuesOf(bake).filter(({ id }) => deliveredIds.has(id));
    return arrived.filter(
      (cue) => cue === arrived.at(-1) || cue === arrived.findLast(startsHandsOn),
    );
  });
  return bySoonest(kept).slice(-MOST_DELIVERED);
}
