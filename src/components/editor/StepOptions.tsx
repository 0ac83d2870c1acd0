import type { ReactNode } from 'react';

import { t } from '@/i18n';
import { type StepLine, typeOf } from '@/lib/draft/draft';
import { Button } from '@/ui/Button';
import { Field } from '@/ui/Field';
import { Row } from '@/ui/layout';

import { type FieldErrors, useEditor, useEditorState } from './useEditor';

export interface StepOptionsProps {
  line: StepLine;
  index: number;
  errors: FieldErrors<'leeway' | 'note'>;
}

export function StepOptions({ line, index, errors }: StepOptionsProps): ReactNode {
  const editor = useEditor();
  const isLast = useEditorState(({ draft }) => index === draft.steps.length - 1);
  const small = { look: 'quiet', height: 'target', grow: true } as const;
  return (
    <>
      {typeOf(line) === 'rest' && (
        <Field
          amount
          label={t('editor.leeway.label')}
          placeholder={t('editor.leeway.example')}
          hint={t('editor.leeway.hint')}
          error={errors.errorOf('leeway')}
          value={line.leeway}
          onChangeText={(leeway) => editor.changeStep(line.key, { leeway })}
          onFocus={() => {
            editor.showOptions(line.key);
            errors.setTyping(true);
          }}
          onBlur={() => errors.setTyping(false)}
        />
      )}
      <Field
        multiline
        label={t('editor.stepNote')}
        placeholder={t('editor.stepNoteExample')}
        error={errors.errorOf('note')}
        value={line.note}
        onChangeText={(note) => editor.changeStep(line.key, { note })}
        onFocus={() => editor.showOptions(line.key)}
      />
      <Row wrap>
        <Button
          {...small}
          repeatable
          icon="up"
          label={t('editor.moveUp')}
          disabled={index === 0}
          onPress={() => editor.moveStep(index, index - 1)}
        />
        <Button
          {...small}
          repeatable
          icon="down"
          label={t('editor.moveDown')}
          disabled={isLast}
          onPress={() => editor.moveStep(index, index + 1)}
        />
        <Button
          {...small}
          look="danger"
          icon="remove"
          label={t('editor.removeStep')}
          onPress={() => editor.remove(line.key)}
        />
      </Row>
    </>
  );
}
