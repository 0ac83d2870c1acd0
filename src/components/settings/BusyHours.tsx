import { Info } from 'luxon';
import type { ReactNode } from 'react';

import { useApp } from '@/hooks/useApp';
import { useFormat } from '@/hooks/useFormat';
import { useSettings } from '@/hooks/useSettings';
import { t } from '@/i18n';
import { clockFace } from '@/i18n/format';
import { type BusyWindow, EVERY_DAY, WORKING_WEEK } from '@/lib/planning/busyHours';
import { Button, SmallButton } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Chip } from '@/ui/Choice';
import { FieldNote } from '@/ui/Field';
import { Row, Section } from '@/ui/layout';
import { Scroll } from '@/ui/Scroll';
import { Text } from '@/ui/Text';

import { Screen } from '../frame/Screen';
import { useTimePicker } from '../frame/useTimePicker';

const SHORT_DAYS = Info.weekdays('short', { locale: 'en-US' });
const LONG_DAYS = Info.weekdays('long', { locale: 'en-US' });

/** A picker needs a whole date for a time of day. Any will do in UTC, which has no clock changes. */
const onAnyDay = (clock: string): number => Date.parse(`2024-01-01T${clock}Z`);

export function useClockText(): (clock: string) => string {
  const { clock24 } = useFormat();
  return (clock) => clockFace(onAnyDay(clock), 'UTC', clock24);
}

export function BusyHours(): ReactNode {
  const { preferences } = useApp();
  const { sleep, away } = useSettings();
  return (
    <Screen title={t('settings.busy.title')}>
      <Scroll>
        <Text color="muted">{t('settings.busy.intro')}</Text>
        <WindowCard
          name={t('settings.busy.sleep')}
          window={sleep}
          onChange={(changed) => preferences.change({ sleep: changed })}
        />
        {away.map((window, index) => (
          <WindowCard
            key={index}
            name={t('settings.busy.away', { number: index + 1 })}
            window={window}
            onChange={(changed) =>
              preferences.change({
                away: away.map((other, at) => (at === index ? changed : other)),
              })
            }
            onRemove={() => preferences.change({ away: away.filter((_, at) => at !== index) })}
          />
        ))}
        <Button
          look="plain"
          icon="add"
          label={t('settings.busy.add')}
          onPress={() => preferences.change({ away: [...away, WORKING_WEEK] })}
        />
      </Scroll>
    </Screen>
  );
}

interface WindowProps {
  name: string;
  window: BusyWindow;
  onChange: (window: BusyWindow) => unknown;
  onRemove?: () => unknown;
}

function WindowCard(props: WindowProps): ReactNode {
  const { name, window, onChange, onRemove } = props;

  function toggle(tapped: number): void {
    onChange({
      ...window,
      days: EVERY_DAY.filter((day) => window.days.includes(day) !== (day === tapped)),
    });
  }

  return (
    <Section title={name}>
      <Card>
        <Row wrap>
          <EndButton {...props} end="from" />
          <EndButton {...props} end="to" />
        </Row>
        <Row gap="xs" wrap>
          {EVERY_DAY.map((day, index) => (
            <Chip
              key={day}
              role="checkbox"
              label={SHORT_DAYS[index] ?? ''}
              aria-label={`${name}: ${LONG_DAYS[index]}`}
              checked={window.days.includes(day)}
              onPress={() => toggle(day)}
            />
          ))}
        </Row>
        {window.to < window.from && <FieldNote hint={t('settings.busy.overnight')} />}
        {onRemove && (
          <Button
            look="danger"
            height="target"
            icon="remove"
            label={t('settings.busy.remove')}
            onPress={onRemove}
          />
        )}
      </Card>
    </Section>
  );
}

function EndButton({
  name,
  window,
  onChange,
  end,
}: WindowProps & { end: 'from' | 'to' }): ReactNode {
  const { messages } = useApp();
  const label = t(`settings.busy.${end}`, { time: useClockText()(window[end]) });
  const { open, picker } = useTimePicker({
    title: name,
    mode: 'time',
    timeZone: 'UTC',
    value: onAnyDay(window[end]),
    onPick(time) {
      const changed = { ...window, [end]: clockFace(time, 'UTC', true) };
      if (changed.from === changed.to) messages.show(t('settings.busy.noLength'));
      else onChange(changed);
    },
  });
  return (
    <>
      <SmallButton look="plain" label={label} aria-label={`${name}: ${label}`} onPress={open} />
      {picker}
    </>
  );
}
