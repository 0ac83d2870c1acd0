import { type ReactNode, useState } from 'react';

import { t } from '@/i18n';
import { problemText } from '@/i18n/problemText';
import { type DurationReading, readDuration } from '@/lib/input/duration';
import { writeDuration } from '@/lib/input/write';
import { FOLD_COUNTS, FOLD_MINUTES, type Folds, foldSteps } from '@/lib/recipe/folds';
import { Button, SmallButton } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { Field } from '@/ui/Field';
import { Stepper } from '@/ui/Stepper';

import { useEditor } from './useEditor';

export interface AddFoldsProps {
  label: string;
  /** Where among the steps the folds go. */
  index: number;
}

export function AddFolds({ label, index }: AddFoldsProps): ReactNode {
  const editor = useEditor();
  const [isOpen, setOpen] = useState(false);

  function add(folds: Folds): void {
    setOpen(false);
    const fold = (number: number): string => t('editor.folds.foldTitle', { number });
    editor.insertSteps(index, foldSteps(folds, { rest: t('editor.folds.restTitle'), fold }));
  }

  return (
    <>
      <SmallButton icon="repeat" label={label} onPress={() => setOpen(true)} />
      {isOpen && <FoldsDialog onAdd={add} onDismiss={() => setOpen(false)} />}
    </>
  );
}

interface FoldsDialogProps {
  onAdd: (folds: Folds) => void;
  onDismiss: () => void;
}

function FoldsDialog({ onAdd, onDismiss }: FoldsDialogProps): ReactNode {
  const [count, setCount] = useState(4);
  const [apart, setApart] = useState(writeDuration(30));
  const reading = readDuration(apart);
  const error = errorOf(reading);
  const apartMin = reading.ok ? reading.durationMin : 0;

  return (
    <Dialog
      title={t('editor.folds.title')}
      onDismiss={onDismiss}
      action={
        <Button
          label={t('editor.folds.add', { count })}
          disabled={error !== undefined}
          onPress={() => onAdd({ count, apartMin })}
        />
      }
    >
      <Stepper
        label={t('editor.folds.count')}
        value={count}
        bounds={FOLD_COUNTS}
        onChange={setCount}
      />
      <Field
        amount
        label={t('editor.folds.apart')}
        value={apart}
        onChangeText={setApart}
        error={error}
        hint={t('editor.folds.hint', {
          rest: writeDuration(apartMin - FOLD_MINUTES),
          fold: writeDuration(FOLD_MINUTES),
        })}
      />
    </Dialog>
  );
}

function errorOf(apart: DurationReading): string | undefined {
  if (!apart.ok) return problemText(`duration.${apart.reason}`);
  if (apart.durationMin > FOLD_MINUTES) return undefined;
  return t('editor.folds.tooClose', { fold: writeDuration(FOLD_MINUTES) });
}
