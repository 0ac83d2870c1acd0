import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { SectionList, StyleSheet } from 'react-native';

import { useFormat } from '@/hooks/useFormat';
import { t } from '@/i18n';
import { minutesOf } from '@/lib/bake/steps';
import type { Bake } from '@/lib/bake/types';
import { clashes } from '@/lib/planning/busyHours';
import { type Chore, choresOf } from '@/lib/planning/clashes';
import { splitByDay } from '@/lib/time';
import { corner, size, space } from '@/theme';
import { Column } from '@/ui/layout';
import { Pill } from '@/ui/Pill';
import { bodyStyles } from '@/ui/Scroll';
import { Sticker } from '@/ui/Sticker';
import { Text } from '@/ui/Text';

import { LengthPill } from '../timeline/LengthPill';

/** Every hands-on step of every bake, by day. */
export function Agenda({ bakes, head }: { bakes: Bake[]; head: ReactElement }): ReactNode {
  const format = useFormat();
  const chores = choresOf(bakes);
  const overlaps = (chore: Chore): boolean =>
    clashes(
      { ...chore, type: 'active' },
      chores.filter(({ bake }) => bake !== chore.bake),
    );
  return (
    <SectionList
      sections={splitByDay(chores, format.timeZone).map(({ day, items }) => ({ day, data: items }))}
      keyExtractor={({ step }) => step.id}
      renderSectionHeader={({ section }) => (
        <Text role="heading" variant="overline" color="muted" style={styles.day}>
          {format.dayHeading(section.day)}
        </Text>
      )}
      renderItem={({ item }) => <ChoreRow chore={item} isOverlapping={overlaps(item)} />}
      ListHeaderComponent={head}
      ListEmptyComponent={
        <Text color="muted" centered style={styles.day}>
          {t('bakes.noChores')}
        </Text>
      }
      stickySectionHeadersEnabled={false}
      windowSize={5}
      contentContainerStyle={[bodyStyles.content, styles.list]}
    />
  );
}

function ChoreRow({
  chore: { bake, step },
  isOverlapping,
}: {
  chore: Chore;
  isOverlapping: boolean;
}): ReactNode {
  const format = useFormat();
  return (
    <Sticker
      fill={step.state === 'current' ? 'honeyWash' : 'card'}
      radius={corner.button}
      onPress={() => router.push(`/bake/${bake.id}`)}
      faceStyle={styles.row}
    >
      <Text variant="figureSmall">{format.clock(step.plannedStart)}</Text>
      <Column gap="none" align="flex-start" style={styles.titles}>
        <Text variant="smallStrong">{step.title}</Text>
        <Text variant="caption" color="muted">
          {t('bakes.begun', { name: bake.recipeSnapshot.name, time: format.clock(bake.startTime) })}
        </Text>
        {isOverlapping && <Pill icon="overlap" wash="honey" label={t('fit.flag.overlap')} />}
      </Column>
      <LengthPill type="active" minutes={minutesOf(step)} />
    </Sticker>
  );
}

const styles = StyleSheet.create({
  list: { gap: 6 },
  day: { marginTop: space.md },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.md,
    minHeight: size.knuckle,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  titles: { flexGrow: 1, flexShrink: 1, flexBasis: 80 },
});
