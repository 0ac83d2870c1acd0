import { minutesOf } from '../bake/steps';
import type { Bake } from '../bake/types';
import { allowedLength } from '../recipe/limits';
import { withLength } from '../recipe/recipe';
import type { RecipeContent } from '../recipe/types';

/** A bake's own formula, with its rests as long as they really ran. */
export function asBaked({ recipeSnapshot, steps }: Bake): RecipeContent {
  return {
    ...recipeSnapshot,
    steps: recipeSnapshot.steps.map((step, position) => {
      const baked = steps[position];
      if (step.type !== 'rest' || !baked) return step;
      return withLength(step, allowedLength(minutesOf(baked)));
    }),
  };
}
