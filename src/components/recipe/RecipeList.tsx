import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useApp } from '@/hooks/useApp';
import { t } from '@/i18n';
import { Button, Fab } from '@/ui/Button';

import { SearchableRecipes } from './SearchableRecipes';
import { Empty } from '../frame/Empty';
import { TabScreen } from '../frame/TabScreen';

const openRecipe = (id: string): void => router.push(`/recipe/${id}`);
const writeRecipe = (): void => router.push('/recipe/new');

export function RecipeList(): ReactNode {
  const { data: count = 0 } = useQuery(useApp().recipes.count());
  return (
    <TabScreen status={t('common.recipes', { count })} title={t('tabs.recipes')}>
      <SearchableRecipes
        onOpen={openRecipe}
        empty={
          <Empty title={t('recipes.empty.title')} body={t('recipes.empty.body')}>
            <Button
              icon="book"
              label={t('recipes.builtIn.choose')}
              onPress={() => router.push('/recipe/built-in')}
            />
            <Button look="plain" icon="add" label={t('recipes.new')} onPress={writeRecipe} />
          </Empty>
        }
      />
      {count > 0 && <Fab icon="add" label={t('recipes.new')} onPress={writeRecipe} />}
    </TabScreen>
  );
}
