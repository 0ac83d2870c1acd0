import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native-paper';

import { Icon } from './Icon';
import type { IconName } from './icons';
import { RowLabel, rowStyles } from './RowLabel';
import { Touchable } from './Touchable';
import { useSinglePress } from './useSinglePress';

export interface LinkRowProps {
  label: string;
  hint?: string;
  icon?: IconName;
  isBusy?: boolean;
  disabled?: boolean;
  onPress: () => unknown;
}

/** A row of a flush card that does something, or leads somewhere. */
export function LinkRow({
  label,
  hint,
  icon = 'forward',
  isBusy,
  disabled,
  onPress,
}: LinkRowProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      accessibilityHint={hint}
      disabled={disabled}
      onPress={useSinglePress(onPress)}
      style={rowStyles.row}
    >
      <RowLabel label={label} hint={hint} />
      {isBusy ? <ActivityIndicator /> : <Icon name={icon} size={20} color="muted" />}
    </Touchable>
  );
}
