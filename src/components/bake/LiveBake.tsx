import { useKeepAwake } from 'expo-keep-awake';
import { useIsFocused } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { useFormat } from '@/hooks/useFormat';
import { t } from '@/i18n';
import { currentStep } from '@/lib/bake/steps';
import type { Bake } from '@/lib/bake/types';
import { BelowTheFold } from '@/ui/BelowTheFold';
import { Callout } from '@/ui/Callout';
import { Choice } from '@/ui/Choice';
import { Section } from '@/ui/layout';
import { Scroll } from '@/ui/Scroll';

import { BakeActions } from './BakeActions';
import { CancelBake } from './CancelBake';
import { ChangeLength } from './ChangeLength';
import { NowBlock } from './NowBlock';
import { Progress } from './Progress';
import { Refit } from './Refit';
import { type LiveStep, useLiveSteps } from './useLiveSteps';
import { Screen } from '../frame/Screen';
import { NoticeTrouble } from '../notices/NoticeTrouble';
import { IngredientList } from '../recipe/IngredientList';
import { Notes } from '../recipe/Notes';
import { ClockChange } from '../schedule/ClockChange';
import { clashWords } from '../schedule/fitWords';
import { Timeline } from '../timeline/Timeline';

const VIEWS = ['steps', 'ingredients'] as const;

export function LiveBake({ bake }: { bake: Bake }): ReactNode {
  const [view, setView] = useState<(typeof VIEWS)[number]>('steps');
  const isFocused = useIsFocused();
  const isHandsOn = bake.state === 'running' && currentStep(bake)?.type === 'active';
  const recipe = bake.recipeSnapshot;
  const steps = useLiveSteps(bake);
  const warning = clashWords(steps, useFormat());

  return (
    <Screen title={recipe.name} footer={<BakeActions bake={bake} />}>
      {isFocused && isHandsOn && <StayAwake />}
      <Scroll>
        <NowBlock bake={bake} />
        <Progress bake={bake} />
        <NoticeTrouble />
        {warning && bake.state === 'scheduled' && (
          <Callout {...warning} body={`${warning.body} ${t('fit.moveIt')}`} />
        )}
        {warning && bake.state === 'running' && <Refit bake={bake} warning={warning} />}
        <Choice
          label={t('bake.show')}
          options={VIEWS}
          labelOf={(option) => t(`recipe.${option}`)}
          value={view}
          onChange={setView}
        />
        <BelowTheFold>
          {view === 'steps' ? (
            <BakeSteps bake={bake} steps={steps} />
          ) : (
            <>
              <IngredientList recipe={recipe} />
              <Notes text={recipe.notes} />
            </>
          )}
          <CancelBake bakeId={bake.id} />
        </BelowTheFold>
      </Scroll>
    </Screen>
  );
}

/** Floury hands can't unlock a phone. */
function StayAwake(): ReactNode {
  // On Android, letting go fails if the activity has gone, and then nothing is held anyway.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

function BakeSteps({ bake, steps }: { bake: Bake; steps: LiveStep[] }): ReactNode {
  const done = steps.filter((step) => step.state === 'done');
  const ahead = steps.slice(done.length).map((step) => ({
    ...step,
    action: step.type === 'rest' && bake.state !== 'paused' && (
      <ChangeLength look="quiet" height="target" bakeId={bake.id} step={step} />
    ),
  }));
  const span = { start: ahead[0]?.start ?? 0, end: ahead.at(-1)?.end ?? 0 };

  return (
    <>
      <ClockChange span={span} />
      <Timeline steps={ahead} readyAt={span.end} />
      {done.length > 0 && (
        <Section title={t('bake.doneSteps')}>
          <Timeline steps={done} />
        </Section>
      )}
    </>
  );
}
