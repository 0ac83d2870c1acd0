import type { RecipeContent } from '@/lib/recipe/types';

import { folds, HOUR, preheat, rest, weigh, work } from './parts';

export const focaccia: RecipeContent = {
  name: 'Focaccia',
  notes: 'Bubbly and crisp underneath, with no shaping. For a 23 × 33 cm (9 × 13 in) pan.',
  starterHydration: 100,
  loaves: 1,
  writtenForC: 24,
  ingredients: [
    weigh(500, 'Bread flour', 'flour'),
    weigh(400, 'Water', 'water'),
    weigh(100, 'Ripe starter', 'starter'),
    weigh(11, 'Salt', 'salt'),
    weigh(50, 'Olive oil, for the pan and top', 'other'),
  ],
  steps: [
    work('Mix', 10, 'Stir everything but the oil to a wet, shaggy dough.'),
    ...folds(3),
    rest('Bulk rise', [3 * HOUR, 4 * HOUR, 5 * HOUR], 'Until bubbly and grown by half.', 'counter'),
    work('Into the pan', 5, 'Spread half the oil in the pan, and turn the dough over in it.'),
    rest('Cold rest', [8 * HOUR, 16 * HOUR, 48 * HOUR], 'Covered.', 'fridge'),
    work('Stretch', 3, 'Ease it towards the corners. It will spread the rest of the way.'),
    rest(
      'Proof',
      [2 * HOUR, 3 * HOUR, 4 * HOUR],
      'Until it fills the pan and trembles when shaken.',
      'counter',
    ),
    ...preheat(25, 'Heat it to 230 °C (450 °F).'),
    work(
      'Dimple and bake',
      28,
      'Pour on the rest of the oil, press your fingers to the bottom all over, and bake until golden.',
    ),
    rest('Cool', [10, 15, HOUR], 'On a rack, so that the base stays crisp.'),
  ],
};

export const pizza: RecipeContent = {
  name: 'Pizza',
  notes:
    'Four 28 cm (11 in) bases for a home oven. The dough waits in the fridge for up to three days.',
  starterHydration: 100,
  loaves: 4,
  writtenForC: 24,
  ingredients: [
    weigh(570, 'Bread flour', 'flour'),
    weigh(355, 'Water', 'water'),
    weigh(90, 'Ripe starter', 'starter'),
    weigh(14, 'Salt', 'salt'),
    weigh(11, 'Olive oil', 'other'),
  ],
  steps: [
    work('Mix and knead', 15, 'Mix everything, then knead until smooth.'),
    ...folds(1),
    rest('Bulk rise', [3 * HOUR, 4 * HOUR, 5 * HOUR], 'Until grown by about a third.', 'counter'),
    work(
      'Divide and ball',
      10,
      'Make one tight ball for each pizza, and put them in oiled, lidded tubs.',
    ),
    rest(
      'Cold rest',
      [12 * HOUR, 22 * HOUR, 72 * HOUR],
      'The flavour is best on the second day.',
      'fridge',
    ),
    work('Take them out', 1, 'Leave the lids on.'),
    rest(
      'Warm up',
      [HOUR, 2 * HOUR, 3 * HOUR],
      'Until soft and puffy. Cold dough tears.',
      'counter',
    ),
    ...preheat(50, 'As hot as it goes, with a steel or stone on an upper shelf.'),
    work(
      'Stretch and bake',
      40,
      'One at a time: press out from the middle, top lightly, and bake for 6 to 8 minutes.',
    ),
  ],
};
