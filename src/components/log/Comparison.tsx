import { type ReactNode, useState } from 'react';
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
import { Pill } from '@/ui/Pill';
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
  const [shown, setShown] = useState(photos.length - 1);
  return (
    <Column gap="xs" grow>
      <Sticker
        fill="well"
        shadow="softShadow"
        radius={corner.field + size.outline}
        disabled={photos.length < 2}
        repeatable
        onPress={() => setShown((shown + 1) % photos.length)}
      >
        <Picture fileName={photos[shown]?.fileUri ?? null} style={styles.square} />
        {photos.length > 1 && (
          <Row style={styles.count}>
            <Pill
              icon="forward"
              label={t('record.photoOf', { number: shown + 1, total: photos.length })}
            />
          </Row>
        )}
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
  const write = {
    hydration: writePercent,
    temperature: format.temperature,
    weight: format.weight,
    length: writeDuration,
  }[measure];
  return {
    name: measure === 'weight' || measure === 'length' ? name : t(`compare.measure.${measure}`),
    cells: values.map((value) => (value === null ? '—' : write(value))),
  };
}

const styles = StyleSheet.create({
  square: { aspectRatio: 1 },
  count: { position: 'absolute', right: 6, bottom: 6 },
});
