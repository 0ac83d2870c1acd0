import { useMemo } from 'react';

import { useFormat } from '@/hooks/useFormat';
import { useSettings } from '@/hooks/useSettings';
import { endOf } from '@/lib/bake/steps';
import type { Bake, BakeStep } from '@/lib/bake/types';
import { withClashes } from '@/lib/planning/clashes';

import { useProjected } from './useProjected';
import type { TimelineStep } from '../timeline/Timeline';

export type LiveStep = BakeStep & TimelineStep;

/** A bake's steps for its rail. Those still to come are marked if they fall in busy hours. */
export function useLiveSteps(bake: Bake): LiveStep[] {
  const { steps, recipeSnapshot } = useProjected(bake);
  const { sleep, away } = useSettings();
  const { timeZone } = useFormat();
  return useMemo(() => {
    const timed = steps.map((step) => ({
      ...step,
      start: step.plannedStart,
      end: endOf(step),
      note: recipeSnapshot.steps[step.position]?.note ?? '',
    }));
    const begun = timed.filter((step) => step.state !== 'pending');
    return [
      ...begun,
      ...withClashes(timed.slice(begun.length), { sleep, away, timeZone, chores: [] }),
    ];
  }, [steps, recipeSnapshot, sleep, away, timeZone]);
}
