import { randomUUID } from 'expo-crypto';

import type { Services } from '..';
import { deviceClock } from './clock';
import { createNotifeeNotifier } from './notifee';
import { connect } from './sql';
import { DeviceTimePicker } from './TimePicker';

export function createDeviceServices(): Services {
  return {
    connect,
    newId: randomUUID,
    clock: deviceClock,
    notifier: createNotifeeNotifier(),
    TimePicker: DeviceTimePicker,
  };
}
