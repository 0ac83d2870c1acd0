import type { ReactNode } from 'react';

import { useFormat } from '@/hooks/useFormat';
import { t } from '@/i18n';
import { writeDuration } from '@/lib/input/write';
import { clockChangeMinutes, type Interval } from '@/lib/time';
import { Callout } from '@/ui/Callout';

/** Says so when daylight saving starts or ends during a bake. */
export function ClockChange({ span }: { span: Interval }): ReactNode {
  const minutes = clockChangeMinutes(span, useFormat().timeZone);
  if (minutes === 0) return null;
  const length = writeDuration(Math.abs(minutes));
  return (
    <Callout
      icon="clock"
      wash="mint"
      title={t(minutes > 0 ? 'schedule.clocks.forward' : 'schedule.clocks.back', { length })}
      body={t('schedule.clocks.body')}
    />
  );
}
