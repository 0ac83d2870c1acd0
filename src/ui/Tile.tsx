import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { corner, space } from '@/theme';

import { Text } from './Text';
import { usePalette } from './usePalette';

export interface TileProps {
  value: string;
  label: string;
  small?: boolean;
}

/** A figure in a well. Tiles share a row, and wrap when they don't fit. */
export function Tile({ value, label, small }: TileProps): ReactNode {
  const { well } = usePalette();
  return (
    <View
      accessible
      aria-label={`${label}: ${value}`}
      style={[styles.tile, small && styles.small, { backgroundColor: well }]}
    >
      <Text variant={small ? 'figureSmall' : 'figure'} color="text">
        {value}
      </Text>
      <Text variant="captionStrong" color="muted">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minWidth: 76,
    alignItems: 'center',
    borderRadius: corner.button,
    paddingVertical: space.md,
    paddingHorizontal: space.sm,
  },
  small: { borderRadius: corner.field, paddingVertical: space.sm },
});
