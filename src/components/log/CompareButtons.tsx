import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useApp } from '@/hooks/useApp';
import { t } from '@/i18n';
import { SmallButton } from '@/ui/Button';
import { Row, Section } from '@/ui/layout';

export function CompareButtons({ bakeId }: { bakeId: string }): ReactNode {
  const { data: rivals } = useQuery(useApp().log.rivals(bakeId));
  return (
    <Section title={t('compare.with')}>
      <Row wrap>
        {(['previous', 'best'] as const).map(
          (rival) =>
            rivals?.[rival] && (
              <SmallButton
                key={rival}
                label={t(`compare.${rival}`)}
                onPress={() => router.push(`/compare?left=${bakeId}&right=${rivals[rival]}`)}
              />
            ),
        )}
        <SmallButton
          label={t('compare.another')}
          onPress={() => router.push(`/history?compareWith=${bakeId}`)}
        />
      </Row>
    </Section>
  );
}
