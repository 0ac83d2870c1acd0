import { Root } from '@/components/root/Root';
import { deviceClock } from '@/services/device/clock';
import { sha256 } from '@/services/device/sha256';
import { connect } from '@/services/device/sql';
import { createApp } from '@/state/app';
import { randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';
import { Dimensions } from 'react-native';

import { FakeNotifier } from '../../test/fakes/FakeNotifier';
import { BillingControls } from '../BillingControls';
import { FakeBilling } from '../FakeBilling';
import { Panel } from '../Panel';
import { BrowserTimePicker } from './BrowserTimePicker';
import { CameraControls } from './CameraControls';
import { ClockControls } from './ClockControls';
import { dials } from './dials';
import { browserDocuments } from './documents';
import { NoticeControls } from './NoticeControls';
import { browserPhotoFolder, browserPhotoPicker, loadPhotoFolder } from './photos';

// A browser has no text size setting, so the tests of large text set one.
Dimensions.get('window').fontScale = dials.getState().fontScale;

const clock = { ...deviceClock, now: (): number => Date.now() + dials.getState().clockAheadMs };
const notifier = new FakeNotifier(clock.now);
const billing = new FakeBilling(clock.now);
const app = createApp({
  billing,
  connect: () => loadPhotoFolder().then(connect),
  sha256,
  photoPicker: browserPhotoPicker,
  photoFolder: browserPhotoFolder,
  documents: browserDocuments,
  newId: randomUUID,
  clock,
  notifier,
  TimePicker: BrowserTimePicker,
});

app.ticker.store.subscribe(() => notifier.deliverDue());

export function Preview(): ReactNode {
  return (
    <>
      <Root app={app} />
      <Panel>
        <ClockControls app={app} />
        <BillingControls billing={billing} />
        <CameraControls />
        <NoticeControls app={app} notifier={notifier} />
      </Panel>
    </>
  );
}
