import { createContext, useContext } from 'react';

import type { App } from '@/state/app';

export const AppContext = createContext<App | null>(null);

export function useApp(): App {
  const app = useContext(AppContext);
  if (!app) throw new Error('Screens must be rendered inside an AppProvider');
  return app;
}
