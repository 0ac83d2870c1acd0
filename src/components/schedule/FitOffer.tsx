import { type ReactNode, useMemo } from 'react';

import { useFormat } from '@/hooks/useFormat';
import { useTime } from '@/hooks/useTime';
import { t } from '@/i18n';
import { writeLeeway } from '@/lib/input/write';
import type { Commitments } from '@/lib/planning/clashes';
import { type Fit, fitAroundBusyHours, type Fits } from '@/lib/planning/fit';
import { restToLoosen, withUsualLeeway } from '@/lib/planning/leeway';
import type { Anchor } from '@/lib/planning/plan';
import { lengthChanges } from '@/lib/planning/refit';
import type { Step } from '@/lib/recipe/types';
import { floorTo, MINUTE } from '@/lib/time';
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
  const { mode } = plan.anchor;
  const { onTime, earlier, later, isPartial } = useFits(written, plan.anchor, commitments);
  const lines = [warning.body];
  const actions: CalloutAction[] = [];

  function offerTime(fit: Fit | null): void {
    if (!fit) return;
    const time = format.dayAndClock(anchorTimeOf(fit, mode));
    actions.push({ label: t(`fit.instead.${mode}`, { time }), onPress: () => plan.applyFit(fit) });
  }

  if (isPartial) lines.push(t('fit.nothingFits', { step: inTheWay }));
  const changes = onTime ? lengthChanges(written, onTime.durationsMin) : [];
  if (onTime && changes.length > 0) {
    const time = format.dayAndClock(anchorTimeOf(onTime, 'readyBy'));
    lines.push('', ...changeWords(changes), t(`fit.ready.${mode}`, { time }));
    actions.push({ label: t('fit.apply'), onPress: () => plan.applyFit(onTime) });
  } else {
    if (earlier || later) lines.push(t(isPartial ? 'fit.nearestForSome' : 'fit.nearest'));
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

const hasAny = ({ onTime, earlier, later }: Fits): boolean => Boolean(onTime ?? earlier ?? later);

/** If nothing clears both the busy hours and the other bakes, a partial fit clears one of the two. */
function useFits(
  steps: Step[],
  { mode, anchorTime }: Anchor,
  commitments: Commitments,
): Fits & { isPartial: boolean } {
  const now = useTime((time) => floorTo(time, MINUTE));
  return useMemo(() => {
    const { sleep, away, timeZone, chores } = commitments;
    const request = {
      steps,
      mode,
      anchorTime,
      now,
      timeZone,
      busyHours: [sleep, ...away],
      otherBusy: chores,
    };
    const whole = fitAroundBusyHours(request);
    if (hasAny(whole) || chores.length === 0) return { ...whole, isPartial: !hasAny(whole) };

    const hoursOnly = fitAroundBusyHours({ ...request, otherBusy: [] });
    return {
      ...(hasAny(hoursOnly) ? hoursOnly : fitAroundBusyHours({ ...request, busyHours: [] })),
      isPartial: true,
    };
  }, [steps, mode, anchorTime, now, commitments]);
}
