import type { ReactNode } from 'react';

import { t } from '@/i18n';
import { placed, type StepLine, typeOf } from '@/lib/draft/draft';
import { REST_PLACES } from '@/lib/recipe/types';
import { SmallButton } from '@/ui/Button';
import { Choice } from '@/ui/Choice';
import { Field } from '@/ui/Field';
import { Row } from '@/ui/layout';

import { AddFolds } from './AddFolds';
import { type FieldErrors, useEditor, useEditorState } from './useEditor';

export interface StepOptionsProps {
  line: StepLine;
  index: number;
  errors: FieldErrors<'leeway' | 'note'>;
}

export function StepOptions({ line, index, errors }: StepOptionsProps): ReactNode {
  const editor = useEditor();
  const isLast = useEditorState(({ draft }) => index === draft.steps.length - 1);
  return (
    <>
      {typeOf(line) === 'rest' && (
        <Choice
          label={t('editor.place')}
          options={[...REST_PLACES, 'neither'] as const}
          labelOf={(place) => t(`recipe.place.${place}`)}
          value={line.place ?? 'neither'}
          onChange={(place) =>
            editor.changeStep(line.key, placed(line, place === 'neither' ? undefined : place))
          }
        />
      )}
      {typeOf(line) === 'rest' && (
        <Field
          amount
          label={t('editor.leeway.label')}
          placeholder={t('editor.leeway.example')}
          hint={t('editor.leeway.hint')}
          error={errors.errorOf('leeway')}
          value={line.leeway}
          onChangeText={(leeway) =>
            editor.changeStep(line.key, { leeway, isLeewayFromLength: false })
          }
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
        <SmallButton
          repeatable
          icon="up"
          label={t('editor.moveUp')}
          disabled={index === 0}
          onPress={() => editor.moveStep(index, index - 1)}
        />
        <SmallButton
          repeatable
          icon="down"
          label={t('editor.moveDown')}
          disabled={isLast}
          onPress={() => editor.moveStep(index, index + 1)}
        />
        <SmallButton
          icon="add"
          label={t('editor.stepBelow')}
          onPress={() => editor.addStep(index + 1)}
        />
        <AddFolds label={t('editor.foldsBelow')} index={index + 1} />
        <SmallButton
          look="danger"
          icon="remove"
          label={t('editor.removeStep')}
          onPress={() => editor.remove(line.key)}
        />
      </Row>
    </>
  );
}
