import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useFormat } from '@/hooks/useFormat';
import { t } from '@/i18n';
import type { Format } from '@/i18n/format';
import { writeDuration, writePercent } from '@/lib/input/write';
import { compareBakes, type ComparedLine } from '@/lib/log/compare';
import type { BakeRecord } from '@/lib/log/types';
import { daysBetween } from '@/lib/time';
import { corner, size } from '@/theme';
import { Callout } from '@/ui/Callout';
import { Column, Row, Section } from '@/ui/layout';
import { Scroll } from '@/ui/Scroll';
import { Stars } from '@/ui/Stars';
import { Sticker } from '@/ui/Sticker';
import { Table, type TableRow } from '@/ui/Table';
import { Text } from '@/ui/Text';

import { CrumbTags } from './CrumbTags';
import { Picture } from './Picture';
import { Screen } from '../frame/Screen';

export function Comparison({ left, right }: Record<'left' | 'right', BakeRecord>): ReactNode {
  const format = useFormat();
  const { differed, same } = compareBakes(left.bake, right.bake);
  const isSameDay = daysBetween(left.log.finishedAt, right.log.finishedAt, format.timeZone) === 0;
  const headings = [left, right].map(({ log }) =>
    (isSameDay ? format.clock : format.date)(log.finishedAt),
  );

  return (
    <Screen title={t('compare.title')}>
      <Scroll>
        <Row gap="md" align="flex-start">
          <Side record={left} />
          <Side record={right} />
        </Row>
        {differed.length > 0 ? (
          <Section title={t('compare.differed')}>
            <Table headings={headings} rows={differed.map((line) => rowOf(line, format))} />
          </Section>
        ) : (
          <Callout icon="check" wash="mint" title={t('compare.noDifference')} />
        )}
        {same.length > 0 && (
          <Section title={t('compare.same')}>
            <Table headings={headings} rows={same.map((line) => rowOf(line, format))} />
          </Section>
        )}
      </Scroll>
    </Screen>
  );
}

function Side({ record: { bake, log, photos } }: { record: BakeRecord }): ReactNode {
  const format = useFormat();
  return (
    <Column gap="xs" grow>
      <Sticker
        fill="well"
        shadow="softShadow"
        radius={corner.field + size.outline}
        disabled={photos.length === 0}
        onPress={() => router.push(`/bake/${bake.id}/photos`)}
      >
        <Picture fileName={photos[0]?.fileUri ?? null} style={styles.square} />
      </Sticker>
      <Text variant="captionStrong" color="muted">
        {format.date(log.finishedAt)} · {format.clock(log.finishedAt)}
      </Text>
      <Text variant="heading">{bake.recipeSnapshot.name}</Text>
      <Stars rating={log.rating} />
      <CrumbTags tags={log.tags} />
      {log.notes !== '' && (
        <Text variant="caption" color="muted" numberOfLines={4}>
          {log.notes}
        </Text>
      )}
    </Column>
  );
}

function rowOf({ measure, name, values }: ComparedLine, format: Format): TableRow {
  const write = { hydration: writePercent, weight: format.weight, length: writeDuration }[measure];
  return {
    name: measure === 'weight' || measure === 'length' ? name : t(`compare.measure.${measure}`),
    cells: values.map((value) => (value === null ? '—' : write(value))),
  };
}

const styles = StyleSheet.create({
  square: { aspectRatio: 1 },
});
