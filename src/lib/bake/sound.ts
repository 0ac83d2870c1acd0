import { endOf } from './steps';
import type { Bake, BakeState } from './types';

const STEP_ORDER: Record<BakeState, RegExp> = {
  scheduled: /^(pending )+$/,
  running: /^(done )*current (pending )*$/,
  paused: /^(done )*current (pending )*$/,
  finished: /^(done )+$/,
  cancelled: /^(done )*(skipped )+$/,
};

/** Whether a bake from outside is one that our own actions could have made. */
export function isSound({ state, steps, startTime, pausedAt, recipeSnapshot }: Bake): boolean {
  const starts = [startTime, ...steps.map(endOf)];
  return (
    steps.length === recipeSnapshot.steps.length &&
    (state === 'paused') === (pausedAt !== null) &&
    STEP_ORDER[state].test(steps.map((step) => `${step.state} `).join('')) &&
    steps.every(
      (step, index) =>
        step.position === index &&
        step.plannedStart === starts[index] &&
        endOf(step) >= step.plannedStart,
    )
  );
}
