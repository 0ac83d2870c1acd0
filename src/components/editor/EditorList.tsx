import { type ReactNode, type Ref, useCallback, useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';
import DraggableFlatList, {
  type RenderItemParams,
  ScaleDecorator,
} from 'react-native-draggable-flatlist';
import type { FlatList } from 'react-native-gesture-handler';
import { useShallow } from 'zustand/react/shallow';

import { t } from '@/i18n';
import type { DraftFault } from '@/lib/draft/read';
import { haptics } from '@/ui/haptics';
import { bodyStyles } from '@/ui/Scroll';
import { useFieldInView } from '@/ui/useFieldInView';

import { AboveSteps } from './AboveSteps';
import { BelowSteps } from './BelowSteps';
import { LINE_HEIGHT } from './LineFrame';
import { StepRow } from './StepRow';
import { useEditor, useEditorState } from './useEditor';

export interface EditorListHandle {
  scrollToFault(fault: DraftFault): void;
}

export interface EditorListProps {
  ref: Ref<EditorListHandle>;
  /** Shown first and last of all. */
  head: ReactNode;
  children: ReactNode;
}

/** The whole form is one list, with the steps as its rows, so that only those in view are drawn. */
export function EditorList({ ref, head, children }: EditorListProps): ReactNode {
  const editor = useEditor();
  const keys = useEditorState(useShallow(({ draft }) => draft.steps.map(({ key }) => key)));
  const list = useRef<FlatList<string>>(null);
  const scrollTo = useCallback(
    (offset: number) => list.current?.scrollToOffset({ offset, animated: false }),
    [],
  );
  const { framed, trackOffset, reveal } = useFieldInView(scrollTo);

  useImperativeHandle(ref, () => ({
    scrollToFault({ part, index, problem }) {
      if (part === 'step') list.current?.scrollToIndex({ index, viewPosition: 0.3 });
      else if (problem === 'notesTooLong') list.current?.scrollToEnd();
      else scrollTo(index * LINE_HEIGHT);
    },
  }));

  return framed(
    styles.list,
    <DraggableFlatList
      ref={list}
      aria-label={t('editor.form')}
      data={keys}
      keyExtractor={(key) => key}
      renderItem={renderStep}
      onDragBegin={haptics.knock}
      onDragEnd={({ from, to }) => editor.moveStep(from, to)}
      // Without it the list's drag gesture takes touches from its own scrolling on Android.
      activationDistance={12}
      ListHeaderComponent={<AboveSteps>{head}</AboveSteps>}
      ListFooterComponent={<BelowSteps>{children}</BelowSteps>}
      onScrollOffsetChange={trackOffset}
      onContentSizeChange={reveal}
      onScrollToIndexFailed={({ index, averageItemLength }) => scrollTo(index * averageItemLength)}
      initialNumToRender={4}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      containerStyle={styles.list}
      contentContainerStyle={[bodyStyles.content, styles.content]}
    />,
  );
}

function renderStep({ item, drag }: RenderItemParams<string>): ReactNode {
  return (
    <ScaleDecorator activeScale={1.03}>
      <StepRow lineKey={item} drag={drag} />
    </ScaleDecorator>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  // Dragging measures rows by their own size, so they space themselves with margins.
  content: { gap: 0 },
});
