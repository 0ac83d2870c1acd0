import { type ReactNode, useReducer } from 'react';

import type { FakeBilling } from './FakeBilling';
import { Group, Key } from './Panel';

const VERDICTS = ['approved', 'refused', 'cancelled', 'pending'] as const;

export function BillingControls({ billing }: { billing: FakeBilling }): ReactNode {
  const [, redraw] = useReducer((count: number) => count + 1, 0);

  function set(changes: Partial<FakeBilling>): void {
    Object.assign(billing, changes);
    redraw();
  }

  return (
    <Group title="Store">
      <Key label="Grant Plus" onPress={() => billing.grant()} />
      <Key label="Expire Plus" onPress={() => billing.expire()} />
      <Key
        label="Slow"
        isOn={billing.delayMs > 0}
        onPress={() => set({ delayMs: billing.delayMs ? 0 : 12_000 })}
      />
      <Key
        label="Offline"
        isOn={billing.isOffline}
        onPress={() => set({ isOffline: !billing.isOffline })}
      />
      {VERDICTS.map((verdict) => (
        <Key
          key={verdict}
          label={`Purchase ${verdict}`}
          isOn={billing.verdict === verdict}
          onPress={() => set({ verdict })}
        />
      ))}
    </Group>
  );
}
