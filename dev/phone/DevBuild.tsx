import { Root } from '@/components/root/Root';
import { createDeviceServices } from '@/services/device';
import { createApp } from '@/state/app';
import type { ReactNode } from 'react';

import { BillingControls } from '../BillingControls';
import { FakeBilling } from '../FakeBilling';
import { Panel } from '../Panel';

const billing = new FakeBilling(Date.now);
const app = createApp({ ...createDeviceServices(), billing });

/** On a phone, only the store is a stand-in. */
export function DevBuild(): ReactNode {
  return (
    <>
      <Root app={app} />
      <Panel>
        <BillingControls billing={billing} />
      </Panel>
    </>
  );
}
