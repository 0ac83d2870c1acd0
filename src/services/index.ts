import type { Clock } from './clock';
import type { Notifier } from './notifier';
import type { Sql } from './sql';
import type { TimePicker } from './timePicker';

/** Everything the app needs from the phone. An entry point hands these in. */
export interface Services {
  connect: () => Promise<Sql>;
  newId: () => string;
  clock: Clock;
  notifier: Notifier;
  TimePicker: TimePicker;
}
