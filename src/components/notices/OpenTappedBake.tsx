import { router, usePathname } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { useStore } from 'zustand';

import { useApp } from '@/hooks/useApp';

/** Opens the bake whose notice was tapped, over whatever the baker was doing. */
export function OpenTappedBake(): ReactNode {
  const { notices } = useApp();
  const bakeId = useStore(notices.store, ({ bakeToOpen }) => bakeToOpen);
  const pathname = usePathname();

  useEffect(() => {
    if (bakeId === null) return;
    notices.markOpened();
    const isShowing = `${pathname}/`.startsWith(`/bake/${bakeId}/`);
    if (!isShowing) router.push(`/bake/${bakeId}`);
  }, [bakeId, notices, pathname]);

  return null;
}
