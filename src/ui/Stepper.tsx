import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { t } from '@/i18n';
import { size } from '@/theme';

import { IconButton } from './Button';
import { Input } from './Field';
import { haptics } from './haptics';
import { Row } from './layout';
import { Text } from './Text';

export interface StepperProps {
  label: string;
  value: number;
  bounds: { min: number; max: number };
  onChange: (value: number) => void;
}

/** A whole number to step or to type. A number out of bounds gives way to the last good one. */
export function Stepper({ label, value, bounds, onChange }: StepperProps): ReactNode {
  const [typed, setTyped] = useState<string | null>(null);
  const isAllowed = (text: string): boolean =>
    /^\d+$/.test(text.trim()) && Number(text) >= bounds.min && Number(text) <= bounds.max;

  function stepBy(change: number): void {
    haptics.select();
    setTyped(null);
    onChange(value + change);
  }

  function type(text: string): void {
    setTyped(text);
    if (isAllowed(text)) onChange(Number(text));
  }

  return (
    <Row wrap spread>
      <Text variant="heading">{label}</Text>
      <Row>
        <IconButton
          repeatable
          icon="minus"
          label={t('common.fewer', { label })}
          disabled={value <= bounds.min}
          onPress={() => stepBy(-1)}
        />
        <Input
          amount
          label={label}
          value={typed ?? String(value)}
          invalid={typed !== null && !isAllowed(typed)}
          onChangeText={type}
          onBlur={() => setTyped(null)}
          maxFontSizeMultiplier={1.2}
          style={styles.value}
        />
        <IconButton
          repeatable
          icon="add"
          label={t('common.more', { label })}
          disabled={value >= bounds.max}
          onPress={() => stepBy(1)}
        />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  value: {
    width: 56,
    minHeight: size.target,
    paddingHorizontal: 0,
    fontSize: 22,
    textAlign: 'center',
  },
});
