import { Root } from '@/components/root/Root';
import { deviceClock } from '@/services/device/clock';
import { connect } from '@/services/device/sql';
import { createApp } from '@/state/app';
import { randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';

import { FakeNotifier } from '../../test/fakes/FakeNotifier';
import { Panel } from '../Panel';
import { BrowserTimePicker } from './BrowserTimePicker';
import { ClockControls } from './ClockControls';
import { dials } from './dials';
import { NoticeControls } from './NoticeControls';

const clock = { ...deviceClock, now: (): number => Date.now() + dials.getState().clockAheadMs };
const notifier = new FakeNotifier(clock.now);
const app = createApp({
  connect,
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
        <NoticeControls app={app} notifier={notifier} />
      </Panel>
    </>
  );
}
