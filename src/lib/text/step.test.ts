import { readStepLine } from './step';
import { type StepLine, typeOf } from '../draft/draft';

function read(text: string): StepLine {
  return readStepLine({ text, original: text, mark: 'number' });
}

it.each([
  ['Knead for ten minutes.', 'Knead', 'active', '10 min'],
  ['Mix it all, then rest for half an hour.', 'Rest', 'rest', '30 min'],
  ['Let it sit for an hour and a half.', 'Let it sit', 'rest', '1 h 30'],
  ['Proof for 1½ hours', 'Proof', 'rest', '1 h 30'],
  ['Proof for 2 hours 15 minutes', 'Proof', 'rest', '2 h 15'],
  ['Autolyse: 1h30', 'Autolyse', 'rest', '1 h 30'],
  ['At 9:30 am, bake at 230 °C for forty-five minutes.', 'Bake', 'active', '45 min'],
  ['Bake for 20 - 30 minutes.', 'Bake', 'active', '25 min'],
  ['Cool for 2 hours before slicing.', 'Cool', 'rest', '2 h'],
])('reads "%s" with no doubt', (text, title, type, duration) => {
  const row = read(text);

  expect([row.title, typeOf(row), row.duration, row.doubt]).toEqual([
    title,
    type,
    duration,
    undefined,
  ]);
});

it.each([
  ['Let rise 4–6 hours', '4–6 h'],
  ['Let rise between four and six hours', '4–6 h'],
  ['Rest 1 to 1 and a half hours', '1 h–1 h 30'],
  ['Rest 45 minutes to an hour', '45 min–1 h'],
])('takes the range in "%s" for leeway', (text, leeway) => {
  expect(read(text).leeway).toBe(leeway);
});

it.each([
  ['Refrigerate the shaped loaves overnight (10-14 hours).', 'fridge'],
  ['Take it out of the fridge and let it rise for 2 hours.', 'counter'],
  ['Proof at 4C for 12 hours.', 'fridge'],
  ['Stir in 2 c flour and let rise 4 hours.', 'counter'],
  ['Cool at room temperature for 1 hour.', undefined],
])('finds where "%s" happens', (text, place) => {
  const row = read(text);

  expect([row.place, row.doubt]).toEqual([place, undefined]);
});

it.each([
  ['Shape into a round.', 'noTime'],
  ['Chill overnight.', 'noTime'],
  ['Bake 20 minutes covered and 20 minutes uncovered.', 'severalTimes'],
  ['Bake 20 minutes covered, then 25 uncovered.', 'severalTimes'],
  ['Proof for 2 hours or overnight.', 'severalTimes'],
  ['Knead 5 minutes, then let it rise until doubled.', 'severalTimes'],
  ['Rest for 40 minutes, then bake on a hot stone.', 'severalTimes'],
  ['Rest 1 hour 15', 'unclearTime'],
  ['Fold every 30 minutes.', 'repeats'],
  ['Give it four folds, resting 30 minutes after each.', 'repeats'],
  ['After 20 minutes, take the lid off.', 'unclearTime'],
  ['Feed the starter 8 hours before mixing.', 'unclearTime'],
  ['Fold 2 - 30 min', 'unclearTime'],
  ['Leave for 5 days.', 'unclearTime'],
])('leaves the length of "%s" empty and asks', (line, reason) => {
  expect(read(line)).toMatchObject({ duration: '', doubt: { reason, line } });
});

it.each([
  ['Refrigerate for up to 2 days.', 'openEnded'],
  ['Rest for at least 20, but better 45 minutes.', 'openEnded'],
  ['Mix well and cover for 20 minutes.', 'unclearType'],
  ['Add the salt and give it 15 minutes.', 'unclearType'],
  ['Fold, 20 min rest', 'unclearType'],
  ['Leave in the oven for 20 minutes.', 'unclearType'],
  ['Proof for 12 hours.', 'unclearPlace'],
  ['Rest 30 minutes, then refrigerate.', 'unclearPlace'],
  ['If it tears, rest it 10 minutes.', 'maybeNotStep'],
])('asks the baker to check "%s"', (text, reason) => {
  expect(read(text).doubt?.reason).toBe(reason);
});

it('keeps a step’s whole text as its note', () => {
  expect(read('Stir well. Rest 1 hour.').note).toBe('Stir well. Rest 1 hour.');
});

it('cuts a long title at a word', () => {
  const { title } = read(
    'Tip the dough gently out of its tub so that none of the bubbles are lost.',
  );

  expect(title).toBe('Tip the dough gently out of its tub so that none of the…');
});
