import { isActive } from '../bake/progress';
import type { Bake } from '../bake/types';

/** The three things that the subscription unlocks. Only adding is gated; nothing is ever hidden. */
export const GATES = ['recipe', 'bake', 'photo'] as const;
export type Gate = (typeof GATES)[number];

export const FREE = { recipes: 3, activeBakes: 1 };

export interface Holdings {
  hasPlus: boolean;
  recipeCount: number;
  bakes: Bake[];
}

export function mayAdd(gate: Gate, { hasPlus, recipeCount, bakes }: Holdings): boolean {
  if (hasPlus) return true;
  if (gate === 'recipe') return recipeCount < FREE.recipes;
  if (gate === 'bake') return bakes.filter(isActive).length < FREE.activeBakes;
  return false;
}
