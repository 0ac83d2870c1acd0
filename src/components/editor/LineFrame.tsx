import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '@/i18n';
import { corner, size, space } from '@/theme';
import { FieldNote } from '@/ui/Field';
import { Icon } from '@/ui/Icon';
import type { IconName } from '@/ui/icons';
import { Column, Row } from '@/ui/layout';
import { type Wash, WASHES } from '@/ui/Pill';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';
import { usePalette } from '@/ui/usePalette';

import { useEditor, useEditorState } from './useEditor';

/** The height of a closed row with the space under it. */
export const LINE_HEIGHT = 62;

export interface Badge {
  icon: IconName;
  label: string;
  wash: Wash;
}

export interface LineFrameProps {
  lineKey: string;
  /** "Step 3": how screen readers know the line. */
  name: string;
  badge: Badge;
  onBadgePress: () => void;
  onHold?: () => void;
  errors: (string | undefined)[];
  hint?: string;
  doubt?: ReactNode;
  options: ReactNode;
  /** Keeps the options showing, because one of them has an error. */
  needsOptions?: boolean;
  children: ReactNode;
}

/** One compact row of the editor: a badge, its fields, and more options a tap away. */
export function LineFrame(props: LineFrameProps): ReactNode {
  const { lineKey, name, badge, onHold, hint, options, needsOptions, children } = props;
  const editor = useEditor();
  const palette = usePalette();
  const isOpen = useEditorState((state) => state.openKey === lineKey) || Boolean(needsOptions);
  const error = props.errors.filter(Boolean).join(' ');
  const { fill, text } = WASHES[badge.wash];
  const borderColor = isOpen ? palette.outline : palette.line;

  return (
    <View style={[styles.frame, { backgroundColor: palette.card, borderColor }]}>
      <Row gap="none" align="stretch">
        <Touchable
          aria-label={t('editor.badge', { line: name, badge: badge.label })}
          onPress={props.onBadgePress}
          onLongPress={onHold}
          delayLongPress={250}
          style={[styles.badge, { backgroundColor: palette[fill] }]}
        >
          <Icon name={badge.icon} size={18} color={text} />
          <Text variant="tiny" color={text}>
            {badge.label}
          </Text>
        </Touchable>
        <Row gap="none" wrap grow>
          {children}
        </Row>
        <Touchable
          aria-label={t('editor.options', { line: name })}
          aria-expanded={isOpen}

          onPress={() => editor.showOptions(isOpen ? null : lineKey)}
          style={styles.more}
        >
          <Icon name={isOpen ? 'collapse' : 'more'} size={20} color="muted" />
        </Touchable>
      </Row>
      {Boolean(error || hint) && (
        <View style={styles.note}>
          <FieldNote error={error} hint={hint} />
        </View>
      )}
      {props.doubt && <View style={styles.doubt}>{props.doubt}</View>}
      {isOpen && <Column style={styles.options}>{options}</Column>}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: corner.button, borderWidth: size.outline, padding: 2, marginBottom: 6 },
  badge: { width: 52, alignItems: 'center', justifyContent: 'center', borderRadius: corner.field },
  more: {
    width: size.target,

    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.field,
  },
  note: { paddingHorizontal: space.sm, paddingVertical: space.xs },
  doubt: { margin: space.xs },
  options: { padding: space.sm, paddingTop: space.md },
});
