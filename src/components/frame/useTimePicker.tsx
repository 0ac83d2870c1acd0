import { type ReactNode, useState } from 'react';

import { useApp } from '@/hooks/useApp';
import { useFormat } from '@/hooks/useFormat';
import { floorTo, MINUTE } from '@/lib/time';
import type { TimePickerProps } from '@/services/timePicker';

export type TimeQuestion = Pick<
  TimePickerProps,
  'title' | 'mode' | 'value' | 'timeZone' | 'onPick'
>;

/** The phone's own picker. `picker` is to be rendered inside the screen. */
export function useTimePicker({ onPick, ...question }: TimeQuestion): {
  open(): void;
  picker: ReactNode;
} {
  const { TimePicker } = useApp().services;
  const { clock24 } = useFormat();
  const [isOpen, setOpen] = useState(false);
  return {
    open: () => setOpen(true),
    picker: isOpen && (
      <TimePicker
        {...question}

        clock24={clock24}
        onPick={(time) => {
          setOpen(false);
          onPick(floorTo(time, MINUTE));
        }}
        onDismiss={() => setOpen(false)}
      />
    ),
  };
}
