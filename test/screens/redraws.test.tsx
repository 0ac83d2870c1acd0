/** What is redrawn is told by which texts and fields of the kit render again. */
import { fireEvent } from '@testing-library/react-native';

import * as FieldModule from '@/ui/Field';
import * as TextModule from '@/ui/Text';

import { stepsOf } from '../support/builders';
import { field, openRecipe, openRunningBake, phone, setAppState, wait } from '../support/screens';

const texts = jest.spyOn(TextModule, 'Text');
const inputs = jest.spyOn(FieldModule, 'Input');

function startWatching() {
  texts.mockClear();
  inputs.mockClear();
  phone.disk.statements.length = 0;
}

const redrawnTexts = () => [
  ...new Set(
    texts.mock.calls.map(([{ children }]) => children).filter((text) => typeof text === 'string'),
  ),
];

it('redraws only the countdown and the progress on a tick, and touches no SQL', async () => {
  await openRunningBake();
  startWatching();

  await wait(1 / 60);

  expect(redrawnTexts().sort()).toEqual(['0 min', '29:59', 'Ready 19:00']);
  expect(phone.disk.statements).toEqual([]);
});

it('stops ticking in the background', async () => {
  await openRunningBake();
  await setAppState('background');
  startWatching();

  await wait(1);

  expect(redrawnTexts()).toEqual([]);
});

it('redraws one row and the totals for a keystroke in a 200-step recipe', async () => {
  await openRecipe({ steps: stepsOf(Array(200).fill(5)) }, '/edit');
  startWatching();

  fireEvent.changeText(field('Step 3 length'), '6');

  expect(inputs.mock.calls.map(([{ label }]) => label)).toEqual(['Step 3 title', 'Step 3 length']);
  expect(redrawnTexts()).toEqual(['Hands', '72.7%', 'Hydration', '16 h 41', 'Total time']);
});
