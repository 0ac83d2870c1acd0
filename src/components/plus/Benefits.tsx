import type { ReactNode } from 'react';

import { t } from '@/i18n';
import { FREE, type Gate, GATES } from '@/lib/plus/gates';
import { Block } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';

import { LoafDrawing } from '../frame/LoafDrawing';

/** What the baker was trying to do, and all that the subscription adds. */
export function Benefits({ gate }: { gate?: Gate }): ReactNode {
  return (
    <Block fill="fig">
      <Row gap="md">
        <Text role="heading" variant="cardTitle" grow>
          {t(`plus.reason.${gate ?? 'asked'}`)}
        </Text>
        <LoafDrawing width={80} />
      </Row>
      <Column gap="xs">
        {GATES.map((benefit) => (
          <Row key={benefit}>
            <Icon name="check" size={18} />
            <Text variant="smallStrong" grow>
              {t(`plus.benefit.${benefit}`)}
            </Text>
          </Row>
        ))}
      </Column>
      <Text variant="caption">{t('plus.free', FREE)}</Text>
    </Block>
  );
}
