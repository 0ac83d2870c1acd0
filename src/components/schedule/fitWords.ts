import { t } from '@/i18n';
import type { Format } from '@/i18n/format';
import { writeDuration } from '@/lib/input/write';
import type { Clash } from '@/lib/planning/clashes';
import type { LengthChange } from '@/lib/planning/refit';
import type { CalloutProps } from '@/ui/Callout';

import { CLASH_ICON } from '../recipe/looks';

/** "Cold proof 14 h 30 instead of 12 h.", a line for each. */
export function changeWords(changes: LengthChange[]): string[] {
  return changes.map(({ title, position, hasNamesake, minutes, fromMin }) =>
    t('fit.change', {
      step: hasNamesake ? t('fit.numbered', { title, number: position + 1 }) : title,
      to: writeDuration(minutes),
      from: writeDuration(fromMin),
    }),
  );
}

/** How many steps clash, and the first of them. Null if none does. */
export function clashWords(
  steps: { title: string; start: number; clash?: Clash }[],
  format: Format,
): Required<Pick<CalloutProps, 'icon' | 'title' | 'body'>> | null {
  const clashing = steps.filter((step) => step.clash);
  const [first] = clashing;
  if (!first?.clash) return null;

  const { clash } = first;
  const kind = clashing.every((step) => step.clash?.kind === clash.kind) ? clash.kind : 'mixed';
  const values = { step: first.title, time: format.dayAndClock(first.start) };
  return {
    icon: CLASH_ICON[clash.kind],
    title: t(`fit.clash.${kind}`, { count: clashing.length }),
    body:
      clash.kind === 'overlap'
        ? t('fit.first.overlap', {
            ...values,
            other: clash.chore.step.title,
            bake: clash.chore.bake.recipeSnapshot.name,
          })
        : t(`fit.first.${clash.kind}`, values),
  };
}
