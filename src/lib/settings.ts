import type { TemperatureUnit } from './input/temperature';
import type { WeightUnit } from './input/weight';
import { type BusyWindow, DEFAULT_SLEEP } from './planning/busyHours';

export interface Settings {
  units: WeightUnit;
  temperatureUnit: TemperatureUnit;
  /** Null until the baker chooses, so that it follows the phone. */
  clock24: boolean | null;
  notifyStepStart: boolean;
  notifyWarning: boolean;
  sleep: BusyWindow;
  away: BusyWindow[];
}

export const DEFAULT_SETTINGS: Settings = {
  units: 'g',
  temperatureUnit: 'C',
  clock24: null,
  notifyStepStart: true,
  notifyWarning: true,
  sleep: DEFAULT_SLEEP,
  away: [],
};
