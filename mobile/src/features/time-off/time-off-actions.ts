import { type Day, shiftDay } from '@cleatbook/domain/days';
import type { Occurrence } from '@cleatbook/domain/schedule/occurrences';
import { getAbsenceFields } from '@cleatbook/domain/time-off/attendance';
import { listTimeOff } from '@cleatbook/domain/time-off/time-off';
import type { Session } from '@/store/session';

type Store = Pick<Session, 'records' | 'recordStore'>;

/** Makes `today` the first day back. It ends every current entry, since two phones may each have added one. */
export function endTimeOff({ records, recordStore }: Store, athleteId: string, today: Day): void {
  for (const { id, startDate } of listTimeOff(recordStore.recordSet, athleteId, today, today)) {
    if (startDate === today) records.remove('timeOff', id);
    else records.save('timeOff', id, { endDate: shiftDay(today, -1) });
  }
}

export function setAbsent({ records, recordStore }: Store, event: Occurrence, isAbsent: boolean): void {
  if (isAbsent) records.save('absence', event.id, getAbsenceFields(recordStore.recordSet, event));
  else records.remove('absence', event.id);
}
