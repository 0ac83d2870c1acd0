import type { ReactNode } from 'react';

import { useTime } from '@/hooks/useTime';
import { t } from '@/i18n';
import { timeLeft } from '@/lib/bake/progress';
import type { Bake } from '@/lib/bake/types';
import { writeCountdown, writeDuration } from '@/lib/input/write';
import { MINUTE } from '@/lib/time';
import { Text, type TextProps } from '@/ui/Text';

export interface CountdownProps extends Pick<TextProps, 'variant' | 'color'> {
  bake: Bake;
}

/** A screen reader hears whole minutes, so that it isn't interrupted every second. */
export function Countdown({ bake, ...text }: CountdownProps): ReactNode {
  const left = useTime((now) => timeLeft(bake, now));
  return (
    <Text
      role="timer"
      aria-label={t('bake.left', { length: writeDuration(Math.ceil(left / MINUTE)) })}
      numberOfLines={1}
      adjustsFontSizeToFit
      {...text}
    >
      {writeCountdown(left)}
    </Text>
  );
}
