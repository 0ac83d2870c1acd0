import { type Cue, cuesOf, startsHandsOn } from './cues';
import { extendStep, postpone, reopenStep } from '../bake/actions';
import { catchUp } from '../bake/catchUp';
import type { Bake } from '../bake/types';

export const NOTICE_BUTTONS = ['extend', 'notReady'] as const;
export type NoticeButton = (typeof NOTICE_BUTTONS)[number];

const EXTEND_MINUTES = 15;

export function buttonOf(cue: Cue): NoticeButton | undefined {
  if (cue.kind === 'warning') return 'extend';
  if (cue.kind === 'ready' || (startsHandsOn(cue) && cue.step.position > 0)) return 'notReady';
  return undefined;
}

/** Does what a notice's button says, unless the bake has moved on since the notice was written. */
export function pressButton(stored: Bake, noticeId: string, now: number): Bake {
  const bake = catchUp(stored, now);
  const cue = cuesOf(bake).find(({ id }) => id === noticeId);
  if (!cue || !buttonOf(cue)) return bake;
  const { position, state } = cue.step;

  if (cue.kind === 'ready') return reopenStep(bake, { position }, now);

  if (cue.kind === 'warning') {
    if (state !== 'pending') return bake;
    if (position === 0) return postpone(bake, EXTEND_MINUTES, now);
    return extendStep(bake, { position: position - 1, minutes: EXTEND_MINUTES }, now);
  }

  const later = bake.steps.slice(position + 1);
  const hasMovedOn = later.some((step) => step.type === 'active' && step.state !== 'pending');
  return hasMovedOn ? bake : reopenStep(bake, { position: position - 1 }, now);
}
