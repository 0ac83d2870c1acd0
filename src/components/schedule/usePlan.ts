import { useMemo, useState } from 'react';

import { useMinute } from '@/hooks/useTime';
import { sum } from '@/lib/numbers';
import type { Fit } from '@/lib/planning/fit';
import {
  type Anchor,
  earliestAnchorTime,
  hasStartPassed,
  type PlanMode,
  planSpan,
} from '@/lib/planning/plan';
import { type LengthChange, lengthChanges, withFit } from '@/lib/planning/refit';
import type { Step } from '@/lib/recipe/types';
import { type Interval, MINUTE } from '@/lib/time';

/** A time of null means "as soon as possible", and moves with the clock. */
interface Choice {
  mode: PlanMode;
  anchorTime: number | null;
}

interface AppliedFit extends Fit {
  choiceBefore: Choice;
}

export interface Plan {
  anchor: Anchor;
  /** With the lengths of the fit, if one is applied. */
  steps: Step[];
  /** What the applied fit changed. Null with none applied. */
  changes: LengthChange[] | null;
  span: Interval;
  isPast: boolean;
  /** The soonest time that could be chosen. */
  earliest: number;
  /** The anchor at the very moment of confirming. */
  anchorAt(now: number): Anchor;
  setMode(mode: PlanMode): void;
  setTime(time: number | null): void;
  applyFit(fit: Fit): void;
  undoFit(): void;
}

export function anchorTimeOf({ startTime, durationsMin }: Fit, mode: PlanMode): number {
  return mode === 'startAt' ? startTime : startTime + sum(durationsMin) * MINUTE;
}

export function usePlan(written: Step[], open: (now: number) => Anchor): Plan {
  const minute = useMinute();
  const [choice, setChoice] = useState((): Choice => {
    const { mode, anchorTime } = open(minute);
    return {
      mode,
      anchorTime: anchorTime === earliestAnchorTime(written, mode, minute) ? null : anchorTime,
    };
  });
  const [fit, setFit] = useState<AppliedFit | null>(null);
  const steps = useMemo(() => (fit ? withFit(written, fit) : written), [written, fit]);

  const { mode } = choice;
  const anchorAt = (now: number): Anchor => ({
    mode,
    anchorTime: choice.anchorTime ?? earliestAnchorTime(steps, mode, now),
  });
  const anchor = anchorAt(minute);
  const span = planSpan(steps, anchor);

  return {
    anchor,
    steps,
    changes: fit && lengthChanges(written, fit.durationsMin),
    span,
    isPast: hasStartPassed(steps, anchor, minute),
    earliest: earliestAnchorTime(written, mode, minute),
    anchorAt,
    // The plan stays where it is; only the end that the baker holds changes.
    setMode: (held) =>
      setChoice({
        mode: held,
        anchorTime: choice.anchorTime && (held === 'startAt' ? span.start : span.end),
      }),
    setTime(anchorTime) {
      setChoice({ mode, anchorTime });
      setFit(null);
    },
    applyFit(chosen) {
      setChoice({
        mode,
        anchorTime: chosen.startTime === minute ? null : anchorTimeOf(chosen, mode),
      });
      setFit({ ...chosen, choiceBefore: choice });
    },
    undoFit() {
      setChoice(fit?.choiceBefore ?? choice);
      setFit(null);
    },
  };
}
