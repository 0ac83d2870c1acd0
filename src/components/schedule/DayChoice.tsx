import type { ReactNode } from 'react';

import { useFormat } from '@/hooks/useFormat';
import { t } from '@/i18n';
import { addDays, daysBetween, localTime } from '@/lib/time';
import { Choice } from '@/ui/Choice';

export interface DayChoiceProps {
  /** The earliest time that can be chosen. Its day is the first on offer. */
  earliest: number;
  value: number;
  onChange: (time: number) => void;
}

/** Moves the chosen time to one of the next few days, in one tap. */
export function DayChoice({ earliest, value, onChange }: DayChoiceProps): ReactNode {
  const { timeZone } = useFormat();
  const chosen = daysBetween(earliest, value, timeZone);
  return (
    <Choice
      label={t('schedule.day')}
      options={[0, 1, 2, 3]}
      labelOf={(days) => localTime(addDays(earliest, days, timeZone), timeZone).toFormat('ccc d')}
      value={chosen}
      onChange={(days) => onChange(addDays(value, days - chosen, timeZone))}
    />
  );
}
