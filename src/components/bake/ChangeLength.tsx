import { type ReactNode, useState } from 'react';

import { useBakeRule } from '@/hooks/useBakeRule';
import { useFormat } from '@/hooks/useFormat';
import { useTime } from '@/hooks/useTime';
import { t } from '@/i18n';
import { problemText } from '@/i18n/problemText';
import { setRestLengths } from '@/lib/bake/actions';
import { minutesOf } from '@/lib/bake/steps';
import type { BakeStep } from '@/lib/bake/types';
import { readDuration } from '@/lib/input/duration';
import { writeDuration } from '@/lib/input/write';
import { MINUTE } from '@/lib/time';
import { Button, type ButtonProps } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { Field } from '@/ui/Field';

export interface ChangeLengthProps extends Pick<ButtonProps, 'look' | 'height' | 'grow'> {
  bakeId: string;
  step: BakeStep;
}

/** Sets a running or upcoming rest to any length: bulk runs an hour over, not fifteen minutes. */
export function ChangeLength({ bakeId, step, ...button }: ChangeLengthProps): ReactNode {
  // The dialog keeps to the step that it was opened for, even if the clock moves on.
  const [opened, setOpened] = useState<BakeStep | null>(null);
  return (
    <>
      <Button
        {...button}
        icon="hourglass"
        label={t('bake.length.open')}
        onPress={() => setOpened(step)}
      />
      {opened && <LengthDialog bakeId={bakeId} step={opened} onDismiss={() => setOpened(null)} />}
    </>
  );
}

function LengthDialog({
  bakeId,
  step,
  onDismiss,
}: ChangeLengthProps & { onDismiss: () => void }): ReactNode {
  const apply = useBakeRule(bakeId);
  const format = useFormat();
  const [text, setText] = useState(writeDuration(minutesOf(step)));
  const spentMin = useTime((now) => Math.floor((now - step.plannedStart) / MINUTE));
  const reading = readDuration(text);
  const minutes = reading.ok ? reading.durationMin : 0;
  const tooShort =
    minutes <= spentMin ? t('bake.length.spent', { length: writeDuration(spentMin) }) : undefined;
  const error = reading.ok ? tooShort : problemText(`duration.${reading.reason}`);

  async function set(): Promise<void> {
    onDismiss();
    await apply((bake, now) => setRestLengths(bake, [{ position: step.position, minutes }], now));
  }

  return (
    <Dialog
      title={step.title}
      onDismiss={onDismiss}
      action={<Button label={t('common.set')} disabled={error !== undefined} onPress={set} />}
    >
      <Field
        amount
        autoFocus
        label={t('bake.length.label')}
        value={text}
        onChangeText={setText}
        error={error}
        hint={t('bake.length.ends', {
          length: writeDuration(minutes),
          time: format.dayAndClock(step.plannedStart + minutes * MINUTE),
        })}
      />
    </Dialog>
  );
}
