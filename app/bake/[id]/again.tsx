import type { ReactNode } from 'react';

import { RouteRecord } from '@/components/log/RouteRecord';
import { Gated } from '@/components/plus/Gated';
import { Scheduler } from '@/components/schedule/Scheduler';
import { useApp } from '@/hooks/useApp';
import { asBaked } from '@/lib/log/asBaked';

export default function BakeAgainRoute(): ReactNode {
  const { bakes } = useApp();
  return (
    <RouteRecord task>
      {({ bake }) => (
        <Gated gate="bake">
          <Scheduler
            recipeId={bake.recipeId}
            recipe={asBaked(bake)}
            lastPlan={bake}
            onConfirm={bakes.schedule}
          />
        </Gated>
      )}
    </RouteRecord>
  );
}
