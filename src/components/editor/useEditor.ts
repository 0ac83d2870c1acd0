import { createContext, useContext, useState } from 'react';
import { useStore } from 'zustand';

import { problemText } from '@/i18n/problemText';
import type { Problem } from '@/lib/draft/read';
import type { Editor, EditorState } from '@/state/editor';

export const EditorContext = createContext<Editor | null>(null);

export function useEditor(): Editor {
  const editor = useContext(EditorContext);
  if (!editor) throw new Error('Editor parts must be rendered inside a RecipeEditor');
  return editor;
}

export function useEditorState<Slice>(select: (state: EditorState) => Slice): Slice {
  return useStore(useEditor().store, select);
}

export interface FieldErrors<Field> {
  setTyping(isTyping: boolean): void;
  errorOf(field: Field): string | undefined;
}

/** Until a save is tried, holds errors back while the baker is typing and from empty fields. */
export function useFieldErrors<Field extends string>(
  texts: Record<Field, string>,
  problems: Partial<Record<NoInfer<Field>, Problem>>,
): FieldErrors<Field> {
  const hasTriedSaving = useEditorState((state) => state.hasTriedSaving);
  const [isTyping, setTyping] = useState(false);
  return {
    setTyping,
    errorOf(field) {
      const problem = problems[field];
      const isDue = hasTriedSaving || (!isTyping && texts[field] !== '');
      return problem && isDue ? problemText(problem) : undefined;
    },
  };
}
