import type { ReactNode } from 'react';

import { useFormat } from '@/hooks/useFormat';
import { useSettings } from '@/hooks/useSettings';
import { t } from '@/i18n';
import { problemText } from '@/i18n/problemText';
import { type CalculatorForm, readForm, type WeightField } from '@/lib/draft/calculatorForm';
import { withTidyWeight } from '@/lib/draft/draft';
import { type Amounts, asIngredients } from '@/lib/formula/calculator';
import { doughTotals, hydrationPercent } from '@/lib/formula/hydration';
import { writePercent } from '@/lib/input/write';
import { Button } from '@/ui/Button';
import { Field, type FieldProps } from '@/ui/Field';
import { Row } from '@/ui/layout';

import { Result } from './Result';

export interface HydrationCalculatorProps {
  form: CalculatorForm;
  onChange: (changes: Partial<CalculatorForm>) => void;
  onApply: (amounts: Amounts) => void;
}

export function HydrationCalculator({
  form,
  onChange,
  onApply,
}: HydrationCalculatorProps): ReactNode {
  const { units } = useSettings();
  const { value: amounts, problems } = readForm(form, units);

  function common(field: Exclude<keyof CalculatorForm, 'mode'>): FieldProps {
    const problem = problems[field];
    return {
      grow: true,
      amount: true,
      label: t(`calculator.field.${field}`),
      error: problem && problemText(problem),
    };
  }

  function weight(field: WeightField): FieldProps {
    return {
      ...common(field),
      placeholder: t(`editor.unit.${units}`),
      value: form[field].weight,
      onChangeText: (text) => onChange({ [field]: { weight: text } }),
      onBlur: () => onChange({ [field]: withTidyWeight(form[field], units) }),
    };
  }

  function percent(field: 'target' | 'starterHydration'): FieldProps {
    return {
      ...common(field),
      placeholder: '%',
      value: form[field],
      onChangeText: (text) => onChange({ [field]: text }),
    };
  }

  return (
    <>
      <Answer mode={form.mode} amounts={amounts} />
      <Row gap="md" wrap align="flex-start">
        <Field {...weight('flour')} />
        <Field {...(form.mode === 'hydration' ? weight('water') : percent('target'))} />
      </Row>
      <Row gap="md" wrap align="flex-start">
        <Field {...weight('starter')} />
        <Field {...percent('starterHydration')} />
      </Row>
      <Button
        look="plain"
        label={t('calculator.apply')}
        disabled={!amounts}
        onPress={() => amounts && onApply(amounts)}
      />
    </>
  );
}

function Answer({ mode, amounts }: { mode: CalculatorForm['mode']; amounts?: Amounts }): ReactNode {
  const { weight } = useFormat();
  const label = t(`calculator.result.${mode}`);
  if (!amounts)
    return <Result label={label} value={undefined} detail={t(`calculator.prompt.${mode}`)} />;

  const ingredients = asIngredients(amounts);
  const { flour, water } = doughTotals(ingredients, amounts.starterHydration);
  return (
    <Result
      label={label}
      value={
        mode === 'water'
          ? weight(amounts.water)
          : writePercent(hydrationPercent(ingredients, amounts.starterHydration))
      }
      detail={t('calculator.totals', { flour: weight(flour), water: weight(water) })}
    />
  );
}
