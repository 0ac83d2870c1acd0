import { currentStep } from './steps';
import type { Bake, BakeStep } from './types';

/** When the clock alone will next change a bake. Null if it never will. */
export function nextBoundary(bake: Bake): number | null {
  if (bake.state === 'scheduled') return bake.startTime;
  if (bake.state === 'running') return currentStep(bake)?.plannedEnd ?? null;
  return null;
}

export function isBehind(bake: Bake, now: number): boolean {
  const boundary = nextBoundary(bake);
  return boundary !== null && boundary <= now;
}

/** Starts and ends whatever was due by `now`. Gives back the same bake if nothing was. */
export function catchUp(bake: Bake, now: number): Bake {
  if (!isBehind(bake, now)) return bake;
  const steps = bake.steps.map((step) => stepAt(step, now));
  const isOver = steps.every((step) => step.state === 'done');
  return { ...bake, steps, state: isOver ? 'finished' : 'running' };
}

function stepAt(step: BakeStep, now: number): BakeStep {
  if (step.state === 'done' || step.plannedStart > now) return step;
  if (step.plannedEnd > now) return { ...step, state: 'current' };
  return { ...step, state: 'done', actualEnd: step.plannedEnd };
}
