import { t } from '@/i18n';
import type { Obstacle } from '@/services/notifier';
import type { App } from '@/state/app';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { FakeNotifier } from '../../test/fakes/FakeNotifier';
import { Group, Key } from '../Panel';

const OBSTACLES: [Obstacle, string][] = [
  ['channel', 'Channel blocked'],
  ['exactAlarms', 'No exact alarms'],
  ['battery', 'Battery limits'],
];

export function NoticeControls({ app, notifier }: { app: App; notifier: FakeNotifier }): ReactNode {
  // The fake is no store, so it is read again on every tick.
  useStore(app.ticker.store);

  function togglePermission(): void {
    Object.assign(notifier, {
      permission: notifier.permission === 'denied' ? 'granted' : 'denied',
    });
    void app.enterForeground();
  }

  function toggle(obstacle: Obstacle): void {
    if (!notifier.inTheWay.delete(obstacle)) notifier.inTheWay.add(obstacle);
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
        {OBSTACLES.map(([obstacle, label]) => (
          <Key
            key={obstacle}
            label={label}
            isOn={notifier.inTheWay.has(obstacle)}
            onPress={() => toggle(obstacle)}
          />
        ))}
      </Group>
      {notifier.showing.map((notice) => (
        <Group key={notice.id} title={`${notice.title}\n${notice.body}`}>
          <Key label="Tap notice" onPress={() => notifier.press(notice, 'notice')} />
          {notice.button && (
            <Key
              label={`Press ${t(`notices.button.${notice.button}`)}`}
              onPress={() => notifier.press(notice, notice.button)}
            />
          )}
        </Group>
      ))}
    </>
  );
}
