import type { CalendarContext } from './calendars/feeds';
import { createCalendarModule } from './calendars/routes';
import type { ServerModule } from './context';
import { createFamilyModule } from './family/routes';
import type { MessageContext } from './messages/outgoing';
import { createReportModule } from './reports/routes';
import { createSyncModule } from './sync/routes';
import { createSystemModule } from './system/routes';
import { createVideoModule } from './videos/routes';

export type ServerContext = CalendarContext & MessageContext;

export const MODULE_FACTORIES: ((context: ServerContext) => ServerModule)[] = [
  createSystemModule,
  createFamilyModule,
  createSyncModule,
  createVideoModule,
  createReportModule,
  createCalendarModule,
];
