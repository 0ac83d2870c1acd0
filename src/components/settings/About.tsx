import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Divider } from 'react-native-paper';

import { t } from '@/i18n';
import { Card } from '@/ui/Card';
import { Column, Section } from '@/ui/layout';
import { LinkRow } from '@/ui/LinkRow';
import { Scroll } from '@/ui/Scroll';
import { Text } from '@/ui/Text';

import { Screen } from '../frame/Screen';
import { STORE_NAME } from '../plus/storeName';

export function AboutRows(): ReactNode {
  return (
    <Section title={t('about.title')}>
      <Card flush>
        <LinkRow label={t('about.privacy.title')} onPress={() => router.push('/privacy')} />
        <Divider bold />
        <LinkRow label={t('about.terms.title')} onPress={() => router.push('/terms')} />
      </Card>
      <Text variant="caption" color="muted" centered>
        {t('about.version', { version: Constants.expoConfig?.version ?? '' })}
      </Text>
    </Section>
  );
}

export function AboutPage({ page }: { page: 'privacy' | 'terms' }): ReactNode {
  const parts = t(`about.${page}.parts`, { returnObjects: true, store: STORE_NAME });
  return (
    <Screen task title={t(`about.${page}.title`)}>
      <Scroll>
        {parts.map(({ heading, text }) => (
          <Column key={heading} gap="xs">
            <Text role="heading" variant="heading">
              {heading}
            </Text>
            <Text selectable>{text}</Text>
          </Column>
        ))}
      </Scroll>
    </Screen>
  );
}
