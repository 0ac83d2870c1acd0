import { pause } from '@/lib/bake/actions';

import { FakePhone } from '../fakes/FakePhone';
import { at, clockOf, handsOn, rest } from '../support/builders';

// 09:00 Bulk, 10:00 Shape, 10:10 Proof, 11:10 Bake, ready at 11:40.
const steps = [rest('Bulk', 60), handsOn('Shape', 10), rest('Proof', 60), handsOn('Bake', 30)];
const AS_PLANNED = ['10:00', '10:10', '11:10', '11:40'];

let phone;
let recipeId;
beforeEach(async () => {
  phone = new FakePhone();
  recipeId = await phone.addRecipe({ steps });
});

const storedEnds = () =>
  phone.disk
    .rows('SELECT * FROM bakeStep ORDER BY position')
    .map((step) => clockOf(step.plannedEnd));
const passUntil = (clock) => phone.pass((at(clock) - phone.now) / 60_000);

/** Presses the button of a notice that has arrived, which wakes a fresh process with no screens. */
async function pressButton({ ofNoticeAt, when }) {
  await passUntil(when);
  const notice = phone.notifier.arrived.find(({ fireAt }) => fireAt === at(ofNoticeAt));
  phone.boot();
  await phone.notifier.press(notice, notice.button);
}

it('puts a button on warnings, hands-on starts and the ready notice', async () => {
  await phone.addBake(recipeId);

  expect(phone.notifier.pending.map(({ button }) => button)).toEqual([
    'extend',
    'notReady',
    'extend',
    undefined,
    'extend',
    'notReady',
    'notReady',
  ]);
});

it('adds 15 minutes from a warning, and says so', async () => {
  await phone.addBake(recipeId);

  await pressButton({ ofNoticeAt: '09:55', when: '09:56' });

  expect(storedEnds()).toEqual(['10:15', '10:25', '11:25', '11:55']);
  expect(phone.notifier.pending.slice(0, 2)).toMatchObject([
    { body: 'Bulk now runs until 10:15.' },
    { fireAt: at('10:10') },
  ]);
});

it('puts off a bake that has not started', async () => {
  await phone.addBake(recipeId, { mode: 'startAt', anchorTime: at('10:00') });

  await pressButton({ ofNoticeAt: '09:55', when: '09:56' });

  expect(phone.disk.rows('SELECT startTime FROM bake')).toEqual([{ startTime: at('10:15') }]);
});

it('goes back to the rest before a hands-on step, even from the rest after it', async () => {
  await phone.addBake(recipeId);

  await pressButton({ ofNoticeAt: '10:00', when: '10:30' });

  expect(storedEnds()).toEqual(['10:45', '10:55', '11:55', '12:25']);
});

it('reopens the last step from the ready notice', async () => {
  await phone.addBake(recipeId);

  await pressButton({ ofNoticeAt: '11:40', when: '11:41' });

  expect(phone.disk.rows('SELECT state FROM bake')).toEqual([{ state: 'running' }]);
  expect(storedEnds().at(-1)).toBe('11:56');
});

describe('a stale button changes nothing', () => {
  let bakeId;
  beforeEach(async () => {
    bakeId = await phone.addBake(recipeId);
  });

  it('once the step it warned of has started, and says so', async () => {
    await pressButton({ ofNoticeAt: '09:55', when: '10:02' });

    expect(storedEnds()).toEqual(AS_PLANNED);
    expect(phone.notifier.pending[0].body).toMatch(/^Nothing was changed/);
  });

  it('once the next hands-on step has started', async () => {
    await pressButton({ ofNoticeAt: '10:00', when: '11:10' });

    expect(storedEnds()).toEqual(AS_PLANNED);
  });

  it('when it is pressed a second time', async () => {
    await pressButton({ ofNoticeAt: '09:55', when: '09:56' });
    await pressButton({ ofNoticeAt: '09:55', when: '09:57' });

    expect(storedEnds()[0]).toBe('10:15');
  });

  it('in a pause', async () => {
    await passUntil('10:01');
    await phone.apply(bakeId, pause);

    await pressButton({ ofNoticeAt: '10:00', when: '10:02' });

    expect(storedEnds()).toEqual(AS_PLANNED);
  });

  it('after the bake has been logged', async () => {
    await passUntil('11:41');
    await (await phone.visit()).log.dismiss(bakeId);

    await pressButton({ ofNoticeAt: '11:40', when: '11:42' });

    expect(phone.disk.rows('SELECT state FROM bake')).toEqual([{ state: 'finished' }]);
  });

  it('after the recipe has been deleted', async () => {
    await passUntil('09:56');
    await phone.app.recipes.remove(recipeId);

    await pressButton({ ofNoticeAt: '09:55', when: '09:57' });

    expect(storedEnds()).toEqual([]);
  });
});
