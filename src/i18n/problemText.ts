import type { Problem } from '@/lib/draft/read';
import { writeDuration, writeNumber } from '@/lib/input/write';
import { LIMITS } from '@/lib/recipe/limits';

import { t } from '.';

const LIMIT_WORDS = {
  nameLength: LIMITS.nameLength,
  notesLength: writeNumber(LIMITS.notesLength),
  mostGrams: writeNumber(LIMITS.grams.max),
  longestStep: writeDuration(LIMITS.stepMinutes.max),
  mostLoaves: LIMITS.loaves.max,
  wettestStarter: LIMITS.starterHydration.max,
};

export function problemText(problem: Problem): string {
  return t(`problem.${problem}`, LIMIT_WORDS);
}
