import type { Ingredient, IngredientKind, RestPlace, Step } from '@/lib/recipe/types';

export const HOUR = 60;

export function weigh(grams: number, name: string, kind: IngredientKind): Ingredient {
  return { name, grams, kind };
}

export function work(title: string, durationMin: number, note: string): Step {
  return { title, durationMin, type: 'active', note };
}

type Lengths = [shortest: number, usual: number, longest: number];

export function rest(
  title: string,
  [shortestMin, durationMin, longestMin]: Lengths,
  note: string,
  place?: RestPlace,
): Step {
  return { title, durationMin, type: 'rest', note, shortestMin, longestMin, place };
}

export function folds(count: number): Step[] {
  return Array.from({ length: count }, (_, index) => [
    rest('Rest', [18, 28, 43], 'Keep the bowl covered.'),
    work(
      `Fold ${index + 1}`,
      2,
      'With a wet hand, lift one side of the dough over the middle. Go round the bowl once.',
    ),
  ]).flat();
}

export function preheat(minutes: number, note: string): Step[] {
  return [
    work('Turn on the oven', 2, note),
    rest('Oven heats', [minutes - 10, minutes, minutes + 15], ''),
  ];
}
