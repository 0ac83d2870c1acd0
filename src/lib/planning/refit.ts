import { currentStep, minutesOf } from '../bake/steps';
import type { Bake } from '../bake/types';
import { withLength } from '../recipe/recipe';
import type { RecipeContent, Step } from '../recipe/types';
import { MINUTE } from '../time';
import { fitAroundBusyHours, type Fit, type FitRequest } from './fit';

export interface LengthChange {
  position: number;
  title: string;
  /** Another step has the same title. */
  hasNamesake: boolean;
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
    if (minutes === fromMin) return [];
    const hasNamesake = steps.filter((step) => step.title === title).length > 1;
    return { position: firstPosition + index, title, hasNamesake, fromMin, minutes };
  });
}

export function withFit(steps: Step[], { durationsMin }: Fit): Step[] {
  return steps.map((step, index) => {
    const durationMin = durationsMin[index] ?? step.durationMin;
    return durationMin === step.durationMin
      ? step
      : { ...step, durationMin, unfittedMin: step.durationMin };
  });
}

/** A fit suits one time only, so a new time starts without it. Lengths that the baker set stay. */
export function withoutFit({ recipeSnapshot, steps }: Bake): RecipeContent {
  const unfitted = recipeSnapshot.steps.map((step, position) => {
    const liveMin = steps[position]?.durationMin ?? step.durationMin;
    return withLength(step, liveMin === step.durationMin ? (step.unfittedMin ?? liveMin) : liveMin);
  });
  return { ...recipeSnapshot, steps: unfitted };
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
    const shortestMin = Math.max(step.shortestMin ?? step.durationMin, spentMin);
    return { ...step, shortestMin, wasLengthened: live.durationMin > written.durationMin };
  });

  // Counted back from its end, since a pause can leave a step's length a few seconds off a minute.
  const anchorTime = current.plannedEnd - minutesOf(current) * MINUTE;
  const fit = (flexible: Step[]): Fit | null =>
    fitAroundBusyHours({
      ...around,
      steps: flexible,
      mode: 'startAt',
      anchorTime,
      isUnderWay: true,
    }).onTime;

  // A rest was lengthened because the dough needed it, so cutting it back is the last resort.
  const sparing = steps.map((step) =>
    step.wasLengthened ? { ...step, shortestMin: step.durationMin } : step,
  );
  const onTime = fit(sparing) ?? fit(steps);
  return onTime && lengthChanges(steps, onTime.durationsMin, current.position);
}
