import type { ComponentType } from 'react';

export interface TimePickerProps {
  title: string;
  mode: 'datetime' | 'time';
  value: number;
  timeZone: string;
  clock24: boolean;
  onPick: (time: number) => void;
  onDismiss: () => void;
}

/** Asks for a time for as long as it is mounted. */
export type TimePicker = ComponentType<TimePickerProps>;
