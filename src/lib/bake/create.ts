import { catchUp } from './catchUp';
import { pendingFrom } from './steps';
import type { Bake } from './types';
import { hydrationPercent } from '../formula/hydration';
import { type Anchor, planSpan } from '../planning/plan';
import type { RecipeContent } from '../recipe/types';

/** What the baker confirms in the Scheduler. */
export interface BakeOrder extends Anchor {
  recipeId: string;
  recipeSnapshot: RecipeContent;
  doughTempC?: number | null;
}

export function createBake(order: BakeOrder, now: number, newId: () => string): Bake {
  return planned(order, now, newId(), () => newId());
}

/** "Change time": plans a bake afresh, as long as it hasn't started. */
export function replan(stored: Bake, order: BakeOrder, now: number): Bake {
  const bake = catchUp(stored, now);
  if (bake.state !== 'scheduled') return bake;
  return planned(order, now, bake.id, (position) => bake.steps[position]?.id ?? '');
}

function planned(
  order: BakeOrder,
  now: number,
  id: string,
  stepId: (position: number) => string,
): Bake {
  const { steps, ingredients, starterHydration } = order.recipeSnapshot;
  const { start } = planSpan(steps, order);
  // "Start at" the current minute starts now, so the first step gets its full length.
  const startTime = order.mode === 'startAt' ? Math.max(start, now) : start;
  const untimed = steps.map(({ title, type, durationMin }, position) => ({
    id: stepId(position),
    position,
    title,
    type,
    durationMin,
  }));
  const bake: Bake = {
    ...order,
    id,
    startTime,
    state: 'scheduled',
    pausedAt: null,
    pausedMs: 0,
    doughTempC: order.doughTempC ?? null,
    hydration: hydrationPercent(ingredients, starterHydration),
    steps: pendingFrom(startTime, untimed),
  };
  return catchUp(bake, now);
}
