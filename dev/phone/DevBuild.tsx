import { Root } from '@/components/root/Root';
import { createDeviceServices } from '@/services/device';
import { createApp } from '@/state/app';
import type { ReactNode } from 'react';

const app = createApp(createDeviceServices());

export function DevBuild(): ReactNode {
  return <Root app={app} />;
}
