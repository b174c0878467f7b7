import { weekStart } from '@cleatbook/domain/days';
import { isSimilarName, normalizeName } from '@cleatbook/domain/games/names';
import { groupBy } from '@cleatbook/domain/lists';
import type { FamilyClock } from './clock';
import type { KeyedEvent } from './reader';

/** Two events match if they have the same key and pass `isMatch`. An event without a key matches none. */
interface MatchRule {
  getKey(event: KeyedEvent): string | false | null | undefined;
  isMatch?(stored: KeyedEvent, incoming: KeyedEvent): boolean;
}

/** Bounds the work for a calendar in which thousands of events share one key. */
const MAX_CANDIDATES = 16;
const MIN_SHIFTED_KEYS = 3;
const MIN_IDENTICAL_COUNT = 2;
const MIN_IDENTICAL_SHARE = 0.75;

export const getStartAndTitle = ({ start, title }: KeyedEvent): string => `${start} ${title}`;
export const getUidDigest = ({ sourceKey }: KeyedEvent): string => sourceKey?.split('.')[0] ?? '';
export const hasSameUid = (a: KeyedEvent, b: KeyedEvent): boolean =>
  !!a.sourceKey && getUidDigest(a) === getUidDigest(b);
const isInSeries = ({ sourceKey }: KeyedEvent): boolean => !!sourceKey && !sourceKey.endsWith('.0');

function hasSameOpponent(a: KeyedEvent, b: KeyedEvent): boolean {
  return !!a.opponent && !!b.opponent && isSimilarName(a.opponent, b.opponent);
}

/** An opponent that is read from the title says nothing beyond it, and depends on which team is taken for ours. */
function hasCompatibleOpponent(a: KeyedEvent, b: KeyedEvent): boolean {
  if (!a.opponent || !b.opponent) return true;
  return (a.title === b.title && a.title.includes(a.opponent)) || hasSameOpponent(a, b);
}

function hasCompatibleLocation(a: KeyedEvent, b: KeyedEvent): boolean {
  return !a.location || !b.location || a.location === b.location || isSimilarName(a.location, b.location);
}

/** Whether one title only adds words to the other, as when "TBD" becomes a team or "Cancelled" is put in front. */
function hasCompatibleTitle(a: KeyedEvent, b: KeyedEvent): boolean {
  const listWords = ({ title }: KeyedEvent): string[] =>
    normalizeName(title)
      .split(' ')
      .filter((word) => !/^(tb[adc]|game|match)$/.test(word));
  const [aWords, bWords] = [listWords(a), listWords(b)];
  return aWords.every((word) => bWords.includes(word)) || bWords.every((word) => aWords.includes(word));
}

const UNCHANGED: MatchRule = { getKey: (event) => event.sourceKey && `${event.sourceKey} ${getStartAndTitle(event)}` };
const SAME_START_AND_TITLE: MatchRule = { getKey: getStartAndTitle, isMatch: hasCompatibleOpponent };
const IDENTICAL: MatchRule = {
  getKey: getStartAndTitle,
  isMatch: (a, b) => hasCompatibleOpponent(a, b) && (!!(a.opponent ?? b.opponent) || hasCompatibleLocation(a, b)),
};
const SAME_START_AND_OPPONENT: MatchRule = {
  getKey: ({ start, opponent }) => opponent && start,
  isMatch: hasSameOpponent,
};

/** Applies `rules` in order, each to the events that the earlier ones left unpaired. */
function applyRules<Stored extends KeyedEvent, Incoming extends KeyedEvent>(
  stored: readonly Stored[],
  incoming: readonly Incoming[],
  rules: readonly MatchRule[],
): Map<Incoming, Stored> {
  const pairs = new Map<Incoming, Stored>();
  const unpaired = new Set(stored);
  for (const { getKey, isMatch = () => true } of rules) {
    if (unpaired.size === 0 || pairs.size === incoming.length) break;
    const candidatesByKey = groupBy(unpaired, getKey);
    for (const event of incoming) {
      const key = !pairs.has(event) && getKey(event);
      const candidates = (key && candidatesByKey.get(key)) || [];
      const match = candidates.slice(0, MAX_CANDIDATES).find((candidate) => isMatch(candidate, event));
      if (!match) continue;
      pairs.set(event, match);
      unpaired.delete(match);
      candidates.splice(candidates.indexOf(match), 1);
    }
  }
  return pairs;
}

