import { boolean, integer, text } from 'drizzle-orm/pg-core';
import { moment, recordTable } from '../db/record-table';

export const coachContacts = recordTable('coach_contacts', {
  athleteId: text(),
  name: text(),
  email: text(),
  phone: text(),
});

export const reportSchedules = recordTable('report_schedules', {
  athleteId: text(),
  enabled: boolean(),
  weekday: integer(),
  hour: integer(),
  recipientIds: text().array(),
  lastSentAt: moment(),
  lastError: text(),
});
