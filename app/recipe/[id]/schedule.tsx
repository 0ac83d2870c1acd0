import type { ReactNode } from 'react';

import { Gated } from '@/components/plus/Gated';
import { RouteRecipe } from '@/components/recipe/RouteRecipe';
import { Scheduler } from '@/components/schedule/Scheduler';
import { useApp } from '@/hooks/useApp';
import { scaled } from '@/lib/formula/batch';
import { contentOf } from '@/lib/recipe/recipe';

export default function ScheduleRoute(): ReactNode {
  const { bakes, recipes } = useApp();
  return (
    <RouteRecipe task>
      {({ recipe, batch, lastPlan }) => (
        <Gated gate="bake">
          <Scheduler
            recipeId={recipe.id}
            recipe={scaled(contentOf(recipe), batch)}
            lastPlan={lastPlan}
            onLoosen={() => recipes.loosen(recipe)}
            onConfirm={bakes.schedule}
          />
        </Gated>
      )}
    </RouteRecipe>
  );
}
