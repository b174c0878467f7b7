import { getChangeFields } from '@cleatbook/domain/calendars/change-fields';
import { getOccurrenceId, isSuperseded, selectVisibleCopy } from '@cleatbook/domain/calendars/copies';
import { getStatedRelation } from '@cleatbook/domain/calendars/schedules';
import { shiftDay } from '@cleatbook/domain/days';
import { compareText, groupBy } from '@cleatbook/domain/lists';
import { isSame } from '@cleatbook/domain/sync/equality';
import type { FamilyClock } from './clock';
import type { EventRow, References } from './copies';
import { getStartAndTitle, getUidDigest, matchVersions, pairCaughtUpMoves } from './matching';
import { matchReplacement } from './moves';
import { createDigest, type KeyedEvent, type Reading } from './reader';
import { reconcileReading } from './reconciliation';
import type { Feed } from './relations';

/** An event that leaves its feed this soon before it starts is kept as cancelled, so that Home can say so. */
const NOTICE_DAYS = 8;

export interface UpdateInput {
  athleteId: string;
  feedId: string;
  reading: Reading;
  clock: FamilyClock;
  /** The events of all the athlete's calendars, in time order. */
  storedRows: readonly EventRow[];
  /** All the athlete's calendars. */
  feeds: readonly Feed[];
  references: References;
  /** False when a parent replaces the calendar, in which case a missing event is not the club's doing. */
  isRefresh: boolean;
}

export interface UpdatePlan {
  writtenRows: EventRow[];
  /** Rows that differ only in fields that no phone reads. */
  rekeyedRows: EventRow[];
  deletedIds: string[];
  insertedCount: number;
  counts: { added: number; changed: number; removed: number };
}

/** An id derives from the event, so a calendar that is deleted and added again finds its notes and reviews. */
function createIdGenerator({ athleteId, storedRows }: UpdateInput): (event: KeyedEvent) => string {
  const usedIds = new Set(storedRows.flatMap((row) => [row.id, getOccurrenceId(row)]));
  return (event) => {
    let id = `${athleteId} ${getStartAndTitle(event)}`;
    do id = `club-${createDigest(id)}`;
    while (usedIds.has(id));
    usedIds.add(id);
    return id;
  };
}

function updateRow(stored: EventRow, event: KeyedEvent, { reading, clock }: UpdateInput): EventRow {
  const { id, athleteId, feedId, occurrenceId, supersedingFeedIds, isRestored, type, opponent, homeAway } = stored;
  // Late in a season a feed may have too few games left to tell which team is ours.
  const isTeamUnknown = reading.titleContext.candidateNames.length <= 2 && !event.opponent;
  const keepsSides = isTeamUnknown && opponent && event.title === stored.title && event.title.includes(opponent);
  const sides = keepsSides ? { type, opponent, homeAway } : {};
  const changeFields = getChangeFields(stored, event, clock.now);
  return { ...event, ...sides, ...changeFields, id, athleteId, feedId, occurrenceId, supersedingFeedIds, isRestored };
}

/** Whether an event that has left its calendar stays on the schedule as cancelled. */
function isKeptAsCancelled(row: EventRow, otherCopies: readonly EventRow[], input: UpdateInput): boolean {
  const { clock, isRefresh, feeds, references } = input;
  // Only another schedule's working link is a second source. A file would go on showing a removed event forever.
  const isSecondSource = ({ feedId }: EventRow): boolean =>
    feeds.some(({ id, hasLink, lastError }) => id === feedId && hasLink && !lastError) &&
    getStatedRelation(feeds, row.feedId, feedId) !== 'same';
  if (otherCopies.length > 0) return isRefresh && !otherCopies.some(isSecondSource);
  if (references.ids.has(getOccurrenceId(row))) return true;
  return isRefresh && clock.getDay(row) <= shiftDay(clock.today, NOTICE_DAYS);
}

function findVisibleVersion(
  row: EventRow,
  otherCopies: readonly EventRow[],
  { feeds }: UpdateInput,
): EventRow | undefined {
  const hasFeed = (feedId: string): boolean => feeds.some(({ id }) => id === feedId);
  return isSuperseded(row, hasFeed)
    ? selectVisibleCopy(otherCopies.filter((copy) => !isSuperseded(copy, hasFeed)))
    : row;
}

