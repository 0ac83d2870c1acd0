import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { LiveBake } from '@/components/bake/LiveBake';
import { Gone } from '@/components/frame/Gone';
import { useOpenBake } from '@/hooks/useOpenBakes';

export default function BakeRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const bake = useOpenBake(id);
  if (!bake) return <Gone />;
  if (bake.state === 'finished') return <Redirect href={`/bake/${id}/finish`} />;
  return <LiveBake bake={bake} />;
}
