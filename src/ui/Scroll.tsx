import { type PropsWithChildren, type ReactNode, useCallback, useRef } from 'react';
import { ScrollView, StyleSheet, type ViewStyle } from 'react-native';

import { space } from '@/theme';

import { useFieldInView } from './useFieldInView';

/** The scrolling body of a screen or a dialog. */
export function Scroll({
  children,
  style = bodyStyles.content,
}: PropsWithChildren<{ style?: ViewStyle }>): ReactNode {
  const scroller = useRef<ScrollView>(null);
  const scrollTo = useCallback(
    (y: number) => scroller.current?.scrollTo({ y, animated: false }),
    [],
  );
  const { framed, trackOffset, reveal } = useFieldInView(scrollTo);
  return framed(
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={(event) => trackOffset(event.nativeEvent.contentOffset.y)}
      onContentSizeChange={reveal}
      contentContainerStyle={style}
    >
      {children}
    </ScrollView>,
  );
}

export const bodyStyles = StyleSheet.create({
  content: {
    paddingHorizontal: space.gutter,
    paddingTop: space.sm,
    paddingBottom: space.xl,
    gap: space.lg,
  },
});
