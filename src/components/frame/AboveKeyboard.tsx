import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

export interface AboveKeyboardProps {
  /** Space at the bottom that the keyboard may cover: the room left for the home bar. */
  coverable?: number;
  children: ReactNode;
}

/** Shrinks a screen to the part that the keyboard leaves free. */
export function AboveKeyboard({ coverable = 0, children }: AboveKeyboardProps): ReactNode {
  return (
    <KeyboardAvoidingView
      behavior="padding"
      automaticOffset
      keyboardVerticalOffset={-coverable}
      style={styles.fill}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
