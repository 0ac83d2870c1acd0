/** The only folder that knows Notifee. */
import notifee from '@notifee/react-native';
import { Platform } from 'react-native';

import { allowsExactAlarms, openSettings, permissionOf, runChecks } from './checks';
import { listen } from './events';
import { CATEGORIES, CHANNELS, noticePayload, trigger } from './payloads';
import { arrangeShade, idsOf, showing } from './shade';
import type { Notifier } from '../../notifier';

export function createNotifeeNotifier(): Notifier {
  let isPrepared = false;

  /** Each of these calls does nothing on the other platform. */
  async function prepare(): Promise<void> {
    if (isPrepared) return;
    await notifee.createChannels(CHANNELS);
    await notifee.setNotificationCategories(CATEGORIES);
    isPrepared = true;
  }

  return {
    // iOS drops the oldest beyond 64. Notifee documents 50 for Android.
    capacity: Platform.OS === 'ios' ? 64 : 50,

    async schedule(notice) {
      const settings = await notifee.getNotificationSettings();
      if (permissionOf(settings) === 'denied') return;
      await prepare();
      await notifee.createTriggerNotification(
        noticePayload(notice),
        trigger(notice.fireAt, allowsExactAlarms(settings)),
      );
    },
    async arrangeShade(countdowns) {
      await prepare();
      await arrangeShade(countdowns);
    },
    cancel: (ids) => notifee.cancelAllNotifications(ids),
    pendingIds: () => notifee.getTriggerNotificationIds(),
    deliveredIds: async () => idsOf(await showing('notice')),
    requestPermission: async () => permissionOf(await notifee.requestPermission()),
    getPermission: async () => permissionOf(await notifee.getNotificationSettings()),
    runChecks,
    openSettings,
    listen,
  };
}
