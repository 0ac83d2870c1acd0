import type { ReactNode } from 'react';

import { RecipeDetail } from '@/components/recipe/RecipeDetail';
import { RouteRecipe } from '@/components/recipe/RouteRecipe';

export default function RecipeRoute(): ReactNode {
  // An edit starts the screen afresh, because it also resets the batch.
  return (
    <RouteRecipe>{(inUse) => <RecipeDetail key={inUse.recipe.updatedAt} {...inUse} />}</RouteRecipe>
  );
}
