import type { App } from '@/state/app';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { FakeNotifier } from '../../test/fakes/FakeNotifier';
import { Group, Key } from '../Panel';

export function NoticeControls({ app, notifier }: { app: App; notifier: FakeNotifier }): ReactNode {
  useStore(app.ticker.store);

  function togglePermission(): void {
    notifier.setPermission(notifier.permission === 'denied' ? 'granted' : 'denied');
    void app.enterForeground();
  }

  return (
    <>
      <Group title={`Notices: ${notifier.pending.length} pending`}>
        <Key
          label="Permission denied"
          isOn={notifier.permission === 'denied'}
          onPress={togglePermission}
        />
      </Group>
      {notifier.arrived.slice(-3).map(({ id, title, body }) => (
        <Group key={id} title={`${title}\n${body}`} />
      ))}
    </>
  );
}
