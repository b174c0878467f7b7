import type { CalendarOverlap } from '@cleatbook/domain/calendars/calls';
import { findClubEvent } from '@cleatbook/domain/calendars/copies';
import { getNoteChanges } from '@cleatbook/domain/calendars/overrides';
import { ask } from '@/components/overlay/dialog';
import type { Session } from '@/store/session';
import { formatReplacement } from './wording';

/** Resolves with the id of the calendar to replace, `null` to replace none, or `undefined` if the user cancels. */
export async function chooseReplaceId(
  overlap: CalendarOverlap | undefined,
  isLink: boolean,
): Promise<string | null | undefined> {
  if (!overlap) return null;
  if (overlap.isSameLink) return overlap.id;
  const isLoss = overlap.removedCount > 0 || (overlap.hasLink && !isLink);
  return ask<string | null>({ title: `Replace ${overlap.name}?`, message: formatReplacement(overlap, isLink) }, [
    { value: null, title: 'Keep both' },
    { value: overlap.id, title: 'Replace', kind: isLoss ? 'danger' : 'neutral' },
  ]);
}

/** Deleting a calendar erases its events, so each note first takes its event's title and date. */
export function deleteCalendar({ records, recordStore: { recordSet } }: Session, feedId: string): void {
  for (const { id, notes } of recordSet.list('feedEventNote')) {
    const event = notes ? findClubEvent(recordSet, id) : undefined;
    if (event?.feedId === feedId) records.save('feedEventNote', id, getNoteChanges(event, {}));
  }
  records.remove('calendarFeed', feedId);
}
