import { type ReactNode, useState } from 'react';

import { useBakeRule } from '@/hooks/useBakeRule';
import { useFormat } from '@/hooks/useFormat';
import { useMinute } from '@/hooks/useTime';
import { t } from '@/i18n';
import { reopenedEnd, reopenStep } from '@/lib/bake/actions';
import type { Bake, BakeStep } from '@/lib/bake/types';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';

/** How many of the latest steps are offered before the baker asks for more. */
const NEAREST_STEPS = 3;

export interface NotReadyProps {
  bake: Bake;
}

/** For dough that is behind the clock, and for a mistaken "Done": goes back to an ended step. */
export function NotReady(props: NotReadyProps): ReactNode {
  const [isOpen, setOpen] = useState(false);
  if (props.bake.steps[0]?.state !== 'done') return null;
  return (
    <>
      <Button
        grow
        look="quiet"
        height="knuckle"
        label={t('bake.notReady.open')}
        onPress={() => setOpen(true)}
      />
      {isOpen && <EndedSteps {...props} onDismiss={() => setOpen(false)} />}
    </>
  );
}

function EndedSteps({
  bake,

  onDismiss,
}: NotReadyProps & { onDismiss: () => void }): ReactNode {
  const apply = useBakeRule(bake.id);
  const format = useFormat();
  const minute = useMinute();
  const [shown, setShown] = useState(NEAREST_STEPS);
  const ended = bake.steps.filter((step) => step.state === 'done').reverse();

  async function reopen(step: BakeStep): Promise<void> {
    onDismiss();
    await apply((latest, now) => reopenStep(latest, step, now));
  }

  return (
    <Dialog title={t('bake.notReady.title')} body={t('bake.notReady.body')} onDismiss={onDismiss}>
      {ended.slice(0, shown).map((step, index) => (
        <Button
          key={step.id}
          look={index === 0 ? 'main' : 'plain'}
          height="knuckle"
          label={t('bake.notReady.step', {
            number: step.position + 1,
            step: step.title,
            time: format.moment(reopenedEnd(step, minute)),
          })}
          onPress={() => reopen(step)}
        />
      ))}
      {ended.length > shown && (
        <Button
          look="quiet"
          label={t('bake.notReady.earlier')}
          onPress={() => setShown(ended.length)}
        />
      )}
    </Dialog>
  );
}
