import { extendStep, finishStep, pause } from '@/lib/bake/actions';

import formulas from '../cases/formulas.json';
import { FakePhone, idle } from '../fakes/FakePhone';
import { at, clockOf, handsOn, rest } from '../support/builders';

let phone;
beforeEach(() => {
  phone = new FakePhone();
});

const pending = () =>
  phone.notifier.pending.map(({ fireAt, body }) => `${clockOf(fireAt)} ${body}`);
const pendingTimes = () => phone.notifier.pending.map(({ fireAt }) => clockOf(fireAt));
const countOf = (kind) => phone.notifier.pending.filter(({ id }) => id.startsWith(kind)).length;
const start = async (changes = {}) => phone.addBake(await phone.addRecipe(changes));
const folding = {
  steps: [rest('Rest', 28), handsOn('Fold', 2), rest('Bulk', 60), handsOn('Shape', 10)],
};

async function startCountryLoaves(count) {
  const steps = formulas[0].steps.map((step) => ({ ...step, note: '' }));
  for (let loaf = 0; loaf < count; loaf++) await start({ steps });
}

it('says what to do, for how long, and what comes next', async () => {
  await start();

  expect(pending()).toEqual([
    '09:25 In 5 min, at 09:30: Bulk rise, 8 h 45.',
    '09:30 Resting: Bulk rise, 8 h 45. Next: Bake at 18:15.',
    '18:10 In 5 min, at 18:15: Bake, 45 min.',
    '18:15 Now: Bake, 45 min. Ready at 19:00.',
    '19:00 Your bread is ready. The last step, Bake, is over.',
  ]);
});

it('names the weekday of a step that is a night away', async () => {
  await start({ steps: [handsOn('Shape', 10), rest('Fridge', 1370), handsOn('Bake', 45)] });

  expect(pending()).toContain('09:10 Resting: Fridge, 22 h 50. Next: Bake at 08:00 on Tue.');
});

it('warns neither of a short step nor of the step right after it', async () => {
  await start(folding);

  expect(pendingTimes()).toEqual(['09:28', '09:30', '10:25', '10:30', '10:40']);
});

it('announces the rest after a fold without a sound', async () => {
  await start(folding);

  expect(phone.notifier.pending.filter(({ isSilent }) => isSilent)).toMatchObject([
    { fireAt: at('09:30') },
  ]);
});

it('leaves showing only the latest notice and the latest hands-on one', async () => {
  phone.notifier.wakesOnDelivery = true;
  await start(folding);

  await phone.pass(86);

  expect(phone.notifier.showing.map(({ fireAt }) => clockOf(fireAt))).toEqual(['09:28', '10:25']);
});

it('fits every step start of two country loaves before any warning', async () => {
  phone.notifier.capacity = 50;

  await startCountryLoaves(2);

  expect([countOf('start'), countOf('ready'), countOf('warning')]).toEqual([46, 2, 2]);
});

it('uses the last slot to ask for the app when the starts of three do not fit', async () => {
  await startCountryLoaves(3);

  expect([countOf('start'), countOf('refill'), countOf('warning')]).toEqual([63, 1, 0]);
});

it('asks for the app in the last few starts too', async () => {
  await startCountryLoaves(3);

  const asking = pending().filter((text) =>
    text.endsWith('Open Loafclock to keep reminders coming.'),
  );

  expect(asking).toHaveLength(10);
});

it('leaves nothing pending when a pause comes in the middle of a slow pass', async () => {
  const { notifier } = phone;
  let finishScheduling;
  jest.spyOn(notifier, 'schedule').mockImplementationOnce(async (notice) => {
    await new Promise((resolve) => (finishScheduling = resolve));
    await notifier.schedule(notice);
  });
  await phone.apply(await start(), pause);

  finishScheduling();
  await idle();

  expect(notifier.pending).toEqual([]);
});

it('clears a test notice after a while', async () => {
  await (await phone.visit()).notices.sendTest();
  await phone.pass(20);

  await phone.visit();

  expect([phone.notifier.arrived.length, phone.notifier.showing.length]).toEqual([1, 0]);
});

it('changes nothing when it runs twice', async () => {
  await start();
  const before = phone.notifier.pending;

  await phone.visit();

  expect(phone.notifier.pending).toEqual(before);
});

it('gives the phone only the notices of the bake that changed', async () => {
  await start();
  const bakeId = await start();
  const schedule = jest.spyOn(phone.notifier, 'schedule');

  await phone.apply(bakeId, (bake, now) => extendStep(bake, { position: 0, minutes: 5 }, now));

  expect(schedule.mock.calls.map(([notice]) => notice.groupId)).toEqual(Array(5).fill(bakeId));
});

it('heals at the next launch after a kill between the write and the scheduling', async () => {
  const bakeId = await start();
  jest.spyOn(phone.notifier, 'pendingIds').mockReturnValueOnce(new Promise(() => {}));
  await phone.apply(bakeId, (bake, now) => extendStep(bake, { position: 0, minutes: 15 }, now));
  expect(pendingTimes()[0]).toBe('09:25');

  await phone.visit(phone.boot());

  expect(pendingTimes()).toEqual(['09:40', '09:45', '18:25', '18:30', '19:15']);
});

it('sets alarms again on returning to the front, though the phone still lists them', async () => {
  await start();
  phone.notifier.forceStop();

  await phone.visit();

  expect(phone.notifier.pending).toHaveLength(5);
});

it('does not cancel a notice that the phone is late with', async () => {
  await start(folding);

  phone.now = at('09:33');
  await phone.visit();

  expect(pendingTimes()).toContain('09:28');
});

it('drops the notice of a step that the baker brought forward to now', async () => {
  const bakeId = await start();

  await phone.apply(bakeId, (bake, now) => finishStep(bake, { position: 0 }, now));

  expect(pendingTimes()).toEqual(['17:40', '17:45', '18:30']);
});

it('rewrites clock times after the phone has travelled', async () => {
  await start();

  phone.timeZone = 'Europe/Paris';
  await phone.visit();

  expect(phone.notifier.pending[3].body).toBe('Now: Bake, 45 min. Ready at 20:00.');
});

it('sets the notices once permission is given in system settings', async () => {
  phone.notifier.permission = 'denied';
  await start();

  phone.notifier.permission = 'granted';
  await phone.visit();

  expect(phone.notifier.pending).toHaveLength(5);
});

it('keeps the pending notices while the database will not open', async () => {
  await start();

  phone.disk.failsOn = () => true;
  await phone.visit(phone.boot());

  expect(phone.notifier.pending).toHaveLength(5);
});

it('sets the other notices when the phone refuses one', async () => {
  phone.notifier.refuses = ({ fireAt }) => fireAt === at('09:30');

  await start();

  expect(pendingTimes()).toEqual(['09:25', '18:10', '18:15', '19:00']);
});

it('moves the countdown on to the next step with the app closed', async () => {
  phone.notifier.wakesOnDelivery = true;
  await start();

  phone.boot();
  await phone.pass(30);
  await idle();

  expect(phone.notifier.countdowns).toMatchObject([
    { body: 'Bulk rise, then Bake', endsAt: at('18:15') },
  ]);
});

it('shows no countdown in a pause', async () => {
  await phone.apply(await start(), pause);

  expect(phone.notifier.countdowns).toEqual([]);
});
