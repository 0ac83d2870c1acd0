import { Fragment, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useFormat } from '@/hooks/useFormat';
import { t } from '@/i18n';
import type { Format } from '@/i18n/format';
import type { StepState } from '@/lib/bake/types';
import { writeDuration } from '@/lib/input/write';
import type { Clash } from '@/lib/planning/clashes';
import type { Step } from '@/lib/recipe/types';
import { type Interval, MINUTE, splitByDay } from '@/lib/time';
import { space } from '@/theme';
import { Card } from '@/ui/Card';
import { Pill } from '@/ui/Pill';
import { Text } from '@/ui/Text';
import { usePalette } from '@/ui/usePalette';

import { LengthPill } from './LengthPill';
import { RailRow } from './RailRow';
import { CLASH_ICON, STEP_LOOK } from '../recipe/looks';

export interface TimelineStep extends Interval, Pick<Step, 'title' | 'type' | 'note'> {
  state?: StepState;
  clash?: Clash;
  /** Shown with the step's details. */
  action?: ReactNode;
}

export interface TimelineProps {
  steps: TimelineStep[];
  /** Ends the rail with a stop for the finished bread. */
  readyAt?: number;
}

/** Steps at their clock times, under day headings. */
export function Timeline({ steps, readyAt }: TimelineProps): ReactNode {
  const format = useFormat();
  const { well } = usePalette();
  const stops: { start: number; step?: TimelineStep }[] = [
    ...steps.map((step) => ({ start: step.start, step })),
    ...(readyAt === undefined ? [] : [{ start: readyAt }]),
  ];

  return (
    <Card flush>
      {splitByDay(stops, format.timeZone).map(({ day, items }) => (
        <Fragment key={day}>
          <Text
            role="heading"
            variant="overline"
            color="muted"
            style={[styles.day, { backgroundColor: well }]}
          >
            {format.dayHeading(day)}
          </Text>
          {items.map(({ start, step }, index) =>
            step ? (
              <StepStop key={`${index} ${step.title}`} step={step} format={format} />
            ) : (
              <ReadyStop key="ready" time={format.clock(start)} />
            ),
          )}
        </Fragment>
      ))}
    </Card>
  );
}

function StepStop({ step, format }: { step: TimelineStep; format: Format }): ReactNode {
  const { title, type, state = 'pending', clash } = step;
  const flag = clash && { icon: CLASH_ICON[clash.kind], label: t(`fit.flag.${clash.kind}`) };
  const time = format.clock(step.start);
  const minutes = (step.end - step.start) / MINUTE;
  const { color } = STEP_LOOK[type];
  const spoken = [
    `${time} ${title}`,
    t(`recipe.type.${type}`),
    writeDuration(minutes),
    flag?.label,
    state !== 'pending' && t(`bake.stepState.${state}`),
  ];
  return (
    <RailRow
      aria-label={spoken.filter(Boolean).join(', ')}
      dot={color}
      time={time}
      title={title}
      isDone={state === 'done'}
      isStrong={state === 'current'}
      wash={state === 'current' ? 'honeyWash' : undefined}
      flag={flag && <Pill wash="honey" {...flag} />}
      trailing={<LengthPill type={type} minutes={minutes} isDone={state === 'done'} />}
      details={<StepDetails step={step} format={format} />}
    />
  );
}

function StepDetails({ step, format }: { step: TimelineStep; format: Format }): ReactNode {
  return (
    <>
      <Text variant="captionStrong" color="muted">
        {t('schedule.stepEnds', {
          type: t(`recipe.type.${step.type}`),
          time: format.moment(step.end),
        })}
      </Text>
      {step.note !== '' && <Text variant="small">{step.note}</Text>}
      {step.action}
    </>
  );
}

function ReadyStop({ time }: { time: string }): ReactNode {
  const title = t('schedule.ready');
  return <RailRow aria-label={`${time} ${title}`} dot="honey" time={time} title={title} isStrong />;
}

const styles = StyleSheet.create({
  day: { paddingHorizontal: space.lg, paddingVertical: space.sm },
});
