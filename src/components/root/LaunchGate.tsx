import { hide as hideSplash } from 'expo-splash-screen';
import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { useStore } from 'zustand';

import { useApp } from '@/hooks/useApp';
import { useForeground } from '@/hooks/useForeground';
import { t } from '@/i18n';
import { useKitFonts } from '@/ui/useKitFonts';

import { FailureScreen } from '../frame/Failure';

/** Holds the splash screen until the fonts and the stored data are there. */
export function LaunchGate({ children }: PropsWithChildren): ReactNode {
  const app = useApp();
  const { status, cause } = useStore(app.launch.store);
  const isWaiting = !useKitFonts() || status === 'opening';
  useForeground();

  useEffect(() => {
    if (!isWaiting) hideSplash();
  }, [isWaiting]);

  if (isWaiting) return null;
  if (status === 'open') return children;
  return (
    <FailureScreen
      title={t(`failure.${status}.title`)}
      body={t(`failure.${status}.body`)}
      cause={cause}
      onRetry={app.enterForeground}
    />
  );
}
