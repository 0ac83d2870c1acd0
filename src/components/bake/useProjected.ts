import { useMemo } from 'react';

import { useTime } from '@/hooks/useTime';
import { resume } from '@/lib/bake/actions';
import type { Bake } from '@/lib/bake/types';
import { floorTo, MINUTE } from '@/lib/time';

/** A bake's clock times as things stand: for a paused one, as if it were resumed this minute. */
export function useProjected(bake: Bake): Bake {
  const { pausedAt } = bake;
  const resumeAt = useTime((now) =>
    pausedAt === null ? 0 : pausedAt + floorTo(now - pausedAt, MINUTE),
  );
  return useMemo(() => (bake.state === 'paused' ? resume(bake, resumeAt) : bake), [bake, resumeAt]);
}
