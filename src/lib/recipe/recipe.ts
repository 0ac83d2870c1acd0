import { sum } from '../numbers';
import type { Leeway, Recipe, RecipeContent, Step } from './types';

export const DEFAULT_STARTER_HYDRATION = 100;
export const DEFAULT_DOUGH_CELSIUS = 24;
export const FRIDGE_LEEWAY: Leeway = { shortestMin: 8 * 60, longestMin: 24 * 60 };

export function totalMinutes(steps: Pick<Step, 'durationMin'>[]): number {
  return sum(steps.map((step) => step.durationMin));
}

export function leewayOf({ shortestMin, longestMin }: Partial<Leeway>): Leeway | undefined {
  if (shortestMin === undefined || longestMin === undefined) return undefined;
  return { shortestMin, longestMin };
}

export function widenedTo({ shortestMin, longestMin }: Leeway, durationMin: number): Leeway {
  return {
    shortestMin: Math.min(shortestMin, durationMin),
    longestMin: Math.max(longestMin, durationMin),
  };
}

/** A step at another length, with its leeway widened if it has to be. */
export function withLength({ unfittedMin, ...step }: Step, durationMin: number): Step {
  const leeway = leewayOf(step);
  if (!leeway) return { ...step, durationMin };
  return { ...step, durationMin, ...widenedTo(leeway, durationMin) };
}

export function contentOf({ id, createdAt, updatedAt, ...content }: Recipe): RecipeContent {
  return content;
}
