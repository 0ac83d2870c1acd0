import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { ActivityIndicator } from 'react-native-paper';

import { useApp } from '@/hooks/useApp';
import { useBusy } from '@/hooks/useBusy';
import { t } from '@/i18n';
import type { Gate } from '@/lib/plus/gates';
import type { Product } from '@/services/billing';
import { StoreTimeout } from '@/state/subscription';
import { Button, SmallButton } from '@/ui/Button';
import { Callout } from '@/ui/Callout';
import { Row } from '@/ui/layout';
import { Scroll } from '@/ui/Scroll';
import { Text } from '@/ui/Text';

import { Benefits } from './Benefits';
import { PlanChoice, trialLength } from './PlanChoice';
import { STORE_NAME } from './storeName';
import { Unsettled } from './Unsettled';
import { Screen, useLeave } from '../frame/Screen';

export function Paywall({ gate }: { gate?: Gate }): ReactNode {
  const { subscription } = useApp();
  const leave = useLeave();
  // "static" keeps the store from being asked again after every save.
  const {
    data: plans,
    error,
    isFetching,
    refetch,
  } = useQuery({ ...subscription.plans(), staleTime: 'static' });
  const [period, setPeriod] = useState<Product['period']>('year');
  const [busy, run] = useBusy<'purchase' | 'restore'>();
  const chosen = plans?.find((plan) => plan.period === period) ?? plans?.[0];

  async function subscribe(plan: Product): Promise<void> {
    const outcome = await run('purchase', () => subscription.purchase(plan.id));
    if (outcome === 'cancelled' || outcome === 'refused') leave();
  }

  const footer = chosen && (
    <>
      <Text variant="caption" color="muted" centered maxFontSizeMultiplier={1.3}>
        {termsOf(chosen)}
      </Text>
      <Button
        look="paid"
        label={t(busy ? 'plus.waiting' : chosen.trial ? 'plus.startTrial' : 'plus.subscribe')}
        disabled={busy !== null}
        onPress={() => subscribe(chosen)}
      />
    </>
  );

  return (
    <Screen task title={t('plus.name')} footer={footer}>
      <Scroll>
        <Unsettled />
        <Benefits gate={gate} />
        {plans && chosen && (
          <PlanChoice plans={plans} chosen={chosen} onChoose={(plan) => setPeriod(plan.period)} />
        )}
        {isFetching && <ActivityIndicator size="large" aria-label={t('plus.loading')} />}
        {!isFetching && !chosen && (
          <Callout
            icon="alert"
            wash="crust"
            title={t(error instanceof StoreTimeout ? 'plus.slow' : 'plus.unreachable')}
            actions={[{ label: t('common.tryAgain'), onPress: refetch }]}
          />
        )}
        <Row wrap>
          <SmallButton
            label={t('plus.restore')}
            disabled={busy !== null}
            onPress={() => run('restore', subscription.restore)}
          />
          <SmallButton label={t('about.terms.title')} onPress={() => router.push('/terms')} />
          <SmallButton label={t('about.privacy.title')} onPress={() => router.push('/privacy')} />
        </Row>
      </Scroll>
    </Screen>
  );
}

function termsOf({ period, price, trial }: Product): string {
  const billed = t(`plus.price.${period}`, { price });
  const charge = trial ? t('plus.trialThen', { length: trialLength(trial), billed }) : billed;
  return t('plus.renews', { charge, store: STORE_NAME });
}
