import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';

import { useApp } from '@/hooks/useApp';
import { useFormat } from '@/hooks/useFormat';
import { usePages } from '@/hooks/usePages';
import { t } from '@/i18n';
import type { HistoryEntry } from '@/lib/bake/types';
import { writePercent } from '@/lib/input/write';
import { Button } from '@/ui/Button';
import { ListCard } from '@/ui/Card';
import { Figure } from '@/ui/Figure';
import { Row } from '@/ui/layout';
import { Stars } from '@/ui/Stars';
import { Text } from '@/ui/Text';

import { Empty } from '../frame/Empty';
import { PagedList } from '../frame/PagedList';
import { Screen } from '../frame/Screen';

export function History({ recipeId }: { recipeId: string }): ReactNode {
  const pages = usePages(useApp().log.history(recipeId));
  return (
    <Screen title={t('history.title')}>
      <PagedList
        label={t('history.title')}
        pages={pages}
        keyOf={({ bakeId }) => bakeId}
        renderItem={(entry) => <EntryCard {...entry} />}
        empty={
          <Empty title={t('history.empty.title')} body={t('history.empty.body')}>
            <Button
              look="plain"
              label={t('recipe.schedule')}
              onPress={() => router.push(`/recipe/${recipeId}/schedule`)}
            />
          </Empty>
        }
      />
    </Screen>
  );
}

const EntryCard = memo(function EntryCard(entry: HistoryEntry): ReactNode {
  const format = useFormat();
  return (
    <ListCard strip="honey" onPress={() => router.push(`/bake/${entry.bakeId}/finish`)}>
      <Text variant="overline" color="muted">
        {format.day(entry.finishedAt)}
      </Text>
      <Text variant="cardTitle">{entry.name}</Text>
      <Row gap="md" wrap>
        <Stars rating={entry.rating} />
        <Figure value={writePercent(entry.hydration)} word={t('recipes.hydration')} />
      </Row>
      {entry.notes !== '' && (
        <Text variant="small" color="muted" numberOfLines={2}>
          {entry.notes}
        </Text>
      )}
    </ListCard>
  );
});
