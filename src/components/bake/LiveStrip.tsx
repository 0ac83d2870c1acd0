import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useOpenBakes } from '@/hooks/useOpenBakes';
import { t } from '@/i18n';
import { bySoonestDue, isActive } from '@/lib/bake/progress';
import { nextStep } from '@/lib/bake/steps';
import { corner, size, space } from '@/theme';
import { Icon } from '@/ui/Icon';
import { Sticker } from '@/ui/Sticker';
import { Text } from '@/ui/Text';

import { Countdown } from './Countdown';

/** The next thing due in any bake, a tap away from the other tabs. */
export function LiveStrip(): ReactNode {
  const [bake] = bySoonestDue(useOpenBakes().filter(isActive));
  if (!bake) return null;
  const due =
    bake.state === 'paused' ? t('bake.paused') : (nextStep(bake)?.title ?? t('schedule.ready'));

  return (
    <Sticker
      fill="mintWash"
      radius={corner.round}
      onPress={() => router.push(`/bake/${bake.id}`)}
      style={styles.strip}
      faceStyle={styles.face}
    >
      <Icon name="timer" size={20} color="mintText" />
      <Text variant="small" color="mintText" numberOfLines={1} grow>
        <Text variant="smallStrong">{due}</Text> · {bake.recipeSnapshot.name}
      </Text>
      <Countdown bake={bake} variant="figureSmall" />
    </Sticker>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: space.md, marginVertical: 6 },
  face: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.target,
    paddingHorizontal: space.lg,
  },
});
