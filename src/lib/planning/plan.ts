import { totalMinutes } from '../recipe/recipe';
import type { Step } from '../recipe/types';
import { floorTo, type Interval, MINUTE } from '../time';

export const PLAN_MODES = ['startAt', 'readyBy'] as const;
export type PlanMode = (typeof PLAN_MODES)[number];

/** The one time that the baker chooses: when to start, or when the bread is wanted. */
export interface Anchor {
  mode: PlanMode;
  anchorTime: number;
}

type Lasting = Pick<Step, 'durationMin'>;

/** Puts steps end to end from a start time. Durations are elapsed minutes. */
export function layOut<Item extends Lasting>(
  steps: Item[],
  startTime: number,
): (Item & Interval)[] {
  let end = startTime;
  return steps.map((step) => {
    const start = end;
    end = start + step.durationMin * MINUTE;
    return { ...step, start, end };
  });
}

export function planSpan(steps: Lasting[], { mode, anchorTime }: Anchor): Interval {
  const length = totalMinutes(steps) * MINUTE;
  const start = mode === 'startAt' ? anchorTime : anchorTime - length;
  return { start, end: start + length };
}

/** A picker has no seconds, so the current minute still counts as now. */
export function hasStartPassed(steps: Lasting[], anchor: Anchor, now: number): boolean {
  return planSpan(steps, anchor).start < floorTo(now, MINUTE);
}

/** The time to choose for a plan that starts this minute. */
export function earliestAnchorTime(steps: Lasting[], mode: PlanMode, now: number): number {
  return floorTo(now, MINUTE) + (mode === 'startAt' ? 0 : totalMinutes(steps) * MINUTE);
}
