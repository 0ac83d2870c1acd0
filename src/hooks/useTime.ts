import { useStore } from 'zustand';

import { floorTo, MINUTE } from '@/lib/time';

import { useApp } from './useApp';

/** Something worked out from the time. The component redraws only when the result changes. */
export function useTime<Result extends string | number | boolean>(
  select: (now: number) => Result,
): Result {
  return useStore(useApp().ticker.store, ({ now }) => select(now));
}

/** The start of the current minute. */
export function useMinute(): number {
  return useTime((now) => floorTo(now, MINUTE));
}
