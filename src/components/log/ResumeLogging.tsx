import { router } from 'expo-router';
import { type ReactNode, useEffect } from 'react';

import { useApp } from '@/hooks/useApp';

/** Puts the baker back on Finish bake if the app was killed behind the camera. */
export function ResumeLogging(): ReactNode {
  const { album } = useApp();
  useEffect(() => {
    void album.recover().then((bakeId) => bakeId && router.push(`/bake/${bakeId}/finish`));
  }, [album]);
  return null;
}
