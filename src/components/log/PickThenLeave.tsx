import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { ActivityIndicator } from 'react-native-paper';

import { useApp } from '@/hooks/useApp';
import { t } from '@/i18n';
import type { PhotoSource } from '@/state/album';

import { Screen, useLeave } from '../frame/Screen';

/**
 * Carries on to the camera or library after a purchase. It closes only afterwards, because iOS won't
 * present a picker while a modal is on its way out.
 */
export function PickThenLeave({
  bakeId,
  source,
}: {
  bakeId: string;
  source: PhotoSource;
}): ReactNode {
  const { album } = useApp();
  const leave = useLeave();
  const pick = useEffectEvent(() => void album.add(bakeId, source).then(leave));
  useEffect(() => pick(), []);
  return (
    <Screen task title={t('finish.photos.adding')}>
      <ActivityIndicator size="large" aria-label={t('finish.photos.adding')} />
    </Screen>
  );
}
