import { endOf } from '../bake/steps';
import type { Bake, BakeStep } from '../bake/types';
import { clamp } from '../numbers';
import { LIMITS } from '../recipe/limits';
import { withLength } from '../recipe/recipe';
import type { RecipeContent } from '../recipe/types';
import { MINUTE } from '../time';

/** Pauses count, because dough goes on rising through them. */
export function actualMinutes(step: BakeStep): number {
  return Math.round((endOf(step) - step.plannedStart) / MINUTE);
}

/** A bake's own formula, with its rests as long as they really ran. */
export function asBaked({ recipeSnapshot, steps }: Bake): RecipeContent {
  const { min, max } = LIMITS.stepMinutes;
  return {
    ...recipeSnapshot,
    steps: recipeSnapshot.steps.map((step, position) => {
      const baked = steps[position];
      if (step.type !== 'rest' || !baked) return step;
      return withLength(step, clamp(actualMinutes(baked), min, max));
    }),
  };
}
