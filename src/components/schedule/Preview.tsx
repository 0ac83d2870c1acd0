import type { ReactNode } from 'react';

import { useFormat } from '@/hooks/useFormat';
import { t } from '@/i18n';
import { busyIntervals, clashes, DEFAULT_SLEEP } from '@/lib/planning/busyHours';
import { layOut } from '@/lib/planning/plan';
import type { Step } from '@/lib/recipe/types';
import type { Interval } from '@/lib/time';
import { Callout } from '@/ui/Callout';
import { Section } from '@/ui/layout';

import { ClockChange } from './ClockChange';
import { Timeline, type TimelineStep } from '../timeline/Timeline';

export function Preview({ steps, span }: { steps: Step[]; span: Interval }): ReactNode {
  const format = useFormat();
  const nights = busyIntervals([DEFAULT_SLEEP], span, format.timeZone);
  const planned = layOut(steps, span.start).map((step): TimelineStep => ({
    ...step,
    flag: clashes(step, nights) ? { icon: 'moon', label: t('schedule.night.flag') } : undefined,
  }));
  const atNight = planned.filter((step) => step.flag);
  const [first] = atNight;

  return (
    <>
      {first && (
        <Callout
          icon="moon"
          title={t('schedule.night.title', { count: atNight.length })}
          body={t('schedule.night.first', {
            step: first.title,
            time: format.dayAndClock(first.start),
          })}
        />
      )}
      <ClockChange span={span} />
      <Section title={t('schedule.plan')}>
        <Timeline steps={planned} readyAt={span.end} />
      </Section>
    </>
  );
}
