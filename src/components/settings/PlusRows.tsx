import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Divider } from 'react-native-paper';
import { useStore } from 'zustand';

import { useApp } from '@/hooks/useApp';
import { useBusy } from '@/hooks/useBusy';
import { useFormat } from '@/hooks/useFormat';
import { useHasPlus } from '@/hooks/usePlus';
import { useTime } from '@/hooks/useTime';
import { t } from '@/i18n';
import { FREE } from '@/lib/plus/gates';
import { Button } from '@/ui/Button';
import { Block, Card } from '@/ui/Card';
import { Column, Section } from '@/ui/layout';
import { LinkRow } from '@/ui/LinkRow';
import { Text } from '@/ui/Text';

import { Unsettled } from '../plus/Unsettled';

function useStatus(): string {
  const { cached } = useStore(useApp().subscription.store);
  const format = useFormat();
  // Offline, a date that has passed says nothing: the store may have renewed since.
  const isDateAhead = useTime((now) => (cached?.expiresAt ?? 0) > now);
  if (!useHasPlus())
    return t(cached?.active ? 'plus.status.unconfirmed' : 'plus.status.free', FREE);
  if (!cached?.expiresAt || !isDateAhead) return t('plus.status.active');
  return t(cached.isTrial ? 'plus.status.trialUntil' : 'plus.status.activeUntil', {
    date: format.date(cached.expiresAt),
  });
}

export function PlusRows(): ReactNode {
  const { subscription } = useApp();
  const [busy, run] = useBusy<'restore'>();
  return (
    <Section title={t('settings.subscription')}>
      <Column>
        <Block fill="fig">
          <Column gap="none">
            <Text variant="cardTitle">{t('plus.name')}</Text>
            <Text variant="small">{useStatus()}</Text>
          </Column>
          {!useHasPlus() && (
            <Button
              look="plain"
              height="target"
              label={t('plus.seePlans')}
              onPress={() => router.push('/plus')}
            />
          )}
        </Block>
        <Unsettled />
        <Card flush>
          <LinkRow icon="external" label={t('plus.manage')} onPress={subscription.manage} />
          <Divider bold />
          <LinkRow
            icon="repeat"
            label={t('plus.restore')}
            isBusy={busy !== null}
            onPress={() => run('restore', subscription.restore)}
          />
        </Card>
      </Column>
    </Section>
  );
}
