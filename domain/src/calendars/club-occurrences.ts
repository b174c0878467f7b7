import type { Day } from '../days';
import { compareText, memoize } from '../lists';
import type { RecordSet } from '../records/record-set';
import type { ActiveRecord } from '../records/registry';
import { listEventsNearRange } from '../schedule/month-index';
import { createOccurrence, earlierFirst, type Occurrence } from '../schedule/occurrence';
import type { ClubEvent } from './calls';
import { findClubEvent, getOccurrenceId, isSuperseded, listCopies } from './copies';
import { applyOverrides } from './overrides';

type FeedEvent = ActiveRecord<'feedEvent'>;
type Note = ActiveRecord<'feedEventNote'>;
type Feed = ActiveRecord<'calendarFeed'>;
type FeedSettings = Pick<Feed, 'reminderMinutes' | 'teamId'>;

const getSharedIds = memoize((events: readonly FeedEvent[]) => {
  const ids = new Set<string>();
  events.forEach(({ occurrenceId }) => occurrenceId && ids.add(occurrenceId));
  return ids;
});

function createClubOccurrence(event: FeedEvent, feed: FeedSettings | undefined, note: Note | undefined): Occurrence {
  const fields = note ? { ...event, ...applyOverrides(event, note) } : event;
  // Assigning to the result is several times faster without a JIT than spreading each event.
  const occurrence = createOccurrence(fields, { kind: 'feed', feedId: event.feedId }, fields.cancelled);
  occurrence.id = getOccurrenceId(event);
  occurrence.teamId = feed?.teamId ?? undefined;
  occurrence.notes = note?.notes ?? undefined;
  if (!fields.cancelled) occurrence.reminderMinutes = (note?.reminderMinutes ?? feed?.reminderMinutes) || undefined;
  return occurrence;
}

/** A calendar that names no team stays with the club that the athlete has left since it was added. */
export function getFeedTeamId(recordSet: RecordSet, { id, athleteId, teamId }: Feed): string | undefined {
  return teamId ?? recordSet.list('team', athleteId).find(({ feedIds }) => feedIds?.includes(id))?.id;
}

/** Each setting comes from the first calendar that has both the event and a value. */
export function getFeedSettings(recordSet: RecordSet, event: FeedEvent): FeedSettings {
  const copies = [...listCopies(recordSet, getOccurrenceId(event)), event];
  const feeds = copies.flatMap(({ feedId }) => recordSet.get('calendarFeed', feedId) ?? []);
  return {
    reminderMinutes: feeds.find((feed) => feed.reminderMinutes)?.reminderMinutes,
    teamId: feeds.map((feed) => getFeedTeamId(recordSet, feed)).find(Boolean),
  };
}

/** A club's event with what the family added to it, whether or not they hid it. */
export function getClubOccurrence(recordSet: RecordSet, event: FeedEvent): Occurrence {
  const note = recordSet.get('feedEventNote', getOccurrenceId(event));
  return createClubOccurrence(event, getFeedSettings(recordSet, event), note);
}

/** A club's event as it would show, before it belongs to anyone. */
export function previewClubEvent(event: ClubEvent): Occurrence {
  return createOccurrence({ ...event, id: '', athleteId: '' }, { kind: 'feed', feedId: '' }, event.cancelled);
}

/** The visible club events that overlap the range, each once, unsorted. Some just outside it may be among them. */
export function listClubOccurrences(recordSet: RecordSet, athleteId: string, from: Day, to: Day): Occurrence[] {
  const events = recordSet.list('feedEvent', athleteId);
  const sharedIds = getSharedIds(events);
  const feeds = new Map(
    recordSet
      .list('calendarFeed', athleteId)
      .map((feed) => [feed.id, { ...feed, teamId: getFeedTeamId(recordSet, feed) }]),
  );
  const hasFeed = (feedId: string): boolean => feeds.has(feedId);
  const occurrences: Occurrence[] = [];
  listEventsNearRange(events, from, to).forEach((event) => {
    const id = getOccurrenceId(event);
    const note = recordSet.get('feedEventNote', id);
    if (note?.hidden || isSuperseded(event, hasFeed)) return;
    if (!sharedIds.has(id)) occurrences.push(createClubOccurrence(event, feeds.get(event.feedId), note));
    else if (findClubEvent(recordSet, id) === event) occurrences.push(getClubOccurrence(recordSet, event));
  });
  return occurrences;
}

export function findClubOccurrence(recordSet: RecordSet, id: string): Occurrence | undefined {
  const event = findClubEvent(recordSet, id);
  return event && getClubOccurrence(recordSet, event);
}

export function listHiddenOccurrences(recordSet: RecordSet, athleteId: string): Occurrence[] {
  return recordSet
    .list('feedEventNote', athleteId)
    .flatMap(({ id, hidden }) => (hidden && findClubOccurrence(recordSet, id)) || [])
    .sort(earlierFirst);
}

/** The notes with text whose event is in no calendar any more, latest first. */
export function listOrphanedNotes(recordSet: RecordSet, athleteId: string): Note[] {
  return recordSet
    .list('feedEventNote', athleteId)
    .filter(({ id, notes }) => notes && !findClubEvent(recordSet, id))
    .sort((a, b) => compareText(b.eventDate ?? b.updatedAt, a.eventDate ?? a.updatedAt));
}
