import type { ReactNode } from 'react';

import { Block } from '@/ui/Card';
import { Text } from '@/ui/Text';

export interface ResultProps {
  label: string;
  value: string | undefined;
  detail: string;
}

export function Result({ label, value = '—', detail }: ResultProps): ReactNode {
  return (
    <Block fill="crust" gap="none">
      <Text aria-hidden variant="overline">
        {label}
      </Text>
      <Text
        aria-label={`${label}: ${value}`}
        aria-live="polite"
        variant="figureHuge"
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {value}
      </Text>
      <Text variant="smallStrong">{detail}</Text>
    </Block>
  );
}
