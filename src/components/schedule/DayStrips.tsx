import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { useFormat } from '@/hooks/useFormat';
import { t } from '@/i18n';
import { busyIntervals } from '@/lib/planning/busyHours';
import type { Commitments } from '@/lib/planning/clashes';
import type { StepType } from '@/lib/recipe/types';
import { addDays, daysBetween, type Interval, localTime, startOfDay } from '@/lib/time';
import { type ColorName, space } from '@/theme';
import { Card } from '@/ui/Card';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { usePalette } from '@/ui/usePalette';

/** A longer plan is better read from its list. */
const MOST_DAYS = 7;
const LAYERS = ['busy', 'rest', 'active'] as const;
const LAYER_COLOR = { busy: 'line', rest: 'mint', active: 'crust' } satisfies Record<
  string,
  ColorName
>;

export interface DayStripsProps {
  steps: (Interval & { type: StepType })[];
  span: Interval;
  commitments: Commitments;
}

/** A picture of the plan: a strip for each day, with busy hours shaded and hands-on moments marked. */
export function DayStrips({
  steps,
  span,
  commitments: { sleep, away, timeZone },
}: DayStripsProps): ReactNode {
  const palette = usePalette();
  const { clock24 } = useFormat();
  const count = daysBetween(span.start, span.end, timeZone) + 1;
  if (count > MOST_DAYS) return null;

  const midnight = (daysOn: number): number =>
    startOfDay(addDays(span.start, daysOn, timeZone), timeZone);
  const days = Array.from({ length: count }, (_, index) => ({
    start: midnight(index),
    end: midnight(index + 1),
  }));
  const intervals = {
    busy: busyIntervals([sleep, ...away], { start: midnight(0), end: midnight(count) }, timeZone),
    rest: [span],
    active: steps.filter((step) => step.type === 'active'),
  };
  const look = (layer: (typeof LAYERS)[number]): ViewStyle[] => [
    layerStyles[layer],
    { backgroundColor: palette[LAYER_COLOR[layer]] },
  ];
  const label = { variant: 'tiny', color: 'muted' } as const;

  return (
    <Card gap="xs" accessible role="img" aria-label={t('fit.picture.label')} style={styles.card}>
      {days.map((day) => (
        <Row key={day.start} gap="none">
          <Text {...label} style={styles.weekday}>
            {localTime(day.start, timeZone).toFormat('ccc')}
          </Text>
          <View style={[styles.strip, { backgroundColor: palette.page }]}>
            {LAYERS.map((layer) =>
              intervals[layer]
                .filter(({ start, end }) => start < day.end && end > day.start)
                .map((interval, index) => (
                  <View key={index} style={[look(layer), placeIn(day, interval)]} />
                )),
            )}
          </View>
        </Row>
      ))}
      <Row gap="none" style={styles.axis}>
        {t(clock24 ? 'fit.picture.hours24' : 'fit.picture.hours12', { returnObjects: true }).map(
          (hour) => (
            <Text key={hour} {...label} grow>
              {hour}
            </Text>
          ),
        )}
      </Row>
      <Row gap="md" wrap style={styles.axis}>
        {LAYERS.map((layer) => (
          <Row key={layer} gap="xs">
            <View style={[look(layer), styles.swatch, layer !== 'active' && styles.wideSwatch]} />
            <Text {...label}>{t(`fit.picture.${layer}`)}</Text>
          </Row>
        ))}
      </Row>
    </Card>
  );
}

function placeIn(day: Interval, { start, end }: Interval): ViewStyle {
  const percent = (time: number): number => (100 * (time - day.start)) / (day.end - day.start);
  return {
    position: 'absolute',
    left: `${percent(start)}%`,
    width: `${percent(end) - percent(start)}%`,
  };
}

const layerStyles = StyleSheet.create({
  busy: { height: 26 },
  rest: { height: 4, borderRadius: 2 },
  active: { height: 18, minWidth: 3, borderRadius: 2 },
});

const styles = StyleSheet.create({
  card: { padding: space.md },
  weekday: { width: 34 },
  strip: { flex: 1, height: 26, justifyContent: 'center', borderRadius: 6, overflow: 'hidden' },
  axis: { marginLeft: 34 },
  swatch: { maxHeight: 12 },
  wideSwatch: { width: 12 },
});
