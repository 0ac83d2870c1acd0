import type { ReactNode } from 'react';

import { RouteRecord } from '@/components/log/RouteRecord';
import { Gated } from '@/components/plus/Gated';
import { Scheduler } from '@/components/schedule/Scheduler';
import { useApp } from '@/hooks/useApp';
import { useFormat } from '@/hooks/useFormat';
import { t } from '@/i18n';
import { asBaked } from '@/lib/log/asBaked';

export default function BakeAgainRoute(): ReactNode {
  const { bakes } = useApp();
  const format = useFormat();
  return (
    <RouteRecord task>
      {({ bake, log }) => (
        <Gated gate="bake">
          <Scheduler
            recipeId={bake.recipeId}
            recipe={asBaked(bake)}
            lastPlan={bake}
            doughTempC={bake.doughTempC}
            origin={t('record.origin', { date: format.date(log.finishedAt) })}
            onConfirm={bakes.schedule}
          />
        </Gated>
      )}
    </RouteRecord>
  );
}
