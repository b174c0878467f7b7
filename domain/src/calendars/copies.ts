import { compareText } from '../lists';
import type { RecordSet } from '../records/record-set';
import type { ActiveRecord } from '../records/registry';

type FeedEvent = ActiveRecord<'feedEvent'>;
type Copy = Pick<FeedEvent, 'id' | 'feedId' | 'occurrenceId' | 'changedAt'>;

/** The id that notes, reviews and workouts refer to. The copies of one event in several calendars share it. */
export function getOccurrenceId({ id, occurrenceId }: Pick<Copy, 'id' | 'occurrenceId'>): string {
  return occurrenceId ?? id;
}

export function isSuperseded(
  { supersedingFeedIds }: Pick<FeedEvent, 'supersedingFeedIds'>,
  hasFeed: (feedId: string) => boolean,
): boolean {
  return !!supersedingFeedIds?.some(hasFeed);
}

/** Of `copies` that are not superseded: the one that its club changed last, or else the one whose calendar was added first. */
export function selectVisibleCopy<Event extends Copy>(copies: readonly Event[]): Event | undefined {
  if (copies.length < 2) return copies[0];
  return [...copies].sort(
    (a, b) => compareText(b.changedAt ?? '', a.changedAt ?? '') || compareText(a.feedId, b.feedId),
  )[0];
}

/** The copies of an occurrence, in the order in which their calendars were added. */
export function listCopies(recordSet: RecordSet, occurrenceId: string): FeedEvent[] {
  const original = recordSet.get('feedEvent', occurrenceId);
  const copies = [...recordSet.listBy('feedEvent', 'occurrenceId', occurrenceId)];
  if (original && !original.occurrenceId) copies.push(original);
  return copies.sort((a, b) => compareText(a.feedId, b.feedId));
}

/** The visible copy of an occurrence. Its record id can differ from `occurrenceId`. */
export function findClubEvent(recordSet: RecordSet, occurrenceId: string | undefined): FeedEvent | undefined {
  if (!occurrenceId) return undefined;
  const hasFeed = (feedId: string): boolean => !!recordSet.get('calendarFeed', feedId);
  return selectVisibleCopy(listCopies(recordSet, occurrenceId).filter((copy) => !isSuperseded(copy, hasFeed)));
}
