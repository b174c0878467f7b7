import { getClubOccurrence } from '../calendars/club-occurrences';
import { findClubEvent, getOccurrenceId } from '../calendars/copies';
import { shiftDay } from '../days';
import { memoize } from '../lists';
import type { RecordSet } from '../records/record-set';
import type { ActiveRecord } from '../records/registry';
import { earlierFirst, type Occurrence } from '../schedule/occurrence';
import { onThisWall, type WallTime } from '../schedule/wall-time';

const NOTICE_DAYS = 7;
/** A stored date is at most this far from the date in any time zone. */
const ZONE_MARGIN_DAYS = 2;

export interface ClubChange {
  /** Differs for each change of each event. */
  key: string;
  event: Occurrence;
  kind: 'cancelled' | 'reinstated' | 'moved';
  /** Present if the time changed. */
  previousTime?: { start: WallTime; allDay: boolean };
  /** Present if the location changed. */
  previousLocation?: string;
}

const listChangedEvents = memoize((events: readonly ActiveRecord<'feedEvent'>[]) =>
  events.filter(({ changedAt }) => changedAt),
);

/** What the club has changed about `event` since its calendar was added, if anything. */
export function findClubChange(recordSet: RecordSet, event: Occurrence): ClubChange | undefined {
  const stored = findClubEvent(recordSet, event.id);
  if (!stored?.changedAt) return undefined;
  const key = `${event.id}@${stored.changedAt}`;
  if (stored.cancelled && event.cancelled)
    return stored.wasCancelled === false ? { key, event, kind: 'cancelled' } : undefined;
  const { previousLocation, wasCancelled } = stored;
  // A feed that gains or loses its time zone writes the same start in another way.
  const previousStart =
    stored.previousStart && onThisWall(stored.previousStart) !== event.start && stored.previousStart;
  if (!previousStart && !previousLocation && !wasCancelled) return undefined;
  return {
    key,
    event,
    kind: wasCancelled ? 'reinstated' : 'moved',
    previousTime: previousStart
      ? { start: onThisWall(previousStart), allDay: !previousStart.includes('T') }
      : undefined,
    previousLocation: previousLocation ?? undefined,
  };
}

function affectsNextWeek({ event, previousTime }: ClubChange, now: WallTime): boolean {
  const today = now.slice(0, 10);
  const lastDay = shiftDay(today, NOTICE_DAYS);
  const previousDay = previousTime?.start.slice(0, 10);
  const isOver = event.allDay ? event.lastDay < today : event.end < now;
  return (!isOver && event.day <= lastDay) || (!!previousDay && previousDay >= today && previousDay <= lastDay);
}

/** The changes to visible club events that are in the next week, or were moved out of it, in the events' order. */
export function listClubChanges(recordSet: RecordSet, athleteId: string, now: WallTime): ClubChange[] {
  const minDate = shiftDay(now.slice(0, 10), -ZONE_MARGIN_DAYS);
  const maxDate = shiftDay(now.slice(0, 10), NOTICE_DAYS + ZONE_MARGIN_DAYS + 1);
  const isNear = (start: string, end: string): boolean => end >= minDate && start < maxDate;
  return listChangedEvents(recordSet.list('feedEvent', athleteId))
    .filter(
      ({ start, end, previousStart }) => isNear(start, end) || (previousStart && isNear(previousStart, previousStart)),
    )
    .filter((stored) => findClubEvent(recordSet, getOccurrenceId(stored)) === stored)
    .filter((stored) => !recordSet.get('feedEventNote', getOccurrenceId(stored))?.hidden)
    .flatMap((stored) => findClubChange(recordSet, getClubOccurrence(recordSet, stored)) ?? [])
    .filter((change) => affectsNextWeek(change, now))
    .sort((a, b) => earlierFirst(a.event, b.event));
}
