import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { createFormat, type Format } from '@/i18n/format';
import { floorTo, MINUTE } from '@/lib/time';

import { useApp } from './useApp';
import { useSettings } from './useSettings';

/** Midnight falls on a quarter hour in every zone, so "today" needs no finer clock. */
const QUARTER_HOUR = 15 * MINUTE;

export function useFormat(): Format {
  const settings = useSettings();
  const moment = useStore(
    useApp().ticker.store,
    useShallow((state) => ({ ...state, now: floorTo(state.now, QUARTER_HOUR) })),
  );
  return useMemo(() => createFormat(settings, moment), [settings, moment]);
}
