import { clamp } from '../numbers';
import { allowedLength } from '../recipe/limits';
import type { RecipeContent, Step } from '../recipe/types';

/** The estimate holds between these. Outside them the nearer one is used. */
export const ESTIMATE_HOLDS_C = { min: 18, max: 27 };

/** Dough rises about three times as fast for every 10 °C. */
function riseFactor(writtenC: number, todayC: number): number {
  const { min, max } = ESTIMATE_HOLDS_C;
  return 3 ** ((clamp(writtenC, min, max) - clamp(todayC, min, max)) / 10);
}

/** The recipe rewritten for another temperature, so that the same one won't scale it again. */
export function atTemperature(recipe: RecipeContent, todayC: number): RecipeContent {
  const factor = riseFactor(recipe.writtenForC, todayC);
  const scale = (minutes: number): number => allowedLength(Math.round(minutes * factor));

  function scaledRise({ durationMin, shortestMin, longestMin, ...step }: Step): Step {
    return {
      ...step,
      durationMin: scale(durationMin),
      shortestMin: shortestMin && scale(shortestMin),
      longestMin: longestMin && scale(longestMin),
    };
  }

  const steps = recipe.steps.map((step) => (step.place === 'counter' ? scaledRise(step) : step));
  return { ...recipe, writtenForC: todayC, steps };
}
