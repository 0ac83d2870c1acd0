import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { corner } from '@/theme';

import { usePalette } from './usePalette';

export interface MeterProps {
  label: string;
  /** From 0 to 1. */
  share: number;
}

export function Meter({ label, share }: MeterProps): ReactNode {
  const palette = usePalette();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(share * 100)}
      style={[styles.track, { backgroundColor: palette.well }]}
    >
      <View style={[styles.track, { width: `${share * 100}%`, backgroundColor: palette.mint }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 10, borderRadius: corner.round, overflow: 'hidden' },
});
