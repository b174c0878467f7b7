import type { BackgroundTask } from './background-task';
import type { Beeper } from './beeper';
import type { WakeLock } from './wake-lock';
import type { DateTimePicker } from './date-time-picker';
import type { Reminders } from './reminders';
import type { Lock } from './lock';
import type { Clips } from './clips';
import type { Links } from './links';
import type { Composers } from './composers';
import type { Pdf } from './pdf';
import type { Sharing } from './sharing';
import type { CoreServices } from './core-services';

/** What an entry point hands in. */
export interface Services extends CoreServices {
  sharing: Sharing;
  pdf: Pdf;
  beeper: Beeper;
  wakeLock: WakeLock;
  composers: Composers;
  links: Links;
  clips: Clips;
  lock: Lock;
  reminders: Reminders;
  backgroundTask: BackgroundTask;
  dateTimePicker: DateTimePicker;
}
