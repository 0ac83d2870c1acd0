import { getCalendars } from 'expo-localization';

import type { Clock } from '../clock';

export const deviceClock: Clock = {
  now: () => Date.now(),
  // Asked of the system each time, because Hermes keeps its first zone after the phone travels.
  timeZone: () => getCalendars()[0].timeZone ?? 'UTC',
  uses24Hours: () => getCalendars()[0].uses24hourClock ?? true,
};
