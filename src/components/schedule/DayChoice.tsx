import type { ReactNode } from 'react';

import { useFormat } from '@/hooks/useFormat';
import { t } from '@/i18n';
import { addDays, daysBetween, localTime } from '@/lib/time';
import { Choice } from '@/ui/Choice';

import type { Plan } from './usePlan';

const OPTIONS: ('soonest' | number)[] = ['soonest', 0, 1, 2];

/** Moves the plan, in one tap, to right away or to the same time on one of the first days it could be. */
export function DayChoice({ plan: { anchor, earliest, setTime } }: { plan: Plan }): ReactNode {
  const { timeZone } = useFormat();
  const daysOn = daysBetween(earliest, anchor.anchorTime, timeZone);
  return (
    <Choice
      label={t('schedule.day')}
      options={OPTIONS}
      labelOf={(option) =>
        option === 'soonest'
          ? t(`schedule.soonest.${anchor.mode}`)
          : localTime(addDays(earliest, option, timeZone), timeZone).toFormat('ccc d')
      }
      value={anchor.anchorTime === earliest ? 'soonest' : daysOn}
      onChange={(option) =>
        setTime(option === 'soonest' ? null : addDays(anchor.anchorTime, option - daysOn, timeZone))
      }
    />
  );
}
