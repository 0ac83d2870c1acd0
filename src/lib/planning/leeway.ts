import { canFlex } from './fit';
import { allowedLength } from '../recipe/limits';
import { FRIDGE_LEEWAY, widenedTo } from '../recipe/recipe';
import type { Leeway, RestPlace, Step } from '../recipe/types';

const SHARE_EITHER_WAY = 0.25;

/** 8–24 h in the fridge, or else a quarter either way. It always takes in the rest's own length. */
export function usualLeeway(durationMin: number, place?: RestPlace): Leeway {
  if (place === 'fridge') return widenedTo(FRIDGE_LEEWAY, durationMin);
  const slack = 5 * Math.round((durationMin * SHARE_EITHER_WAY) / 5);
  return {
    shortestMin: allowedLength(durationMin - slack),
    longestMin: allowedLength(durationMin + slack),
  };
}

export function withUsualLeeway(step: Step): Step & Leeway {
  return { ...step, ...usualLeeway(step.durationMin, step.place) };
}

/** For a recipe with no leeway at all: its longest rest, if that is long enough to be given some. */
export function restToLoosen(steps: Step[]): Step | undefined {
  if (steps.some(canFlex)) return undefined;
  const [longest] = steps
    .filter((step) => step.type === 'rest')
    .sort((a, b) => b.durationMin - a.durationMin);
  return longest && canFlex(withUsualLeeway(longest)) ? longest : undefined;
}

export function loosened<Recipe extends { steps: Step[] }>(recipe: Recipe): Recipe {
  const rest = restToLoosen(recipe.steps);
  return {
    ...recipe,
    steps: recipe.steps.map((step) => (step === rest ? withUsualLeeway(step) : step)),
  };
}
