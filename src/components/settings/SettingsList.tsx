import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useSettings } from '@/hooks/useSettings';
import { t } from '@/i18n';
import { BelowTheFold } from '@/ui/BelowTheFold';
import { Card } from '@/ui/Card';
import { LinkRow } from '@/ui/LinkRow';
import { Scroll } from '@/ui/Scroll';

import { AboutRows } from './About';
import { BackupRows } from './BackupRows';
import { useClockText } from './BusyHours';
import { PlusRows } from './PlusRows';
import { ReminderCheck, ReminderSwitches } from './Reminders';
import { Units } from './Units';
import { TabScreen } from '../frame/TabScreen';
import { useSeriousObstacle } from '../notices/NoticeTrouble';

export function SettingsList(): ReactNode {
  const { notifyStepStart, notifyWarning, sleep, away } = useSettings();
  const clockText = useClockText();
  const health = useSeriousObstacle() ? 'trouble' : 'on';
  return (
    <TabScreen
      status={t(`settings.status.${notifyStepStart || notifyWarning ? health : 'off'}`)}
      title={t('tabs.settings')}
    >
      <Scroll>
        <Card flush>
          <LinkRow
            label={t('settings.busy.title')}
            hint={t('settings.busy.summary', {
              from: clockText(sleep.from),
              to: clockText(sleep.to),
              count: away.length,
            })}
            onPress={() => router.push('/busy-hours')}
          />
        </Card>
        <ReminderSwitches />
        <ReminderCheck />
        <Units />
        <BelowTheFold>
          <PlusRows />
          <BackupRows />
          <AboutRows />
        </BelowTheFold>
      </Scroll>
    </TabScreen>
  );
}
