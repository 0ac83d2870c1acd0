/** Times are epoch milliseconds. Anything about a day or a clock face takes the zone explicitly. */
import { DateTime } from 'luxon';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** From `start` up to, not including, `end`. */
export interface Interval {
  start: number;
  end: number;
}

export function localTime(time: number, timeZone: string): DateTime {
  return DateTime.fromMillis(time, { zone: timeZone, locale: 'en-US' });
}

export function startOfDay(time: number, timeZone: string): number {
  return localTime(time, timeZone).startOf('day').toMillis();
}

/** Calendar days from one time to another, whatever daylight saving does between them. */
export function daysBetween(from: number, to: number, timeZone: string): number {
  return Math.round((startOfDay(to, timeZone) - startOfDay(from, timeZone)) / DAY);
}

/** The same clock time, some calendar days on. */
export function addDays(time: number, days: number, timeZone: string): number {
  return localTime(time, timeZone).plus({ days }).toMillis();
}

export function floorTo(time: number, unit: number): number {
  return Math.floor(time / unit) * unit;
}

/** How many minutes the clocks go forward (or back, if negative) during an interval. */
export function clockChangeMinutes({ start, end }: Interval, timeZone: string): number {
  return localTime(end, timeZone).offset - localTime(start, timeZone).offset;
}

/** Splits things that are in time order into their calendar days. */
export function splitByDay<Item extends { start: number }>(
  items: Item[],
  timeZone: string,
): { day: number; items: Item[] }[] {
  const days: { day: number; items: Item[] }[] = [];
  let endOfDay = -Infinity;
  for (const item of items) {
    if (item.start > endOfDay) {
      endOfDay = localTime(item.start, timeZone).endOf('day').toMillis();
      days.push({ day: startOfDay(item.start, timeZone), items: [] });
    }
    days.at(-1)?.items.push(item);
  }
  return days;
}
