import type { ReactNode } from 'react';

import { useFormat } from '@/hooks/useFormat';
import { t } from '@/i18n';
import { withClashes } from '@/lib/planning/clashes';
import { layOut } from '@/lib/planning/plan';
import { BelowTheFold } from '@/ui/BelowTheFold';
import { Callout } from '@/ui/Callout';
import { Section } from '@/ui/layout';

import { ClockChange } from './ClockChange';
import { DayStrips } from './DayStrips';
import { FitOffer, type FitOfferProps } from './FitOffer';
import { changeWords, clashWords } from './fitWords';
import { StartPassed } from './StartPassed';
import { Timeline } from '../timeline/Timeline';

export function Preview(props: Omit<FitOfferProps, 'warning' | 'inTheWay'>): ReactNode {
  const { plan, commitments } = props;
  const { span, changes } = plan;
  const steps = withClashes(layOut(plan.steps, span.start), commitments);
  const warning = clashWords(steps, useFormat());

  return (
    <>
      {plan.isPast && <StartPassed plan={plan} />}
      {changes && (
        <Callout
          icon="check"
          wash="mint"
          title={t('fit.applied')}
          body={changeWords(changes).join('\n') || t('fit.onlyMoved')}
          actions={[{ label: t('fit.undo'), onPress: plan.undoFit }]}
        />
      )}
      {warning && (
        <FitOffer
          {...props}
          warning={warning}
          inTheWay={steps.find((step) => step.clash)?.title ?? ''}
        />
      )}
      <ClockChange span={span} />

      <Section title={t('schedule.plan')}>
        <DayStrips steps={steps} span={span} commitments={commitments} />
        <BelowTheFold>
          <Timeline steps={steps} readyAt={span.end} />
        </BelowTheFold>
      </Section>
    </>
  );
}
