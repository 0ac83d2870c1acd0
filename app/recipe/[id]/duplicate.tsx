import type { ReactNode } from 'react';

import { RecipeEditor } from '@/components/editor/RecipeEditor';
import { Gated } from '@/components/plus/Gated';
import { RouteRecipe } from '@/components/recipe/RouteRecipe';
import { t } from '@/i18n';
import { LIMITS } from '@/lib/recipe/limits';

function nameOfCopy(name: string): string {
  const marked = t('recipe.copyName', { name });
  return marked.length <= LIMITS.nameLength ? marked : name;
}

export default function DuplicateRecipeRoute(): ReactNode {
  return (
    <RouteRecipe task>
      {({ recipe }) => (
        <Gated gate="recipe">
          <RecipeEditor start={{ ...recipe, name: nameOfCopy(recipe.name) }} />
        </Gated>
      )}
    </RouteRecipe>
  );
}
