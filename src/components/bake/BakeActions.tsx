import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useBakeRule } from '@/hooks/useBakeRule';
import { t } from '@/i18n';
import { finishStep, resume, startNow } from '@/lib/bake/actions';
import { aimedAt, currentStep } from '@/lib/bake/steps';
import type { Bake } from '@/lib/bake/types';
import type { BakeRule } from '@/state/openBakes';
import { Button } from '@/ui/Button';
import type { IconName } from '@/ui/icons';
import { Row } from '@/ui/layout';

import { NotReady } from './NotReady';

/** The main button is one button throughout, so a double tap can't start a bake and end its step. */
export function BakeActions({ bake }: { bake: Bake }): ReactNode {
  const apply = useBakeRule(bake.id);
  const { rule, ...main } = mainAction(bake);
  return (
    <Row wrap>
      {bake.state === 'scheduled' && (
        <Button
          grow
          look="quiet"
          height="knuckle"
          label={t('bake.changeTime')}
          onPress={() => router.push(`/bake/${bake.id}/reschedule`)}
        />
      )}
      <NotReady bake={bake} />
      <Button grow height="knuckle" {...main} onPress={() => apply(rule)} />
    </Row>
  );
}

function mainAction(bake: Bake): { label: string; icon: IconName; rule: BakeRule } {
  const step = currentStep(bake);
  if (!step) return { label: t('bake.startNow'), icon: 'play', rule: startNow };
  if (bake.state === 'paused') return { label: t('bake.resume'), icon: 'play', rule: resume };
  return {
    label: t('bake.done'),
    icon: 'check',
    rule: (latest, now) => finishStep(latest, aimedAt(bake, step, now), now),
  };
}
