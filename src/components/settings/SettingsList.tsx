import type { ReactNode } from 'react';

import { useSettings } from '@/hooks/useSettings';
import { t } from '@/i18n';
import { Scroll } from '@/ui/Scroll';

import { AboutRows } from './About';
import { BackupRows } from './BackupRows';
import { PlusRows } from './PlusRows';
import { ReminderCheck, ReminderSwitches } from './Reminders';
import { Units } from './Units';
import { TabScreen } from '../frame/TabScreen';
import { useSeriousObstacle } from '../notices/NoticeTrouble';

export function SettingsList(): ReactNode {
  const { notifyStepStart, notifyWarning } = useSettings();
  const health = useSeriousObstacle() ? 'trouble' : 'on';
  return (
    <TabScreen
      status={t(`settings.status.${notifyStepStart || notifyWarning ? health : 'off'}`)}
      title={t('tabs.settings')}
    >
      <Scroll>
        <ReminderSwitches />
        <ReminderCheck />
        <Units />
        <PlusRows />
        <BackupRows />
        <AboutRows />
      </Scroll>
    </TabScreen>
  );
}
