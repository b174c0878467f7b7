import { groupBy } from '@cleatbook/domain/lists';
import type { RecordSet } from '@cleatbook/domain/records/record-set';
import type { ActiveRecord } from '@cleatbook/domain/records/registry';
import { listRecipients } from '@cleatbook/domain/reports/recipients';
import { millisecondsInDay as DAY_MS } from 'date-fns/constants';
import { and, eq, inArray, not } from 'drizzle-orm';
import type { FamilyTransaction } from '../db/family-transaction';
import { reportMessages } from '../db/tables/reports';
import { hashSecret } from '../lib/hash';
import { getNextSendTime, getTimeZone } from './timetable';

const CHANNEL_NAMES = { email: 'Email', phone: 'Text' };

/** A schedule that is moved within a day of its weekly send does not send again in that day. */
function getEarliestSendTime({ lastSentAt, nextSendAt }: ActiveRecord<'reportSchedule'>, now: number): number {
  if (!lastSentAt || !nextSendAt) return now;
  const wasWeeklySend = Date.parse(nextSendAt) - Date.parse(lastSentAt) > 6 * DAY_MS;
  return wasWeeklySend ? Math.max(now, Date.parse(lastSentAt) + DAY_MS) : now;
}

/** Ends the waiting messages of one athlete. A send in progress finishes, and is not resumed if it is interrupted. */
async function cancelMessages({ db, familyId }: FamilyTransaction, athleteId: string): Promise<void> {
  const isAthletes = and(eq(reportMessages.familyId, familyId), eq(reportMessages.athleteId, athleteId));
  await db.update(reportMessages).set({ claim: null, nextDay: null }).where(isAthletes);
  await db
    .update(reportMessages)
    .set({ dueAt: null })
    .where(and(isAthletes, not(reportMessages.isSending)));
}

/** Keeps each schedule's `nextSendAt` true to its settings and to the family's time zone. */
export async function planSends(write: FamilyTransaction, recordSet: RecordSet): Promise<void> {
  for (const schedule of recordSet.list('reportSchedule')) {
    const { id, enabled, nextSendAt } = schedule;
    const timetable = { ...schedule, timeZone: getTimeZone(recordSet) };
    const plannedTime = nextSendAt && Date.parse(nextSendAt);
    // A time that still fits the settings stands even if it has passed: that report is yet to go.
    const isPlanValid = plannedTime && getNextSendTime(timetable, plannedTime - 1) === plannedTime;
    if (enabled && !isPlanValid) {
      const sendTime = getNextSendTime(timetable, getEarliestSendTime(schedule, write.now));
      await write.setServerFields('reportSchedule', id, { nextSendAt: new Date(sendTime).toISOString() });
    } else if (!enabled && plannedTime) {
      await write.setServerFields('reportSchedule', id, { nextSendAt: null });
      await cancelMessages(write, id);
    }
  }
}

/**
 * Keeps each schedule's `lastError` at one line for every recipient whose last send failed. Deletes the messages to
 * addresses that are no longer recipients.
 */
export async function updateFailures(write: FamilyTransaction, recordSet: RecordSet): Promise<void> {
  const messages = await write.db.select().from(reportMessages).where(eq(reportMessages.familyId, write.familyId));
  const messagesByCoach = groupBy(messages, ({ coachId }) => coachId);
  const obsoleteIds = new Set(messages.map(({ id }) => id));
  for (const schedule of recordSet.list('reportSchedule')) {
    const lines: string[] = [];
    for (const { coach, channel, address } of listRecipients(recordSet, schedule.id)) {
      const message = messagesByCoach
        .get(coach.id)
        ?.find(({ athleteId, addressHash }) => athleteId === schedule.id && addressHash === hashSecret(address));
      if (!message) continue;
      obsoleteIds.delete(message.id);
      const retryNote = message.dueAt ? ' Cleatbook will try again.' : '';
      if (message.error) lines.push(`${CHANNEL_NAMES[channel]} to ${coach.name}: ${message.error}${retryNote}`);
    }
    const lastError = lines.join('\n') || null;
    if (lastError !== (schedule.lastError ?? null))
      await write.setServerFields('reportSchedule', schedule.id, { lastError });
  }
  if (obsoleteIds.size > 0) await write.db.delete(reportMessages).where(inArray(reportMessages.id, [...obsoleteIds]));
}
