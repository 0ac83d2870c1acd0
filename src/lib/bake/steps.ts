import { MINUTE, SECOND } from '../time';
import type { Bake, BakeStep } from './types';
import { layOut } from '../planning/plan';

export function endOf(step: BakeStep): number {
  return step.actualEnd ?? step.plannedEnd;
}

/** How long a step ran or is set to run. Pauses count, because dough goes on rising through them. */
export function minutesOf(step: BakeStep): number {
  return Math.round((endOf(step) - step.plannedStart) / MINUTE);
}

export function currentStep(bake: Bake): BakeStep | undefined {
  return bake.steps.find((step) => step.state === 'current');
}

const REACTION_MS = 2 * SECOND;

/** The step that a tap was aimed at. A finger on its way can't know that the clock has moved on. */
export function aimedAt(bake: Bake, shown: BakeStep, now: number): BakeStep {
  const previous = bake.steps[shown.position - 1];
  const hasJustRunOut =
    previous?.plannedEnd === shown.plannedStart && now - shown.plannedStart < REACTION_MS;
  return hasJustRunOut ? previous : shown;
}

export function nextStep(bake: Bake): BakeStep | undefined {
  return bake.steps.find((step) => step.state === 'pending');
}

/** When the last step ends, or ended. */
export function readyTime(bake: Bake): number {
  const last = bake.steps.at(-1);
  return last ? endOf(last) : bake.startTime;
}

type Untimed = Pick<BakeStep, 'id' | 'position' | 'title' | 'type' | 'durationMin'>;

/** The steps, all still to come, end to end from a time. */
export function pendingFrom(time: number, steps: Untimed[]): BakeStep[] {
  return layOut(steps, time).map(({ start, end, ...step }) => ({
    ...step,
    plannedStart: start,
    plannedEnd: end,
    actualEnd: null,
    state: 'pending',
  }));
}

/** Puts a changed step in its place, and moves the steps after it to follow on. */
export function withStep(bake: Bake, changed: BakeStep): Bake {
  const before = bake.steps.slice(0, changed.position);
  const after = bake.steps.slice(changed.position + 1);
  return { ...bake, steps: [...before, changed, ...pendingFrom(endOf(changed), after)] };
}
