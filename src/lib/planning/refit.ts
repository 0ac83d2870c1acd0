import { currentStep, minutesOf } from '../bake/steps';
import type { Bake } from '../bake/types';
import { withLength } from '../recipe/recipe';
import type { Step } from '../recipe/types';
import { MINUTE } from '../time';
import { fitAroundBusyHours, type FitRequest } from './fit';

export interface LengthChange {
  position: number;
  title: string;
  fromMin: number;
  minutes: number;
}

export function lengthChanges(
  steps: Step[],
  durationsMin: number[],
  firstPosition = 0,
): LengthChange[] {
  return steps.flatMap(({ title, durationMin: fromMin }, index) => {
    const minutes = durationsMin[index] ?? fromMin;
    return minutes === fromMin ? [] : { position: firstPosition + index, title, fromMin, minutes };
  });
}

/** The least change that keeps the rest of a running bake out of busy hours. Null if none does. */
export function refit(
  bake: Bake,
  around: Pick<FitRequest, 'now' | 'busyHours' | 'timeZone'>,
): LengthChange[] | null {
  const current = currentStep(bake);
  if (!current || bake.state !== 'running') return null;

  const steps = bake.steps.slice(current.position).flatMap((live) => {
    const written = bake.recipeSnapshot.steps[live.position];
    if (!written) return [];
    const step = withLength(written, minutesOf(live));
    const spentMin = Math.ceil((around.now - live.plannedStart) / MINUTE);
    return { ...step, shortestMin: Math.max(step.shortestMin ?? step.durationMin, spentMin) };
  });

  // Counted back from its end, since a pause can leave a step's length a few seconds off a minute.
  const anchorTime = current.plannedEnd - minutesOf(current) * MINUTE;
  const { onTime } = fitAroundBusyHours({
    ...around,
    steps,
    mode: 'startAt',
    anchorTime,
    isUnderWay: true,
  });
  return onTime && lengthChanges(steps, onTime.durationsMin, current.position);
}
