import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useApp } from '@/hooks/useApp';
import type { RecipeInUse } from '@/state/recipeBook';

import { Loaded, type LoadedProps } from '../frame/Loaded';

/** Reads the recipe that the route's `id` names. */
export function RouteRecipe(props: Omit<LoadedProps<RecipeInUse>, 'query'>): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <Loaded query={useApp().recipes.one(id)} {...props} />;
}
