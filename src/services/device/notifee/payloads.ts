/** Our notices in Notifee's terms. */
import {
  AlarmType,
  AndroidCategory,
  type AndroidChannel,
  AndroidGroupAlertBehavior,
  AndroidImportance,
  AndroidStyle,
  AndroidVisibility,
  type IOSNotificationCategory,
  type Notification,
  type NotificationAndroid,
  type TimestampTrigger,
  TriggerType,
} from '@notifee/react-native';
import { Platform } from 'react-native';

import { t } from '@/i18n';
import { NOTICE_BUTTONS } from '@/lib/notices/buttons';
import { palettes } from '@/theme';

import type { Notice, ShadeCountdown } from '../../notifier';

export const STEPS_CHANNEL = 'steps';
const QUIET_CHANNEL = 'quiet';
const COUNTDOWN_CHANNEL = 'countdown';

/** Notifee's name for a tap on the notice itself. On Android it also opens the app. */
export const TAP = 'default';

export const CHANNELS: AndroidChannel[] = [
  {
    id: STEPS_CHANNEL,
    name: t('notices.channels.steps'),
    importance: AndroidImportance.HIGH,
    sound: 'default',
  },
  {
    id: QUIET_CHANNEL,
    name: t('notices.channels.quiet'),
    importance: AndroidImportance.LOW,
    vibration: false,
  },
  {
    id: COUNTDOWN_CHANNEL,
    name: t('notices.channels.countdown'),
    importance: AndroidImportance.LOW,
    vibration: false,
    badge: false,
  },
];

/**
 * iOS takes buttons by category, so each button has a category of the same name. They bring the app
 * to the front, because a closed app starts its JavaScript only when it gets a scene.
 */
export const CATEGORIES: IOSNotificationCategory[] = NOTICE_BUTTONS.map((id) => ({
  id,
  actions: [{ id, title: t(`notices.button.${id}`), foreground: true }],
}));

const ANDROID_BASICS: NotificationAndroid = {
  // The drawable is in plugins/res. Android loses a notice whose icon it can't find.
  smallIcon: 'ic_notice',
  color: palettes.light.crust,
  pressAction: { id: TAP },
  visibility: AndroidVisibility.PUBLIC,
};

/** Android reads a notice's text as HTML, and iOS doesn't. */
function asText(text: string): string {
  if (Platform.OS !== 'android') return text;
  return text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/>/g, '&gt;');
}

export function noticePayload({
  id,
  title,
  body,
  groupId,
  isSilent,
  button,
}: Notice): Notification {
  return {
    id,
    title: asText(title),
    body: asText(body),
    data: { groupId, role: 'notice' },
    // Notifee refuses some keys that are present but undefined, so optional ones are spread in.
    ios: {
      threadId: groupId,
      ...(!isSilent && { sound: 'default', interruptionLevel: 'timeSensitive' }),
      ...(button && { categoryId: button }),
    },
    android: {
      ...ANDROID_BASICS,
      channelId: isSilent ? QUIET_CHANNEL : STEPS_CHANNEL,
      // Android 7 has no channels, and reads these instead.
      ...(!isSilent && { sound: 'default', importance: AndroidImportance.HIGH }),
      category: AndroidCategory.REMINDER,
      groupId,
      groupAlertBehavior: AndroidGroupAlertBehavior.CHILDREN,
      style: { type: AndroidStyle.BIGTEXT, text: asText(body) },
      ...(button && {
        actions: [{ title: t(`notices.button.${button}`), pressAction: { id: button } }],
      }),
    },
  };
}

/** Only an alarm clock is neither delayed nor rationed while the phone dozes. */
export function trigger(timestamp: number, mayBeExact: boolean): TimestampTrigger {
  const type = mayBeExact ? AlarmType.SET_ALARM_CLOCK : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
  return { type: TriggerType.TIMESTAMP, timestamp, alarmManager: { type } };
}

/** Android draws a group only around a summary. `title` comes from a notice, so it is escaped already. */
export function summaryPayload(groupId: string, title: string): Notification {
  return {
    id: `${groupId}/summary`,
    title,
    subtitle: title,
    data: { groupId, role: 'shade' },
    android: {
      ...ANDROID_BASICS,
      channelId: STEPS_CHANNEL,
      groupId,
      groupSummary: true,
      groupAlertBehavior: AndroidGroupAlertBehavior.CHILDREN,
    },
  };
}

/** The system runs this countdown and removes it at zero, so it needs no foreground service. */
export function countdownPayload({ title, body, groupId, endsAt }: ShadeCountdown): Notification {
  return {
    id: `${groupId}/countdown/${endsAt}`,
    title: asText(title),
    body: asText(body),
    data: { groupId, role: 'shade' },
    android: {
      ...ANDROID_BASICS,
      channelId: COUNTDOWN_CHANNEL,
      importance: AndroidImportance.LOW,
      ongoing: true,
      autoCancel: false,
      timestamp: endsAt,
      showTimestamp: true,
      showChronometer: true,
      chronometerDirection: 'down',
      timeoutAfter: Math.max(endsAt - Date.now(), 1),
    },
  };
}
