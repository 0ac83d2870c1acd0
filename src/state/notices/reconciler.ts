import { Mutex } from 'async-mutex';

import { createFormat, type Format } from '@/i18n/format';
import { countdownText, cueText } from '@/i18n/noticeText';
import { currentStep } from '@/lib/bake/steps';
import type { Bake } from '@/lib/bake/types';
import { buttonOf } from '@/lib/notices/buttons';
import { type Cue, isSilent } from '@/lib/notices/cues';
import { LEAST_NOTICE_MS, wantedCues, worthKeeping } from '@/lib/notices/wanted';
import { MINUTE } from '@/lib/time';
import type { Services } from '@/services';
import type { Notice, ShadeCountdown } from '@/services/notifier';

import type { OpenBakes } from '../openBakes';
import type { Preferences } from '../preferences';
import type { Ticker } from '../ticker';

/** A one-off is a notice that no bake calls for: a test, or the answer to a button. */
const ONE_OFF = 'oneOff/';
const ONE_OFF_STAYS_MS = 15 * MINUTE;

function isRecentOneOff(id: string, now: number): boolean {
  return id.startsWith(ONE_OFF) && now - Number(id.slice(ONE_OFF.length)) < ONE_OFF_STAYS_MS;
}

export type Scope = 'changes' | 'everything';

/** The only thing that schedules or cancels notices. */
export interface Reconciler {
  /**
   * Makes the phone match the bakes and settings, one pass at a time. A phone can list notices
   * whose alarms are gone, so a pass over "everything" schedules even those that look right.
   */
  run(scope: Scope): Promise<void>;
  sendOneOff(notice: Omit<Notice, 'id'>): void;
}

export interface ReconcilerNeeds {
  services: Services;
  bakes: OpenBakes;
  preferences: Preferences;
  ticker: Ticker;
}

export function createReconciler({
  services,
  bakes,
  preferences,
  ticker,
}: ReconcilerNeeds): Reconciler {
  const { notifier, clock } = services;
  const queue = new Mutex();
  /** What the phone has been given, by id, so that an unchanged notice isn't given again. */
  const given = new Map<string, string>();
  let oneOff: Notice | undefined;

  async function matchPending(scope: Scope): Promise<void> {
    if (scope === 'everything') given.clear();
    const pendingIds = new Set(await notifier.pendingIds());
    const now = clock.now();
    const settings = preferences.store.getState();
    const oneOffs = oneOff && (oneOff.fireAt > now || pendingIds.has(oneOff.id)) ? [oneOff] : [];
    const capacity = notifier.capacity - oneOffs.length;
    const { upcoming, due } = wantedCues({
      ...bakes.store.getState(),
      settings,
      now,
      capacity,
      pendingIds,
    });

    const wantedIds = new Set([...oneOffs, ...upcoming, ...due].map(({ id }) => id));
    await notifier.cancel([...pendingIds].filter((id) => !wantedIds.has(id)));
    for (const id of given.keys()) if (!pendingIds.has(id)) given.delete(id);

    const format = createFormat(settings, ticker.store.getState());
    await scheduleEach([...oneOffs, ...upcoming.map((cue) => noticeOf(cue, format))]);
  }

  /** One notice that the phone refuses doesn't keep the others from being set. */
  async function scheduleEach(notices: Notice[]): Promise<void> {
    const refusals: unknown[] = [];
    for (const notice of notices) {
      const content = JSON.stringify(notice);
      if (given.get(notice.id) === content || notice.fireAt < clock.now() + LEAST_NOTICE_MS)
        continue;
      try {
        await notifier.schedule(notice);
        given.set(notice.id, content);
      } catch (refusal) {
        refusals.push(refusal);
      }
    }
    if (refusals.length > 0) throw refusals[0];
  }

  async function tidyDelivered(): Promise<void> {
    const deliveredIds = await notifier.deliveredIds();
    const open = bakes.store.getState().bakes;
    const keptIds = worthKeeping(open, new Set(deliveredIds)).map(({ id }) => id);
    await notifier.cancel(
      deliveredIds.filter((id) => !keptIds.includes(id) && !isRecentOneOff(id, clock.now())),
    );
    await notifier.arrangeShade(open.flatMap(countdownsOf));
  }

  return {
    run: (scope) => queue.runExclusive(() => matchPending(scope).finally(tidyDelivered)),
    sendOneOff(notice) {
      oneOff = { ...notice, id: ONE_OFF + notice.fireAt };
    },
  };
}

function noticeOf(cue: Cue, format: Format): Notice {
  return {
    id: cue.id,
    fireAt: cue.fireAt,
    groupId: cue.bake.id,
    isSilent: isSilent(cue),
    button: buttonOf(cue),
    ...cueText(cue, format),
  };
}

function countdownsOf(bake: Bake): ShadeCountdown[] {
  const step = currentStep(bake);
  if (bake.state !== 'running' || !step) return [];
  return [{ groupId: bake.id, endsAt: step.plannedEnd, ...countdownText(bake, step) }];
}
