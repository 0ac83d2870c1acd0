import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { t } from '@/i18n';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';

import type { TimePicker, TimePickerProps } from '../timePicker';

function IosTimePicker(props: TimePickerProps): ReactNode {
  const [date, setDate] = useState(new Date(props.value));
  return (
    <Dialog
      title={props.title}
      onDismiss={props.onDismiss}
      action={<Button label={t('common.set')} onPress={() => props.onPick(date.getTime())} />}
    >
      <DateTimePicker
        accessibilityLabel={props.title}
        display="spinner"
        mode={props.mode}
        value={date}
        timeZoneName={props.timeZone}
        // The wheel has no 24-hour switch: it follows its locale.
        locale={props.clock24 ? 'en-GB' : 'en-US'}
        onValueChange={(_event, picked) => setDate(picked)}
        style={styles.wheel}
      />
    </Dialog>
  );
}

/** Android has no picker for both a date and a time, so one dialog leads to the other. */
function AndroidTimePicker(props: TimePickerProps): ReactNode {
  const open = useEffectEvent(() => {
    function ask(mode: 'date' | 'time', value: Date, onAnswer: (date: Date) => void): void {
      DateTimePickerAndroid.open({
        mode,
        value,
        timeZoneName: props.timeZone,
        is24Hour: props.clock24,
        onValueChange: (_event, date) => onAnswer(date),
        onDismiss: props.onDismiss,
        onError: props.onDismiss,
      });
    }
    function askTime(day: Date): void {
      ask('time', day, (date) => props.onPick(date.getTime()));
    }

    if (props.mode === 'time') askTime(new Date(props.value));
    else ask('date', new Date(props.value), askTime);
  });

  useEffect(() => open(), []);
  return null;
}

export const DeviceTimePicker: TimePicker =
  Platform.OS === 'android' ? AndroidTimePicker : IosTimePicker;

const styles = StyleSheet.create({
  wheel: { alignSelf: 'center' },
});
