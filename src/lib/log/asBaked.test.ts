import { asBaked } from './asBaked';
import { at, runningBake } from '../../../test/support/builders';
import { finishStep, pause, resume } from '../bake/actions';
import { catchUp } from '../bake/catchUp';

const bake = runningBake({ startedAt: '09:00', minutes: [30, 60, 10] });
const lengthsAfter = (changed) =>
  asBaked(catchUp(changed, at('09:00', 9))).steps.map((step) => step.durationMin);

it('keeps a hands-on step as written, however quickly it was done', () => {
  expect(lengthsAfter(finishStep(bake, { position: 0 }, at('09:05')))).toEqual([30, 60, 10]);
});

it('gives a rest that was skipped at once its one minute', () => {
  expect(lengthsAfter(finishStep(bake, { position: 1 }, at('09:30:05')))).toEqual([30, 1, 10]);
});

it('holds a rest that was paused for days to the longest that a step can be', () => {
  expect(lengthsAfter(resume(pause(bake, at('09:40')), at('09:40', 5)))).toEqual([30, 4320, 10]);
});
