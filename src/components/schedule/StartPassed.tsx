import type { ReactNode } from 'react';

import { useFormat } from '@/hooks/useFormat';
import { t } from '@/i18n';
import { Callout } from '@/ui/Callout';

import type { Plan } from './usePlan';

export function StartPassed({ plan }: { plan: Plan }): ReactNode {
  const format = useFormat();
  const wayOut = {
    label: t(`schedule.passed.${plan.anchor.mode}`, { time: format.dayAndClock(plan.earliest) }),
    onPress: () => plan.setTime(null),
  };
  return (
    <Callout
      icon="alert"
      wash="crust"
      title={t('schedule.passed.title')}
      body={t('schedule.passed.body', { time: format.dayAndClock(plan.span.start) })}
      actions={[wayOut]}
    />
  );
}
