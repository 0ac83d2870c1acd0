import { sum } from '../numbers';
import type { Leeway, Recipe, RecipeContent, Step } from './types';

export const DEFAULT_STARTER_HYDRATION = 100;

export function totalMinutes(steps: Pick<Step, 'durationMin'>[]): number {
  return sum(steps.map((step) => step.durationMin));
}

export function leewayOf({ shortestMin, longestMin }: Partial<Leeway>): Leeway | undefined {
  if (shortestMin === undefined || longestMin === undefined) return undefined;
  return { shortestMin, longestMin };
}

export function contentOf({ id, createdAt, updatedAt, ...content }: Recipe): RecipeContent {
  return content;
}
