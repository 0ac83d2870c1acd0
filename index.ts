import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { Root } from '@/components/root/Root';
import { createDeviceServices } from '@/services/device';
import { createStoreBilling } from '@/services/device/billing';
import { createApp } from '@/state/app';

const app = createApp({ ...createDeviceServices(), billing: createStoreBilling() });

registerRootComponent(() => createElement(Root, { app }));
