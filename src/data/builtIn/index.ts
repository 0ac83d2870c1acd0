import type { RecipeContent } from '@/lib/recipe/types';

import { focaccia, pizza } from './flatbreads';
import { countryLoaf, ryeLoaf, sameDayLoaf, tinLoaf } from './loaves';

/** None of these is stored until the baker chooses it. */
export const BUILT_IN_RECIPES: RecipeContent[] = [
  countryLoaf,
  sameDayLoaf,
  tinLoaf,
  focaccia,
  pizza,
  ryeLoaf,
];
