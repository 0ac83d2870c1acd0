import { router } from 'expo-router';
import { type ReactNode, useMemo, useState } from 'react';

import { useApp } from '@/hooks/useApp';
import { useCommitments } from '@/hooks/useCommitments';
import { t } from '@/i18n';
import type { BakeOrder } from '@/lib/bake/create';
import type { Bake } from '@/lib/bake/types';
import { atTemperature } from '@/lib/planning/doughTemperature';
import { loosened } from '@/lib/planning/leeway';
import { type Anchor, hasStartPassed, PLAN_MODES } from '@/lib/planning/plan';
import { proposeAnchor } from '@/lib/planning/propose';
import type { RecipeContent } from '@/lib/recipe/types';
import { Button } from '@/ui/Button';
import { Callout } from '@/ui/Callout';
import { Choice } from '@/ui/Choice';
import { haptics } from '@/ui/haptics';
import { Scroll } from '@/ui/Scroll';

import { DayChoice } from './DayChoice';
import { DoughTemperature, type TypedTemperature } from './DoughTemperature';
import { Preview } from './Preview';
import { TimeBlock } from './TimeBlock';
import { usePlan } from './usePlan';
import { Screen } from '../frame/Screen';

export interface SchedulerProps {
  recipeId: string;
  recipe: RecipeContent;
  /** A scheduled bake whose time is being changed. Without one, a time is proposed. */
  replanning?: Bake;
  lastPlan?: Anchor | null;
  doughTempC?: number | null;
  /** Says where the plan comes from, if not straight from the recipe. */
  origin?: string;
  /** Stores the leeway that the baker gives here. False if that failed. */
  onLoosen?: () => Promise<boolean>;
  /** Stores the plan. Gives the bake's id, or null if that failed. */
  onConfirm: (order: BakeOrder) => Promise<string | null>;
}

export function Scheduler(props: SchedulerProps): ReactNode {
  const { recipeId, replanning, lastPlan = null, origin } = props;
  const { ticker, notices } = useApp();
  const commitments = useCommitments(replanning?.id);
  const [recipe, setRecipe] = useState(props.recipe);
  const [temperature, setTemperature] = useState<TypedTemperature>(props.doughTempC ?? null);
  const doughTempC = temperature === 'unreadable' ? null : temperature;
  const today = useMemo(
    () => (doughTempC === null ? recipe : atTemperature(recipe, doughTempC)),
    [recipe, doughTempC],
  );
  const plan = usePlan(
    today.steps,
    (now) =>
      replanning ?? proposeAnchor({ ...commitments, steps: today.steps, last: lastPlan, now }),
  );
  const hasSteps = recipe.steps.length > 0;

  function changeTemperature(typed: TypedTemperature): void {
    plan.undoFit();
    setTemperature(typed);
  }

  async function loosen(): Promise<void> {
    if ((await props.onLoosen?.()) ?? true) setRecipe(loosened(recipe));
  }

  async function confirm(): Promise<void> {
    const now = ticker.tick();
    const anchor = plan.anchorAt(now);
    if (hasStartPassed(plan.steps, anchor, now)) return haptics.refuse();

    const recipeSnapshot = { ...today, steps: plan.steps };
    const bakeId = await props.onConfirm({ ...anchor, recipeId, recipeSnapshot, doughTempC });
    if (!bakeId) return;
    haptics.success();
    if (replanning) router.dismissTo(`/bake/${bakeId}`);
    else router.replace(`/bake/${bakeId}`);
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
          disabled={plan.isPast || !hasSteps || temperature === 'unreadable'}
          onPress={confirm}
        />
      }
    >
      <Scroll>
        {!hasSteps && <Callout icon="alert" wash="crust" title={t('recipe.needsStep')} />}
        {origin !== undefined && <Callout icon="repeat" wash="mint" title={origin} />}
        <Choice
          label={t('schedule.modeLabel')}
          options={PLAN_MODES}
          labelOf={(mode) => t(`schedule.mode.${mode}`)}
          value={plan.anchor.mode}
          onChange={plan.setMode}
        />
        <TimeBlock plan={plan} />
        <DayChoice plan={plan} />
        <DoughTemperature recipe={recipe} value={temperature} onChange={changeTemperature} />
        <Preview plan={plan} written={today.steps} commitments={commitments} onLoosen={loosen} />
      </Scroll>
    </Screen>
  );
}
