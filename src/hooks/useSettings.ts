import { useStore } from 'zustand';

import type { Settings } from '@/lib/settings';

import { useApp } from './useApp';

export function useSettings(): Settings {
  return useStore(useApp().preferences.store);
}
