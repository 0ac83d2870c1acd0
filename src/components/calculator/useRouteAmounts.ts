import { useLocalSearchParams } from 'expo-router';

import { AMOUNT_KINDS, type Amounts } from '@/lib/formula/calculator';
import { isWithin, LIMITS } from '@/lib/recipe/limits';

/** The calculator's figures, if the route carries them. */
export function useRouteAmounts(): Amounts | undefined {
  const params = useLocalSearchParams<Partial<Record<keyof Amounts, string>>>();
  const amounts: Amounts = {
    flour: Number(params.flour),
    water: Number(params.water),
    starter: Number(params.starter),
    starterHydration: Number(params.starterHydration),
  };
  const areWeights = AMOUNT_KINDS.every((kind) => isWithin(amounts[kind], LIMITS.grams));
  return areWeights && isWithin(amounts.starterHydration, LIMITS.starterHydration)
    ? amounts
    : undefined;
}
