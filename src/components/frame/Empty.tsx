import type { ReactNode } from 'react';

import { Block } from '@/ui/Card';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/Text';

import { LoafDrawing } from './LoafDrawing';

export interface EmptyProps {
  title: string;
  body: string;
  /** The buttons that lead on from here. */
  children?: ReactNode;
}

export function Empty({ title, body, children }: EmptyProps): ReactNode {
  return (
    <Block fill="honey">
      <Column gap="sm" align="center">
        <LoafDrawing />
        <Text role="heading" variant="cardTitle" centered>
          {title}
        </Text>
        <Text variant="small" centered>
          {body}
        </Text>
      </Column>
      {children}
    </Block>
  );
}
