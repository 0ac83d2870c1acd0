import { createStore, type StoreApi } from 'zustand';

/** One short message at a time, shown at the foot of whichever screen is open. */
export interface Messages {
  store: StoreApi<{ text: string | null }>;
  show(text: string): void;
  dismiss(): void;
}

export function createMessages(): Messages {
  const store = createStore<{ text: string | null }>(() => ({ text: null }));
  return {
    store,
    show: (text) => store.setState({ text }),
    dismiss: () => store.setState({ text: null }),
  };
}
