import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { t } from '@/i18n';

import { IconButton } from './Button';
import { haptics } from './haptics';
import { Row } from './layout';
import { Text } from './Text';

export interface StepperProps {
  label: string;
  value: number;
  bounds: { min: number; max: number };
  onChange: (value: number) => void;
}

export function Stepper({ label, value, bounds, onChange }: StepperProps): ReactNode {
  function stepBy(change: number): void {
    haptics.select();
    onChange(value + change);
  }

  return (
    <Row>
      <Text variant="heading" grow>
        {label}
      </Text>
      <IconButton
        repeatable
        icon="minus"
        label={t('common.fewer', { label })}
        disabled={value <= bounds.min}
        onPress={() => stepBy(-1)}
      />
      <Text
        variant="figureLarge"
        aria-label={`${label}: ${value}`}
        aria-live="polite"
        centered
        style={styles.value}
      >
        {value}
      </Text>
      <IconButton
        repeatable
        icon="add"
        label={t('common.more', { label })}
        disabled={value >= bounds.max}
        onPress={() => stepBy(1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  value: { minWidth: 40 },
});
