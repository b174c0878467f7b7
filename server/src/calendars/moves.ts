import { normalizeName } from '@cleatbook/domain/games/names';
import { groupBy } from '@cleatbook/domain/lists';
import type { FamilyClock } from './clock';
import { getWeekKey, matchVersions, sharesUids } from './matching';
import type { KeyedEvent } from './reader';

/** More events than this before or after all of another calendar's are a period that it lacks, and not moved events. */
const MAX_MOVED_BEYOND_RANGE = 2;
const AGE_GROUP_WORD = / ([bg]?u\d+[bg]?|\d+u|boys|girls)\b/g;

interface MoveOptions {
  clock: FamilyClock;
  /** A parent has said that the calendars are one schedule, so an event may also have been reworded. */
  isConfirmed: boolean;
  /** Limits the events of the newer calendar that may have moved. */
  isCandidate?(event: KeyedEvent): boolean;
}

type GetKey = (event: KeyedEvent) => string | false | null | undefined;
type Position = 'before' | 'within' | 'after';

/** Places an event against the days that `events`, in time order, cover. */
function createPositionFinder(events: readonly KeyedEvent[], clock: FamilyClock): (event: KeyedEvent) => Position {
  const [firstDay = '', lastDay = ''] = [events[0], events.at(-1)].map((event) => event && clock.getDay(event));
  return (event) => {
    const day = clock.getDay(event);
    if (day < firstDay) return 'before';
    return day > lastDay ? 'after' : 'within';
  };
}

/** The upcoming events in periods that `otherEvents` do not cover, such as another month. */
function listUncovered(
  events: readonly KeyedEvent[],
  otherEvents: readonly KeyedEvent[],
  clock: FamilyClock,
): KeyedEvent[] {
  const upcomingEvents = events.filter((event) => !clock.hasStarted(event));
  return [...groupBy(upcomingEvents, createPositionFinder(otherEvents, clock))].flatMap(([position, group]) =>
    position !== 'within' && group.length > MAX_MOVED_BEYOND_RANGE ? group : [],
  );
}

const getTitleKey = ({ title, opponent }: KeyedEvent): string => `${title.toLowerCase()} ${opponent ?? ''}`;

/** What an event is, whatever its wording. Nothing identifies an untyped event, or a game with no opponent. */
function getKindKey({ type, opponent }: KeyedEvent): string | null | undefined {
  return type === 'game' ? opponent && `game ${normalizeName(opponent).replace(AGE_GROUP_WORD, '')}` : type;
}

/**
 * Returns `knownPairs` with the events that moved from one version of a schedule to the next. Events are paired only
 * where both versions have equally many left that fit, so a pair is never a choice. Both lists are in time order.
 */
export function addMovedPairs<Older extends KeyedEvent, Newer extends KeyedEvent>(
  older: readonly Older[],
  newer: readonly Newer[],
  knownPairs: ReadonlyMap<Newer, Older>,
  { clock, isConfirmed, isCandidate = () => true }: MoveOptions,
): Map<Newer, Older> {
  const pairs = new Map(knownPairs);
  const pairedOlder = new Set(pairs.values());
  const listUnpairedNewer = (): Newer[] => newer.filter((event) => !pairs.has(event) && isCandidate(event));
  if (pairedOlder.size === older.length || listUnpairedNewer().length === 0) return pairs;
  const uncovered = new Set([...listUncovered(older, newer, clock), ...listUncovered(newer, older, clock)]);
  const getPosition = createPositionFinder(newer, clock);

  const pairByKey = (getScope: GetKey, getIdentity: GetKey): void => {
    const getKey: GetKey = (event) =>
      getScope(event) && getIdentity(event) && `${getScope(event)} ${getIdentity(event)}`;
    const unpairedOlder = older.filter((event) => !pairedOlder.has(event));
    const olderGroups = groupBy(unpairedOlder, getKey);
    for (const [key, group] of groupBy(listUnpairedNewer(), getKey)) {
      const matches = olderGroups.get(key);
      if (!key || matches?.length !== group.length) continue;
      group.forEach((event, index) => {
        const match = matches[index] as Older;
        const isInAnotherPeriod = uncovered.has(event) && getPosition(match) !== 'within';
        if (isInAnotherPeriod) return;
        pairs.set(event, match);
        pairedOlder.add(match);
      });
    }
  };
  const pairWithin = (getScope: GetKey): void => {
    pairByKey(getScope, getTitleKey);
    if (isConfirmed) pairByKey(getScope, getKindKey);
  };

  pairWithin(({ start }) => start);
  pairWithin(clock.getDay);
  pairWithin((event) => getWeekKey(event, clock));
  pairWithin((event) => !!event.opponent && !clock.hasStarted(event) && (event.homeAway ?? 'unknown'));
  // Practices all look alike, so one changes its week only between calendars that overlap, and where they do.
  if (pairs.size > 0)
    pairWithin((event) => !event.opponent && !clock.hasStarted(event) && !uncovered.has(event) && 'any');
  return pairs;
}

/** As `matchVersions`, for a calendar that a parent puts in another's place. */
export function matchReplacement<Stored extends KeyedEvent>(
  stored: readonly Stored[],
  incoming: readonly KeyedEvent[],
  clock: FamilyClock,
): Map<KeyedEvent, Stored> {
  const pairs = matchVersions(stored, incoming, clock);
  return sharesUids(stored, incoming) ? pairs : addMovedPairs(stored, incoming, pairs, { clock, isConfirmed: true });
}

/** The unpaired events of `older` on the days that `newer` covers. A calendar of games alone omits no practice. */
export function listOmittedEvents<Older extends KeyedEvent>(
  older: readonly Older[],
  newer: readonly KeyedEvent[],
  pairs: ReadonlyMap<KeyedEvent, Older>,
  clock: FamilyClock,
): Older[] {
  const pairedOlder = new Set(pairs.values());
  const types = new Set(newer.map(({ type }) => type ?? null));
  const getPosition = createPositionFinder(newer, clock);
  return older.filter(
    (event) => !pairedOlder.has(event) && types.has(event.type ?? null) && getPosition(event) === 'within',
  );
}
