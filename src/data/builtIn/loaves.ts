import type { RecipeContent, Step } from '@/lib/recipe/types';

import { folds, HOUR, preheat, rest, weigh, work } from './parts';

const BAKE_IN_A_POT: Step[] = [
  ...preheat(45, 'Heat it to 250 °C (480 °F), with a lidded cast-iron pot inside.'),
  work(
    'Bake covered',
    20,
    'Tip the loaf onto baking paper, score it 1 cm deep, lower it into the pot and put the lid on.',
  ),
  work('Bake uncovered', 25, 'Lid off, and down to 230 °C (450 °F). Take it to a deep brown.'),
  rest('Cool', [HOUR, HOUR, 4 * HOUR], 'On a rack. Cut sooner and the crumb is gummy.'),
];

export const countryLoaf: RecipeContent = {
  name: 'Overnight country loaf',
  notes: 'Crusty, open and mildly sour. Mix one day and bake from the fridge the next.',
  starterHydration: 100,
  loaves: 1,
  writtenForC: 24,
  ingredients: [
    weigh(450, 'Bread flour', 'flour'),
    weigh(50, 'Whole wheat flour', 'flour'),
    weigh(360, 'Water', 'water'),
    weigh(100, 'Ripe starter', 'starter'),
    weigh(11, 'Salt', 'salt'),
  ],
  steps: [
    work(
      'Mix',
      10,
      'Stir the starter, at its peak, into the water. Add the flours and mix until none is dry.',
    ),
    rest('Rest', [20, 30, HOUR], 'Covered, while the flour takes up the water.'),
    work('Add salt', 5, 'Squeeze it through the dough with a wet hand until you can’t feel it.'),
    ...folds(4),
    rest(
      'Bulk rise',
      [2.5 * HOUR, 3.5 * HOUR, 4.5 * HOUR],
      'Ready when it has grown by half, wobbles, and shows bubbles at the edges.',
      'counter',
    ),
    work('Preshape', 5, 'Turn it out and drag it into a loose round.'),
    rest('Bench rest', [15, 20, 35], 'Uncovered, until it relaxes.'),
    work('Shape', 10, 'Fold it into a tight round, and put it seam up in a floured basket.'),
    rest(
      'Cold proof',
      [8 * HOUR, 14 * HOUR, 24 * HOUR],
      'Covered. The longer it stays, the more sour it gets.',
      'fridge',
    ),
    ...BAKE_IN_A_POT,
  ],
};

export const sameDayLoaf: RecipeContent = {
  name: 'Same-day loaf',
  notes: 'Mild and soft, with extra starter to hurry it along. Start at breakfast, eat at dinner.',
  starterHydration: 100,
  loaves: 1,
  writtenForC: 26,
  ingredients: [
    weigh(500, 'Bread flour', 'flour'),
    weigh(330, 'Warm water', 'water'),
    weigh(150, 'Ripe starter', 'starter'),
    weigh(11, 'Salt', 'salt'),
  ],
  steps: [
    work(
      'Mix',
      10,
      'Use water at about 32 °C (90 °F). Mix everything, and knead in the bowl for two minutes.',
    ),
    ...folds(3),
    rest(
      'Bulk rise',
      [2 * HOUR, 2.5 * HOUR, 3.5 * HOUR],
      'Somewhere warm, until domed and grown by half.',
      'counter',
    ),
    work('Shape', 10, 'Fold it into a tight round, and put it seam up in a floured basket.'),
    rest(
      'Proof',
      [30, HOUR, 1.5 * HOUR],
      'It goes on rising while the oven heats. By then a poke should spring back slowly.',
      'counter',
    ),
    ...BAKE_IN_A_POT,
  ],
};

export const tinLoaf: RecipeContent = {
  name: 'Workday tin loaf',
  notes:
    'Sandwich bread that rises while you sleep, waits while you work, and bakes in the evening.',
  starterHydration: 100,
  loaves: 1,
  writtenForC: 21,
  ingredients: [
    weigh(400, 'Bread flour', 'flour'),
    weigh(100, 'Whole wheat flour', 'flour'),
    weigh(335, 'Cool water', 'water'),
    weigh(70, 'Ripe starter', 'starter'),
    weigh(10, 'Salt', 'salt'),
    weigh(20, 'Soft butter', 'other'),
    weigh(15, 'Honey', 'other'),
  ],
  steps: [
    work('Mix', 10, 'Mix everything to a rough dough.'),
    rest('Rest', [15, 30, HOUR], 'Covered.'),
    work('Knead', 5, 'Until smooth and springy. Put it back in the bowl and cover it.'),
    rest(
      'Overnight rise',
      [8 * HOUR, 10 * HOUR, 12 * HOUR],
      'On the counter, until nearly doubled.',
      'counter',
    ),
    work(
      'Shape',
      10,
      'Pat it flat, roll it up tightly, and put it seam down in a buttered 900 g (2 lb) tin.',
    ),
    rest('Cold rest', [6 * HOUR, 10 * HOUR, 24 * HOUR], 'Covered, until you are home.', 'fridge'),
    work('Take it out', 1, 'Put the tin somewhere warm, still covered.'),
    rest(
      'Proof',
      [HOUR, 1.5 * HOUR, 3 * HOUR],
      'Until the dough nearly reaches the rim.',
      'counter',
    ),
    ...preheat(25, 'Heat it to 220 °C (425 °F).'),
    work('Bake', 42, 'Mist the top with water. It is done at 94 °C (200 °F) inside.'),
    rest('Cool', [HOUR, HOUR, 10 * HOUR], 'Out of the tin, on a rack.'),
  ],
};

export const ryeLoaf: RecipeContent = {
  name: 'Seeded rye',
  notes:
    'Dark, moist and long-keeping, with no kneading. It needs a night’s rest before it is cut.',
  starterHydration: 100,
  loaves: 1,
  writtenForC: 25,
  ingredients: [
    weigh(350, 'Whole rye flour', 'flour'),
    weigh(50, 'Bread flour', 'flour'),
    weigh(310, 'Warm water', 'water'),
    weigh(320, 'Ripe rye starter', 'starter'),
    weigh(11, 'Salt', 'salt'),
    weigh(60, 'Toasted sunflower seeds', 'other'),
    weigh(15, 'Molasses', 'other'),
  ],
  steps: [
    work(
      'Mix',
      10,
      'The starter should have been fed with rye about 12 hours ago. Stir everything to a sticky paste.',
    ),
    rest('Rest', [30, 45, HOUR], 'Covered, somewhere warm.'),
    work(
      'Fill the tin',
      10,
      'Press it into a greased 900 g (2 lb) tin, smooth it with a wet spoon, and dust it with rye.',
    ),
    rest(
      'Proof',
      [HOUR, 1.5 * HOUR, 2.5 * HOUR],
      'Until it has grown by a third and the flour on top begins to crack.',
      'counter',
    ),
    ...preheat(25, 'Heat it to 240 °C (465 °F), with a metal tray on the bottom shelf.'),
    work('Bake with steam', 15, 'Put the tin in, and pour a cup of hot water into the tray.'),
    work(
      'Bake lower',
      45,
      'Tray out, and down to 200 °C (390 °F). It is done at 97 °C (207 °F) inside.',
    ),
    rest(
      'Cool and set',
      [12 * HOUR, 18 * HOUR, 36 * HOUR],
      'Out of the tin. Once it is cold, wrap it in a cloth.',
    ),
  ],
};
