import { clamp } from '../numbers';
import { MINUTE } from '../time';
import { nextBoundary } from './catchUp';
import { currentStep, readyTime } from './steps';
import type { Bake } from './types';

export function isActive(bake: Bake): boolean {
  return bake.state === 'scheduled' || bake.state === 'running' || bake.state === 'paused';
}

/** Milliseconds until the current step ends, or the bake starts. It stands still in a pause. */
export function timeLeft(bake: Bake, now: number): number {
  const until = currentStep(bake)?.plannedEnd ?? bake.startTime;
  return Math.max(until - (bake.pausedAt ?? now), 0);
}

/** Baking time gone and in all, in milliseconds. Pauses count in neither. */
export function progressOf(bake: Bake, now: number): { elapsed: number; total: number } {
  const total = readyTime(bake) - bake.startTime - bake.pausedMs;
  const elapsed = (bake.pausedAt ?? now) - bake.startTime - bake.pausedMs;
  return { elapsed: clamp(elapsed, 0, total), total };
}

/** Minutes by which a Ready-by bake will be late (or early, if negative). */
export function driftMinutes(bake: Bake): number {
  return bake.mode === 'readyBy' ? Math.floor((readyTime(bake) - bake.anchorTime) / MINUTE) : 0;
}

/** The bake that needs the baker soonest comes first, and paused ones last. */
export function bySoonestDue(bakes: Bake[]): Bake[] {
  const due = (bake: Bake): number => nextBoundary(bake) ?? Number.MAX_SAFE_INTEGER;
  return [...bakes].sort((a, b) => due(a) - due(b));
}
