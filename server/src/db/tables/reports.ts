import type { ReportChannel } from '@cleatbook/domain/reports/recipients';
import type { Coverage } from '@cleatbook/domain/reports/records';
import type { Report } from '@cleatbook/domain/reports/report';
import { bigint, boolean, date, index, integer, jsonb, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { dateTime, familyKey, recordTable } from '../record-table';

export const coachContacts = recordTable('coach_contacts', {
  athleteId: text(),
  name: text(),
  email: text(),
  phone: text(),
  teamId: text(),
  isUnticked: boolean(),
  emailStopped: boolean(),
  phoneStopped: boolean(),
  coverage: jsonb().$type<Partial<Record<ReportChannel, Coverage>>>(),
});

export const reportSchedules = recordTable('report_schedules', {
  athleteId: text(),
  enabled: boolean(),
  weekday: integer(),
  hour: integer(),
  recipientIds: text().array(),
  signature: text(),
  replyTo: text(),
  question: text(),
  sharesTimeOff: boolean(),
  sharesOtherTeams: boolean(),
  sharedGoalTitles: text().array(),
  confirmedReplyTo: text(),
  nextSendAt: dateTime(),
  lastSentAt: dateTime(),
  lastError: text(),
});

export interface ReportClaim {
  report: Report;
  /** The recipient's coverage if `report` turns out not to have been sent. */
  rollbackCoverage: Coverage;
  /** The `sharingKey` under which `report` was built. */
  sharingKey: string;
}

/** The latest message to each coach on each channel. A newer report takes over the row, under a new id. */
export const reportMessages = pgTable(
  'report_messages',
  {
    familyId: familyKey(),
    athleteId: text().notNull(),
    coachId: text().notNull(),
    channel: text().$type<ReportChannel>().notNull(),
    id: text().notNull().unique('report_messages_id'),
    /** The last day that the report covers. */
    day: date().notNull(),
    /** Of the address when the message was queued, so that a corrected address does not inherit its error. */
    addressHash: text(),
    /** Only release 1 uses it, and may still be running during an upgrade. */
    previousAt: bigint({ mode: 'number' }),
    /** When to try next or, while sending, when to give up on hearing back. Null once there is no more to do. */
    dueAt: bigint({ mode: 'number' }),
    isSending: boolean().notNull(),
    attempts: integer().notNull(),
    error: text(),
    /** The report that is being sent, or whose send was interrupted. The recipient's coverage includes it already. */
    claim: jsonb().$type<ReportClaim>(),
    /** The `day` of a newer report, which waits until `claim` is settled. */
    nextDay: date(),
  },
  (table) => [
    primaryKey({
      name: 'report_messages_recipient',
      columns: [table.familyId, table.athleteId, table.coachId, table.channel],
    }),
    index('report_messages_due').on(table.dueAt),
  ],
);

/** A coach's choice outlives their contact, so that deleting and adding them again does not undo it. */
export const reportConsents = pgTable(
  'report_consents',
  {
    familyId: familyKey(),
    addressHash: text().notNull(),
    /** Every message repeats it, so it is kept as it is. It opens no data. */
    token: text().notNull().unique('report_consents_token'),
    isStopped: boolean().notNull().default(false),
    /** The coach's other address, if it was that one's link that stopped this one. */
    stoppedByHash: text(),
  },
  (table) => [primaryKey({ columns: [table.familyId, table.addressHash] })],
);

/** An address that a parent asked to have as the Reply-To of a family's reports. */
export const replyAddresses = pgTable(
  'reply_addresses',
  {
    familyId: familyKey(),
    addressHash: text().notNull(),
    /** A second mail repeats it, so it is kept as it is. It opens no data. */
    token: text().notNull().unique('reply_addresses_token'),
    expiresAt: bigint({ mode: 'number' }).notNull(),
    isConfirmed: boolean().notNull(),
  },
  (table) => [primaryKey({ columns: [table.familyId, table.addressHash] })],
);
