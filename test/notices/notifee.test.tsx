/** The adapter over Notifee's real JavaScript, validators included. Only its native half is faked. */
import { AppRegistry, DeviceEventEmitter, NativeModules, Platform } from 'react-native';

import { idle } from '../fakes/FakePhone';

const answers = (value) => jest.fn(async () => value);
const native = { ANDROID_API_LEVEL: 35, addListener() {}, removeListeners() {} };
NativeModules.NotifeeApiModule = native;
const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');

const { AlarmType, AndroidImportance, EventType } = require('@notifee/react-native');

const { createNotifeeNotifier } = require('@/services/device/notifee');

const inAnHour = Date.now() + 3_600_000;
const fold = {
  id: 'fold',
  fireAt: inAnHour,
  title: 'Rye & <b>',
  body: 'Now: Fold',
  groupId: 'bake',
  button: 'notReady',
};
const countdown = { groupId: 'bake', title: 'Rye', body: 'Bulk, then Shape', endsAt: inAnHour };

let notifier;
beforeEach(() => {
  Object.assign(native, {
    getNotificationSettings: answers({
      authorizationStatus: 1,
      android: { alarm: 1 },
      ios: { sound: 1 },
    }),
    getDisplayedNotifications: answers([]),
    getInitialNotification: answers(null),
    createChannels: answers(),
    setNotificationCategories: answers(),
    createTriggerNotification: answers(),
    displayNotification: answers(),
    cancelAllNotifications: answers(),
    cancelAllNotificationsWithIds: answers(),
  });
  notifier = createNotifeeNotifier();
});

async function sent(notice) {
  await notifier.schedule(notice);
  const [payload, trigger] = native.createTriggerNotification.mock.lastCall;
  return { ...payload, trigger };
}

function listen() {
  const events = [];
  notifier.listen(async (event) => void events.push(event));
  return events;
}

const emit = (type, detail) =>
  DeviceEventEmitter.emit('app.notifee.notification-event', { type, detail });
const buttonEvent = (notification) => ({
  type: EventType.ACTION_PRESS,
  detail: { notification, pressAction: { id: 'notReady' } },
});

it.each([fold, { ...fold, button: undefined, isSilent: true }, { ...fold, button: 'extend' }])(
  'gets a notice with button $button past Notifee’s validators',
  async (notice) => {
    expect(await sent(notice)).toMatchObject({ id: 'fold', trigger: { timestamp: inAnHour } });
  },
);

it('schedules nothing without permission', async () => {
  native.getNotificationSettings = answers({ authorizationStatus: 0, android: {}, ios: {} });

  await notifier.schedule(fold);

  expect(native.createTriggerNotification).not.toHaveBeenCalled();
});

it('does not cancel everything when there is nothing to cancel', async () => {
  await notifier.cancel([]);

  expect(native.cancelAllNotifications).not.toHaveBeenCalled();
});

it('passes on a tap with its bake', async () => {
  const events = listen();

  emit(EventType.PRESS, { notification: await sent(fold) });

  expect(events).toEqual([{ id: 'fold', groupId: 'bake', pressed: 'notice' }]);
});

it('does not answer its own scheduling with another pass', async () => {
  const events = listen();

  emit(EventType.TRIGGER_NOTIFICATION_CREATED, { notification: await sent(fold) });

  expect(events).toEqual([]);
});

if (Platform.OS === 'ios') {
  it('sounds, breaks through Focus, and threads by bake', async () => {
    expect((await sent(fold)).ios).toMatchObject({
      sound: 'default',
      interruptionLevel: 'timeSensitive',
      threadId: 'bake',
    });
  });

  it('gives a silent notice no sound', async () => {
    expect((await sent({ ...fold, isSilent: true })).ios).not.toHaveProperty('sound');
  });

  it('leaves the baker’s text unescaped', async () => {
    expect((await sent(fold)).title).toBe('Rye & <b>');
  });

  it('registers the category that a button needs', async () => {
    const { categoryId } = (await sent(fold)).ios;

    expect(native.setNotificationCategories.mock.lastCall[0]).toContainEqual({
      id: categoryId,
      actions: [{ id: 'notReady', title: 'Not ready yet', foreground: true }],
    });
  });

  it('passes on a button, and then opens its bake', async () => {
    const events = listen();

    DeviceEventEmitter.emit(
      'app.notifee.notification-event-background',
      buttonEvent(await sent(fold)),
    );
    await idle();

    expect(events.map(({ pressed }) => pressed)).toEqual(['notReady', 'notice']);
  });
}

