import { createBake } from '@/lib/bake/create';
import { endOf } from '@/lib/bake/steps';

/** A UTC time on Monday 1 February 2027, or some days later. */
export const at = (clock, daysOn = 0) => Date.parse(`2027-02-01T${clock}Z`) + daysOn * 86_400_000;

export const clockOf = (time) => new Date(time).toISOString().slice(11, 16);
export const startTimes = (bake) => bake.steps.map((step) => clockOf(step.plannedStart));
export const endTimes = (bake) => bake.steps.map((step) => clockOf(endOf(step)));
export const stepStates = (bake) => bake.steps.map((step) => step.state);

export const handsOn = (title, durationMin, more = {}) => ({
  title,
  durationMin,
  type: 'active',
  note: '',
  ...more,
});
export const rest = (title, durationMin, more = {}) =>
  handsOn(title, durationMin, { type: 'rest', ...more });

/** Ten hours in three steps, at 72.7% hydration. */
export function loaf(changes = {}) {
  return {
    name: 'Country loaf',
    notes: '',
    starterHydration: 100,
    loaves: 1,
    writtenForC: 24,
    ingredients: [
      { name: 'Flour', grams: 500, kind: 'flour' },
      { name: 'Water', grams: 350, kind: 'water' },
      { name: 'Starter', grams: 100, kind: 'starter' },
    ],
    steps: [handsOn('Mix', 30), rest('Bulk rise', 525), handsOn('Bake', 45)],
    ...changes,
  };
}

export function idSource(prefix = 'id') {
  let count = 0;
  return () => `${prefix}-${++count}`;
}

/** Steps of the given lengths, hands-on and resting by turns. */
export const stepsOf = (minutes) =>
  minutes.map((length, index) => (index % 2 ? rest : handsOn)(`Step ${index + 1}`, length));

export function plannedBake({ minutes, mode = 'startAt', time, now }) {
  const recipeSnapshot = loaf({ steps: stepsOf(minutes) });
  return createBake(
    { recipeId: 'recipe', recipeSnapshot, mode, anchorTime: at(time) },
    at(now),
    idSource(),
  );
}

export const runningBake = ({ startedAt, minutes }) =>
  plannedBake({ minutes, time: startedAt, now: startedAt });
