import { useFocusEffect } from 'expo-router';
import { type ReactNode, useCallback } from 'react';

import { leaveScreen } from '@/components/frame/Screen';
import { Paywall } from '@/components/plus/Paywall';
import { useHasPlus } from '@/hooks/usePlus';

export default function PlusRoute(): ReactNode {
  const hasPlus = useHasPlus();
  useFocusEffect(
    useCallback(() => {
      if (hasPlus) leaveScreen();
    }, [hasPlus]),
  );
  return <Paywall />;
}
