import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { useForm } from '@/hooks/useForm';
import { useSettings } from '@/hooks/useSettings';
import { t } from '@/i18n';
import { formOf } from '@/lib/draft/calculatorForm';
import { Choice } from '@/ui/Choice';
import { Scroll } from '@/ui/Scroll';

import { HydrationCalculator } from './HydrationCalculator';
import { BLANK_KITCHEN, WaterTemperature } from './WaterTemperature';
import { TabScreen } from '../frame/TabScreen';

const SUMS = ['hydration', 'water', 'temperature'] as const;

export function Calculator(): ReactNode {
  const [form, changeForm] = useForm(formOf(null, useSettings().units));
  const [kitchen, changeKitchen] = useForm(BLANK_KITCHEN);
  const [sum, setSum] = useState<(typeof SUMS)[number]>('hydration');

  return (
    <TabScreen status={t(`calculator.result.${sum}`)} title={t('tabs.calculator')}>
      <Scroll>
        <Choice
          label={t('calculator.workOut')}
          options={SUMS}
          labelOf={(option) => t(`calculator.mode.${option}`)}
          value={sum}
          onChange={setSum}
        />
        {sum === 'temperature' ? (
          <WaterTemperature form={kitchen} onChange={changeKitchen} />
        ) : (
          <HydrationCalculator
            form={{ ...form, mode: sum }}
            onChange={changeForm}
            onApply={(amounts) => router.push({ pathname: '/apply', params: { ...amounts } })}
          />
        )}
      </Scroll>
    </TabScreen>
  );
}
