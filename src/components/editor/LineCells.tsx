import { type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet, type TextInput } from 'react-native';

import { Input, type InputProps } from '@/ui/Field';

import { useEditor, useEditorState } from './useEditor';

export interface LineCellsProps {
  lineKey: string;
  name: InputProps;
  amount: InputProps;
  onTyping: (isTyping: boolean) => void;
}

/** A line's two fields. The return key leads through them and on to the next line. */
export function LineCells({ lineKey, name, amount, onTyping }: LineCellsProps): ReactNode {
  const editor = useEditor();
  const takesCursor = useEditorState((state) => state.cursorKey === lineKey);
  const nameInput = useRef<TextInput>(null);
  const amountInput = useRef<TextInput>(null);

  useEffect(() => {
    if (!takesCursor) return;
    editor.settleCursor();
    nameInput.current?.focus();
  }, [takesCursor, editor]);

  const cell = { compact: true, returnKeyType: 'next', submitBehavior: 'submit' } as const;
  return (
    <>
      <Input
        {...cell}
        {...name}
        ref={nameInput}
        onSubmitEditing={() => amountInput.current?.focus()}
        style={styles.name}
      />
      <Input
        {...cell}
        {...amount}
        amount
        ref={amountInput}
        onFocus={() => onTyping(true)}
        onBlur={() => {
          onTyping(false);
          editor.tidy(lineKey);
        }}
        onSubmitEditing={() => editor.moveCursorPast(lineKey)}
        style={styles.amount}
      />
    </>
  );
}

const styles = StyleSheet.create({
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 80, marginHorizontal: 2 },
  amount: { width: 80, textAlign: 'center' },
});
