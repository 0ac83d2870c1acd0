import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { useApp } from '@/hooks/useApp';
import { usePages } from '@/hooks/usePages';
import { t } from '@/i18n';
import { Button, Fab, FAB_CLEARANCE } from '@/ui/Button';

import { SummaryCard } from './SummaryCard';
import { Empty } from '../frame/Empty';
import { PagedList } from '../frame/PagedList';
import { NoMatch, SearchField } from '../frame/Search';
import { TabScreen } from '../frame/TabScreen';

export function RecipeList(): ReactNode {
  const { recipes } = useApp();
  const [search, setSearch] = useState('');
  const { data: count = 0 } = useQuery(recipes.count());
  const pages = usePages(recipes.list(search));
  const writeRecipe = (): void => router.push('/recipe/new');

  const empty =
    search === '' ? (
      <Empty title={t('recipes.empty.title')} body={t('recipes.empty.body')}>
        <Button look="plain" icon="add" label={t('recipes.new')} onPress={writeRecipe} />
      </Empty>
    ) : (
      <NoMatch value={search} onChange={setSearch} />
    );

  return (
    <TabScreen status={t('common.recipes', { count })} title={t('tabs.recipes')}>
      {count > 0 && <SearchField label={t('recipes.search')} value={search} onChange={setSearch} />}
      <PagedList
        label={t('tabs.recipes')}
        pages={pages}
        keyOf={({ id }) => id}
        renderItem={(recipe) => <SummaryCard {...recipe} />}
        empty={empty}
        paddingBottom={FAB_CLEARANCE}
      />
      {count > 0 && <Fab icon="add" label={t('recipes.new')} onPress={writeRecipe} />}
    </TabScreen>
  );
}
