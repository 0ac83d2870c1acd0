import { createStore, type StoreApi } from 'zustand';

import { NewerDatabaseError } from '@/data/database';
import { causeOf } from '@/lib/errors';

export interface LaunchState {
  status: 'opening' | 'open' | 'unreadable' | 'fromNewerVersion';
  cause?: string;
}

export interface Launch {
  store: StoreApi<LaunchState>;
  /** Loads the stored data once, whoever asks first: a screen, or a notice with the app closed. */
  open(): Promise<boolean>;
}

export function createLaunch(load: () => Promise<void>): Launch {
  const store = createStore<LaunchState>(() => ({ status: 'opening' }));
  let opening: Promise<boolean> | undefined;

  async function attempt(): Promise<boolean> {
    try {
      await load();
      store.setState({ status: 'open' });
      return true;
    } catch (error) {
      const status = error instanceof NewerDatabaseError ? 'fromNewerVersion' : 'unreadable';
      store.setState({ status, cause: causeOf(error) });
      opening = undefined;
      return false;
    }
  }

  return { store, open: () => (opening ??= attempt()) };
}
