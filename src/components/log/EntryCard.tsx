import { type Href, router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useFormat } from '@/hooks/useFormat';
import { t } from '@/i18n';
import { writePercent } from '@/lib/input/write';
import type { HistoryEntry } from '@/lib/log/types';
import { ListCard } from '@/ui/Card';
import { Figure } from '@/ui/Figure';
import { Column, Row } from '@/ui/layout';
import { Stars } from '@/ui/Stars';
import { Text } from '@/ui/Text';

import { CrumbTags } from './CrumbTags';
import { Picture } from './Picture';

export interface EntryCardProps {
  entry: HistoryEntry;
  href: Href;
}

export const EntryCard = memo(function EntryCard({ entry, href }: EntryCardProps): ReactNode {
  const format = useFormat();
  return (
    <ListCard strip="honey" onPress={() => router.push(href)}>
      <Row gap="md" align="flex-start">
        <Column gap="xs" grow>
          <Text variant="overline" color="muted">
            {format.day(entry.finishedAt)}
          </Text>
          <Text variant="heading">{entry.name}</Text>
          <Stars rating={entry.rating} />
          <Figure value={writePercent(entry.hydration)} word={t('recipes.hydration')} />
        </Column>
        <Picture fileName={entry.cover} style={styles.thumbnail} />
      </Row>
      <CrumbTags tags={entry.tags} />
      {entry.notes !== '' && (
        <Text variant="small" color="muted" numberOfLines={2}>
          {entry.notes}
        </Text>
      )}
    </ListCard>
  );
});

const styles = StyleSheet.create({
  thumbnail: { width: 92, height: 92 },
});
