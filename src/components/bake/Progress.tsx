import type { ReactNode } from 'react';

import { useFormat } from '@/hooks/useFormat';
import { useTime } from '@/hooks/useTime';
import { t } from '@/i18n';
import { driftMinutes, progressOf } from '@/lib/bake/progress';
import { readyTime } from '@/lib/bake/steps';
import type { Bake } from '@/lib/bake/types';
import { writeDuration } from '@/lib/input/write';
import { MINUTE } from '@/lib/time';
import { Figure } from '@/ui/Figure';
import { Column, Row } from '@/ui/layout';
import { Meter } from '@/ui/Meter';
import { Pill } from '@/ui/Pill';
import { Text } from '@/ui/Text';

import { useProjected } from './useProjected';

export function Progress({ bake }: { bake: Bake }): ReactNode {
  const format = useFormat();
  const projected = useProjected(bake);
  const drift = driftMinutes(projected);
  return (
    <Column gap="sm">
      <Elapsed
        bake={bake}
        ready={t('bake.readyAt', { time: format.moment(readyTime(projected)) })}
      />
      {drift !== 0 && (
        <Row>
          <Pill
            icon="clock"
            wash="honey"
            label={t(drift > 0 ? 'bake.later' : 'bake.earlier', {
              length: writeDuration(Math.abs(drift)),
            })}
          />
        </Row>
      )}
    </Column>
  );
}

function Elapsed({ bake, ready }: { bake: Bake; ready: string }): ReactNode {
  const { elapsed, total } = progressOf(
    bake,
    useTime((now) => now),
  );
  return (
    <>
      <Meter label={t('bake.progress')} share={elapsed / total} />
      <Row wrap spread>
        <Figure
          value={writeDuration(Math.floor(elapsed / MINUTE))}
          word={t('bake.ofTotal', { length: writeDuration(total / MINUTE) })}
        />
        <Text variant="smallStrong">{ready}</Text>
      </Row>
    </>
  );
}
