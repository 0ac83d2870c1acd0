import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useApp } from '@/hooks/useApp';
import { t } from '@/i18n';
import { Callout } from '@/ui/Callout';

export function NoticeTrouble(): ReactNode {
  const { notices, services } = useApp();
  const { permission } = useStore(notices.store);
  if (permission === 'granted') return null;
  return (
    <Callout
      icon="bellOff"
      wash="crust"
      title={t('notices.obstacle.permission.title')}
      body={t('notices.obstacle.permission.body')}
      actions={[
        { label: t('notices.obstacle.permission.fix'), onPress: services.notifier.openSettings },
      ]}
    />
  );
}
