import type { Commitments } from './clashes';
import { fitAroundBusyHours, type FitRequest, type Fits } from './fit';
import type { Anchor } from './plan';
import type { Step } from '../recipe/types';

export interface Offer extends Fits {
  /** If nothing clears both the busy hours and the other bakes, the fits clear one of the two. */
  clearsAll: boolean;
}

export function offerFits(
  steps: Step[],
  anchor: Anchor,
  now: number,
  { sleep, away, timeZone, chores }: Commitments,
): Offer {
  const request = {
    ...anchor,
    steps,
    now,
    timeZone,
    busyHours: [sleep, ...away],
    otherBusy: chores,
  };
  const whole = honestFits(request);
  if (hasAny(whole) || chores.length === 0) return { ...whole, clearsAll: hasAny(whole) };

  const hoursOnly = honestFits({ ...request, otherBusy: [] });
  return {
    ...(hasAny(hoursOnly) ? hoursOnly : honestFits({ ...request, busyHours: [] })),
    clearsAll: false,
  };
}

function hasAny({ onTime, earlier, later }: Fits): boolean {
  return Boolean(onTime ?? earlier ?? later);
}

/** A longer cooling would only make an earlier ready time look nearer than it is. */
function honestFits(request: FitRequest): Fits {
  const fits = fitAroundBusyHours(request);
  const last = request.steps.at(-1);
  if (!fits.earlier || !last || fits.earlier.durationsMin.at(-1) === last.durationMin) return fits;
  const steps = [...request.steps.slice(0, -1), { ...last, longestMin: last.durationMin }];
  return { ...fits, earlier: fitAroundBusyHours({ ...request, steps }).earlier ?? fits.earlier };
}
