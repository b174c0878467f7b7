import { randomUUID } from 'node:crypto';
import type { RecordSet } from '@cleatbook/domain/records/record-set';
import { recipientsOf } from '@cleatbook/domain/reports/recipients';
import { lte, not, or } from 'drizzle-orm';
import type pg from 'pg';
import { readRecordSet } from '../sync/read';
import type { FamilyWrite } from '../sync/write';
import { reportMessages } from '../db/tables/reports';
import { almanacFor, latestSend, nextSend } from './timetable';

/** The records that say who gets a report, and when. */
export const SETUP_TYPES = ['family', 'athlete', 'coachContact', 'reportSchedule'] as const;

const iso = (moment: number): string => new Date(moment).toISOString();

export const zoneOf = (recordSet: RecordSet): string => recordSet.list('family')[0]?.timeZone ?? 'UTC';

export function readSetup({ client, familyId }: FamilyWrite): Promise<RecordSet> {
  return readRecordSet(client, familyId, SETUP_TYPES);
}

/**
 * The tables say what is due, by the server's own clock, and a job only points at a row. So a job may be lost or run
 * twice, by any process, and each message still goes once.
 */
export async function queueDueJobs(pool: pg.Pool, now: number): Promise<void> {
  await pool.query(
    `select graphile_worker.add_job('startReport', json_build_object('familyId', family_id, 'athleteId', id),
       max_attempts => 3, job_key => concat_ws('/', 'report', family_id, id))
     from report_schedules where next_send_at <= $1`,
    [iso(now)],
  );
  await queueMessageJobs(pool, 'due_at <= $1', now);
}

async function queueMessageJobs(client: pg.Pool | pg.PoolClient, condition: string, value: unknown): Promise<void> {
  await client.query(
    `select graphile_worker.add_job('sendReport', json_build_object('id', id), max_attempts => 3, job_key => id)
     from report_messages where ${condition}`,
    [value],
  );
}

/** Queues one message to each recipient, in place of any that is still waiting. Answers how many recipients there are. */
export async function queueReport(
  write: FamilyWrite,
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
    await queueMessageJobs(write.client, 'id = $1', id);
  }
  return recipients.length;
}

/** Queues the latest report that is due, if one is. Moving `nextSendAt` under the family's lock makes that happen once. */
export async function startWeekly(write: FamilyWrite, athleteId: string, now: number): Promise<void> {
  const recordSet = await readSetup(write);
  const schedule = recordSet.get('reportSchedule', athleteId);
  if (!schedule?.nextSendAt || schedule.nextSendAt > iso(now)) return;
  const slot = { ...schedule, timeZone: zoneOf(recordSet) };
  const dueAt = latestSend(slot, now);
  await queueReport(write, athleteId, now, { dueAt, previousAt: latestSend(slot, dueAt - 1) });
  await write.setServerFields('reportSchedule', athleteId, { nextSendAt: iso(nextSend(slot, now)) });
}
