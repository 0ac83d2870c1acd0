import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useRouteAmounts } from '@/components/calculator/useRouteAmounts';
import { Empty } from '@/components/frame/Empty';
import { Screen } from '@/components/frame/Screen';
import { SearchableRecipes } from '@/components/recipe/SearchableRecipes';
import { t } from '@/i18n';
import { Button } from '@/ui/Button';

export default function ApplyRoute(): ReactNode {
  const params = { ...useRouteAmounts() };
  return (
    <Screen
      task
      title={t('calculator.which')}
      footer={
        <Button
          icon="add"
          label={t('calculator.toNew')}
          onPress={() => router.replace({ pathname: '/recipe/new', params })}
        />
      }
    >
      <SearchableRecipes
        onOpen={(id) =>
          router.replace({ pathname: '/recipe/[id]/edit', params: { ...params, id } })
        }
        empty={<Empty title={t('recipes.empty.title')} body={t('calculator.firstRecipe')} />}
      />
    </Screen>
  );
}
