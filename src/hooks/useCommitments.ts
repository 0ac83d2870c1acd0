import { useMemo } from 'react';

import { choresOf, type Commitments } from '@/lib/planning/clashes';

import { useFormat } from './useFormat';
import { useOpenBakes } from './useOpenBakes';
import { useSettings } from './useSettings';

/** What a plan has to keep clear of: busy hours, and every bake but the one being planned. */
export function useCommitments(ownBakeId?: string): Commitments {
  const { sleep, away } = useSettings();
  const { timeZone } = useFormat();
  const bakes = useOpenBakes();
  return useMemo(
    () => ({ sleep, away, timeZone, chores: choresOf(bakes.filter(({ id }) => id !== ownBakeId)) }),
    [sleep, away, timeZone, bakes, ownBakeId],
  );
}
