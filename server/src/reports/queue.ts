import { randomUUID } from 'node:crypto';
import type { RecordSet } from '@cleatbook/domain/records/record-set';
import { recipientsOf } from '@cleatbook/domain/reports/recipients';
import { and, lte, not, or } from 'drizzle-orm';
import type { Context } from '../context';
import type { FamilyTransaction } from '../db/family-transaction';
import { readRecordSet } from '../db/read-records';
import { reportMessages, reportSchedules } from '../db/tables/reports';
import { enqueueJobs } from '../jobs/job';
import { SEND_REPORT, START_REPORT } from './jobs';
import { almanacFor, latestSend, nextSend } from './timetable';

/** The records that say who gets a report, and when. */
export const SETUP_TYPES = ['family', 'athlete', 'coachContact', 'reportSchedule'] as const;

const iso = (moment: number): string => new Date(moment).toISOString();

export const zoneOf = (recordSet: RecordSet): string => recordSet.list('family')[0]?.timeZone ?? 'UTC';

export function readSetup({ client, familyId }: FamilyTransaction): Promise<RecordSet> {
  return readRecordSet(client, familyId, SETUP_TYPES);
}

/**
 * The tables say what is due, by the server's own clock, and a job only points at a row. So a job may be lost or run
 * twice, by any process, and each message still goes once.
 */
export async function queueDueJobs({ db, pool, now }: Context): Promise<void> {
  const schedules = await db
    .select({ familyId: reportSchedules.familyId, athleteId: reportSchedules.id })
    .from(reportSchedules)
    .where(and(lte(reportSchedules.nextSendAt, iso(now())), not(reportSchedules.deleted)));
  await enqueueJobs(pool, START_REPORT, schedules);
  const messages = await db
    .select({ id: reportMessages.id })
    .from(reportMessages)
    .where(lte(reportMessages.dueAt, now()));
  await enqueueJobs(pool, SEND_REPORT, messages);
}

/** Queues one message to each recipient, in place of any that is still waiting. Answers how many recipients there are. */
export async function queueReport(
  write: FamilyTransaction,
  athleteId: string,
  now: number,
  weekly?: { dueAt: number; previousAt: number },
): Promise<number> {
  const recordSet = await readSetup(write);
  const recipients = recipientsOf(recordSet, athleteId);
  const day = almanacFor(zoneOf(recordSet)).toDay(weekly?.dueAt ?? now);
  for (const { coach, channel } of recipients) {
    const id = randomUUID();
    const message = { id, day, previousAt: weekly?.previousAt ?? null, dueAt: now, isSending: false, attempts: 0 };
    await write.db
      .insert(reportMessages)
      .values({ familyId: write.familyId, athleteId, coachId: coach.id, channel, ...message })
      .onConflictDoUpdate({
        target: [reportMessages.familyId, reportMessages.athleteId, reportMessages.coachId, reportMessages.channel],
        set: message,
        setWhere: or(not(reportMessages.isSending), lte(reportMessages.dueAt, now)),
      });
    await enqueueJobs(write.client, SEND_REPORT, [{ id }]);
  }
  return recipients.length;
}

/** Queues the latest report that is due, if one is. Moving `nextSendAt` under the family's lock makes that happen once. */
export async function startWeekly(write: FamilyTransaction, athleteId: string, now: number): Promise<void> {
  const recordSet = await readSetup(write);
  const schedule = recordSet.get('reportSchedule', athleteId);
  if (!schedule?.nextSendAt || schedule.nextSendAt > iso(now)) return;
  const slot = { ...schedule, timeZone: zoneOf(recordSet) };
  const dueAt = latestSend(slot, now);
  await queueReport(write, athleteId, now, { dueAt, previousAt: latestSend(slot, dueAt - 1) });
  await write.setServerFields('reportSchedule', athleteId, { nextSendAt: iso(nextSend(slot, now)) });
}
