import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useApp } from '@/hooks/useApp';
import { t } from '@/i18n';
import type { BakeOrder } from '@/lib/bake/create';
import { type Anchor, hasStartPassed, PLAN_MODES } from '@/lib/planning/plan';
import type { RecipeContent } from '@/lib/recipe/types';
import { Button } from '@/ui/Button';
import { Callout } from '@/ui/Callout';
import { Choice } from '@/ui/Choice';
import { haptics } from '@/ui/haptics';
import { Scroll } from '@/ui/Scroll';

import { DayChoice } from './DayChoice';
import { Preview } from './Preview';
import { StartPassed } from './StartPassed';
import { TimeBlock } from './TimeBlock';
import { usePlan } from './usePlan';
import { Screen } from '../frame/Screen';

export interface SchedulerProps {
  recipeId: string;
  recipe: RecipeContent;
  /** The time to open on. Without it one is proposed, after `lastPlan` if there is one. */
  initial?: Anchor;
  lastPlan?: Anchor | null;
  /** Stores the plan. Gives the bake's id, or null if that failed. */
  onConfirm: (order: BakeOrder) => Promise<string | null>;
}

export function Scheduler({
  recipeId,
  recipe,
  initial,
  lastPlan = null,
  onConfirm,
}: SchedulerProps): ReactNode {
  const { ticker, notices } = useApp();
  const plan = usePlan(recipe.steps, lastPlan, initial);
  const hasSteps = recipe.steps.length > 0;

  async function confirm(): Promise<void> {
    const now = ticker.tick();
    const anchor = plan.anchorAt(now);
    if (hasStartPassed(recipe.steps, anchor, now)) return haptics.refuse();

    const bakeId = await onConfirm({ ...anchor, recipeId, recipeSnapshot: recipe });
    if (!bakeId) return;
    haptics.success();
    router.dismissTo(`/bake/${bakeId}`);
    await notices.askPermission();
  }

  return (
    <Screen
      task
      overline={t('schedule.batch', { loaves: t('common.loaves', { count: recipe.loaves }) })}
      title={recipe.name}
      footer={
        <Button
          label={t('schedule.confirm')}
          disabled={plan.isPast || !hasSteps}
          onPress={confirm}
        />
      }
    >
      <Scroll>
        {!hasSteps && <Callout icon="alert" wash="crust" title={t('recipe.needsStep')} />}
        <Choice
          label={t('schedule.modeLabel')}
          options={PLAN_MODES}
          labelOf={(mode) => t(`schedule.mode.${mode}`)}
          value={plan.anchor.mode}
          onChange={plan.setMode}
        />
        <TimeBlock plan={plan} />
        <DayChoice
          earliest={plan.earliest}
          value={plan.anchor.anchorTime}
          onChange={plan.setTime}
        />
        {plan.isPast && <StartPassed plan={plan} />}
        <Preview steps={recipe.steps} span={plan.span} />
      </Scroll>
    </Screen>
  );
}
