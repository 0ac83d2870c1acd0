import type { ReactNode } from 'react';

import { t } from '@/i18n';
import { SmallButton } from '@/ui/Button';
import { Column, Row } from '@/ui/layout';

import { AddFolds } from './AddFolds';
import { DetailField } from './DetailField';
import { useEditor, useEditorState } from './useEditor';

/** The foot of the editor's list: more steps, the notes, and whatever the screen adds. */
export function BelowSteps({ children }: { children: ReactNode }): ReactNode {
  const editor = useEditor();
  const end = useEditorState(({ draft }) => draft.steps.length);
  return (
    <Column gap="lg">
      <Row wrap>
        <SmallButton
          repeatable
          icon="add"
          label={t('editor.addStep')}
          onPress={() => editor.addStep(end)}
        />
        <AddFolds label={t('editor.folds.title')} index={end} />
      </Row>
      <DetailField
        amount
        field="writtenFor"
        label={t('editor.writtenFor.label')}
        hint={t('editor.writtenFor.hint')}
      />
      <DetailField
        multiline
        field="notes"
        label={t('recipe.notes')}
        placeholder={t('editor.notesExample')}
      />
      {children}
    </Column>
  );
}
