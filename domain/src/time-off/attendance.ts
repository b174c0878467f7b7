import type { RecordSet } from '../records/record-set';
import type { Fields } from '../records/registry';
import type { Occurrence } from '../schedule/occurrence';
import { isOnTimeOff } from './time-off';

/** A club event's date is taken as stored, so that it is the same in every time zone. */
export function getAbsenceFields(recordSet: RecordSet, { id, athleteId, day }: Occurrence): Fields<'absence'> {
  return { athleteId, eventId: id, date: recordSet.get('feedEvent', id)?.start.slice(0, 10) ?? day };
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
