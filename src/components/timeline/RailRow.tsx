import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { type ColorName, size, space } from '@/theme';
import { Icon } from '@/ui/Icon';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';
import { usePalette } from '@/ui/usePalette';

export interface RailRowProps {
  'aria-label': string;
  dot: ColorName;
  /** A clock time, in a column before the title. */
  time?: string;
  title: string;
  isDone?: boolean;
  isStrong?: boolean;
  wash?: ColorName;
  /** Stands under the title. */
  flag?: ReactNode;
  /** Stands at the end of the row. */
  trailing?: ReactNode;
  /** Revealed by a tap. */
  details?: ReactNode;
}

/** One stop on a rail of dots. */
export function RailRow(props: RailRowProps): ReactNode {
  const { dot, time, title, isDone, isStrong, wash, flag, trailing, details } = props;
  const palette = usePalette();
  const [isOpen, setOpen] = useState(false);
  const { fontScale } = useWindowDimensions();
  const color = isDone ? 'muted' : 'text';

  const face = (
    <Row style={styles.face}>
      <View
        style={[
          styles.dot,
          {
            backgroundColor: palette[isDone ? 'well' : dot],
            borderColor: palette[isDone ? 'well' : (wash ?? 'card')],
          },
        ]}
      >
        {isDone && <Icon name="check" size={14} color="muted" />}
      </View>
      <Row wrap grow style={styles.words}>
        {time !== undefined && (
          <Text variant="figureSmall" color={color} style={time.length > 5 && styles.longTime}>
            {time}
          </Text>
        )}
        <Column gap="none" style={[styles.title, { flexBasis: TITLE_ROOM * fontScale }]}>
          <Text variant={isStrong ? 'smallStrong' : 'small'} color={color}>
            {title}
          </Text>
          {flag && <Row>{flag}</Row>}
        </Column>
        {trailing}
      </Row>
    </Row>
  );

  return (
    <View style={wash && { backgroundColor: palette[wash] }}>
      <View style={[styles.rail, { backgroundColor: palette.line }]} />
      {details ? (
        <Touchable
          aria-label={props['aria-label']}
          aria-expanded={isOpen}
          onPress={() => setOpen(!isOpen)}
        >
          {face}
        </Touchable>
      ) : (
        <View accessible aria-label={props['aria-label']}>
          {face}
        </View>
      )}
      {isOpen && (
        <Column gap="sm" style={styles.details}>
          {details}
        </Column>
      )}
    </View>
  );
}

const DOT = 20;
/** With less room than this for its title, as with large text, a row wraps. */
const TITLE_ROOM = 64;

const styles = StyleSheet.create({
  face: { minHeight: size.target, paddingHorizontal: space.md, paddingVertical: space.xs },
  words: { rowGap: 0 },
  title: { flexGrow: 1, flexShrink: 1 },
  rail: { position: 'absolute', top: 0, bottom: 0, left: space.md + DOT / 2 - 1, width: 2 },
  dot: {
    width: DOT,
    height: DOT,
    borderRadius: DOT / 2,
    borderWidth: 3,
    alignItems: 'center',
    justifyContent: 'center',
  },
  // "9:00 AM" takes the width of "10:00 AM", so that the titles line up.
  longTime: { minWidth: 72, textAlign: 'right' },
  details: {
    marginLeft: space.md + DOT + space.sm,
    marginRight: space.md,
    paddingBottom: space.md,
  },
});
