import { type ReactNode, useMemo } from 'react';

import { useBakeRule } from '@/hooks/useBakeRule';
import { useFormat } from '@/hooks/useFormat';
import { useSettings } from '@/hooks/useSettings';
import { useMinute } from '@/hooks/useTime';
import { t } from '@/i18n';
import { setRestLengths } from '@/lib/bake/actions';
import { readyTime } from '@/lib/bake/steps';
import type { Bake } from '@/lib/bake/types';
import { refit } from '@/lib/planning/refit';
import { MINUTE } from '@/lib/time';
import { Callout, type CalloutProps } from '@/ui/Callout';

import { changeWords } from '../schedule/fitWords';

export interface RefitProps {
  bake: Bake;
  warning: Pick<CalloutProps, 'icon' | 'title' | 'body'>;
}

/** Says that later steps now fall in busy hours, and offers to fit them again. */
export function Refit({ bake, warning }: RefitProps): ReactNode {
  const apply = useBakeRule(bake.id);
  const { timeZone, dayAndClock } = useFormat();
  const { sleep, away } = useSettings();
  const minute = useMinute();
  // Worked out for the end of this minute, so that it still holds when the baker taps.
  const changes = useMemo(
    () => refit(bake, { now: minute + MINUTE, busyHours: [sleep, ...away], timeZone }),
    [bake, minute, sleep, away, timeZone],
  );

  if (!changes) return <Callout {...warning} body={`${warning.body}\n${t('fit.noRefit')}`} />;
  const time = dayAndClock(readyTime(setRestLengths(bake, changes, minute)));
  return (
    <Callout
      {...warning}
      body={[warning.body, '', ...changeWords(changes), t('fit.ready.startAt', { time })].join(
        '\n',
      )}
      actions={[
        {
          label: t('fit.refit'),
          onPress: () => apply((latest, now) => setRestLengths(latest, changes, now)),
        },
      ]}
    />
  );
}
