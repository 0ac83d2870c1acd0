import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand';

import { findSettings, saveSettings } from '@/data/settings';
import { DEFAULT_SETTINGS, type Settings } from '@/lib/settings';

import type { Storage } from './storage';

export interface Preferences {
  store: StoreApi<Settings>;
  load(): Promise<void>;
  change(changes: Partial<Settings>): Promise<boolean>;
}

export function createPreferences(storage: Storage): Preferences {
  const store = createStore(() => DEFAULT_SETTINGS);
  const queue = new Mutex();
  return {
    store,
    load: async () => store.setState(await storage.read(findSettings)),
    change: (changes) =>
      queue.runExclusive(async () => {
        const settings = { ...store.getState(), ...changes };
        const saved = await storage.save((sql) => saveSettings(sql, settings));
        if (saved) store.setState(settings);
        return saved;
      }),
  };
}
