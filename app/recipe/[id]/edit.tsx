import type { ReactNode } from 'react';

import { useRouteAmounts } from '@/components/calculator/useRouteAmounts';
import { RecipeEditor } from '@/components/editor/RecipeEditor';
import { RouteRecipe } from '@/components/recipe/RouteRecipe';

export default function EditRecipeRoute(): ReactNode {
  const amounts = useRouteAmounts();
  return (
    <RouteRecipe task>
      {({ recipe }) => <RecipeEditor original={recipe} amounts={amounts} />}
    </RouteRecipe>
  );
}
