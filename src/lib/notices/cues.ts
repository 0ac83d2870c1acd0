/** A cue is a moment in a bake that deserves a notice. */
import { readyTime } from '../bake/steps';
import type { Bake, BakeStep } from '../bake/types';
import { MINUTE } from '../time';

export const WARNING_MINUTES = 5;

export interface Cue {
  /** Holds the time, so a step that moves gets a new id and its old notice is known to be stale. */
  id: string;
  /** A refill asks the baker to open the app, because the phone has no room for more notices. */
  kind: 'warning' | 'start' | 'ready' | 'refill';
  fireAt: number;
  bake: Bake;
  /** The step that is about to start or starting. For "ready", the last one. */
  step: BakeStep;
  /** Among the last that the phone has room for, so it asks for the app too. */
  isNearCap?: boolean;
}

export function createCue(kind: Cue['kind'], fireAt: number, bake: Bake, step: BakeStep): Cue {
  return { id: `${kind}/${bake.id}/${step.position}/${fireAt}`, kind, fireAt, bake, step };
}

export function cuesOfStep(bake: Bake, step: BakeStep): Cue[] {
  const start = createCue('start', step.plannedStart, bake, step);
  const warnAt = step.plannedStart - WARNING_MINUTES * MINUTE;
  const previous = bake.steps[step.position - 1];
  const hasRoom = !previous || warnAt > previous.plannedStart;
  const isWarned = step.durationMin >= WARNING_MINUTES && hasRoom;
  return isWarned ? [createCue('warning', warnAt, bake, step), start] : [start];
}

/** Every cue of a bake as it now stands, past and to come, in time order. A pause has none. */
export function cuesOf(bake: Bake): Cue[] {
  const last = bake.steps.at(-1);
  if (!last || bake.state === 'paused' || bake.state === 'cancelled') return [];
  const ofSteps = bake.steps.flatMap((step) => cuesOfStep(bake, step));
  return [...ofSteps, createCue('ready', readyTime(bake), bake, last)];
}

export function startsHandsOn({ kind, step }: Cue): boolean {
  return kind === 'start' && step.type === 'active';
}

/** A rest that comes right after a short step makes no sound, so that it doesn't bury "Fold". */
export function isSilent({ kind, bake, step }: Cue): boolean {
  const previousMin = bake.steps[step.position - 1]?.durationMin ?? Infinity;
  return kind === 'start' && step.type === 'rest' && previousMin < WARNING_MINUTES;
}

export function bySoonest(cues: Cue[]): Cue[] {
  return [...cues].sort((a, b) => a.fireAt - b.fireAt);
}
