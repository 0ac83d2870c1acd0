import type { ReactNode } from 'react';

import { t } from '@/i18n';
import { Card } from '@/ui/Card';
import { Section } from '@/ui/layout';
import { Text } from '@/ui/Text';

export function Notes({ text }: { text: string }): ReactNode {
  if (text === '') return null;
  return (
    <Section title={t('recipe.notes')}>
      <Card>
        <Text selectable>{text}</Text>
      </Card>
    </Section>
  );
}
