import { useKeepAwake } from 'expo-keep-awake';
import { useIsFocused } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { t } from '@/i18n';
import { currentStep, endOf, readyTime } from '@/lib/bake/steps';
import type { Bake } from '@/lib/bake/types';
import { Choice } from '@/ui/Choice';
import { Section } from '@/ui/layout';
import { Scroll } from '@/ui/Scroll';

import { BakeActions } from './BakeActions';
import { CancelBake } from './CancelBake';
import { NowBlock } from './NowBlock';
import { Progress } from './Progress';
import { useProjected } from './useProjected';
import { Screen } from '../frame/Screen';
import { NoticeTrouble } from '../notices/NoticeTrouble';
import { IngredientList } from '../recipe/IngredientList';
import { Notes } from '../recipe/Notes';
import { ClockChange } from '../schedule/ClockChange';
import { Timeline, type TimelineStep } from '../timeline/Timeline';

const VIEWS = ['steps', 'ingredients'] as const;

export function LiveBake({ bake }: { bake: Bake }): ReactNode {
  const [view, setView] = useState<(typeof VIEWS)[number]>('steps');
  const isFocused = useIsFocused();
  const isHandsOn = bake.state === 'running' && currentStep(bake)?.type === 'active';
  const recipe = bake.recipeSnapshot;

  return (
    <Screen title={recipe.name} footer={<BakeActions bake={bake} />}>
      {isFocused && isHandsOn && <StayAwake />}
      <Scroll>
        <NowBlock bake={bake} />
        <Progress bake={bake} />
        <NoticeTrouble />
        <Choice
          label={t('bake.show')}
          options={VIEWS}
          labelOf={(option) => t(`recipe.${option}`)}
          value={view}
          onChange={setView}
        />
        {view === 'steps' ? (
          <BakeSteps bake={bake} />
        ) : (
          <>
            <IngredientList recipe={recipe} />
            <Notes text={recipe.notes} />
          </>
        )}
        <CancelBake bakeId={bake.id} />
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

function BakeSteps(props: { bake: Bake }): ReactNode {
  const bake = useProjected(props.bake);
  const steps = bake.steps.map((step): TimelineStep => ({
    ...step,
    start: step.plannedStart,
    end: endOf(step),
    note: bake.recipeSnapshot.steps[step.position]?.note ?? '',
  }));
  const done = steps.filter((step) => step.state === 'done');
  const ahead = steps.slice(done.length);
  const end = readyTime(bake);

  return (
    <>
      <ClockChange span={{ start: ahead[0]?.start ?? end, end }} />
      <Timeline steps={ahead} readyAt={end} />
      {done.length > 0 && (
        <Section title={t('bake.doneSteps')}>
          <Timeline steps={done} />
        </Section>
      )}
    </>
  );
}
