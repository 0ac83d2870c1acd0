import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';

import { useApp } from '@/hooks/useApp';
import { useFormat } from '@/hooks/useFormat';
import { useSettings } from '@/hooks/useSettings';
import { t } from '@/i18n';
import { TEMPERATURE_UNITS } from '@/lib/input/temperature';
import { Card } from '@/ui/Card';
import { Choice } from '@/ui/Choice';
import { Section } from '@/ui/layout';
import { RowLabel, rowStyles } from '@/ui/RowLabel';
import { SwitchRow } from '@/ui/SwitchRow';

export function TemperatureUnitChoice(): ReactNode {
  const { preferences } = useApp();
  return (
    <Choice
      label={t('settings.temperatures')}
      snug
      options={TEMPERATURE_UNITS}
      labelOf={(unit) => `°${unit}`}
      value={useSettings().temperatureUnit}
      onChange={(temperatureUnit) => preferences.change({ temperatureUnit })}
    />
  );
}

export function Units(): ReactNode {
  const { preferences } = useApp();
  const settings = useSettings();
  return (
    <Section title={t('settings.units')}>
      <Card flush>
        <View style={rowStyles.row}>
          <RowLabel label={t('settings.weights')} />
          <Choice
            label={t('settings.weights')}
            snug
            options={['g', 'oz'] as const}
            labelOf={String}
            value={settings.units}
            onChange={(units) => preferences.change({ units })}
          />
        </View>
        <Divider bold />
        <View style={rowStyles.row}>
          <RowLabel label={t('settings.temperatures')} />
          <TemperatureUnitChoice />
        </View>
        <Divider bold />
        <SwitchRow
          label={t('settings.clock24')}
          value={useFormat().clock24}
          onChange={(clock24) => preferences.change({ clock24 })}
        />
      </Card>
    </Section>
  );
}
