import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { Loaded } from '@/components/frame/Loaded';
import { FinishBake } from '@/components/log/FinishBake';
import { useApp } from '@/hooks/useApp';
import { useOpenBake } from '@/hooks/useOpenBakes';
import { isActive } from '@/lib/bake/progress';

export default function FinishRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { log } = useApp();
  const bake = useOpenBake(id);

  // "Not ready yet", here or on a notice, sets the bake running again.
  if (bake && isActive(bake)) return <Redirect href={`/bake/${id}`} />;
  return (
    <Loaded task query={log.recordWithDraft(id)}>
      {(record) => <FinishBake {...record} />}
    </Loaded>
  );
}
