import type { ReactNode } from 'react';

import { RecipeEditor } from '@/components/editor/RecipeEditor';
import { RouteRecipe } from '@/components/recipe/RouteRecipe';
import { t } from '@/i18n';

export default function DuplicateRecipeRoute(): ReactNode {
  return (
    <RouteRecipe task>
      {(recipe) => (
        <RecipeEditor start={{ ...recipe, name: t('recipe.copyName', { name: recipe.name }) }} />
      )}
    </RouteRecipe>
  );
}
