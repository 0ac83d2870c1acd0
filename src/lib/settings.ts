import type { WeightUnit } from './input/weight';

export interface Settings {
  units: WeightUnit;
  /** Null until the baker chooses, so that it follows the phone. */
  clock24: boolean | null;
  notifyStepStart: boolean;
  notifyWarning: boolean;
}

export const DEFAULT_SETTINGS: Settings = {
  units: 'g',
  clock24: null,
  notifyStepStart: true,
  notifyWarning: true,
};
