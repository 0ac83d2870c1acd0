import type { ReactNode } from 'react';

import type { Draft } from '@/lib/draft/draft';
import { readDetails } from '@/lib/draft/read';
import { Field, type FieldProps } from '@/ui/Field';

import { useEditor, useEditorState, useFieldErrors } from './useEditor';

export interface DetailFieldProps extends FieldProps {
  field: Exclude<keyof Draft, 'ingredients' | 'steps'>;
}

/** One of the recipe's own fields, bound to the draft. */
export function DetailField({ field, ...rest }: DetailFieldProps): ReactNode {
  const editor = useEditor();
  const text = useEditorState(({ draft }) => draft[field]);
  const problem = useEditorState(({ draft }) => readDetails(draft, editor.options).problems[field]);
  const { errorOf, setTyping } = useFieldErrors({ text }, { text: problem });
  return (
    <Field
      value={text}
      error={errorOf('text')}
      onChangeText={(typed) => editor.change({ [field]: typed })}
      onFocus={() => setTyping(true)}
      onBlur={() => setTyping(false)}
      {...rest}
    />
  );
}
