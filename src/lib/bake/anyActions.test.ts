import * as fc from 'fast-check';

import {
  cancel,
  extendStep,
  finishStep,
  pause,
  reopenStep,
  resume,
  setRestLengths,
  startNow,
} from './actions';
import { catchUp } from './catchUp';
import { currentStep, endOf } from './steps';
import { at, plannedBake, stepStates } from '../../../test/support/builders';

const wholeBake = (action) => (bake, _step, now) => action(bake, now);
const ACTIONS = {
  extendStep,
  finishStep,
  reopenStep,
  setLength: (bake, step, now) => setRestLengths(bake, [step], now),
  wait: wholeBake(catchUp),
  pause: wholeBake(pause),
  resume: wholeBake(resume),
  startNow: wholeBake(startNow),
};

const lengths = fc.array(fc.integer({ min: 1, max: 120 }), {
  minLength: 1,
  maxLength: 24,
  size: 'max',
});
const moves = fc.array(
  fc.record({
    action: fc.constantFrom(...Object.keys(ACTIONS)),
    // Now and then the phone's clock is set back.
    afterSeconds: fc.integer({ min: -300, max: 5400 }),
    stepsBack: fc.constantFrom(0, 0, 1, 3, -1),
  }),
  { maxLength: 40, size: 'max' },
);

/** Checks the bake after each of a random run of actions, and after cancelling it at the end. */
function afterAnyActions(check) {
  const property = fc.property(lengths, moves, (minutes, run) => {
    let bake = plannedBake({ minutes, time: '10:00', now: '09:00' });
    let now = at('09:00');
    for (const { action, afterSeconds, stepsBack } of run) {
      now += afterSeconds * 1000;
      const position = (currentStep(bake)?.position ?? minutes.length) - stepsBack;
      bake = ACTIONS[action](bake, { position, minutes: 15 }, now);
      check(bake);
    }
    check(cancel(bake, now));
  });
  fc.assert(property, { seed: 2027, numRuns: 300 });
}

it('starts each step when the one before it ends', () => {
  afterAnyActions(({ steps, startTime }) => {
    expect(steps.map((step) => step.plannedStart)).toEqual([
      startTime,
      ...steps.slice(0, -1).map(endOf),
    ]);
  });
});

it('ends no step before it starts', () => {
  afterAnyActions(({ steps }) => {
    expect(steps.filter((step) => endOf(step) < step.plannedStart)).toEqual([]);
  });
});

it('keeps the steps in the order that the state of the bake calls for', () => {
  const ORDER = {
    scheduled: /^(pending )+$/,
    running: /^(done )*current (pending )*$/,
    paused: /^(done )*current (pending )*$/,
    finished: /^(done )+$/,
    cancelled: /^(done )*(skipped )+$/,
  };

  afterAnyActions((bake) => {
    expect(`${stepStates(bake).join(' ')} `).toMatch(ORDER[bake.state]);
  });
});
