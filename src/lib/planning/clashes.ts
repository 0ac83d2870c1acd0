import type { Bake, BakeStep } from '../bake/types';
import type { StepType } from '../recipe/types';
import type { Interval } from '../time';
import { busyIntervals, type BusyWindow, clashes } from './busyHours';

/** A hands-on step that is under way or still to come in some bake. */
export interface Chore extends Interval {
  bake: Bake;
  step: BakeStep;
}

/** Soonest first. A paused bake has none, because its times aren't known. */
export function choresOf(bakes: Bake[]): Chore[] {
  return bakes
    .filter((bake) => bake.state === 'scheduled' || bake.state === 'running')
    .flatMap((bake) =>
      bake.steps
        .filter((step) => step.type === 'active' && step.state !== 'done')
        .map((step) => ({ bake, step, start: step.plannedStart, end: step.plannedEnd })),
    )
    .sort((a, b) => a.start - b.start);
}

export interface Commitments {
  sleep: BusyWindow;
  away: BusyWindow[];
  timeZone: string;
  chores: Chore[];
}

export type Clash = { kind: 'night' | 'away' } | { kind: 'overlap'; chore: Chore };

/** The steps, which are in time order, each with what it runs into, if anything. */
export function withClashes<Timed extends Interval & { type: StepType }>(
  steps: Timed[],
  { sleep, away, timeZone, chores }: Commitments,
): (Timed & { clash?: Clash })[] {
  const span = { start: steps[0]?.start ?? 0, end: steps.at(-1)?.end ?? 0 };
  const nights = busyIntervals([sleep], span, timeZone);
  const absences = busyIntervals(away, span, timeZone);

  function clashOf(step: Timed): Clash | undefined {
    if (clashes(step, nights)) return { kind: 'night' };
    if (clashes(step, absences)) return { kind: 'away' };
    const chore = step.type === 'active' && chores.find((other) => clashes(step, [other]));
    return chore ? { kind: 'overlap', chore } : undefined;
  }
  return steps.map((step) => ({ ...step, clash: clashOf(step) }));
}
