import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import type { App } from '@/state/app';

import { AppProvider } from './AppProvider';

const routes = require.context('../../../app', true, /\.tsx$/);

/** What every entry point renders, with an app built on that entry's services. */
export function Root({ app }: { app: App }): ReactNode {
  return (
    <AppProvider app={app}>
      <ExpoRoot context={routes} />
    </AppProvider>
  );
}
