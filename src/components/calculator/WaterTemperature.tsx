import type { ReactNode } from 'react';

import { useSettings } from '@/hooks/useSettings';
import { t } from '@/i18n';
import {
  KITCHEN_C,
  MIXING_METHODS,
  type MixingMethod,
  USABLE_WATER_C,
  waterTemperature,
} from '@/lib/formula/waterTemperature';
import { readTemperature, writeTemperature } from '@/lib/input/temperature';
import { Choice } from '@/ui/Choice';
import { Field, type FieldProps } from '@/ui/Field';
import { Row, Section } from '@/ui/layout';

import { Result } from './Result';
import { TemperatureUnitChoice } from '../settings/Units';

type Reading = 'dough' | 'room' | 'flour' | 'starter';

export interface KitchenForm extends Record<Reading, string> {
  mixing: MixingMethod;
}

export const BLANK_KITCHEN: KitchenForm = {
  dough: '',
  room: '',
  flour: '',
  starter: '',
  mixing: 'hand',
};

export interface WaterTemperatureProps {
  form: KitchenForm;
  onChange: (changes: Partial<KitchenForm>) => void;
}

export function WaterTemperature({ form, onChange }: WaterTemperatureProps): ReactNode {
  const unit = useSettings().temperatureUnit;
  const read = (name: Reading): number | null => readTemperature(form[name], unit, KITCHEN_C);
  const isUnreadable = (name: Reading): boolean => form[name].trim() !== '' && read(name) === null;

  function field(name: Reading): FieldProps {
    const celsius = read(name);
    return {
      grow: true,
      amount: true,
      label: t(`calculator.kitchen.${name}`),
      placeholder: name === 'starter' ? t('calculator.kitchen.ifAny') : `°${unit}`,
      value: form[name],
      error: isUnreadable(name) ? t('calculator.kitchen.unreadable', { unit }) : undefined,
      onChangeText: (text) => onChange({ [name]: text }),
      // With its unit written out, it keeps its meaning if the baker switches to the other.
      onBlur: () => celsius !== null && onChange({ [name]: writeTemperature(celsius, unit) }),
    };
  }

  const [dough, room, flour, starter] = [
    read('dough'),
    read('room'),
    read('flour'),
    read('starter'),
  ];
  const isComplete = dough !== null && room !== null && flour !== null && !isUnreadable('starter');
  const water = isComplete
    ? waterTemperature({ dough, room, flour, starter, mixing: form.mixing })
    : null;

  return (
    <>
      <Result
        label={t('calculator.result.temperature')}
        value={water === null ? undefined : writeTemperature(water, unit, 0)}
        detail={t(`calculator.advice.${adviceFor(water)}`)}
      />
      <Row gap="md" wrap align="flex-start">
        <Field {...field('dough')} />
        <Field {...field('room')} />
      </Row>
      <Row gap="md" wrap align="flex-start">
        <Field {...field('flour')} />
        <Field {...field('starter')} />
      </Row>
      <TemperatureUnitChoice />
      <Section title={t('calculator.mixing.title')}>
        <Choice
          label={t('calculator.mixing.title')}
          options={MIXING_METHODS}
          labelOf={(method) => t(`calculator.mixing.${method}`)}
          value={form.mixing}
          onChange={(mixing) => onChange({ mixing })}
        />
      </Section>
    </>
  );
}

function adviceFor(waterC: number | null): 'incomplete' | 'tooCold' | 'tooHot' | 'fine' {
  if (waterC === null) return 'incomplete';
  if (waterC < USABLE_WATER_C.min) return 'tooCold';
  return waterC > USABLE_WATER_C.max ? 'tooHot' : 'fine';
}
