import { createStore } from 'zustand';
import { persist } from 'zustand/middleware';

/** What the dev panel has set. It survives a reload, as the bakes that depend on it do. */
export const dials = createStore(
  persist(() => ({ clockAheadMs: 0, fontScale: 1, isCameraDenied: false }), {
    name: 'loafclock-dials',
  }),
);
