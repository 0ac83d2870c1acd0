import notifee, { type Event, EventType } from '@notifee/react-native';
import { Platform } from 'react-native';

import { NOTICE_BUTTONS } from '@/lib/notices/buttons';
import { SECOND } from '@/lib/time';

import { TAP } from './payloads';
import type { NoticeEvent } from '../../notifier';

/** The tap that starts the app can reach it twice: as an event, and as the initial notification. */
const SAME_TAP_MS = 3 * SECOND;

export function listen(onEvent: (event: NoticeEvent) => Promise<void>): void {
  let lastTap = { id: '', at: 0 };

  async function relay(raw: Event): Promise<void> {
    const event = translate(raw);
    if (!event) return;
    if (event.pressed === 'notice') {
      if (event.id === lastTap.id && Date.now() - lastTap.at < SAME_TAP_MS) return;
      lastTap = { id: event.id, at: Date.now() };
    }
    await onEvent(event);
    // On iOS a button opens the app, which should then show the bake that it changed.
    if (Platform.OS === 'ios' && raw.type === EventType.ACTION_PRESS)
      await onEvent({ ...event, pressed: 'notice' });
  }

  notifee.onForegroundEvent(relay);
  notifee.onBackgroundEvent(relay);

  // iOS keeps a cold start's tap until we listen. Android has to be asked, and when it repeats an
  // old tap it leaves the press action out.
  if (Platform.OS === 'android') {
    void notifee.getInitialNotification().then(async (detail) => {
      if (detail?.pressAction?.id === TAP) await relay({ type: EventType.PRESS, detail });
    });
  }
}

function translate({ type, detail: { notification, pressAction } }: Event): NoticeEvent | null {
  const event = { id: notification?.id ?? '', groupId: String(notification?.data?.groupId ?? '') };
  switch (type) {
    case EventType.PRESS:
      return { ...event, pressed: 'notice' };
    case EventType.ACTION_PRESS:
      return { ...event, pressed: NOTICE_BUTTONS.find((button) => button === pressAction?.id) };
    case EventType.APP_BLOCKED:
    case EventType.CHANNEL_BLOCKED:
      return event;
    case EventType.DELIVERED:
    case EventType.DISMISSED:
      // Summaries and countdowns come and go because we say so, and are no news.
      return notification?.data?.role === 'notice' ? event : null;
    default:
      return null;
  }
}
