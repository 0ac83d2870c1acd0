import { type ReactNode, useCallback, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { space } from '@/theme';

import { useFieldInView } from './useFieldInView';

export interface ScrollProps {
  /** As tall as its content, up to the room there is. Otherwise it fills its screen. */
  inDialog?: boolean;
  children: ReactNode;
}

/** The scrolling body of a screen or a dialog. */
export function Scroll({ inDialog, children }: ScrollProps): ReactNode {
  const scroller = useRef<ScrollView>(null);
  const scrollTo = useCallback(
    (y: number) => scroller.current?.scrollTo({ y, animated: false }),
    [],
  );
  const { framed, trackOffset, reveal } = useFieldInView(scrollTo);
  const sizing = inDialog ? styles.hugging : styles.filling;
  return framed(
    sizing,
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={(event) => trackOffset(event.nativeEvent.contentOffset.y)}
      onContentSizeChange={reveal}
      style={sizing}
      contentContainerStyle={inDialog ? styles.dialogContent : bodyStyles.content}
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

const styles = StyleSheet.create({
  filling: { flex: 1 },
  // On a phone, unlike in a browser, a growing child stretches a parent that has no size of its own.
  hugging: { flexGrow: 0, flexShrink: 1 },
  dialogContent: { padding: space.lg, gap: space.md },
});
