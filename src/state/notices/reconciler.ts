import { Mutex } from 'async-mutex';

import { createFormat, type Format } from '@/i18n/format';
import { countdownText, cueText } from '@/i18n/noticeText';
import { currentStep } from '@/lib/bake/steps';
import type { Bake } from '@/lib/bake/types';
import { buttonOf } from '@/lib/notices/buttons';
import { type Cue, isSilent } from '@/lib/notices/cues';
import { LEAST_NOTICE_MS, wantedCues, worthKeeping } from '@/lib/notices/wanted';
import type { Services } from '@/services';
import type { Notice, ShadeCountdown } from '@/services/notifier';

import type { OpenBakes } from '../openBakes';
import type { Preferences } from '../preferences';
import type { Ticker } from '../ticker';

/** The id of the one notice that no bake calls for: a test, or the answer to a button. */
export const ASIDE_ID = 'aside';

/** The only thing that schedules or cancels notices. */
export interface Reconciler {
  /** Makes the phone match the bakes and settings. Passes run one at a time. */
  run(): Promise<void>;
  /** Has the next pass schedule everything again: a phone can list notices whose alarms are gone. */
  distrustPhone(): void;
  setAside(notice: Omit<Notice, 'id'>): void;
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
  let given = new Map<string, string>();
  let aside: Notice | undefined;

  async function matchPending(): Promise<void> {
    const known = given;
    const pendingIds = new Set(await notifier.pendingIds());
    const now = clock.now();
    const settings = preferences.store.getState();
    const asides = aside && (aside.fireAt > now || pendingIds.has(ASIDE_ID)) ? [aside] : [];
    const capacity = notifier.capacity - asides.length;
    const { upcoming, due } = wantedCues({
      ...bakes.store.getState(),
      settings,
      now,
      capacity,
      pendingIds,
    });

    const wantedIds = new Set([...asides, ...upcoming, ...due].map(({ id }) => id));
    await notifier.cancel([...pendingIds].filter((id) => !wantedIds.has(id)));
    for (const id of known.keys()) if (!pendingIds.has(id)) known.delete(id);

    const format = createFormat(settings, ticker.store.getState());
    await scheduleEach([...asides, ...upcoming.map((cue) => noticeOf(cue, format))], known);
  }

  /** One notice that the phone refuses doesn't keep the others from being set. */
  async function scheduleEach(notices: Notice[], known: Map<string, string>): Promise<void> {
    const refusals: unknown[] = [];
    for (const notice of notices) {
      const content = JSON.stringify(notice);
      if (known.get(notice.id) === content || notice.fireAt < clock.now() + LEAST_NOTICE_MS)
        continue;
      try {
        await notifier.schedule(notice);
        known.set(notice.id, content);
      } catch (refusal) {
        refusals.push(refusal);
      }
    }
    if (refusals.length > 0) throw refusals[0];
  }

  async function tidyDelivered(): Promise<void> {
    const deliveredIds = await notifier.deliveredIds();
    const open = bakes.store.getState().bakes;
    const keptIds = [ASIDE_ID, ...worthKeeping(open, new Set(deliveredIds)).map(({ id }) => id)];
    await notifier.cancel(deliveredIds.filter((id) => !keptIds.includes(id)));
    await notifier.arrangeShade(open.flatMap(countdownsOf));
  }

  return {
    run: () => queue.runExclusive(() => matchPending().finally(tidyDelivered)),
    distrustPhone() {
      given = new Map();
    },
    setAside(notice) {
      aside = { ...notice, id: ASIDE_ID };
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
