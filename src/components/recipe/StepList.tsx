import { memo, type ReactNode } from 'react';

import { useFormat } from '@/hooks/useFormat';
import { t } from '@/i18n';
import { writeDuration, writeLeeway } from '@/lib/input/write';
import { layOut } from '@/lib/planning/plan';
import { leewayOf, totalMinutes } from '@/lib/recipe/recipe';
import type { RecipeContent, Step } from '@/lib/recipe/types';
import { MINUTE } from '@/lib/time';
import { Card } from '@/ui/Card';
import { Row, Section } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { Tile } from '@/ui/Tile';

import { STEP_LOOK } from './looks';
import { LengthPill } from '../timeline/LengthPill';
import { RailRow } from '../timeline/RailRow';

export const StepList = memo(function StepList({
  recipe: { steps, writtenForC },
}: {
  recipe: RecipeContent;
}): ReactNode {
  const temperature = useFormat().temperature(writtenForC);
  const totalMin = totalMinutes(steps);
  return (
    <Section
      title={
        steps.some((step) => step.place === 'counter')
          ? t('recipe.stepsAt', { temperature })
          : t('recipe.steps')
      }
    >
      <Card flush>
        {layOut(steps, 0).map((step, index) => (
          <RailRow
            key={index}
            aria-label={`${step.title}, ${t(`recipe.type.${step.type}`)}, ${writeDuration(step.durationMin)}`}
            dot={STEP_LOOK[step.type].color}
            title={step.title}
            trailing={<LengthPill type={step.type} minutes={step.durationMin} />}
            details={<StepTiming step={step} offsetMin={step.start / MINUTE} totalMin={totalMin} />}
          />
        ))}
      </Card>
    </Section>
  );
});

interface StepTimingProps {
  step: Step;
  offsetMin: number;
  totalMin: number;
}

function StepTiming({ step, offsetMin, totalMin }: StepTimingProps): ReactNode {
  const leeway = leewayOf(step);
  const facts = [
    step.place && t(`recipe.place.${step.place}`),
    leeway && t('recipe.leeway', { range: writeLeeway(leeway) }),
  ].filter(Boolean);
  return (
    <>
      <Row gap="xs" wrap>
        <Tile small label={t('recipe.timing.takes')} value={writeDuration(step.durationMin)} />
        <Tile small label={t('recipe.timing.fromStart')} value={writeDuration(offsetMin)} />
        <Tile small label={t('recipe.timing.toEnd')} value={writeDuration(totalMin - offsetMin)} />
      </Row>
      {facts.length > 0 && (
        <Text variant="captionStrong" color="mintText">
          {facts.join(' · ')}
        </Text>
      )}
      {step.note !== '' && <Text variant="small">{step.note}</Text>}
    </>
  );
}