if (Platform.OS === 'android') {
  it('uses an alarm clock', async () => {
    expect((await sent(fold)).trigger.alarmManager.type).toBe(AlarmType.SET_ALARM_CLOCK);
  });

  it('falls back to an inexact alarm when exact ones are refused', async () => {
    native.getNotificationSettings = answers({ authorizationStatus: 1, android: { alarm: 0 } });

    expect((await sent(fold)).trigger.alarmManager.type).toBe(AlarmType.SET_AND_ALLOW_WHILE_IDLE);
  });

  it('posts to a channel that sounds', async () => {
    const { channelId } = (await sent(fold)).android;

    const channel = native.createChannels.mock.lastCall[0].find(({ id }) => id === channelId);
    expect(channel).toMatchObject({ sound: 'default', importance: AndroidImportance.HIGH });
  });

  it('escapes the baker’s text, which Android reads as HTML', async () => {
    expect((await sent(fold)).title).toBe('Rye &amp; &lt;b&gt;');
  });

  it('puts a summary over a bake’s delivered notices', async () => {
    native.getDisplayedNotifications = answers([{ notification: await sent(fold) }]);

    await notifier.arrangeShade([]);

    expect(native.displayNotification.mock.calls).toMatchObject([
      [{ android: { groupId: 'bake', groupSummary: true } }],
    ]);
  });

  it('shows a countdown that the system runs by itself', async () => {
    await notifier.arrangeShade([countdown]);

    expect(native.displayNotification.mock.lastCall[0].android).toMatchObject({
      showChronometer: true,
      chronometerDirection: 'down',
      timestamp: inAnHour,
      asForegroundService: false,
    });
  });

  it('removes the countdown of a bake that has stopped', async () => {
    await notifier.arrangeShade([countdown]);
    const [notification] = native.displayNotification.mock.lastCall;
    native.getDisplayedNotifications = answers([{ notification }]);

    await notifier.arrangeShade([]);

    expect(native.cancelAllNotificationsWithIds.mock.lastCall[0]).toEqual([notification.id]);
  });

  it('opens the bake once when a cold start reports its tap twice', async () => {
    const detail = { notification: await sent(fold), pressAction: { id: 'default' } };
    native.getInitialNotification = answers(detail);

    const events = listen();
    await idle();
    emit(EventType.PRESS, detail);

    expect(events).toHaveLength(1);
  });

  it('passes on a button that is pressed with the app closed', async () => {
    const events = listen();
    const [, task] = registerHeadlessTask.mock.calls.find(
      ([name]) => name === 'app.notifee.notification-event',
    );

    await task()(buttonEvent(await sent(fold)));

    expect(events).toEqual([{ id: 'fold', groupId: 'bake', pressed: 'notReady' }]);
  });

  it('reports each setting that can stop or delay a notice', async () => {
    native.getChannel = answers({ importance: AndroidImportance.LOW });
    native.isBatteryOptimizationEnabled = answers(false);
    native.getPowerManagerInfo = answers({ activity: 'AutoStartActivity' });

    expect(await notifier.runChecks()).toEqual([
      { obstacle: 'channel', status: 'inTheWay' },
      { obstacle: 'exactAlarms', status: 'clear' },
      { obstacle: 'battery', status: 'clear' },
      { obstacle: 'powerManager', status: 'unknown' },
    ]);
  });
}
