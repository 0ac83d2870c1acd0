import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand';

import { t } from '@/i18n';
import { createFormat } from '@/i18n/format';
import { cueText } from '@/i18n/noticeText';
import { causeOf } from '@/lib/errors';
import { cuesOf } from '@/lib/notices/cues';
import { SECOND } from '@/lib/time';
import type { Services } from '@/services';
import type { Permission } from '@/services/notifier';

import type { Messages } from '../messages';
import type { OpenBakes } from '../openBakes';
import type { Preferences } from '../preferences';
import type { Ticker } from '../ticker';

export interface Notices {
  store: StoreApi<{ permission: Permission }>;
  /** Makes the phone's pending notices match the bakes. */
  refresh(): Promise<void>;
  askPermission(): Promise<void>;
}

interface Needs {
  services: Services;
  bakes: OpenBakes;
  preferences: Preferences;
  ticker: Ticker;
  messages: Messages;
}

export function createNotices({ services, bakes, preferences, ticker, messages }: Needs): Notices {
  const { notifier, clock } = services;
  const store = createStore<{ permission: Permission }>(() => ({ permission: 'granted' }));
  const queue = new Mutex();

  async function pass(): Promise<void> {
    store.setState({ permission: await notifier.getPermission() });
    const format = createFormat(preferences.store.getState(), ticker.store.getState());
    const cues = bakes.store.getState().bakes.flatMap(cuesOf);
    const pending = await notifier.pendingIds();
    await notifier.cancel(pending.filter((id) => !cues.some((cue) => cue.id === id)));
    for (const cue of cues) {
      if (cue.fireAt < clock.now() + 2 * SECOND) continue;
      const { id, fireAt, bake } = cue;
      await notifier.schedule({ id, fireAt, groupId: bake.id, ...cueText(cue, format) });
    }
  }

  const refresh = (): Promise<void> =>
    queue
      .runExclusive(pass)
      .catch((error) => messages.show(t('notices.failed', { cause: causeOf(error) })));

  bakes.store.subscribe(refresh);

  return { store, refresh, askPermission: () => notifier.requestPermission().then(refresh) };
}
