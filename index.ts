import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { Root } from '@/components/root/Root';
import { createDeviceServices } from '@/services/device';
import { createApp } from '@/state/app';

const app = createApp(createDeviceServices());

registerRootComponent(() => createElement(Root, { app }));
