import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { History } from '@/components/log/History';

export default function HistoryRoute(): ReactNode {
  const { recipeId, compareWith } = useLocalSearchParams<{
    recipeId?: string;
    compareWith?: string;
  }>();
  return <History recipeId={recipeId} compareWith={compareWith} />;
}
