import type { ReactNode } from 'react';

import { RecipeEditor } from '@/components/editor/RecipeEditor';
import { RouteRecipe } from '@/components/recipe/RouteRecipe';

export default function EditRecipeRoute(): ReactNode {
  return <RouteRecipe task>{(recipe) => <RecipeEditor original={recipe} />}</RouteRecipe>;
}
