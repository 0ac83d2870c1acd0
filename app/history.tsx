import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { History } from '@/components/log/History';

export default function HistoryRoute(): ReactNode {
  const { recipeId } = useLocalSearchParams<{ recipeId: string }>();
  return <History recipeId={recipeId} />;
}
