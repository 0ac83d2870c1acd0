import type { ReactNode } from 'react';
import { Divider } from 'react-native-paper';
import { useStore } from 'zustand';

import { useApp } from '@/hooks/useApp';
import { useSettings } from '@/hooks/useSettings';
import { t } from '@/i18n';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { Row, Section } from '@/ui/layout';
import { SwitchRow } from '@/ui/SwitchRow';
import { Text } from '@/ui/Text';

import { ObstacleCallout, SchedulingFailure } from '../notices/NoticeTrouble';

export function ReminderSwitches(): ReactNode {
  const { preferences } = useApp();
  const settings = useSettings();
  return (
    <Section title={t('settings.reminders')}>
      <Card flush>
        <SwitchRow
          label={t('settings.stepStart.label')}
          hint={t('settings.stepStart.hint')}
          value={settings.notifyStepStart}
          onChange={(notifyStepStart) => preferences.change({ notifyStepStart })}
        />
        <Divider bold />
        <SwitchRow
          label={t('settings.warning.label')}
          hint={t('settings.warning.hint')}
          value={settings.notifyWarning}
          onChange={(notifyWarning) => preferences.change({ notifyWarning })}
        />
      </Card>
    </Section>
  );
}

/** What would stop or delay a notice on this phone, each with the way to mend it. */
export function ReminderCheck(): ReactNode {
  const { notices } = useApp();
  const checks = useStore(notices.store, (state) => state.checks);
  return (
    <Section title={t('settings.check')}>
      <Card>
        {checks.map(({ obstacle, status }) =>
          status === 'clear' ? (
            <Row key={obstacle}>
              <Icon name="check" size={20} color="mintText" />
              <Text variant="small" grow>
                {t(`notices.obstacle.${obstacle}.clear`)}
              </Text>
            </Row>
          ) : (
            <ObstacleCallout key={obstacle} obstacle={obstacle} />
          ),
        )}
        <SchedulingFailure />
        <Button
          look="plain"
          height="target"
          icon="bell"
          label={t('notices.test.send')}
          onPress={notices.sendTest}
        />
      </Card>
    </Section>
  );
}
