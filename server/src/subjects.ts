import type { Context, Subject } from './context';
import { familySubject } from './family/routes';
import { videoSubject } from './videos/routes';
import { reportSubject } from './reports/routes';
import { calendarSubject } from './calendars/routes';
import { syncSubject } from './sync/routes';

export const SUBJECTS: ((context: Context) => Subject)[] = [
  familySubject,
  syncSubject,
  videoSubject,
  reportSubject,
  calendarSubject,
];
