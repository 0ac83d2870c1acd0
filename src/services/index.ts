import type { BillingService } from './billing';
import type { Clock } from './clock';
import type { Documents, Sha256 } from './documents';
import type { Notifier } from './notifier';
import type { PhotoFolder, PhotoPicker } from './photos';
import type { Sql } from './sql';
import type { TimePicker } from './timePicker';

/** Everything the app needs from the phone. An entry point hands these in. */
export interface Services {
  connect: () => Promise<Sql>;
  newId: () => string;
  clock: Clock;
  sha256: Sha256;
  notifier: Notifier;
  billing: BillingService;
  photoPicker: PhotoPicker;
  photoFolder: PhotoFolder;
  documents: Documents;
  TimePicker: TimePicker;
}
