import type { RecordSet } from '@cleatbook/domain/records/record-set';
import { recipientsOf } from '@cleatbook/domain/reports/recipients';
import { and, eq, inArray } from 'drizzle-orm';
import type { FamilyTransaction } from '../db/family-transaction';
import { reportMessages } from '../db/tables/reports';
import { zoneOf } from './queue';
import { nextSend } from './timetable';

const CHANNEL_WORDS = { email: 'Email', phone: 'Text' };

/** Keeps each schedule's `nextSendAt` true to its settings and to the family's time zone. */
export async function planSends(write: FamilyTransaction, recordSet: RecordSet, now: number): Promise<void> {
  for (const schedule of recordSet.list('reportSchedule')) {
    const { id, enabled, nextSendAt } = schedule;
    const slot = { ...schedule, timeZone: zoneOf(recordSet) };
    const planned = nextSendAt && Date.parse(nextSendAt);
    // A time that still fits the settings stands even if it has passed: that report is yet to go.
    if (enabled && !(planned && nextSend(slot, planned - 1) === planned)) {
      await write.setServerFields('reportSchedule', id, { nextSendAt: new Date(nextSend(slot, now)).toISOString() });
    } else if (!enabled && planned) {
      await write.setServerFields('reportSchedule', id, { nextSendAt: null });
      await write.db
        .update(reportMessages)
        .set({ dueAt: null, isSending: false })
        .where(and(eq(reportMessages.familyId, write.familyId), eq(reportMessages.athleteId, id)));
    }
  }
}

/** Keeps each schedule's `lastError` at one line for every recipient whose last send failed, and forgets the others. */
export async function listFailures(write: FamilyTransaction, recordSet: RecordSet): Promise<void> {
  const messages = await write.db.select().from(reportMessages).where(eq(reportMessages.familyId, write.familyId));
  const unwanted = new Set(messages.map(({ id }) => id));
  for (const schedule of recordSet.list('reportSchedule')) {
    const lines: string[] = [];
    for (const { coach, channel } of recipientsOf(recordSet, schedule.id)) {
      const message = messages.find(
        (other) => other.athleteId === schedule.id && other.coachId === coach.id && other.channel === channel,
      );
      if (!message) continue;
      unwanted.delete(message.id);
      const outlook = message.dueAt ? ' Cleatbook will try again.' : '';
      if (message.error) lines.push(`${CHANNEL_WORDS[channel]} to ${coach.name}: ${message.error}${outlook}`);
    }
    const lastError = lines.join('\n') || null;
    if (lastError !== (schedule.lastError ?? null))
      await write.setServerFields('reportSchedule', schedule.id, { lastError });
  }
  if (unwanted.size > 0) await write.db.delete(reportMessages).where(inArray(reportMessages.id, [...unwanted]));
}
