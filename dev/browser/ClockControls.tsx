import { nextBoundary } from '@/lib/bake/catchUp';
import { writeDuration } from '@/lib/input/write';
import { MINUTE } from '@/lib/time';
import type { App } from '@/state/app';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Group, Key } from '../Panel';
import { dials } from './dials';

export function ClockControls({ app }: { app: App }): ReactNode {
  const { now } = useStore(app.ticker.store);

  function skip(milliseconds: number): void {
    dials.setState(({ clockAheadMs }) => ({ clockAheadMs: clockAheadMs + milliseconds }));
    void app.enterForeground();
  }

  function skipToNextStep(): void {
    const boundaries = app.bakes.store.getState().bakes.flatMap((bake) => nextBoundary(bake) ?? []);
    if (boundaries.length > 0) skip(Math.min(...boundaries) - app.services.clock.now());
  }

  return (
    <Group title={`Clock: ${new Date(now).toLocaleString()}`}>
      {[1, 10, 60, 720].map((minutes) => (
        <Key
          key={minutes}
          label={`Skip ${writeDuration(minutes)}`}
          onPress={() => skip(minutes * MINUTE)}
        />
      ))}
      <Key label="Skip to next step" onPress={skipToNextStep} />
      <Key label="Real time" onPress={() => skip(-dials.getState().clockAheadMs)} />
    </Group>
  );
}
