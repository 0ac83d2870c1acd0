import { type ReactNode, useState } from 'react';

import { useForm } from '@/hooks/useForm';
import { t } from '@/i18n';
import { applyAmounts } from '@/lib/draft/applyAmounts';
import { formOf } from '@/lib/draft/calculatorForm';
import { doughOf } from '@/lib/draft/totals';
import type { Amounts } from '@/lib/formula/calculator';
import { SmallButton } from '@/ui/Button';
import { Choice } from '@/ui/Choice';
import { Dialog } from '@/ui/Dialog';

import { useEditor, useEditorState } from './useEditor';
import { HydrationCalculator } from '../calculator/HydrationCalculator';

export function CalculatorButton(): ReactNode {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <SmallButton icon="calculator" label={t('tabs.calculator')} onPress={() => setOpen(true)} />
      {isOpen && <CalculatorDialog onDismiss={() => setOpen(false)} />}
    </>
  );
}

function CalculatorDialog({ onDismiss }: { onDismiss: () => void }): ReactNode {
  const editor = useEditor();
  const { units } = editor.options;
  const draft = useEditorState((state) => state.draft);
  const [form, changeForm] = useForm(formOf(doughOf(draft, units), units));

  function apply(amounts: Amounts): void {
    editor.change(applyAmounts(draft, amounts, units));
    onDismiss();
  }

  return (
    <Dialog title={t('tabs.calculator')} onDismiss={onDismiss}>
      <Choice
        label={t('calculator.workOut')}
        options={['hydration', 'water'] as const}
        labelOf={(mode) => t(`calculator.mode.${mode}`)}
        value={form.mode}
        onChange={(mode) => changeForm({ mode })}
      />
      <HydrationCalculator form={form} onChange={changeForm} onApply={apply} />
    </Dialog>
  );
}