/**
 * Whether the feed numbers its events by position, so that one more or less shifts the UIDs of all that follow. One
 * practice that moves to another's time looks like a shift too, so it takes another title or a majority to tell.
 */
function hasPositionalUids(stored: readonly KeyedEvent[], incoming: readonly KeyedEvent[]): boolean {
  const storedByKey = new Map(stored.map((event) => [event.sourceKey, event]));
  const pairs = [...applyRules(stored, incoming, [UNCHANGED, SAME_START_AND_TITLE])];
  const shifted = pairs.filter(([{ sourceKey }, match]) => sourceKey !== match.sourceKey && storedByKey.has(sourceKey));
  return (
    shifted.some(([event]) => storedByKey.get(event.sourceKey)?.title !== event.title) ||
    (shifted.length >= MIN_SHIFTED_KEYS && shifted.length > pairs.length / 2)
  );
}

/** A changed hour or weekday gives a series new recurrence ids, so its dates also match by day and then by week. */
function createUidRules(incoming: readonly KeyedEvent[], clock: FamilyClock): MatchRule[] {
  const incomingByKey = groupBy(incoming, ({ sourceKey }) => sourceKey);
  // Some feeds give every event the same UID.
  const hasOwnKey = ({ sourceKey }: KeyedEvent): boolean => !!sourceKey && !incomingByKey.get(sourceKey)?.[1];
  return [
    { getKey: (event) => hasOwnKey(event) && event.sourceKey },
    { getKey: (event) => hasOwnKey(event) && `${getUidDigest(event)} ${clock.getDay(event)}` },
    { getKey: (event) => isInSeries(event) && `${getUidDigest(event)} ${getWeekKey(event, clock)}` },
  ];
}

/** Differs between past and future, so that a logged practice never becomes one that is still to come. */
export function getWeekKey(event: KeyedEvent, clock: FamilyClock): string {
  return `${weekStart(clock.getDay(event))} ${clock.hasStarted(event)}`;
}

function createMovedGameRule(clock: FamilyClock): MatchRule {
  return { getKey: (event) => !clock.hasStarted(event) && event.opponent && `${event.title} ${event.opponent}` };
}

/** Pairs the events of a calendar's new version with the stored events that they are. Both lists are in time order. */
export function matchVersions<Stored extends KeyedEvent>(
  stored: readonly Stored[],
  incoming: readonly KeyedEvent[],
  clock: FamilyClock,
): Map<KeyedEvent, Stored> {
  const storedUids = new Set(stored.map(getUidDigest));
  const hasKnownUids = incoming.some((event) => event.sourceKey && storedUids.has(getUidDigest(event)));
  const hasStableUids = hasKnownUids && !hasPositionalUids(stored, incoming);
  // Where UIDs are stable, a game with a new UID is a new game unless its opponent says otherwise.
  const mayBeSame = (a: KeyedEvent, b: KeyedEvent): boolean =>
    hasStableUids && b.type === 'game' ? hasSameOpponent(a, b) : hasCompatibleOpponent(a, b);
  return applyRules(stored, incoming, [
    UNCHANGED,
    ...(hasStableUids ? createUidRules(incoming, clock) : []),
    {
      getKey: getStartAndTitle,
      isMatch: (a, b) => mayBeSame(a, b) || (hasCompatibleOpponent(a, b) && hasCompatibleLocation(a, b)),
    },
    SAME_START_AND_OPPONENT,
    {
      getKey: ({ start, type }) => !hasStableUids && `${start} ${type ?? ''}`,
      isMatch: (a, b) => hasCompatibleOpponent(a, b) && (b.type !== 'game' || hasCompatibleTitle(a, b)),
    },
    { getKey: (event) => `${clock.getDay(event)} ${event.title}`, isMatch: mayBeSame },
    createMovedGameRule(clock),
    {
      getKey: (event) => (isInSeries(event) || !hasStableUids) && `${getWeekKey(event, clock)} ${event.title}`,
      isMatch: mayBeSame,
    },
  ]);
}

