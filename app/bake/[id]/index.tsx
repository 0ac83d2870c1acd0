import { Redirect, router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useCallback, useState } from 'react';

import { LiveBake } from '@/components/bake/LiveBake';
import { useOpenBake } from '@/hooks/useOpenBakes';

export default function BakeRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const bake = useOpenBake(id);
  const [wasOpen] = useState(bake !== undefined);

  if (!bake) return wasOpen ? <BackToActiveBakes /> : <Redirect href={`/bake/${id}/record`} />;
  if (bake.state === 'finished') return <Redirect href={`/bake/${id}/finish`} />;
  return <LiveBake bake={bake} />;
}

/** Where the screen of a bake goes once the bake is cancelled. */
function BackToActiveBakes(): ReactNode {
  useFocusEffect(useCallback(() => router.dismissTo('/bakes'), []));
  return null;
}
