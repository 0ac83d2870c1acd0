import { useStore } from 'zustand';

import type { Bake } from '@/lib/bake/types';

import { useApp } from './useApp';

export function useOpenBakes(): Bake[] {
  return useStore(useApp().bakes.store, ({ bakes }) => bakes);
}

export function useOpenBake(bakeId: string): Bake | undefined {
  return useStore(useApp().bakes.store, ({ bakes }) => bakes.find(({ id }) => id === bakeId));
}
