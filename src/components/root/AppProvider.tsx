import { QueryClientProvider } from '@tanstack/react-query';
import type { PropsWithChildren, ReactNode } from 'react';

import { AppContext } from '@/hooks/useApp';
import type { App } from '@/state/app';

export function AppProvider({ app, children }: PropsWithChildren<{ app: App }>): ReactNode {
  return (
    <AppContext value={app}>
      <QueryClientProvider client={app.storage.queryClient}>{children}</QueryClientProvider>
    </AppContext>
  );
}
