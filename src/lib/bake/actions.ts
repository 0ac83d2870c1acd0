/**
 * What a baker can do to a bake. Each action first catches the bake up with the clock, and does no
 * more than that if it no longer applies. A step action names its step, so a tap that lands just
 * after a boundary leaves the next step alone.
 */
import { MINUTE } from '../time';
import { catchUp } from './catchUp';
import { currentStep, minutesOf, pendingFrom, withStep } from './steps';
import type { Bake, BakeStep } from './types';

export interface StepRef {
  position: number;
}

const NOT_READY_MINUTES = 15;

function moveStart(stored: Bake, startTime: number, now: number): Bake {
  const bake = catchUp(stored, now);
  if (bake.state !== 'scheduled') return bake;
  return catchUp({ ...bake, startTime, steps: pendingFrom(startTime, bake.steps) }, now);
}

export function startNow(stored: Bake, now: number): Bake {
  return moveStart(stored, now, now);
}

export function postpone(stored: Bake, minutes: number, now: number): Bake {
  return moveStart(stored, stored.startTime + minutes * MINUTE, now);
}

export function extendStep(
  stored: Bake,
  { position, minutes }: StepRef & { minutes: number },
  now: number,
): Bake {
  const bake = catchUp(stored, now);
  const step = bake.steps[position];
  if (step?.state !== 'current') return bake;
  return withStep(bake, {
    ...step,
    durationMin: step.durationMin + minutes,
    plannedEnd: step.plannedEnd + minutes * MINUTE,
  });
}

/** Gives running or upcoming rests new lengths: all of them, or none if any can't have its own. */
export function setRestLengths(
  stored: Bake,
  lengths: (StepRef & { minutes: number })[],
  now: number,
): Bake {
  const bake = catchUp(stored, now);
  let changed = bake;
  for (const { position, minutes } of lengths) {
    const step = changed.steps[position];
    const isAhead = step?.state === 'current' || step?.state === 'pending';
    if (!isAhead || step.type !== 'rest') return bake;
    const plannedEnd = step.plannedEnd + (minutes - minutesOf(step)) * MINUTE;
    if (plannedEnd <= now) return bake;
    changed = withStep(changed, { ...step, durationMin: minutes, plannedEnd });
  }
  return changed;
}

export function finishStep(stored: Bake, { position }: StepRef, now: number): Bake {
  const bake = catchUp(stored, now);
  const step = bake.steps[position];
  if (bake.state !== 'running' || step?.state !== 'current') return bake;

  // A phone's clock can be set back, and a step can't end before it began.
  const actualEnd = Math.max(now, step.plannedStart);
  const moved = withStep(bake, { ...step, state: 'done', actualEnd });
  const next = moved.steps[position + 1];
  return next ? withStep(moved, { ...next, state: 'current' }) : { ...moved, state: 'finished' };
}

export function pause(stored: Bake, now: number): Bake {
  const bake = catchUp(stored, now);
  return bake.state === 'running' ? { ...bake, state: 'paused', pausedAt: now } : bake;
}

export function resume(stored: Bake, now: number): Bake {
  const bake = catchUp(stored, now);
  const step = currentStep(bake);
  if (bake.pausedAt === null || !step) return bake;

  const pausedFor = Math.max(now - bake.pausedAt, 0);
  return {
    ...withStep(bake, { ...step, plannedEnd: step.plannedEnd + pausedFor }),
    state: 'running',
    pausedAt: null,
    pausedMs: bake.pausedMs + pausedFor,
  };
}

/** When an ended step would end if the baker went back to it now. */
export function reopenedEnd(step: BakeStep, now: number): number {
  return Math.max(step.plannedEnd, now + NOT_READY_MINUTES * MINUTE);
}

/** "Not ready yet": goes back to an ended step, ends any pause, and queues the rest again. */
export function reopenStep(stored: Bake, { position }: StepRef, now: number): Bake {
  const bake = catchUp(stored, now);
  const step = bake.steps[position];
  if (bake.state === 'cancelled' || step?.state !== 'done') return bake;

  const plannedEnd = reopenedEnd(step, now);
  const reopened: BakeStep = { ...step, state: 'current', actualEnd: null, plannedEnd };
  return { ...withStep(resume(bake, now), reopened), state: 'running' };
}

export function cancel(stored: Bake, now: number): Bake {
  const bake = catchUp(stored, now);
  if (bake.state === 'finished' || bake.state === 'cancelled') return bake;
  return {
    ...bake,
    state: 'cancelled',
    pausedAt: null,
    steps: bake.steps.map((step) => (step.state === 'done' ? step : { ...step, state: 'skipped' })),
  };
}
