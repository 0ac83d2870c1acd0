import type { ReactNode } from 'react';

import { useBakeRule } from '@/hooks/useBakeRule';
import { useFormat } from '@/hooks/useFormat';
import { t } from '@/i18n';
import { extendStep, pause } from '@/lib/bake/actions';
import { aimedAt, currentStep } from '@/lib/bake/steps';
import type { Bake } from '@/lib/bake/types';
import { Button } from '@/ui/Button';
import { Block } from '@/ui/Card';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';

import { ChangeLength } from './ChangeLength';
import { Countdown } from './Countdown';
import { standingOf } from './standing';

const EXTENSIONS_MIN = [5, 15];

/** The current step, to be read across a kitchen and pressed with a knuckle. */
export function NowBlock({ bake }: { bake: Bake }): ReactNode {
  const apply = useBakeRule(bake.id);
  const { color, status, title, next } = standingOf(bake, useFormat());
  const step = currentStep(bake);
  const note = step && bake.recipeSnapshot.steps[step.position]?.note;
  const big = { look: 'plain', height: 'knuckle', grow: true } as const;

  return (
    <Block fill={color}>
      <Column gap="none">
        <Text variant="overline">{status}</Text>
        <Text role="heading" aria-live="polite" variant="cardTitle">
          {title}
        </Text>
        <Countdown bake={bake} variant="figureHuge" />
        <Text variant="smallStrong">{next}</Text>
      </Column>
      {Boolean(note) && <Text>{note}</Text>}
      {bake.state === 'running' && step && (
        <Row wrap>
          {EXTENSIONS_MIN.map((minutes) => (
            <Button
              key={minutes}
              repeatable
              {...big}
              label={t('bake.extend', { minutes })}
              onPress={() =>
                apply((latest, now) =>
                  extendStep(latest, { position: aimedAt(bake, step, now).position, minutes }, now),
                )
              }
            />
          ))}
          <Button {...big} label={t('bake.pause')} onPress={() => apply(pause)} />
          {step.type === 'rest' && <ChangeLength {...big} bakeId={bake.id} step={step} />}
        </Row>
      )}
    </Block>
  );
}
