import { type Href, router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { useApp } from '@/hooks/useApp';
import { usePages } from '@/hooks/usePages';
import { t } from '@/i18n';
import { Button } from '@/ui/Button';

import { EntryCard } from './EntryCard';
import { Empty } from '../frame/Empty';
import { PagedList } from '../frame/PagedList';
import { Screen } from '../frame/Screen';
import { NoMatch, SearchField } from '../frame/Search';

export interface HistoryProps {
  /** Without it, the bakes of every recipe. */
  recipeId?: string;
  /** A bake for which the baker is choosing another to compare with. */
  compareWith?: string;
}

export function History({ recipeId, compareWith }: HistoryProps): ReactNode {
  const [search, setSearch] = useState('');
  const pages = usePages(useApp().log.history({ recipeId, search }));
  const items = pages.items?.filter(({ bakeId }) => bakeId !== compareWith);
  const [hasBakes, setHasBakes] = useState(false);
  if (items?.length && !hasBakes) setHasBakes(true);

  function hrefOf(bakeId: string): Href {
    return compareWith ? `/compare?left=${compareWith}&right=${bakeId}` : `/bake/${bakeId}/record`;
  }

  return (
    <Screen title={compareWith ? t('compare.with') : t('history.title')}>
      {hasBakes && <SearchField label={t('history.search')} value={search} onChange={setSearch} />}
      <PagedList
        label={t('history.title')}
        pages={{ ...pages, items }}
        keyOf={({ bakeId }) => bakeId}
        renderItem={(entry) => <EntryCard entry={entry} href={hrefOf(entry.bakeId)} />}
        empty={
          search === '' ? (
            <NoBakes recipeId={recipeId} compareWith={compareWith} />
          ) : (
            <NoMatch value={search} onChange={setSearch} />
          )
        }
      />
    </Screen>
  );
}

function NoBakes({ recipeId, compareWith }: HistoryProps): ReactNode {
  return (
    <Empty
      title={t(compareWith ? 'history.empty.noOther' : 'history.empty.title')}
      body={t('history.empty.body')}
    >
      {recipeId ? (
        <Button
          look="plain"
          label={t('recipe.schedule')}
          onPress={() => router.push(`/recipe/${recipeId}/schedule`)}
        />
      ) : (
        <Button
          look="plain"
          label={t('bakes.empty.action')}
          onPress={() => router.dismissTo('/')}
        />
      )}
    </Empty>
  );
}
