import { getFeedTeamId } from '@cleatbook/domain/calendars/club-occurrences';
import { findClubEvent, getOccurrenceId } from '@cleatbook/domain/calendars/copies';
import { getNoteChanges } from '@cleatbook/domain/calendars/overrides';
import type { RecordSet } from '@cleatbook/domain/records/record-set';
import type { Fields } from '@cleatbook/domain/records/registry';
import type { Task } from '@cleatbook/domain/tasks';
import { moveLogs } from '@/features/teams/log-moves';
import type { Records } from '@/store/records';
import { runSliced } from '@/store/run-sliced';
import type { Session } from '@/store/session';

type FeedChanges = Partial<Fields<'calendarFeed'>>;

export function hideClubEvent(records: Records, { id, athleteId }: { id: string; athleteId: string }): void {
  records.save('feedEventNote', id, { hidden: true }, { defaults: { athleteId } });
}

/**
 * The fields that make a calendar a copy of `originalId`, or with `null` a separate one. A copy takes the original's
 * reminder and team where its own `settings` have none.
 */
export function getAnswerFields(
  recordSet: RecordSet,
  originalId: string | null,
  settings: FeedChanges = {},
): FeedChanges {
  const original = recordSet.get('calendarFeed', originalId);
  const inheritedSettings = original && {
    reminderMinutes: settings.reminderMinutes ?? original.reminderMinutes,
    teamId: settings.teamId ?? getFeedTeamId(recordSet, original),
  };
  return { copyOfId: originalId, isSeparate: !originalId, ...inheritedSettings };
}

/**
 * Runs `write`, which saves `changes`. With a new team, the logs of the calendar's events move first, so that saving
 * again completes a save that was interrupted.
 */
export async function saveCalendar(
  { records, recordStore }: Session,
  feedId: string,
  changes: FeedChanges,
  write: () => unknown = () => records.save('calendarFeed', feedId, changes),
): Promise<void> {
  const before = recordStore.recordSet;
  const feed = before.get('calendarFeed', feedId);
  if (feed && changes.teamId !== undefined && changes.teamId !== feed.teamId) {
    const after = before.with([{ ...feed, teamId: changes.teamId }]);
    const eventIds = before.listBy('feedEvent', 'feedId', feedId).map(getOccurrenceId);
    await moveLogs(records, { before, after, athleteId: feed.athleteId, eventIds });
  }
  write();
}

function* saveNoteLabels(records: Records, recordSet: RecordSet, feedId: string): Task {
  for (const { id, notes } of recordSet.list('feedEventNote')) {
    const event = notes ? findClubEvent(recordSet, id) : undefined;
    if (event?.feedId === feedId) records.save('feedEventNote', id, getNoteChanges(event, {}));
    yield;
  }
}

/** Deleting a calendar erases its events, so each note must first take its event's title and date. */
export function labelCalendarNotes({ records, recordStore }: Session, feedId: string): Promise<void> {
  return runSliced(saveNoteLabels(records, recordStore.recordSet, feedId));
}
