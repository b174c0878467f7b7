import { getStatedRelation } from '@cleatbook/domain/calendars/schedules';
import { isSameName } from '@cleatbook/domain/games/names';
import { compareText, getOrCreate, groupBy } from '@cleatbook/domain/lists';
import type { ActiveRecord, Fields } from '@cleatbook/domain/records/registry';
import { isMostlyIdentical } from './matching';

export type Feed = ActiveRecord<'calendarFeed'>;
type FeedEvent = Fields<'feedEvent'>;

/** `same` and `separate` are stated by the family. Until then, `presumed` calendars show a moved event once. */
export type Relation = 'same' | 'separate' | 'presumed' | 'unknown';
export type RelationResolver = (firstId: string, secondId: string) => Relation;

/** Two teams can share a practice but not a game, and two sources rarely word one alike. */
function looksLikeOneSchedule(a: readonly FeedEvent[], b: readonly FeedEvent[], hasSameName: boolean): boolean {
  const listGameKeys = (events: readonly FeedEvent[]): string[] =>
    events.flatMap(({ start, title, opponent }) =>
      opponent ? `${hasSameName ? '' : start} ${title} ${opponent}` : [],
    );
  const gameKeys = new Set(listGameKeys(a));
  return listGameKeys(b).some((key) => gameKeys.has(key)) || isMostlyIdentical(a, b);
}

/** Each of `versions` has the events of all `feeds`, before or after an update. Evidence in any of them counts. */
export function createRelationResolver(
  feeds: readonly Feed[],
  versions: readonly (readonly FeedEvent[])[],
): RelationResolver {
  const indexes = versions.map((events) => groupBy(events, ({ feedId }) => feedId));
  const isPresumed = (firstId: string, secondId: string): boolean => {
    const [first, second] = [firstId, secondId].map((feedId) => feeds.find(({ id }) => id === feedId));
    // Two links both follow their clubs, so neither keeps an outdated event for good.
    if (first?.hasLink && second?.hasLink) return false;
    return indexes.some((eventsByFeed) => {
      const [a = [], b = []] = [eventsByFeed.get(firstId), eventsByFeed.get(secondId)];
      const wasPresumed =
        a.some((event) => event.supersedingFeedIds?.includes(secondId)) ||
        b.some((event) => event.supersedingFeedIds?.includes(firstId));
      return wasPresumed || looksLikeOneSchedule(a, b, isSameName(first?.name, second?.name));
    });
  };
  const relations = new Map<string, Relation>();
  return (firstId, secondId) =>
    getOrCreate(
      relations,
      [firstId, secondId].sort(compareText).join(),
      () => getStatedRelation(feeds, firstId, secondId) ?? (isPresumed(firstId, secondId) ? 'presumed' : 'unknown'),
    );
}

export const isOneSchedule = (relation: Relation): boolean => relation === 'same' || relation === 'presumed';
