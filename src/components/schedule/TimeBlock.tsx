import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useFormat } from '@/hooks/useFormat';
import { t } from '@/i18n';
import { writeDuration } from '@/lib/input/write';
import { MINUTE } from '@/lib/time';
import { corner, space } from '@/theme';
import { Block } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { Column } from '@/ui/layout';
import { Sticker } from '@/ui/Sticker';
import { Text } from '@/ui/Text';

import type { Plan } from './usePlan';
import { useTimePicker } from '../frame/useTimePicker';

export function TimeBlock({ plan }: { plan: Plan }): ReactNode {
  const format = useFormat();
  const { mode, anchorTime } = plan.anchor;
  const { start, end } = plan.span;
  const title = t(`schedule.mode.${mode}`);
  const { open, picker } = useTimePicker({
    title,
    mode: 'datetime',
    value: anchorTime,
    timeZone: format.timeZone,
    onPick: plan.setTime,
  });

  return (
    <Block fill="mint">
      <Sticker
        aria-label={t('schedule.changeTime', { mode: title, time: format.dayAndClock(anchorTime) })}
        fill="card"
        shadow="shadow"
        radius={corner.button}
        onPress={open}
        faceStyle={styles.face}
      >
        <Column gap="none" grow>
          <Text variant="overline" color="muted">
            {format.dayHeading(anchorTime)}
          </Text>
          <Text
            variant="figureHuge"
            color="text"
            numberOfLines={1}
            adjustsFontSizeToFit
            style={styles.time}
          >
            {format.clock(anchorTime)}
          </Text>
        </Column>
        <Icon name="edit" color="text" />
      </Sticker>
      <Text variant="smallStrong">
        {t(`schedule.otherEnd.${mode}`, {
          time: format.dayAndClock(mode === 'startAt' ? end : start),
          length: writeDuration((end - start) / MINUTE),
        })}
      </Text>
      {picker}
    </Block>
  );
}

const styles = StyleSheet.create({
  face: { flexDirection: 'row', alignItems: 'center', padding: space.md, paddingBottom: space.xs },
  time: { fontSize: 42, lineHeight: 52 },
});
