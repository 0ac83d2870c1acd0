import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

export interface AboveKeyboardProps {
  /** Space at the bottom that the keyboard may cover: the home bar's, or the tab bar's. */
  coverable: number;
  children: ReactNode;
}

/** Shrinks a screen to the part that the keyboard leaves free. */
export function AboveKeyboard({ coverable, children }: AboveKeyboardProps): ReactNode {
  // Nothing is measured, since a sheet that is still sliding in has no place in the window yet.
  // The library gives the height as a negative number.
  const { height } = useReanimatedKeyboardAnimation();
  const room = useAnimatedStyle(() => ({ paddingBottom: Math.max(-height.value - coverable, 0) }));
  return <Animated.View style={[styles.fill, room]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
