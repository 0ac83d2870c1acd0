import { t } from '@/i18n';
import { localTime } from '@/lib/time';
import type { TimePickerProps } from '@/services/timePicker';
import { corner, fonts, space } from '@/theme';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { DateTime } from 'luxon';
import { type ReactNode, useState } from 'react';

const FIELDS = {
  datetime: { type: 'datetime-local', pattern: "yyyy-MM-dd'T'HH:mm" },
  time: { type: 'time', pattern: 'HH:mm' },
};

export function BrowserTimePicker(props: TimePickerProps): ReactNode {
  const { type, pattern } = FIELDS[props.mode];
  const [text, setText] = useState(localTime(props.value, props.timeZone).toFormat(pattern));
  const picked = DateTime.fromISO(text, { zone: props.timeZone });
  return (
    <Dialog
      title={props.title}
      onDismiss={props.onDismiss}
      action={
        <Button
          label={t('common.set')}
          disabled={!picked.isValid}
          onPress={() => props.onPick(picked.toMillis())}
        />
      }
    >
      <input
        aria-label="Time"
        type={type}
        value={text}
        onChange={(event) => setText(event.target.value)}
        style={{ font: `20px ${fonts.number}`, padding: space.md, borderRadius: corner.field }}
      />
    </Dialog>
  );
}
