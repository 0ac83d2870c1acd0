import { type ReactNode, useState } from 'react';

import { useSettings } from '@/hooks/useSettings';
import { t } from '@/i18n';
import { problemText } from '@/i18n/problemText';
import { readTemperature, writeTemperature } from '@/lib/input/temperature';
import { atTemperature, ESTIMATE_HOLDS_C } from '@/lib/planning/doughTemperature';
import { lengthChanges } from '@/lib/planning/refit';
import { isWithin, LIMITS } from '@/lib/recipe/limits';
import type { RecipeContent } from '@/lib/recipe/types';
import { Button } from '@/ui/Button';
import { Field } from '@/ui/Field';

import { changeWords } from './fitWords';

export type TypedTemperature = number | null | 'unreadable';

export interface DoughTemperatureProps {
  recipe: RecipeContent;
  value: TypedTemperature;
  onChange: (celsius: TypedTemperature) => void;
}

/** Optional, and a single button until it is wanted. */
export function DoughTemperature({ recipe, value, onChange }: DoughTemperatureProps): ReactNode {
  const unit = useSettings().temperatureUnit;
  const degrees = (celsius: number): string => writeTemperature(celsius, unit, 0);
  const [text, setText] = useState(
    typeof value === 'number' ? writeTemperature(value, unit) : null,
  );

  function type(typed: string): void {
    setText(typed);
    onChange(
      typed.trim() === ''
        ? null
        : (readTemperature(typed, unit, LIMITS.doughCelsius) ?? 'unreadable'),
    );
  }

  function hint(): string[] {
    if (!recipe.steps.some((step) => step.place === 'counter'))
      return [t('fit.temperature.noRise')];
    const writtenFor = t('fit.temperature.writtenFor', {
      temperature: degrees(recipe.writtenForC),
    });
    if (typeof value !== 'number') return [writtenFor];

    const lengths = atTemperature(recipe, value).steps.map((step) => step.durationMin);
    const changes = changeWords(lengthChanges(recipe.steps, lengths));
    const lines = changes.length > 0 ? [t('fit.temperature.estimate'), ...changes] : [writtenFor];
    if (isWithin(value, ESTIMATE_HOLDS_C)) return lines;
    const end = value < ESTIMATE_HOLDS_C.min ? ESTIMATE_HOLDS_C.min : ESTIMATE_HOLDS_C.max;
    return [...lines, t('fit.temperature.beyond', { temperature: degrees(end) })];
  }

  if (text === null) {
    return (
      <Button
        look="quiet"
        height="target"
        icon="thermometer"
        label={t('fit.temperature.open')}
        onPress={() => setText('')}
      />
    );
  }
  return (
    <Field
      amount
      autoFocus={text === ''}
      label={t('fit.temperature.label')}
      placeholder={`°${unit}`}
      value={text}
      onChangeText={type}
      error={value === 'unreadable' ? problemText('temperature') : undefined}
      hint={hint().join(' ')}
    />
  );
}
