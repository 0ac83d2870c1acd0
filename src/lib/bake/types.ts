import type { Anchor } from '../planning/plan';
import type { RecipeContent, StepType } from '../recipe/types';

export const BAKE_STATES = ['scheduled', 'running', 'paused', 'finished', 'cancelled'] as const;
export type BakeState = (typeof BAKE_STATES)[number];

export const STEP_STATES = ['pending', 'current', 'done', 'skipped'] as const;
export type StepState = (typeof STEP_STATES)[number];

/** A bake's steps are contiguous: each starts when the one before it ends. */
export interface BakeStep {
  id: string;
  position: number;
  title: string;
  type: StepType;
  /** How long it is meant to take. Extending changes this; a pause or going back to it doesn't. */
  durationMin: number;
  plannedStart: number;
  /** Stays as it was when a step is marked done early, so that the mark can be undone. */
  plannedEnd: number;
  actualEnd: number | null;
  state: StepState;
}

export interface Bake extends Anchor {
  id: string;
  recipeId: string;
  /** The recipe as it was confirmed. */
  recipeSnapshot: RecipeContent;
  startTime: number;
  state: BakeState;
  pausedAt: number | null;
  /** The length of all the pauses that have ended. */
  pausedMs: number;
  hydration: number | null;
  /** Null unless the baker gave one when planning. */
  doughTempC: number | null;
  steps: BakeStep[];
}
