import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useApp } from '@/hooks/useApp';
import { useHasPlus } from '@/hooks/usePlus';
import { t } from '@/i18n';
import { TRUSTED_DAYS } from '@/lib/plus/entitlement';
import { Callout } from '@/ui/Callout';

/** For a baker who has paid, or tried to, and is waiting for the store's word. */
export function Unsettled(): ReactNode {
  const { cached, isPending } = useStore(useApp().subscription.store);
  const isUnconfirmed = !useHasPlus() && cached?.active;
  if (isPending)
    return <Callout icon="clock" title={t('plus.pending.title')} body={t('plus.pending.body')} />;
  if (!isUnconfirmed) return null;
  return (
    <Callout
      icon="info"
      title={t('plus.unconfirmed.title')}
      body={t('plus.unconfirmed.body', { days: TRUSTED_DAYS })}
    />
  );
}
