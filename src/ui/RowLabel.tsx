import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { size, space } from '@/theme';

import { Column } from './layout';
import { Text } from './Text';

/** The words of a row in a flush card. */
export function RowLabel({ label, hint }: { label: string; hint?: string }): ReactNode {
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
});
