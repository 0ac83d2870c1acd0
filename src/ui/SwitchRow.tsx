import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import { size, space } from '@/theme';

import { haptics } from './haptics';
import { Column } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { usePalette } from './usePalette';

export interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => unknown;
}

/** A row of a flush card. The whole row is the switch; the one drawn in it is only a picture. */
export function SwitchRow({ label, hint, value, onChange }: SwitchRowProps): ReactNode {
  const { mint, line, cream } = usePalette();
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
      <View aria-hidden style={rowStyles.inert}>
        <Switch
          value={value}
          color={mint}
          thumbColor={cream}
          trackColor={{ true: mint, false: line }}
        />
      </View>
    </Touchable>
  );
}

export function RowLabel({ label, hint }: Pick<SwitchRowProps, 'label' | 'hint'>): ReactNode {
  return (
    <Column gap="none" grow>
      <Text variant="bodyStrong">{label}</Text>
      {hint !== undefined && (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      )}
    </Column>
  );
}

export const rowStyles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.knuckle,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  inert: { pointerEvents: 'none' },
});
