import { type ReactNode, useMemo } from 'react';

import { useFormat } from '@/hooks/useFormat';
import { useMinute } from '@/hooks/useTime';
import { t } from '@/i18n';
import { writeLeeway } from '@/lib/input/write';
import type { Commitments } from '@/lib/planning/clashes';
import type { Fit } from '@/lib/planning/fit';
import { restToLoosen, withUsualLeeway } from '@/lib/planning/leeway';
import { offerFits } from '@/lib/planning/offer';
import { lengthChanges } from '@/lib/planning/refit';
import type { Step } from '@/lib/recipe/types';
import { Callout, type CalloutAction, type CalloutProps } from '@/ui/Callout';

import { changeWords } from './fitWords';
import { anchorTimeOf, type Plan } from './usePlan';

export interface FitOfferProps {
  warning: Pick<CalloutProps, 'icon' | 'title' | 'body'>;
  /** The first step that clashes. */
  inTheWay: string;
  plan: Plan;
  written: Step[];
  commitments: Commitments;
  onLoosen: () => unknown;
}

/** The warning about a plan that clashes, with the ways out of it. None is applied unasked. */
export function FitOffer({
  warning,
  inTheWay,
  plan,
  written,
  commitments,
  onLoosen,
}: FitOfferProps): ReactNode {
  const format = useFormat();
  const { mode, anchorTime } = plan.anchor;
  const minute = useMinute();
  const { onTime, earlier, later, clearsAll } = useMemo(
    () => offerFits(written, { mode, anchorTime }, minute, commitments),
    [written, mode, anchorTime, minute, commitments],
  );
  const lines = [warning.body];
  const actions: CalloutAction[] = [];

  function offerTime(fit: Fit | null): void {
    if (!fit) return;
    const time = format.dayAndClock(anchorTimeOf(fit, mode));
    actions.push({
      label: t(`fit.instead.${mode}`, { time }),
      detail: changeWords(lengthChanges(written, fit.durationsMin)).join(' '),
      onPress: () => plan.applyFit(fit),
    });
  }

  if (!clearsAll) lines.push(t('fit.nothingFits', { step: inTheWay }));
  const changes = onTime ? lengthChanges(written, onTime.durationsMin) : [];
  if (onTime && changes.length > 0) {
    const time = format.dayAndClock(anchorTimeOf(onTime, 'readyBy'));
    lines.push('', ...changeWords(changes), t(`fit.ready.${mode}`, { time }));
    actions.push({ label: t('fit.apply'), onPress: () => plan.applyFit(onTime) });
  } else {
    if (earlier || later) lines.push(t(clearsAll ? 'fit.nearest' : 'fit.nearestForSome'));
    [earlier, later].forEach(offerTime);
    const rest = restToLoosen(written);
    if (rest) {
      actions.push({
        label: t('fit.loosen', { step: rest.title, range: writeLeeway(withUsualLeeway(rest)) }),
        onPress: onLoosen,
      });
    }
  }

  return <Callout {...warning} body={lines.join('\n')} actions={actions} />;
}
