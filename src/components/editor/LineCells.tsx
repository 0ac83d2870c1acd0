import { type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet, type TextInput, useWindowDimensions } from 'react-native';

import { Input, type InputProps } from '@/ui/Field';

import { useEditor, useEditorState } from './useEditor';

const CELL_WIDTH = 80;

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

  // With large text the two no longer fit side by side, and the amount goes under the name.
  const width = CELL_WIDTH * useWindowDimensions().fontScale;
  const cell = { compact: true, returnKeyType: 'next', submitBehavior: 'submit' } as const;
  return (
    <>
      <Input
        {...cell}
        {...name}
        ref={nameInput}
        onSubmitEditing={() => amountInput.current?.focus()}
        style={[styles.name, { flexBasis: width }]}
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
        style={[styles.amount, { width }]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  name: { flexGrow: 1, flexShrink: 1, marginHorizontal: 2 },
  amount: { textAlign: 'center' },
});
