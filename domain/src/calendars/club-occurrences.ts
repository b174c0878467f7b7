import type { Day } from '../days';
import type { RecordSet } from '../records/record-set';
import type { ActiveRecord } from '../records/registry';
import { listEventsNearRange } from '../schedule/month-index';
import { createOccurrence, earlierFirst, type Occurrence } from '../schedule/occurrence';
import type { ClubEvent } from './calls';

/** A club's event with what the family added to it, whether or not they hid it. */
export function getClubOccurrence(recordSet: RecordSet, event: ActiveRecord<'feedEvent'>): Occurrence {
  const note = recordSet.get('feedEventNote', event.id);
  const feed = recordSet.get('calendarFeed', event.feedId);
  const added = {
    type: note?.type ?? event.type,
    notes: note?.notes,
    reminderMinutes: note?.reminderMinutes ?? feed?.reminderMinutes,
    teamId: feed?.teamId,
  };
  return createOccurrence({ ...event, ...added }, { kind: 'feed', feedId: event.feedId }, event.cancelled);
}

/** A club's event as it would show, before it belongs to anyone. */
export function previewClubEvent(event: ClubEvent): Occurrence {
  return createOccurrence({ ...event, id: '', athleteId: '' }, { kind: 'feed', feedId: '' }, event.cancelled);
}

/** The visible club events that overlap the range, unsorted. Some that are just outside it may be among them. */
export function listClubOccurrences(recordSet: RecordSet, athleteId: string, from: Day, to: Day): Occurrence[] {
  return listEventsNearRange(recordSet.list('feedEvent', athleteId), from, to)
    .filter(({ id }) => !recordSet.get('feedEventNote', id)?.hidden)
    .map((event) => getClubOccurrence(recordSet, event));
}

export function findClubOccurrence(recordSet: RecordSet, id: string): Occurrence | undefined {
  const event = recordSet.get('feedEvent', id);
  return event && getClubOccurrence(recordSet, event);
}

export function listHiddenOccurrences(recordSet: RecordSet, athleteId: string): Occurrence[] {
  return recordSet
    .list('feedEventNote', athleteId)
    .flatMap(({ id, hidden }) => (hidden && findClubOccurrence(recordSet, id)) || [])
    .sort(earlierFirst);
}
