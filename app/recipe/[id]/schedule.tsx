import type { ReactNode } from 'react';

import { Gated } from '@/components/plus/Gated';
import { RouteRecipe } from '@/components/recipe/RouteRecipe';
import { Scheduler } from '@/components/schedule/Scheduler';
import { useApp } from '@/hooks/useApp';
import { contentOf } from '@/lib/recipe/recipe';

export default function ScheduleRoute(): ReactNode {
  const { bakes } = useApp();
  return (
    <RouteRecipe task>
      {(recipe) => (
        <Gated gate="bake">
          <Scheduler recipeId={recipe.id} recipe={contentOf(recipe)} onConfirm={bakes.schedule} />
        </Gated>
      )}
    </RouteRecipe>
  );
}
