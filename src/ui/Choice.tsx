import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { corner, size, space } from '@/theme';

import { haptics } from './haptics';
import { Row } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { usePalette } from './usePalette';

export interface ChipProps {
  label: string;
  'aria-label'?: string;
  role: 'radio' | 'checkbox';
  checked: boolean;
  /** Takes only the width it needs. Otherwise chips share their row's. */
  snug?: boolean;
  onPress: () => void;
}

export function Chip({ label, checked, snug, onPress, ...rest }: ChipProps): ReactNode {
  const palette = usePalette();
  const colors = checked
    ? { backgroundColor: palette.honey, borderColor: palette.outline }
    : { backgroundColor: palette.card, borderColor: palette.line };
  return (
    <Touchable
      aria-checked={checked}
      onPress={() => {
        haptics.select();
        onPress();
      }}
      style={[styles.chip, !snug && styles.sharing, colors]}
      {...rest}
    >
      <Text variant="smallStrong" color={checked ? 'ink' : 'muted'} centered>
        {label}
      </Text>
    </Touchable>
  );
}

export interface ChoiceProps<Value> extends Pick<ChipProps, 'snug'> {
  label: string;
  options: readonly Value[];
  labelOf: (option: Value) => string;
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** One of a few options, all in view. */
export function Choice<Value extends string | number>(props: ChoiceProps<Value>): ReactNode {
  return (
    <Row wrap role="radiogroup" aria-label={props.label}>
      {props.options.map((option) => (
        <Chip
          key={option}
          role="radio"
          snug={props.snug}
          label={props.labelOf(option)}
          checked={option === props.value}
          onPress={() => props.onChange(option)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  sharing: { flexGrow: 1 },
  chip: {
    minWidth: size.target,
    minHeight: size.target,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderRadius: corner.round,
    borderWidth: size.outline,
  },
});
