import { randomUUID } from 'expo-crypto';

import type { Services } from '..';
import { deviceClock } from './clock';
import { deviceDocuments } from './documents';
import { createNotifeeNotifier } from './notifee';
import { devicePhotoFolder } from './photoFolder';
import { devicePhotoPicker } from './photoPicker';
import { sha256 } from './sha256';
import { connect } from './sql';
import { DeviceTimePicker } from './TimePicker';

/** Billing is left to the entry point, because a dev build has a stand-in for it. */
export function createDeviceServices(): Omit<Services, 'billing'> {
  return {
    connect,
    newId: randomUUID,
    clock: deviceClock,
    sha256,
    notifier: createNotifeeNotifier(),
    photoPicker: devicePhotoPicker,
    photoFolder: devicePhotoFolder,
    documents: deviceDocuments,
    TimePicker: DeviceTimePicker,
  };
}
