import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { hasPlus } from '@/lib/plus/entitlement';
import { type Gate, mayAdd } from '@/lib/plus/gates';

import { useApp } from './useApp';
import { useOpenBakes } from './useOpenBakes';
import { useTime } from './useTime';

export function useHasPlus(): boolean {
  const { cached } = useStore(useApp().subscription.store);
  return useTime((now) => hasPlus(cached, now));
}

/** Undefined until the recipes have been counted. */
export function useMayAdd(gate: Gate): boolean | undefined {
  const { data: recipeCount } = useQuery({ ...useApp().recipes.count(), throwOnError: true });
  const holdings = { hasPlus: useHasPlus(), bakes: useOpenBakes() };
  return recipeCount === undefined ? undefined : mayAdd(gate, { ...holdings, recipeCount });
}
