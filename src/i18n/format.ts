import { writeTemperature } from '@/lib/input/temperature';
import { writeWeight } from '@/lib/input/write';
import type { Settings } from '@/lib/settings';
import { daysBetween, localTime } from '@/lib/time';

import { t } from '.';

/** Writes weights and times in the baker's units, clock style and present zone. */
export interface Format {
  timeZone: string;
  clock24: boolean;
  weight(grams: number): string;
  temperature(celsius: number): string;
  /** "14:30" or "2:30 PM". */
  clock(time: number): string;
  /** "Sat 9 Jan", with the year if it is another one. */
  date(time: number): string;
  /** "Today", "Tomorrow", "Saturday" in the coming week, or else the date. */
  day(time: number): string;
  /** "Tomorrow · Fri 8 Jan". */
  dayHeading(time: number): string;
  /** To go inside a sentence: "today 14:30", "Saturday 14:30". */
  dayAndClock(time: number): string;
  /** The same, but just "14:30" if it is today. */
  moment(time: number): string;
}

export function clockFace(time: number, timeZone: string, clock24: boolean): string {
  return localTime(time, timeZone).toFormat(clock24 ? 'HH:mm' : 'h:mm\u00a0a');
}

export function createFormat(
  settings: Settings,
  { now, timeZone, phoneUses24Hours }: { now: number; timeZone: string; phoneUses24Hours: boolean },
): Format {
  const clock24 = settings.clock24 ?? phoneUses24Hours;
  const daysAway = (time: number): number => daysBetween(now, time, timeZone);

  const clock = (time: number): string => clockFace(time, timeZone, clock24);

  function date(time: number): string {
    const local = localTime(time, timeZone);
    return local.toFormat(local.year === localTime(now, timeZone).year ? 'ccc d LLL' : 'd LLL y');
  }

  function nearDay(days: number): string | undefined {
    return [t('common.yesterday'), t('common.today'), t('common.tomorrow')][days + 1];
  }

  function farDay(time: number, days: number): string {
    return days > 0 && days < 7 ? localTime(time, timeZone).toFormat('cccc') : date(time);
  }

  function dayAndClock(time: number): string {
    const days = daysAway(time);
    return `${nearDay(days)?.toLowerCase() ?? farDay(time, days)} ${clock(time)}`;
  }

  return {
    timeZone,
    clock24,
    weight: (grams) => writeWeight(grams, settings.units),
    temperature: (celsius) => writeTemperature(celsius, settings.temperatureUnit),
    clock,
    date,
    day(time) {
      const days = daysAway(time);
      return nearDay(days) ?? farDay(time, days);
    },
    dayHeading: (time) => [nearDay(daysAway(time)), date(time)].filter(Boolean).join(' · '),
    dayAndClock,
    moment: (time) => (daysAway(time) === 0 ? clock(time) : dayAndClock(time)),
  };
}
