/**
 * Fits a plan around busy hours by stretching and shortening its rests within their leeway.
 *
 * Every change is a whole number of 5-minute slots, so each boundary between steps can only sit some
 * slots from where the plain plan has it. The search walks from the plan's free end to the end that
 * the baker holds, keeping for each shift of a boundary the least change that gets there without a
 * clash. One walk thus answers for the baker's own time and for every time near it.
 */
import { sum } from '../numbers';
import type { Step } from '../recipe/types';
import { DAY, type Interval, MINUTE } from '../time';
import { busyIntervals, type BusyWindow, clashingStarts } from './busyHours';
import { type Anchor, layOut, planSpan } from './plan';

const SLOT_MIN = 5;
const SLOT = SLOT_MIN * MINUTE;
const SLOTS_IN_A_DAY = DAY / SLOT;

export type FlexibleStep = Pick<Step, 'type' | 'durationMin' | 'shortestMin' | 'longestMin'>;

export interface FitRequest extends Anchor {
  steps: FlexibleStep[];
  now: number;
  busyHours: BusyWindow[];
  timeZone: string;
  /** More times to keep clear of: the hands-on steps of other bakes. */
  otherBusy?: Interval[];
  /** The first step has begun, so it can neither clash nor be too early. */
  isUnderWay?: boolean;
}

export interface Fit {
  startTime: number;
  durationsMin: number[];
}

/** `earlier` and `later` are looked for only when the baker's own time has no fit. */
export interface Fits {
  onTime: Fit | null;
  earlier: Fit | null;
  later: Fit | null;
}

export function fitAroundBusyHours(request: FitRequest): Fits {
  const fitAt = search(request);
  const onTime = fitAt(0);
  if (onTime) return { onTime, earlier: null, later: null };

  function nearest(direction: -1 | 1): Fit | null {
    for (let slots = 1; slots <= SLOTS_IN_A_DAY; slots++) {
      const fit = fitAt(direction * slots);
      if (fit) return fit;
    }
    return null;
  }
  return { onTime: null, earlier: nearest(-1), later: nearest(1) };
}

/** Gives a function from a shift of the baker's time, in slots, to the best fit there. */
function search(request: FitRequest): (shift: number) => Fit | null {
  const { steps, mode, now, otherBusy = [], isUnderWay } = request;
  const span = planSpan(steps, request);
  // Entry i of a list of costs is for a shift of i − reach slots. Infinity means "can't be".
  const reach =
    SLOTS_IN_A_DAY + sum(steps.map(slack).map(({ less, more }) => Math.max(less, more)));
  const inReach = { start: span.start - reach * SLOT, end: span.end + reach * SLOT };
  const busy = [...busyIntervals(request.busyHours, inReach, request.timeZone), ...otherBusy];
  const planned = layOut(steps, span.start);

  function ruleOutStarts(costs: Float64Array, step: FlexibleStep & Interval): void {
    const isFirst = step === planned[0];
    if (isFirst && isUnderWay) return;
    const entryAt = (time: number): number =>
      Math.max(Math.ceil((time - step.start) / SLOT) + reach, 0);
    for (const interval of busy) {
      const { start, end } = clashingStarts(step, interval);
      costs.fill(Infinity, entryAt(start), entryAt(end));
    }
    if (isFirst) costs.fill(Infinity, 0, entryAt(now));
  }

  // Stretching a step moves its far boundary later if the start is held, and earlier if the end is.
  const outward = mode === 'startAt' ? 1 : -1;
  const stretchesFromHeldEnd: Int16Array[] = [];
  let costs: Float64Array = new Float64Array(2 * reach + 1);
  for (const step of mode === 'startAt' ? [...planned].reverse() : planned) {
    if (mode === 'readyBy') ruleOutStarts(costs, step);
    const crossed = cross(step, costs, outward);
    costs = crossed.costs;
    stretchesFromHeldEnd.unshift(crossed.stretches);
    if (mode === 'startAt') ruleOutStarts(costs, step);
  }

  return function fitAt(shift) {
    let entry = reach + shift;
    if (costs[entry] === Infinity) return null;
    const slots = stretchesFromHeldEnd.map((stretches) => {
      const stretch = stretches[entry] ?? 0;
      entry += outward * stretch;
      return stretch;
    });
    if (mode === 'readyBy') slots.reverse();
    const fitted = steps.map((step, index) => ({
      durationMin: step.durationMin + (slots[index] ?? 0) * SLOT_MIN,
    }));
    return {
      startTime: planSpan(fitted, { mode, anchorTime: request.anchorTime + shift * SLOT }).start,
      durationsMin: fitted.map((step) => step.durationMin),
    };
  };
}

/** How many slots shorter and longer a step may run. */
function slack({
  type,
  durationMin,
  shortestMin = durationMin,
  longestMin = durationMin,
}: FlexibleStep): Record<'less' | 'more', number> {
  const slotsIn = (minutes: number): number =>
    type === 'rest' ? Math.max(Math.floor(minutes / SLOT_MIN), 0) : 0;
  return { less: slotsIn(durationMin - shortestMin), more: slotsIn(longestMin - durationMin) };
}

export function canFlex(step: FlexibleStep): boolean {
  const { less, more } = slack(step);
  return less + more > 0;
}

/** From the costs at a step's far boundary, those at its near one and the stretch that gives each. */
function cross(
  step: FlexibleStep,
  far: Float64Array,
  outward: number,
): { costs: Float64Array; stretches: Int16Array } {
  const { less, more } = slack(step);
  const most = Math.max(less, more);
  const costOfSlot = SLOT_MIN / step.durationMin;
  const costs = far.slice();
  const stretches = new Int16Array(far.length);
  if (most === 0) return { costs, stretches };

  for (let entry = 0; entry < far.length; entry++) {
    let best = far[entry] ?? Infinity;
    // Once a stretch alone costs as much as the best so far, no bigger one can win.
    for (let size = 1; size <= most && size * costOfSlot < best; size++) {
      const longer = size <= more ? (far[entry + outward * size] ?? Infinity) : Infinity;
      const shorter = size <= less ? (far[entry - outward * size] ?? Infinity) : Infinity;
      const cost = size * costOfSlot + Math.min(longer, shorter);
      if (cost >= best) continue;
      best = cost;
      stretches[entry] = longer <= shorter ? size : -size;
    }
    costs[entry] = best;
  }
  return { costs, stretches };
}
