import type { ReactNode } from 'react';

import { Text } from './Text';

/** A bold numeral with a quiet word: "72.7% hydration". */
export function Figure({ value, word }: { value: string; word: string }): ReactNode {
  return (
    <Text variant="small" color="muted">
      <Text variant="figureSmall">{value}</Text> {word}
    </Text>
  );
}
