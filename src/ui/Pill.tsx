import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorName, corner, space } from '@/theme';

import { Icon } from './Icon';
import type { IconName } from './icons';
import { Row } from './layout';
import { Text } from './Text';
import { usePalette } from './usePalette';

/** Pale fills, each with the text colour that reads on it. */
export const WASHES = {
  crust: { fill: 'crustWash', text: 'crustText' },
  mint: { fill: 'mintWash', text: 'mintText' },
  honey: { fill: 'honeyWash', text: 'text' },
  well: { fill: 'well', text: 'muted' },
} satisfies Record<string, { fill: ColorName; text: ColorName }>;

export type Wash = keyof typeof WASHES;

export interface PillProps {
  label: string;
  icon?: IconName;
  wash?: Wash;
}

export function Pill({ label, icon, wash = 'well' }: PillProps): ReactNode {
  const palette = usePalette();
  const { fill, text } = WASHES[wash];
  return (
    <Row gap="xs" style={[styles.pill, { backgroundColor: palette[fill] }]}>
      {icon && <Icon name={icon} size={13} color={text} />}
      <Text variant="captionStrong" color={text}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: { borderRadius: corner.round, paddingHorizontal: space.sm, paddingVertical: 3 },
});
