import { type ReactNode, useMemo } from 'react';

import { t } from '@/i18n';
import { doughOf, typedMinutes } from '@/lib/draft/totals';
import { hydrationPercent } from '@/lib/formula/hydration';
import { writeDuration, writePercent } from '@/lib/input/write';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/Text';

import { useEditor, useEditorState } from './useEditor';

export function Totals(): ReactNode {
  const { units } = useEditor().options;
  const hydration = useEditorState(({ draft }) => {
    const dough = doughOf(draft, units);
    return dough && hydrationPercent(dough.ingredients, dough.starterHydration);
  });
  const steps = useEditorState(({ draft }) => draft.steps);
  const minutes = useMemo(() => typedMinutes(steps), [steps]);
  return (
    <>
      <Total label={t('recipe.hydration')} value={writePercent(hydration)} />
      <Total label={t('recipe.totalTime')} value={minutes ? writeDuration(minutes) : '—'} />
    </>
  );
}

function Total({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <Column gap="none" accessible aria-label={`${label}: ${value}`}>
      <Text variant="figure" maxFontSizeMultiplier={1.2}>
        {value}
      </Text>
      <Text variant="caption" color="muted" maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </Column>
  );
}
