import notifee, { type Notification } from '@notifee/react-native';
import { Platform } from 'react-native';

import { countdownPayload, summaryPayload } from './payloads';
import type { ShadeCountdown } from '../../notifier';

/** What is showing now: our notices, or the summaries and countdowns that Android has besides. */
export async function showing(role: 'notice' | 'shade'): Promise<Notification[]> {
  const displayed = await notifee.getDisplayedNotifications();
  return displayed
    .map(({ notification }) => notification)
    .filter(({ data }) => data?.role === role);
}

export function idsOf(notifications: Notification[]): string[] {
  return notifications.flatMap(({ id }) => id ?? []);
}

export async function arrangeShade(countdowns: ShadeCountdown[]): Promise<void> {
  // iOS groups by thread without help, and has no countdown of this kind.
  if (Platform.OS !== 'android') return;

  const wanted = [...countdowns.map(countdownPayload), ...summariesOf(await showing('notice'))];
  const wantedIds = idsOf(wanted);
  const shownIds = idsOf(await showing('shade'));

  await notifee.cancelDisplayedNotifications(shownIds.filter((id) => !wantedIds.includes(id)));
  for (const payload of wanted) {
    if (!shownIds.includes(payload.id ?? '')) await notifee.displayNotification(payload);
  }
}

/** One for each bake with any notice left: removing a summary takes its notices with it. */
function summariesOf(notices: Notification[]): Notification[] {
  const titles = new Map(notices.map(({ data, title = '' }) => [String(data?.groupId), title]));
  return [...titles].map(([groupId, title]) => summaryPayload(groupId, title));
}
