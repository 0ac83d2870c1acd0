import { createContext, type ReactNode, useCallback, useRef } from 'react';
import { type TextInput, View, type ViewStyle } from 'react-native';

/** Room under the field for its hint or error. */
const CLEARANCE = 48;

/** How a field tells the scrolling view around it that it is in use. */
export const FieldInUseContext = createContext<(field: TextInput | null) => void>(() => {});

export interface FieldInView {
  /** Wraps the scrolling view. */
  framed(style: ViewStyle, scroller: ReactNode): ReactNode;
  /** To be called as the content scrolls. */
  trackOffset(offset: number): void;
  /** To be called when the content grows, as it does when a note takes another line. */
  reveal(): void;
}

/**
 * Keeps the field in use visible while the keyboard shrinks a scrolling view. A keyboard-aware
 * scroll view can't do this for the editor, whose draggable list brings its own scroll view.
 */
export function useFieldInView(scrollTo: (offset: number) => void): FieldInView {
  const frame = useRef<View>(null);
  const field = useRef<TextInput>(null);
  const offset = useRef(0);

  const reveal = useCallback(() => {
    field.current?.measureInWindow((_left, fieldTop, _width, fieldHeight) => {
      frame.current?.measureInWindow((_frameLeft, frameTop, _frameWidth, frameHeight) => {
        const hidden = fieldTop + fieldHeight + CLEARANCE - (frameTop + frameHeight);
        // A field that is taller than the room keeps its top in view.
        const distance = Math.min(hidden, fieldTop - frameTop);
        if (distance > 0) scrollTo(offset.current + distance);
      });
    });
  }, [scrollTo]);

  const setField = useCallback(
    (input: TextInput | null) => {
      field.current = input;
      reveal();
    },
    [reveal],
  );

  return {
    framed: (style, scroller) => (
      <View ref={frame} collapsable={false} onLayout={reveal} style={style}>
        <FieldInUseContext value={setField}>{scroller}</FieldInUseContext>
      </View>
    ),
    trackOffset(value) {
      offset.current = value;
    },
    reveal,
  };
}
