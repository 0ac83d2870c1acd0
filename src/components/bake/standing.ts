import { t } from '@/i18n';
import type { Format } from '@/i18n/format';
import { currentStep, nextStep, readyTime } from '@/lib/bake/steps';
import type { Bake } from '@/lib/bake/types';

import { STEP_LOOK } from '../recipe/looks';

/** Where a bake that is under way stands, in the words that every view of it shares. */
export interface Standing {
  color: 'crust' | 'mint' | 'honey';
  /** "Step 3 of 24 · Rest". */
  status: string;
  title: string;
  /** "Next: Fold 1, 14:30". */
  next: string;
}

export function standingOf(bake: Bake, format: Format): Standing {
  const upcoming = nextStep(bake);
  const next = upcoming
    ? t('bake.next', { step: upcoming.title, time: format.moment(upcoming.plannedStart) })
    : t('bake.readyAt', { time: format.moment(readyTime(bake)) });

  const step = currentStep(bake);
  if (!step)
    return { color: 'honey', status: t('bake.scheduled'), title: t('bake.startsIn'), next };

  const place = t('bake.stepOf', { number: step.position + 1, total: bake.steps.length });
  if (bake.state === 'paused') {
    const status = `${place} · ${t('bake.paused')}`;
    return { color: 'honey', status, title: step.title, next: t('bake.whilePaused') };
  }
  const status = `${place} · ${t(`recipe.type.${step.type}`)}`;
  return { color: STEP_LOOK[step.type].color, status, title: step.title, next };
}
