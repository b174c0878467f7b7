import { getClubOccurrence, getFeedSettings } from '@cleatbook/domain/calendars/club-occurrences';
import { findClubEvent } from '@cleatbook/domain/calendars/copies';
import { getNoteChanges } from '@cleatbook/domain/calendars/overrides';
import { getTeam } from '@cleatbook/domain/teams/teams';
import { findEventLog } from '@cleatbook/domain/today/logging';
import type { Records } from '@/store/records';
import type { Session } from '@/store/session';

export function hideClubEvent(records: Records, { id, athleteId }: { id: string; athleteId: string }): void {
  records.save('feedEventNote', id, { hidden: true }, { defaults: { athleteId } });
}

/** Runs `write`. If that changes the calendar's team, the workouts and reviews that had its former team follow. */
export function saveCalendar({ records, recordStore }: Session, feedId: string, write: () => unknown): void {
  const before = recordStore.recordSet;
  records.transact(() => {
    write();
    const after = recordStore.recordSet;
    if (before.get('calendarFeed', feedId)?.teamId === after.get('calendarFeed', feedId)?.teamId) return;
    for (const event of before.listBy('feedEvent', 'feedId', feedId)) {
      const occurrence = getClubOccurrence(before, event);
      const log = findEventLog(before, occurrence);
      if (log && getTeam(before, log, log.date).id === getTeam(before, occurrence, log.date).id)
        records.save(log.recordType, log.id, { teamId: getFeedSettings(after, event).teamId ?? null });
    }
  });
}

/** Deleting a calendar erases its events, so each note first takes its event's title and date. */
export function deleteCalendar({ records, recordStore: { recordSet } }: Session, feedId: string): void {
  for (const { id, notes } of recordSet.list('feedEventNote')) {
    const event = notes ? findClubEvent(recordSet, id) : undefined;
    if (event?.feedId === feedId) records.save('feedEventNote', id, getNoteChanges(event, {}));
  }
  records.remove('calendarFeed', feedId);
}
