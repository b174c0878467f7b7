import { findClubEvent } from '../calendars/copies';
import type { RecordSet } from '../records/record-set';
import type { Fields } from '../records/registry';
import type { Occurrence } from '../schedule/occurrence';
import type { WallTime } from '../schedule/wall-time';
import { isOnTimeOff } from './time-off';

/** A club event's date is taken as stored, so that it is the same in every time zone. */
export function getAbsenceFields(recordSet: RecordSet, { id, athleteId, day }: Occurrence): Fields<'absence'> {
  return { athleteId, eventId: id, date: findClubEvent(recordSet, id)?.start.slice(0, 10) ?? day };
}

/** Whether the event is marked "Didn't go". The mark lapses when the event moves to another date. */
export function isAbsent(recordSet: RecordSet, event: Occurrence): boolean {
  const absence = recordSet.get('absence', event.id);
  return !!absence && (!absence.date || absence.date === getAbsenceFields(recordSet, event).date);
}

/** Whether an absence, or time off on `day`, silences the event: no offer, reminder or planned load. */
export function isExcused(recordSet: RecordSet, event: Occurrence, day = event.day): boolean {
  return isAbsent(recordSet, event) || isOnTimeOff(recordSet, event.athleteId, day);
}

/** What the absence mark is called: it changes tense when the event begins. */
export function getAbsenceLabel(event: Occurrence, now: WallTime): string {
  return event.start > now ? 'Not going' : 'Didn’t go';
}

/** Why the athlete is not at the event, if `isExcused`. It never gives the reason for time off. */
export function getExcuseLabel(
  recordSet: RecordSet,
  event: Occurrence,
  now: WallTime,
  day = event.day,
): string | undefined {
  if (isOnTimeOff(recordSet, event.athleteId, day)) return 'Time off';
  return isAbsent(recordSet, event) ? getAbsenceLabel(event, now) : undefined;
}
