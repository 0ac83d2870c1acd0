import { useQuery } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useState } from 'react';

import { useApp } from '@/hooks/useApp';
import { usePages } from '@/hooks/usePages';
import { t } from '@/i18n';
import { FAB_CLEARANCE } from '@/ui/Button';

import { SummaryCard } from './SummaryCard';
import { PagedList } from '../frame/PagedList';
import { NoMatch, SearchField } from '../frame/Search';

export interface SearchableRecipesProps {
  onOpen: (id: string) => void;
  empty: ReactElement;
}

export function SearchableRecipes({ onOpen, empty }: SearchableRecipesProps): ReactNode {
  const { recipes } = useApp();
  const [search, setSearch] = useState('');
  const { data: count = 0 } = useQuery(recipes.count());
  const pages = usePages(recipes.list(search));
  return (
    <>
      {count > 0 && <SearchField label={t('recipes.search')} value={search} onChange={setSearch} />}
      <PagedList
        label={t('tabs.recipes')}
        pages={pages}
        keyOf={({ id }) => id}
        renderItem={(recipe) => <SummaryCard {...recipe} onOpen={onOpen} />}
        empty={count > 0 ? <NoMatch value={search} onChange={setSearch} /> : empty}
        paddingBottom={FAB_CLEARANCE}
      />
    </>
  );
}
