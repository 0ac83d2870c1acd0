import { type ErrorBoundaryProps, Stack } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';

import { FailureScreen } from '@/components/frame/Failure';
import { ResumeLogging } from '@/components/log/ResumeLogging';
import { OpenTappedBake } from '@/components/notices/OpenTappedBake';
import { LaunchGate } from '@/components/root/LaunchGate';
import { t } from '@/i18n';
import { KitProvider } from '@/ui/KitProvider';

void preventAutoHideAsync();

/** A link to any screen opens it over the tabs, so there is always somewhere to go back to. */
export const unstable_settings = { anchor: '(tabs)' };

const TASKS = [
  'apply',
  'recipe/new',
  'recipe/built-in',
  'recipe/paste',
  'recipe/[id]/edit',
  'recipe/[id]/duplicate',
  'recipe/[id]/schedule',
  'bake/[id]/reschedule',
  'bake/[id]/finish',
  'bake/[id]/again',
  'bake/[id]/add-photos',
  'plus',
  'privacy',
  'terms',
];

export default function RootLayout(): ReactNode {
  return (
    <KitProvider>
      <LaunchGate>
        <Stack screenOptions={{ headerShown: false }}>
          <Stack.Screen name="(tabs)" />
          {TASKS.map((name) => (
            <Stack.Screen key={name} name={name} options={{ presentation: 'modal' }} />
          ))}
          <Stack.Screen name="bake/[id]/photos" options={{ presentation: 'fullScreenModal' }} />
        </Stack>
        <ResumeLogging />
        <OpenTappedBake />
      </LaunchGate>
    </KitProvider>
  );
}

export function ErrorBoundary({ error, retry }: ErrorBoundaryProps): ReactNode {
  return (
    <KitProvider>
      <FailureScreen
        title={t('failure.crash.title')}
        body={t('failure.crash.body')}
        cause={error.message}
        onRetry={retry}
      />
    </KitProvider>
  );
}
