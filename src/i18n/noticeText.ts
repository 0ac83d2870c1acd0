import { currentStep } from '@/lib/bake/steps';
import type { Bake, BakeStep } from '@/lib/bake/types';
import { writeDuration } from '@/lib/input/write';
import { type Cue, WARNING_MINUTES } from '@/lib/notices/cues';
import { daysBetween, localTime } from '@/lib/time';

import { t } from '.';
import type { Format } from './format';

interface NoticeText {
  title: string;
  body: string;
}

/** What a lock screen shows: the recipe, what to do, for how long, and what comes next. */
export function cueText(cue: Cue, format: Format): NoticeText {
  const body = cueBody(cue, format);
  const asksForApp = cue.kind === 'refill' || cue.isNearCap;
  return {
    title: cue.bake.recipeSnapshot.name,
    body: asksForApp ? `${body} ${t('notices.openApp')}` : body,
  };
}

export function countdownText(bake: Bake, { title: step, position }: BakeStep): NoticeText {
  const next = bake.steps[position + 1]?.title;
  const body = next
    ? t('notices.countdown.next', { step, next })
    : t('notices.countdown.last', { step });
  return { title: bake.recipeSnapshot.name, body };
}

/** Where a bake stands after a notice's button has changed it. */
export function answerText(bake: Bake, { clock }: Format): string {
  const step = currentStep(bake);
  if (!step) return t('notices.answer.scheduled', { time: clock(bake.startTime) });
  return t('notices.answer.running', { step: step.title, time: clock(step.plannedEnd) });
}

function cueBody({ kind, bake, step, fireAt }: Cue, format: Format): string {
  const values = { step: step.title, length: writeDuration(step.durationMin) };
  if (kind === 'ready') return t('notices.ready', values);
  if (kind !== 'start') {
    const time = format.clock(step.plannedStart);
    return t(`notices.${kind}`, { ...values, minutes: WARNING_MINUTES, time });
  }

  const time = endTime(step, fireAt, format);
  const next = bake.steps[step.position + 1];
  const after = next ? t('notices.next', { step: next.title, time }) : t('notices.last', { time });
  return `${t(`notices.start.${step.type}`, values)} ${after}`;
}

/** A notice is written days before it is read, so it names the weekday and never "tomorrow". */
function endTime({ plannedEnd }: BakeStep, readAt: number, { clock, timeZone }: Format): string {
  if (daysBetween(readAt, plannedEnd, timeZone) === 0) return clock(plannedEnd);
  return t('notices.onDay', {
    time: clock(plannedEnd),
    day: localTime(plannedEnd, timeZone).toFormat('ccc'),
  });
}
