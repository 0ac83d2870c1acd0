import { type ReactNode, useState } from 'react';

import { useApp } from '@/hooks/useApp';
import { t } from '@/i18n';
import { LIMITS } from '@/lib/recipe/limits';
import type { Step } from '@/lib/recipe/types';
import { Button } from '@/ui/Button';
import { Column, Row } from '@/ui/layout';

import { AddFolds } from './AddFolds';
import { DetailField } from './DetailField';
import { useEditor, useEditorState } from './useEditor';

/** The foot of the editor's list: more steps, the notes, and whatever the screen adds. */
export function BelowSteps({ children }: { children: ReactNode }): ReactNode {
  const { messages } = useApp();
  const editor = useEditor();
  const stepCount = useEditorState(({ draft }) => draft.steps.length);
  const [isAddingFolds, setAddingFolds] = useState(false);

  function hasRoomFor(count: number): boolean {
    const fits = stepCount + count <= LIMITS.steps;
    if (!fits) messages.show(t('editor.tooManySteps', { most: LIMITS.steps }));
    return fits;
  }

  function addFolds(steps: Step[]): void {
    setAddingFolds(false);
    if (hasRoomFor(steps.length)) editor.appendSteps(steps);
  }

  const small = { look: 'quiet', height: 'target', grow: true } as const;
  return (
    <Column gap="lg">
      <Row wrap>
        <Button
          {...small}
          repeatable
          icon="add"
          label={t('editor.addStep')}
          onPress={() => hasRoomFor(1) && editor.addStep()}
        />
        <Button
          {...small}
          icon="repeat"
          label={t('editor.folds.title')}
          onPress={() => setAddingFolds(true)}
        />
      </Row>
      <DetailField
        multiline
        field="notes"
        label={t('recipe.notes')}
        placeholder={t('editor.notesExample')}
      />
      {children}
      {isAddingFolds && <AddFolds onAdd={addFolds} onDismiss={() => setAddingFolds(false)} />}
    </Column>
  );
}
