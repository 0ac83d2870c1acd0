import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useEffect } from 'react';

import { Gone } from '@/components/frame/Gone';
import { Scheduler } from '@/components/schedule/Scheduler';
import { useBakeRule } from '@/hooks/useBakeRule';
import { useOpenBake } from '@/hooks/useOpenBakes';
import { type BakeOrder, replan } from '@/lib/bake/create';
import { withoutFit } from '@/lib/planning/refit';

export default function RescheduleRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const bake = useOpenBake(id);
  const apply = useBakeRule(id);
  const hasStarted = bake !== undefined && bake.state !== 'scheduled';

  useEffect(() => {
    if (hasStarted) router.dismissTo(`/bake/${id}`);
  }, [hasStarted, id]);

  async function confirm(order: BakeOrder): Promise<string | null> {
    return (await apply((latest, now) => replan(latest, order, now))) ? id : null;
  }

  if (!bake) return <Gone task />;
  return (
    <Scheduler
      recipeId={bake.recipeId}
      recipe={withoutFit(bake)}
      replanning={bake}
      doughTempC={bake.doughTempC}
      onConfirm={confirm}
    />
  );
}
