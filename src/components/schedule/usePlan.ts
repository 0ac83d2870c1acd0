import { useState } from 'react';

import { useFormat } from '@/hooks/useFormat';
import { useSettings } from '@/hooks/useSettings';
import { useTime } from '@/hooks/useTime';
import {
  type Anchor,
  earliestAnchorTime,
  hasStartPassed,
  type PlanMode,
  planSpan,
} from '@/lib/planning/plan';
import { proposeAnchor } from '@/lib/planning/propose';
import type { Step } from '@/lib/recipe/types';
import { floorTo, type Interval, MINUTE } from '@/lib/time';

/** A time of null means "as soon as possible", and moves with the clock. */
interface Choice {
  mode: PlanMode;
  anchorTime: number | null;
}

export interface Plan {
  anchor: Anchor;
  span: Interval;
  isPast: boolean;
  /** The soonest time that could be chosen. */
  earliest: number;
  /** The anchor at the very moment of confirming. */
  anchorAt(now: number): Anchor;
  setMode(mode: PlanMode): void;
  setTime(time: number | null): void;
}

export function usePlan(steps: Step[], last: Anchor | null, initial?: Anchor): Plan {
  const settings = useSettings();
  const { timeZone } = useFormat();
  const minute = useTime((now) => floorTo(now, MINUTE));
  const [choice, setChoice] = useState((): Choice => {
    const { mode, anchorTime } =
      initial ?? proposeAnchor({ ...settings, steps, last, now: minute, timeZone });
    return {
      mode,
      anchorTime: anchorTime === earliestAnchorTime(steps, mode, minute) ? null : anchorTime,
    };
  });

  function anchorAt(now: number): Anchor {
    const { mode, anchorTime } = choice;
    return { mode, anchorTime: anchorTime ?? earliestAnchorTime(steps, mode, now) };
  }

  const anchor = anchorAt(minute);
  const span = planSpan(steps, anchor);
  return {
    anchor,
    span,
    isPast: hasStartPassed(steps, anchor, minute),
    earliest: earliestAnchorTime(steps, choice.mode, minute),
    anchorAt,
    // The plan stays where it is; only the end that the baker holds changes.
    setMode: (mode) =>
      setChoice({
        mode,
        anchorTime: choice.anchorTime && (mode === 'startAt' ? span.start : span.end),
      }),
    setTime: (anchorTime) => setChoice({ mode: choice.mode, anchorTime }),
  };
}
