import type { ReactNode } from 'react';

import { RecipeDetail } from '@/components/recipe/RecipeDetail';
import { RouteRecipe } from '@/components/recipe/RouteRecipe';

export default function RecipeRoute(): ReactNode {
  return <RouteRecipe>{(inUse) => <RecipeDetail {...inUse} />}</RouteRecipe>;
}
