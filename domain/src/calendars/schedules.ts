import { isSameName } from '../games/names';
import { compareText, memoize } from '../lists';
import type { RecordSet } from '../records/record-set';
import type { ActiveRecord, Fields } from '../records/registry';
import type { ClubEvent } from './calls';

type Feed = ActiveRecord<'calendarFeed'>;

interface CalendarContent {
  name: string | undefined;
  events: readonly ClubEvent[];
}

/** A parent's answer to "is it the same schedule?", as one comparable value. */
export function getScheduleAnswer({ copyOfId, isSeparate }: Fields<'calendarFeed'>): string {
  return copyOfId ?? (isSeparate ? 'separate' : 'unanswered');
}

/** The id of the first calendar of `feedId`'s schedule, which may be deleted. */
function getScheduleId(feeds: readonly Feed[], feedId: string): string {
  const copyOfId = feeds.find(({ id }) => id === feedId)?.copyOfId;
  const otherFeeds = feeds.filter(({ id }) => id !== feedId);
  return copyOfId ? getScheduleId(otherFeeds, copyOfId) : feedId;
}

/** What the family has said of two calendars, by an answer or by giving them different teams. */
export function getStatedRelation(
  feeds: readonly Feed[],
  firstId: string,
  secondId: string,
): 'same' | 'separate' | undefined {
  const [earlierId, laterId] = [getScheduleId(feeds, firstId), getScheduleId(feeds, secondId)].sort(compareText);
  if (earlierId === laterId) return 'same';
  const getFeed = (feedId: string | undefined): Feed | undefined => feeds.find(({ id }) => id === feedId);
  const teamIds = new Set([getFeed(firstId)?.teamId, getFeed(secondId)?.teamId].filter(Boolean));
  return getFeed(laterId)?.isSeparate || teamIds.size > 1 ? 'separate' : undefined;
}

const getContentKeys = memoize((events: readonly ClubEvent[]) => {
  const keys = new Set<string>();
  events.forEach(({ opponent, start, title }) => keys.add(opponent ?? start + title));
  return keys;
});

/** Whether two calendars share a name, an opponent or an event. That is reason to ask, and proves nothing. */
export function hasCommonContent(a: CalendarContent, b: CalendarContent): boolean {
  if (a.name && isSameName(a.name, b.name)) return true;
  const keys = getContentKeys(a.events);
  return [...getContentKeys(b.events)].some((key) => keys.has(key));
}

/** The calendars that `feed` can be a copy of, in the order in which they were added. */
export function listEarlierFeeds(recordSet: RecordSet, feed: Pick<Feed, 'id' | 'athleteId'>): Feed[] {
  return recordSet
    .list('calendarFeed', feed.athleteId)
    .filter(({ id }) => id < feed.id)
    .sort((a, b) => compareText(a.id, b.id));
}

/** An earlier calendar that `feed` may be a copy of, if the family has not said. */
export function findPossibleOriginal(recordSet: RecordSet, feed: Feed): Feed | undefined {
  if (feed.copyOfId) return undefined;
  const feeds = recordSet.list('calendarFeed', feed.athleteId);
  const getContent = ({ id, name }: Feed): CalendarContent => ({
    name,
    events: recordSet.listBy('feedEvent', 'feedId', id),
  });
  return listEarlierFeeds(recordSet, feed).find(
    (other) => !getStatedRelation(feeds, feed.id, other.id) && hasCommonContent(getContent(feed), getContent(other)),
  );
}