/** Whether two calendars are exports of one source, so that a UID means the same in both. "1" alone proves nothing. */
export function sharesUids(stored: readonly KeyedEvent[], incoming: readonly KeyedEvent[]): boolean {
  const sameUidAndTitle: MatchRule = {
    getKey: (event) =>
      event.sourceKey && (!!event.opponent || isInSeries(event)) && `${getUidDigest(event)} ${event.title}`,
    isMatch: hasCompatibleOpponent,
  };
  return applyRules(stored, incoming, [UNCHANGED, sameUidAndTitle]).size > 0 && !hasPositionalUids(stored, incoming);
}

/** Two teams can share some of their practices, but not most. */
export function isMostlyIdentical(a: readonly KeyedEvent[], b: readonly KeyedEvent[]): boolean {
  const minCount = Math.max(MIN_IDENTICAL_COUNT, MIN_IDENTICAL_SHARE * Math.max(a.length, b.length));
  return applyRules(a, b, [IDENTICAL]).size >= minCount;
}

/** Pairs the events that two calendars both have. It is stricter than `matchVersions`: a wrong pair hides an event. */
export function matchCopies<Other extends KeyedEvent, Own extends KeyedEvent>(
  others: readonly Other[],
  own: readonly Own[],
  clock: FamilyClock,
): Map<Own, Other> {
  const uidRules = sharesUids(others, own) ? createUidRules(own, clock) : [];
  const isSameKind = (a: KeyedEvent, b: KeyedEvent): boolean =>
    a.start === b.start ||
    a.title === b.title ||
    ((a.type ?? null) === (b.type ?? null) && hasCompatibleOpponent(a, b));
  return applyRules(others, own, [
    UNCHANGED,
    ...uidRules.map((rule) => ({ ...rule, isMatch: isSameKind })),
    IDENTICAL,
    SAME_START_AND_OPPONENT,
  ]);
}

/** Whether two copies that were paired earlier are still one event, now that one of them may have changed. */
export function isStillCopy(a: KeyedEvent, b: KeyedEvent): boolean {
  return hasSameUid(a, b) || hasSameOpponent(a, b) || (a.start === b.start && hasCompatibleOpponent(a, b));
}

/**
 * Pairs each of `movedRows` with the event that the link now lists at the start to which a newer calendar had moved it.
 * Without a UID to go by, `pairs` may instead have given the row whatever took its old slot, and the move would show twice.
 */
export function pairCaughtUpMoves<Stored extends KeyedEvent>(
  pairs: Map<KeyedEvent, Stored>,
  events: readonly KeyedEvent[],
  movedRows: readonly { row: Stored; start: string }[],
): void {
  const eventsByKey = new Map(events.map((event) => [getStartAndTitle(event), event]));
  const eventsByRow = new Map([...pairs].map(([event, row]) => [row, event]));
  for (const { row, start } of movedRows) {
    const event = eventsByKey.get(getStartAndTitle({ ...row, start }));
    const formerEvent = eventsByRow.get(row);
    if (!event || event === formerEvent || (formerEvent && hasSameUid(formerEvent, row))) continue;
    const formerRow = pairs.get(event);
    if (formerRow && (formerRow.start === start || hasSameUid(event, formerRow))) continue;

    if (formerEvent) pairs.delete(formerEvent);
    if (formerRow) eventsByRow.delete(formerRow);
    pairs.set(event, row);
    eventsByRow.set(row, event);
  }
}
