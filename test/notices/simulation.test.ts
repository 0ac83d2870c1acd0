/**
 * Random days in a busy bakery. What should arrive is worked out from the stored rows alone, and
 * compared with what the phone delivered between one thing that the baker did and the next.
 */
import * as fc from 'fast-check';

import { cancel, extendStep, finishStep, pause, reopenStep, resume } from '@/lib/bake/actions';
import { isActive } from '@/lib/bake/progress';
import { currentStep } from '@/lib/bake/steps';

import { FakePhone, idle } from '../fakes/FakePhone';
import { stepsOf } from '../support/builders';

const MOST_BAKES = 20;
const place = (bake, offset = 0) => ({
  position: (currentStep(bake)?.position ?? 0) + offset,
  minutes: 15,
});
const onBake = (rule) => (phone, bake) => bake && phone.apply(bake.id, rule);
const toggle =
  (name) =>
  ({ app }) =>
    app.preferences.change({ [name]: !app.preferences.store.getState()[name] });

const DEEDS = {
  extend: onBake((bake, now) => extendStep(bake, place(bake), now)),
  finishEarly: onBake((bake, now) => finishStep(bake, place(bake), now)),
  goBack: onBake((bake, now) => reopenStep(bake, place(bake, -1), now)),
  pauseOrResume: onBake((bake, now) => (bake.state === 'paused' ? resume : pause)(bake, now)),
  cancel: onBake(cancel),
  deleteRecipe: (phone, bake) => bake && phone.app.recipes.remove(bake.recipeId),
  switchStarts: toggle('notifyStepStart'),
  switchWarnings: toggle('notifyWarning'),
  restart: (phone) => phone.boot(),
  async pressButton(phone) {
    const notice = phone.notifier.showing.find(({ button }) => button);
    phone.boot();
    if (notice) await phone.notifier.press(notice, notice.button);
  },
  forceStop(phone) {
    phone.boot();
    phone.notifier.forceStop();
  },
};

const bakery = fc.record({
  platform: fc.constantFrom(
    { capacity: 64, wakesOnDelivery: false },
    { capacity: 50, wakesOnDelivery: true },
  ),
  bakes: fc.array(
    fc.record({
      inMinutes: fc.nat(90),
      minutes: fc.array(fc.constantFrom(1, 2, 5, 10, 28, 60, 240), {
        minLength: 2,
        maxLength: 24,
        size: 'max',
      }),
    }),
    { minLength: 1, maxLength: MOST_BAKES, size: 'max' },
  ),
  deeds: fc.array(
    fc.record({
      name: fc.constantFrom(...Object.keys(DEEDS)),
      pick: fc.nat(),
      thenSeconds: fc.nat(3600),
    }),
    { minLength: 5, maxLength: 25, size: 'max' },
  ),
});

/** Every step start and ready time that the stored bakes have between two times. */
function owed({ disk }, from, to) {
  const isOn = disk.rows('SELECT notifyStepStart FROM settings')[0]?.notifyStepStart ?? true;
  const live =
    "FROM bakeStep JOIN bake ON bake.id = bakeId WHERE bake.state IN ('scheduled', 'running')";
  const starts = disk.rows(`SELECT bakeId, plannedStart AS time ${live}`);
  const ends = disk.rows(
    `SELECT bakeId, max(position), plannedEnd AS time ${live} GROUP BY bakeId`,
  );
  const within = (rows, lead = 0) =>
    rows
      .filter(({ time }) => time - lead > from && time - lead <= to)
      .map(({ bakeId, time }) => `${time - lead} ${bakeId}`);
  return {
    starts: isOn ? within([...starts, ...ends]).sort() : [],
    warnings: within(starts, 300_000),
  };
}

/** Lets time pass for a baker who opens the app only when a notice asks. Gives what arrived. */
async function passUntil(phone, end) {
  const { notifier } = phone;
  const arrived = [];
  while (notifier.pending[0]?.fireAt <= end) {
    phone.now = notifier.pending[0].fireAt;
    await notifier.deliverDue();
    const batch = notifier.arrived.splice(0);
    arrived.push(...batch);
    if (batch.some(({ body }) => body.startsWith('Last reminder'))) await phone.visit();
  }
  phone.now = end;
  return arrived;
}

async function expectEveryStart(phone, seconds, tally) {
  const from = phone.now;
  const expected = owed(phone, from, from + seconds * 1000);
  const arrived = await passUntil(phone, from + seconds * 1000);
  const of = (kind) =>
    arrived.filter(({ id }) => kind.test(id)).map(({ fireAt, groupId }) => `${fireAt} ${groupId}`);

  const starts = of(/^(start|ready)/).sort();
  const isExcused = (start) => parseInt(start) < from + 2000 && !starts.includes(start);
  expect(starts).toEqual(expected.starts.filter((start) => !isExcused(start)));
  expect(expected.warnings).toEqual(expect.arrayContaining(of(/^warning/)));
  tally.starts += starts.length;
  tally.refills += of(/^refill/).length;
}

it('misses, repeats and misplaces no step start, and is silent in every pause', async () => {
  const tally = { starts: 0, refills: 0, mostBakes: 0 };

  const property = fc.asyncProperty(bakery, async ({ platform, bakes, deeds }) => {
    const phone = new FakePhone();
    Object.assign(phone.notifier, platform);
    for (const { inMinutes, minutes } of bakes) {
      const anchor = { mode: 'startAt', anchorTime: phone.now + inMinutes * 60_000 };
      await phone.addBake(await phone.addRecipe({ steps: stepsOf(minutes) }), anchor);
    }
    tally.mostBakes = Math.max(tally.mostBakes, bakes.length);

    for (const { name, pick, thenSeconds } of deeds) {
      const active = (await phone.visit()).bakes.store.getState().bakes.filter(isActive);
      await DEEDS[name](phone, active[pick % active.length]);
      await idle();
      if (name === 'forceStop') phone.now += thenSeconds * 1000;
      else await expectEveryStart(phone, thenSeconds, tally);
    }

    await (await phone.visit()).preferences.change({ notifyStepStart: true });
    await idle();
    await expectEveryStart(phone, 7 * 86_400, tally);
  });
  await fc.assert(property, { seed: 2027, numRuns: 40 });

  // The run has to have been hard enough to mean something.
  expect(tally.mostBakes).toBe(MOST_BAKES);
  expect(tally.starts).toBeGreaterThan(2000);
  expect(tally.refills).toBeGreaterThan(5);
});
