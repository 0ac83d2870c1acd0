import * as fc from 'fast-check';

import { fitAroundBusyHours } from './fit';
import shared from '../../../test/cases/fits.json';
import formulas from '../../../test/cases/formulas.json';

const MINUTE = 60_000;
const total = (numbers) => numbers.reduce((a, b) => a + b, 0);
const changeOf = (steps, durations) =>
  total(
    steps.map(({ durationMin }, index) => Math.abs(durations[index] - durationMin) / durationMin),
  );

function shiftOf(fit, { mode, anchorTime }) {
  const held = fit.startTime + (mode === 'readyBy' ? total(fit.durationsMin) * MINUTE : 0);
  return (held - anchorTime) / MINUTE;
}

/** Plans can tie, so a fit is known by its shift and its change. */
function outline(request) {
  const describe = (fit) =>
    fit && { shift: shiftOf(fit, request), change: changeOf(request.steps, fit.durationsMin) };
  const { onTime, earlier, later } = fitAroundBusyHours(request);
  return { onTime: describe(onTime), earlier: describe(earlier), later: describe(later) };
}

it.each(shared.cases)('fits $formula, $mode $anchorTime, around $week', (known) => {
  const found = outline({
    steps: formulas.find(({ id }) => id === known.formula).steps,
    mode: known.mode,
    anchorTime: Date.parse(known.anchorTime),
    now: Date.parse(shared.now),
    busyHours: shared.weeks[known.week],
    timeZone: shared.timeZone,
  });

  expect(found).toMatchObject({
    onTime:
      known.leastChange === null
        ? null
        : { shift: 0, change: expect.closeTo(known.leastChange, 5) },
    earlier: known.earlierByMin ? { shift: -known.earlierByMin } : null,
    later: known.laterByMin ? { shift: known.laterByMin } : null,
  });
});

describe('against brute force, in odd zones and across clock changes', () => {
  const clock = fc
    .nat(47)
    .map((half) => `${String(half >> 1).padStart(2, '0')}:${half % 2 ? '30' : '00'}`);
  const step = fc
    .record({
      type: fc.constantFrom('active', 'rest'),
      durationMin: fc.integer({ min: 16, max: 400 }),
      less: fc.nat(15),
      more: fc.nat(15),
    })
    .map(({ less, more, ...plain }) =>
      plain.type === 'rest'
        ? { ...plain, shortestMin: plain.durationMin - less, longestMin: plain.durationMin + more }
        : plain,
    );
  const request = fc
    .record({
      place: fc.constantFrom(
        ['Asia/Kolkata', '2027-02-10T00:00Z'],
        ['America/St_Johns', '2027-03-14T05:30Z'],
        ['America/St_Johns', '2027-11-07T04:30Z'],
        ['Australia/Lord_Howe', '2027-04-03T15:00Z'],
        ['Australia/Lord_Howe', '2027-10-02T15:30Z'],
      ),
      minutesOff: fc.integer({ min: -900, max: 900 }),
      minutesOfNotice: fc.nat(3000),
      mode: fc.constantFrom('startAt', 'readyBy'),
      steps: fc.array(step, { minLength: 1, maxLength: 4 }),
      // A time that the clocks skip or repeat has no one right reading, so no window ends on one.
      busyHours: fc.array(
        fc
          .record({
            from: clock,
            to: clock,
            days: fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 4 }),
          })
          .filter(({ from, to }) => from !== to && ![from, to].some((end) => /^0[12]/.test(end))),
        { minLength: 1, maxLength: 2 },
      ),
    })
    .map(({ place: [timeZone, around], minutesOff, minutesOfNotice, ...rest }) => {
      const anchorTime = Date.parse(around) + minutesOff * MINUTE;
      return { ...rest, timeZone, anchorTime, now: anchorTime - minutesOfNotice * MINUTE };
    });

  /** Reads the wall clock minute by minute, with none of the planner's code. */
  function judgeOf({ steps, busyHours, timeZone, now }) {
    const wall = new Intl.DateTimeFormat('en-GB', {
      timeZone,
      weekday: 'short',
      hour: '2-digit',
      minute: '2-digit',
    });
    const known = new Map();
    function isBusy(time) {
      if (known.has(time)) return known.get(time);
      const [weekday, at] = wall.format(time).split(/,? /);
      const today = 'MonTueWedThuFriSatSun'.indexOf(weekday) / 3 + 1;
      const busy = busyHours.some(({ from, to, days }) =>
        from < to
          ? days.includes(today) && at >= from && at < to
          : (days.includes(today) && at >= from) || (days.includes(today - 1 || 7) && at < to),
      );
      known.set(time, busy);
      return busy;
    }
    return function isGood({ startTime, durationsMin }) {
      let time = startTime;
      for (const [index, { type }] of steps.entries()) {
        const needed = type === 'active' ? durationsMin[index] : 1;
        for (let minute = 0; minute < needed; minute++)
          if (isBusy(time + minute * MINUTE)) return false;
        time += durationsMin[index] * MINUTE;
      }
      return startTime >= now;
    };
  }

  function everyChoiceOfLengths([first, ...others]) {
    if (!first) return [[]];
    const { durationMin, shortestMin = durationMin, longestMin = durationMin } = first;
    const lengths = [-15, -10, -5, 0, 5, 10, 15]
      .map((more) => durationMin + more)
      .filter((length) => length >= shortestMin && length <= longestMin);
    return lengths.flatMap((length) =>
      everyChoiceOfLengths(others).map((tail) => [length, ...tail]),
    );
  }

  function bruteForce(asked) {
    const isGood = judgeOf(asked);
    const choices = everyChoiceOfLengths(asked.steps);
    function bestAt(shift) {
      const held = asked.anchorTime + shift * MINUTE;
      const good = choices.filter((durationsMin) =>
        isGood({
          durationsMin,
          startTime: held - (asked.mode === 'readyBy' ? total(durationsMin) * MINUTE : 0),
        }),
      );
      const change = Math.min(...good.map((durations) => changeOf(asked.steps, durations)));
      return good.length > 0 ? { shift, change: expect.closeTo(change, 9) } : null;
    }
    function nearest(stride) {
      for (let moves = 1; moves <= 288; moves++)
        if (bestAt(moves * stride)) return bestAt(moves * stride);
      return null;
    }
    const onTime = bestAt(0);
    return { onTime, earlier: onTime ? null : nearest(-5), later: onTime ? null : nearest(5) };
  }

  const always = (check) => fc.assert(fc.property(request, check), { seed: 2027, numRuns: 150 });
  const fitsOf = (asked) => Object.values(fitAroundBusyHours(asked)).filter(Boolean);

  it('finds the nearest time and its least change', () => {
    always((asked) => expect(outline(asked)).toEqual(bruteForce(asked)));
  });

  it('never clashes or starts in the past', () => {
    always((asked) => expect(fitsOf(asked).filter(judgeOf(asked))).toEqual(fitsOf(asked)));
  });

  it('never leaves a step’s leeway', () => {
    always((asked) => {
      const used = fitsOf(asked).map((fit) => fit.durationsMin);
      expect(everyChoiceOfLengths(asked.steps)).toEqual(expect.arrayContaining(used));
    });
  });
});
