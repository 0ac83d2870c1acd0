import { memo, type ReactNode } from 'react';

import { t } from '@/i18n';
import { retypedLength, type StepLine, typeOf, withTidyDuration } from '@/lib/draft/draft';
import { readStep } from '@/lib/draft/read';
import { haptics } from '@/ui/haptics';

import { DoubtNote } from './DoubtNote';
import { LineCells } from './LineCells';
import { LineFrame } from './LineFrame';
import { StepOptions } from './StepOptions';
import { understoodAs } from './understoodAs';
import { useEditor, useEditorState, useFieldErrors } from './useEditor';
import { STEP_LOOK } from '../recipe/looks';

export interface StepRowProps {
  lineKey: string;
  drag: () => void;
}

/** The list holds only keys, so that it isn't redrawn when a step changes. */
export const StepRow = memo(function StepRow({ lineKey, drag }: StepRowProps): ReactNode {
  const index = useEditorState(({ draft }) => draft.steps.findIndex(({ key }) => key === lineKey));
  const line = useEditorState(({ draft }) => draft.steps.find(({ key }) => key === lineKey));
  return line && <StepFields line={line} index={index} drag={drag} />;
});

interface StepFieldsProps {
  line: StepLine;
  index: number;
  drag: () => void;
}

function StepFields({ line, index, drag }: StepFieldsProps): ReactNode {
  const editor = useEditor();
  const { title, duration, leeway, note } = line;
  const errors = useFieldErrors({ title, duration, leeway, note }, readStep(line).problems);
  const { errorOf, setTyping } = errors;

  const name = t('editor.step', { number: index + 1 });
  const type = typeOf(line);

  function switchType(): void {
    haptics.select();
    editor.changeStep(line.key, { type: type === 'rest' ? 'active' : 'rest', isChosen: true });
  }

  return (
    <LineFrame
      lineKey={line.key}
      name={name}
      badge={{
        icon: STEP_LOOK[type].icon,
        wash: STEP_LOOK[type].color,
        label: t(`editor.type.${type}`),
      }}
      onBadgePress={switchType}
      onHold={drag}
      doubt={line.doubt && <DoubtNote lineKey={line.key} doubt={line.doubt} amount={duration} />}
      errors={[errorOf('title'), errorOf('duration')]}
      hint={hintOf(line)}
      options={<StepOptions line={line} index={index} errors={errors} />}
      needsOptions={Boolean(errorOf('leeway') ?? errorOf('note'))}
    >
      <LineCells
        lineKey={line.key}
        onTyping={setTyping}
        name={{
          label: t('editor.titleOf', { line: name }),
          placeholder: t('editor.stepTitle'),
          value: title,
          invalid: Boolean(errorOf('title')),
          onChangeText: (text) => editor.changeStep(line.key, { title: text }),
        }}
        amount={{
          label: t('editor.lengthOf', { line: name }),
          placeholder: t('editor.stepLength'),
          value: duration,
          invalid: Boolean(errorOf('duration')),
          onChangeText: (text) => editor.changeStep(line.key, retypedLength(line, text)),
        }}
      />
    </LineFrame>
  );
}

/** What the row's two fields don't show: how its length was read, its leeway, and any note. */
function hintOf(line: StepLine): string {
  const { duration, leeway } = withTidyDuration(line);
  return [
    understoodAs(line.duration, duration),
    typeOf(line) === 'rest' && line.place && t(`recipe.place.${line.place}`),
    typeOf(line) === 'rest' && leeway && t('recipe.leeway', { range: leeway }),
    line.note.trim() && t('editor.hasNote'),
  ]
    .filter(Boolean)
    .join(' · ');
}
