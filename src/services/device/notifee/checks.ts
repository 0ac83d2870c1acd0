import notifee, {
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  IOSNotificationSetting,
  type NotificationSettings,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';

import { STEPS_CHANNEL } from './payloads';
import type { Check, Obstacle, Permission } from '../../notifier';

export function permissionOf({ authorizationStatus }: NotificationSettings): Permission {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED ? 'granted' : 'denied';
}

/** Android 14 starts out refusing exact alarms, and then drops one without an error. */
export function allowsExactAlarms(settings: NotificationSettings): boolean {
  return settings.android.alarm !== AndroidNotificationSetting.DISABLED;
}

function check(obstacle: Obstacle, isInTheWay: boolean): Check {
  return { obstacle, status: isInTheWay ? 'inTheWay' : 'clear' };
}

export async function runChecks(): Promise<Check[]> {
  const settings = await notifee.getNotificationSettings();
  if (Platform.OS === 'ios') {
    if (permissionOf(settings) === 'denied') return [];
    return [check('sound', settings.ios.sound === IOSNotificationSetting.DISABLED)];
  }

  // Below the default importance a channel is silent, or blocked altogether.
  const importance =
    (await notifee.getChannel(STEPS_CHANNEL))?.importance ?? AndroidImportance.HIGH;
  const checks = [
    check('channel', importance < AndroidImportance.DEFAULT),
    check('exactAlarms', !allowsExactAlarms(settings)),
    check('battery', await notifee.isBatteryOptimizationEnabled()),
  ];
  // Some makers add a battery manager of their own. An app can find it, but can't read it.
  const { activity } = await notifee.getPowerManagerInfo();
  return activity ? [...checks, { obstacle: 'powerManager', status: 'unknown' }] : checks;
}

export function openSettings(obstacle: Obstacle): Promise<void> {
  switch (obstacle) {
    case 'permission':
    case 'sound':
      return Linking.openSettings();
    case 'channel':
      return notifee.openNotificationSettings(STEPS_CHANNEL);
    case 'exactAlarms':
      return notifee.openAlarmPermissionSettings();
    case 'battery':
      return notifee.openBatteryOptimizationSettings();
    case 'powerManager':
      return notifee.openPowerManagerSettings();
  }
}
