import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { size } from '@/theme';

import { haptics } from './haptics';
import { RowLabel, rowStyles } from './RowLabel';
import { Touchable } from './Touchable';
import { usePalette } from './usePalette';

export interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => unknown;
}

/** A row of a flush card. The whole row is the switch. */
export function SwitchRow({ label, hint, value, onChange }: SwitchRowProps): ReactNode {
  const { mint, well, outline, cream } = usePalette();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      onPress={() => {
        haptics.select();
        onChange(!value);
      }}
      style={rowStyles.row}
    >
      <RowLabel label={label} hint={hint} />
      <View
        style={[
          styles.track,
          value && styles.on,
          { backgroundColor: value ? mint : well, borderColor: outline },
        ]}
      >
        <View style={[styles.knob, { backgroundColor: cream, borderColor: outline }]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: { width: 52, padding: 2, borderRadius: 16, borderWidth: size.outline },
  on: { alignItems: 'flex-end' },
  knob: { width: 24, height: 24, borderRadius: 12, borderWidth: size.outline },
});
