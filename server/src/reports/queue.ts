import { randomUUID } from 'node:crypto';
import { type Day, daysBetween } from '@cleatbook/domain/days';
import type { ActiveRecord } from '@cleatbook/domain/records/registry';
import { listRecipients, type Recipient } from '@cleatbook/domain/reports/recipients';
import type { SendRequest } from '@cleatbook/domain/reports/records';
import { listPendingReports } from '@cleatbook/domain/reports/weekly';
import { and, eq, lte, not } from 'drizzle-orm';
import type { Context } from '../context';
import type { FamilyTransaction } from '../db/family-transaction';
import { reportMessages, reportSchedules } from '../db/tables/reports';
import { HttpError } from '../http/errors';
import { enqueueJobs } from '../jobs/job';
import { hashSecret } from '../lib/hash';
import { SEND_REPORT, START_REPORT } from './jobs';
import { readReportRecords, readSetup } from './read';
import { getLatestSendTime, getLocalDay, getNextSendTime, getTimeZone } from './timetable';

type MessageTarget = Pick<typeof reportMessages.$inferSelect, 'athleteId' | 'coachId' | 'channel' | 'addressHash'>;

/**
 * The tables say what is due, by the server's own clock, and a job only points at a row. So a job may be lost or run
 * twice, by any process, and each message still goes once.
 */
export async function queueDueJobs({ db, pool, now }: Context): Promise<void> {
  const schedules = await db
    .select({ familyId: reportSchedules.familyId, athleteId: reportSchedules.id })
    .from(reportSchedules)
    .where(and(lte(reportSchedules.nextSendAt, new Date(now()).toISOString()), not(reportSchedules.deleted)));
  await enqueueJobs(pool, START_REPORT, schedules);
  const messages = await db
    .select({ id: reportMessages.id })
    .from(reportMessages)
    .where(lte(reportMessages.dueAt, now()));
  await enqueueJobs(pool, SEND_REPORT, messages);
}

/**
 * Queues the report of `day` for `target`, in place of any that is still waiting. One that has been claimed may have
 * reached the coach, so it is finished first.
 */
export async function queueMessage(write: FamilyTransaction, target: MessageTarget, day: Day): Promise<void> {
  const { familyId, now } = write;
  const { athleteId, coachId, channel, addressHash } = target;
  const isTarget = and(
    eq(reportMessages.familyId, familyId),
    eq(reportMessages.athleteId, athleteId),
    eq(reportMessages.coachId, coachId),
    eq(reportMessages.channel, channel),
  );
  const [stored] = await write.db.select().from(reportMessages).where(isTarget);
  const message =
    stored && (stored.isSending || stored.claim)
      ? { ...stored, nextDay: day, dueAt: stored.isSending ? stored.dueAt : now }
      : { id: randomUUID(), day, nextDay: null, addressHash, dueAt: now, isSending: false, attempts: 0 };
  if (stored) await write.db.update(reportMessages).set(message).where(isTarget);
  else await write.db.insert(reportMessages).values({ ...message, familyId, athleteId, coachId, channel });
  await enqueueJobs(write.client, SEND_REPORT, [{ id: message.id }]);
}

async function queueMessages(write: FamilyTransaction, recipients: readonly Recipient[], day: Day): Promise<void> {
  for (const { coach, channel, address } of recipients) {
    const target = { athleteId: coach.athleteId, coachId: coach.id, channel, addressHash: hashSecret(address) };
    await queueMessage(write, target, day);
  }
}

/** Queues the report for each requested recipient to whom something is new, and returns their number. */
export async function queueReportNow(
  write: FamilyTransaction,
  athlete: ActiveRecord<'athlete'>,
  { day: requestedDay, coachIds }: SendRequest,
): Promise<number> {
  const today = getLocalDay(getTimeZone(await readSetup(write)), write.now);
  const day = requestedDay ?? today;
  if (Math.abs(daysBetween(today, day)) > 1)
    throw new HttpError(400, 'invalid', `Day must be within a day of ${today}. Check the date on this phone.`);
  const recordSet = await readReportRecords(write.client, { familyId: write.familyId, athleteId: athlete.id, day });
  const recipients = listPendingReports(recordSet, athlete, day)
    .map(({ recipient }) => recipient)
    .filter(({ coach }) => !coachIds || coachIds.includes(coach.id));
  await queueMessages(write, recipients, day);
  return recipients.length;
}

/** Queues the latest report that is due, if one is. Moving `nextSendAt` under the family's lock makes that happen once. */
export async function queueWeeklyReport(write: FamilyTransaction, athleteId: string): Promise<void> {
  const recordSet = await readSetup(write);
  const schedule = recordSet.get('reportSchedule', athleteId);
  if (!schedule?.nextSendAt || Date.parse(schedule.nextSendAt) > write.now) return;
  const timetable = { ...schedule, timeZone: getTimeZone(recordSet) };
  const day = getLocalDay(timetable.timeZone, getLatestSendTime(timetable, write.now));
  await queueMessages(write, listRecipients(recordSet, athleteId), day);
  const nextSendAt = new Date(getNextSendTime(timetable, write.now)).toISOString();
  await write.setServerFields('reportSchedule', athleteId, { nextSendAt });
}
