import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { space } from '@/theme';

import { Text } from './Text';

export interface FlowProps extends ViewProps {
  gap?: keyof typeof space | 'none';
  align?: ViewStyle['alignItems'];
  grow?: boolean;
}

export function Column({ gap = 'md', align, grow, style, ...rest }: FlowProps): ReactNode {
  const flow = { gap: gap === 'none' ? 0 : space[gap], alignItems: align };
  return <View style={[flow, grow && styles.grow, style]} {...rest} />;
}

export interface RowProps extends FlowProps {
  wrap?: boolean;
  /** Pushes the first and last child to the two ends. */
  spread?: boolean;
}

export function Row({ wrap, spread, style, ...rest }: RowProps): ReactNode {
  return (
    <Column
      gap="sm"
      align="center"
      style={[styles.row, wrap && styles.wrap, spread && styles.spread, style]}
      {...rest}
    />
  );
}

export interface SectionProps {
  title: string;
  children?: ReactNode;
}

export function Section({ title, children }: SectionProps): ReactNode {
  return (
    <Column gap="sm">
      <Text role="heading" variant="overline" color="muted">
        {title}
      </Text>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  grow: { flex: 1 },
});