/** What is stored for an event that has left its calendar, if anything. `addedEvents` came with the same reading. */
function getRemovedRow(
  row: EventRow,
  otherCopies: readonly EventRow[],
  addedEvents: readonly KeyedEvent[],
  input: UpdateInput,
): EventRow | undefined {
  const visible = findVisibleVersion(row, otherCopies, input);
  if (!visible || !isKeptAsCancelled(row, otherCopies, input)) return undefined;
  // A link can catch up with a newer calendar's move by deleting the event and adding it again.
  const mayBeReplaced = visible.start !== row.start && addedEvents.some(({ type }) => isSame(type, row.type));
  if (mayBeReplaced) return undefined;
  const { start, end, allDay, venueStart } = visible;
  const cancelledRow = { ...row, start, end, allDay, venueStart, cancelled: true, isRemoved: true };
  return { ...cancelledRow, ...getChangeFields(visible, cancelledRow, input.clock.now) };
}

function hasSameContent(a: EventRow, b: EventRow): boolean {
  return isSame({ ...a, sourceKey: null, revisedAt: null }, { ...b, sourceKey: null, revisedAt: null });
}

/** Works out the writes that bring one calendar into line with a reading. There are none if nothing differs. */
export function planUpdate(input: UpdateInput): UpdatePlan {
  const { athleteId, feedId, reading, clock, storedRows, isRefresh } = input;
  const storedById = new Map(storedRows.map((row) => [row.id, row]));
  const storedCopies = groupBy(storedRows, getOccurrenceId);
  const listOtherCopies = (row: EventRow): EventRow[] =>
    storedCopies.get(getOccurrenceId(row))?.filter((copy) => copy.feedId !== feedId) ?? [];
  // Of two rows with one start, the one that is still in the calendar must be matched first.
  const ownRows = storedRows
    .filter((row) => row.feedId === feedId)
    .sort((a, b) => compareText(a.start, b.start) || Number(!!a.isRemoved) - Number(!!b.isRemoved));
  const pairs = (isRefresh ? matchVersions : matchReplacement)(ownRows, reading.events, clock);
  const movedRows = ownRows.flatMap((row) => {
    const { start } = findVisibleVersion(row, listOtherCopies(row), input) ?? row;
    return start === row.start ? [] : { row, start };
  });
  if (isRefresh && movedRows.length > 0) pairCaughtUpMoves(pairs, reading.events, movedRows);

  const nextById = new Map(storedRows.map((row) => [row.id, { ...row }]));
  const createId = createIdGenerator(input);
  for (const event of reading.events) {
    const stored = pairs.get(event);
    const row = stored ? updateRow(stored, event, input) : { ...event, id: createId(event), athleteId, feedId };
    nextById.set(row.id, row);
  }

  const pairedRows = new Set(pairs.values());
  const unreadableUids = new Set(reading.unreadable);
  const missingRows = ownRows.filter(
    (row) => !pairedRows.has(row) && !row.isRemoved && !clock.hasStarted(row) && !unreadableUids.has(getUidDigest(row)),
  );
  const addedEvents = reading.events.filter((event) => !pairs.has(event));
  for (const row of missingRows) {
    const removedRow = getRemovedRow(row, listOtherCopies(row), addedEvents, input);
    if (removedRow) nextById.set(row.id, removedRow);
    else nextById.delete(row.id);
  }

  const rows = [...nextById.values()].sort((a, b) => compareText(a.start, b.start));
  const { omittedCount } = reconcileReading(rows, input);

  const writtenRows: EventRow[] = [];
  const rekeyedRows: EventRow[] = [];
  const counts = { added: 0, changed: 0, removed: missingRows.length + omittedCount };
  for (const row of rows) {
    const stored = storedById.get(row.id);
    if (stored && hasSameContent(row, stored)) {
      if (!isSame(row.sourceKey, stored.sourceKey)) rekeyedRows.push(row);
      continue;
    }
    writtenRows.push(row);
    if (row.feedId !== feedId || row.isRemoved) continue;
    if (stored || row.changedAt) counts.changed++;
    else if (!row.occurrenceId) counts.added++;
  }
  const deletedIds = missingRows.map(({ id }) => id).filter((id) => !nextById.has(id));
  return { writtenRows, rekeyedRows, deletedIds, insertedCount: addedEvents.length, counts };
}
