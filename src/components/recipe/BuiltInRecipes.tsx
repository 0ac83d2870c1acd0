import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useApp } from '@/hooks/useApp';
import { t } from '@/i18n';
import { hydrationPercent } from '@/lib/formula/hydration';
import { totalMinutes } from '@/lib/recipe/recipe';
import type { RecipeContent } from '@/lib/recipe/types';
import { Scroll } from '@/ui/Scroll';
import { Text } from '@/ui/Text';

import { LoafCard } from './SummaryCard';
import { Screen } from '../frame/Screen';

export function BuiltInRecipes(): ReactNode {
  const { recipes } = useApp();

  async function adopt(recipe: RecipeContent): Promise<void> {
    const id = await recipes.save(recipe);
    if (id) router.replace(`/recipe/${id}`);
  }

  return (
    <Screen task title={t('recipes.builtIn.title')}>
      <Scroll>
        <Text color="muted">{t('recipes.builtIn.intro')}</Text>
        {recipes.builtIn.map((recipe) => (
          <LoafCard
            key={recipe.name}
            name={recipe.name}
            totalMin={totalMinutes(recipe.steps)}
            hydration={hydrationPercent(recipe.ingredients, recipe.starterHydration)}
            onPress={() => adopt(recipe)}
          >
            <Text variant="small" color="muted">
              {recipe.notes}
            </Text>
          </LoafCard>
        ))}
      </Scroll>
    </Screen>
  );
}
