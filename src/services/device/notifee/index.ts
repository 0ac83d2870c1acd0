import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  type NotificationSettings,
  TriggerType,
} from '@notifee/react-native';
import { Linking } from 'react-native';

import { t } from '@/i18n';

import type { Notifier, Permission } from '../../notifier';

function permissionOf({ authorizationStatus }: NotificationSettings): Permission {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED ? 'granted' : 'denied';
}

export function createNotifeeNotifier(): Notifier {
  const getPermission = async (): Promise<Permission> =>
    permissionOf(await notifee.getNotificationSettings());

  return {
    async schedule({ id, fireAt, title, body, groupId }) {
      if ((await getPermission()) === 'denied') return;
      const channelId = await notifee.createChannel({
        id: 'steps',
        name: t('notices.channels.steps'),
        importance: AndroidImportance.HIGH,
        sound: 'default',
      });
      await notifee.createTriggerNotification(
        {
          id,
          title,
          body,
          ios: { threadId: groupId, sound: 'default' },
          android: { channelId, groupId, pressAction: { id: 'default' } },
        },
        {
          type: TriggerType.TIMESTAMP,
          timestamp: fireAt,
          alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
        },
      );
    },
    cancel: (ids) => notifee.cancelAllNotifications(ids),
    pendingIds: () => notifee.getTriggerNotificationIds(),
    requestPermission: async () => permissionOf(await notifee.requestPermission()),
    getPermission,
    openSettings: () => Linking.openSettings(),
  };
}
