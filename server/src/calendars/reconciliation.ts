import { getChangeFields } from '@cleatbook/domain/calendars/change-fields';
import { getOccurrenceId, isSuperseded, selectVisibleCopy } from '@cleatbook/domain/calendars/copies';
import { compareText, groupBy } from '@cleatbook/domain/lists';
import type { FamilyClock } from './clock';
import {
  type EventRow,
  getLinkedPairs,
  linkCopies,
  type References,
  removeSupersedingFeed,
  unlinkCopies,
} from './copies';
import { hasSameUid, isStillCopy, matchCopies, sharesUids } from './matching';
import { addMovedPairs, listOmittedEvents } from './moves';
import { createRelationResolver, type Feed, isOneSchedule, type RelationResolver } from './relations';

/** The fields that decide whether two copies differ. `title` is excluded, since each source has its own wording. */
const FACT_FIELDS = ['start', 'location', 'description', 'arrivalMinutes'] as const;

interface ReconcileInput {
  /** The calendar that has a new reading or a new answer. */
  feedId: string;
  feeds: readonly Feed[];
  storedRows: readonly EventRow[];
  references: References;
  clock: FamilyClock;
}

interface ReconcileContext extends ReconcileInput {
  /** The events of all `feeds` as they will be stored, in time order. */
  rows: readonly EventRow[];
  ownRows: readonly EventRow[];
  /** In the order in which the calendars were added. */
  otherRowsByFeed: ReadonlyMap<string, EventRow[]>;
  storedById: ReadonlyMap<string, EventRow>;
  getRelation: RelationResolver;
  hasFeed(feedId: string): boolean;
}

function createContext(rows: readonly EventRow[], input: ReconcileInput): ReconcileContext {
  const { feedId, feeds, storedRows } = input;
  const otherRows = rows.filter((row) => row.feedId !== feedId).sort((a, b) => compareText(a.feedId, b.feedId));
  return {
    ...input,
    rows,
    ownRows: rows.filter((row) => row.feedId === feedId),
    otherRowsByFeed: groupBy(otherRows, (row) => row.feedId),
    storedById: new Map(storedRows.map((row) => [row.id, row])),
    getRelation: createRelationResolver(feeds, [storedRows, rows]),
    hasFeed: (id) => feeds.some((feed) => feed.id === id),
  };
}

/** Whether `row` says something that `other` does not. A field that it only lacks says nothing. */
function hasOtherFacts(row: EventRow, other: EventRow): boolean {
  const hasOtherEnd = row.end !== row.start && row.end !== other.end;
  const hasOtherField = FACT_FIELDS.some((field) => !!row[field] && row[field] !== other[field]);
  return hasOtherField || hasOtherEnd || row.cancelled !== other.cancelled;
}

/** Whether `row` is from an export that predates `visible`. Only one source's own timestamps take precedence over a parent's answer. */
function isOlderVersion(row: EventRow, visible: EventRow, { getRelation }: ReconcileContext): boolean {
  const isConfirmed = getRelation(row.feedId, visible.feedId) === 'same';
  if (isConfirmed && !hasSameUid(row, visible)) return false;
  if (row.revisedAt && visible.revisedAt && row.revisedAt !== visible.revisedAt)
    return row.revisedAt < visible.revisedAt;
  if (isConfirmed) return false;
  const hasFormerLocation = !!row.location && row.location === visible.previousLocation;
  return (
    row.start === visible.previousStart || (row.start === visible.start && (visible.cancelled || hasFormerLocation))
  );
}

function markSuperseded(row: EventRow, { feedId, hasFeed }: ReconcileContext): void {
  row.supersedingFeedIds = [...new Set([...(row.supersedingFeedIds ?? []), feedId])].filter(hasFeed);
}

/**
 * Links the calendar's events to their copies in the calendar `otherId`, and returns the pairs. In one schedule, those
 * of `movableRows` are linked to moved copies too.
 */
function linkToCalendar(
  otherId: string,
  movableRows: ReadonlySet<unknown>,
  { feedId, rows, ownRows, otherRowsByFeed, storedById, references, clock, getRelation }: ReconcileContext,
): Map<EventRow, EventRow> {
  const otherRows = otherRowsByFeed.get(otherId) ?? [];
  let pairs = getLinkedPairs(otherRows, ownRows);
  const linkedRows = new Set(pairs.values());
  for (const [own, other] of matchCopies(otherRows, ownRows, clock))
    if (!pairs.has(own) && !linkedRows.has(other)) pairs.set(own, other);

  const relation = getRelation(feedId, otherId);
  const isConfirmed = relation === 'same';
  if (isConfirmed || (relation === 'presumed' && !sharesUids(otherRows, ownRows)))
    pairs = addMovedPairs(otherRows, ownRows, pairs, {
      clock,
      isConfirmed,
      isCandidate: (row) => movableRows.has(row),
    });
  linkCopies(rows, pairs, { references, isNew: ({ id }) => !storedById.has(id) });
  return pairs;
}

interface Versions {
  row: EventRow;
  /** Its copies from the same schedule or with the same UID. */
  otherVersions: EventRow[];
  /** The one of those that was showing in its place, if any. */
  visible: EventRow | undefined;
}

function listVersions(ownRows: readonly EventRow[], context: ReconcileContext): Versions[] {
  const { feedId, rows, storedById, getRelation, hasFeed } = context;
  const groups = groupBy(rows, getOccurrenceId);
  return ownRows.map((row) => {
    const otherVersions = (groups.get(getOccurrenceId(row)) ?? []).filter(
      (copy) => copy !== row && (hasSameUid(row, copy) || isOneSchedule(getRelation(feedId, copy.feedId))),
    );
    const storedVersions = [row, ...otherVersions].flatMap(({ id }) => storedById.get(id) ?? []);
    const visible = selectVisibleCopy(storedVersions.filter((copy) => !isSuperseded(copy, hasFeed)));
    return { row, otherVersions, visible: visible?.id === row.id ? undefined : visible };
  });
}

/** Shows `row` in place of its other versions. Home then reports the change from what the family last saw. */
function promoteVersion({ row, otherVersions, visible }: Versions, context: ReconcileContext): void {
  if (visible) Object.assign(row, getChangeFields(visible, row, context.clock.now));
  row.supersedingFeedIds = undefined;
  for (const other of otherVersions) markSuperseded(other, context);
}

/** A link takes precedence only for the events that it has just changed. */
function reconcileRefresh(context: ReconcileContext): void {
  const { ownRows, otherRowsByFeed, storedById } = context;
  const isRescheduled = (row: EventRow): boolean =>
    !storedById.has(row.id) ||
    row.changedAt !== storedById.get(row.id)?.changedAt ||
    row.start !== storedById.get(row.id)?.start;
  const changedRows = ownRows.filter((row) => isRescheduled(row) || hasOtherFacts(row, storedById.get(row.id) ?? row));
  const movableRows = new Set(changedRows.filter((row) => isRescheduled(row) && !row.isRemoved));
  for (const otherId of otherRowsByFeed.keys()) linkToCalendar(otherId, movableRows, context);
  for (const versions of listVersions(changedRows, context)) {
    const { row, otherVersions, visible } = versions;
    // A new description must not bring back a date that a newer calendar has moved, cancelled or left out.
    const isUpToDate = visible
      ? visible.start === row.start && visible.cancelled === row.cancelled && !visible.previousLocation
      : otherVersions.length > 0 && !isSuperseded(row, context.hasFeed);
    if (isRescheduled(row) || isUpToDate) promoteVersion(versions, context);
  }
}

/** Hides the events of the calendar `otherId` that the imported one omits, and returns them. */
function supersedeOmitted(otherId: string, pairs: Map<EventRow, EventRow>, context: ReconcileContext): EventRow[] {
  const { ownRows, otherRowsByFeed, references, clock } = context;
  const importedRows = ownRows.filter((row) => !row.isRemoved);
  const omittedRows = listOmittedEvents(otherRowsByFeed.get(otherId) ?? [], importedRows, pairs, clock).filter(
    // What the family has logged or annotated took place.
    (row) => !clock.hasStarted(row) || !references.ids.has(getOccurrenceId(row)),
  );
  for (const row of omittedRows) markSuperseded(row, context);
  return omittedRows;
}

/** An added or replacing calendar takes precedence in its schedule. Returns the other calendars' events that it omits. */
function reconcileImport(context: ReconcileContext): EventRow[] {
  const { feedId, ownRows, otherRowsByFeed, getRelation } = context;
  const importedRows = ownRows.filter((row) => !row.isRemoved);
  const movableRows = new Set(importedRows);
  const pairsByFeed = [...otherRowsByFeed.keys()].map((id) => [id, linkToCalendar(id, movableRows, context)] as const);
  for (const row of [...otherRowsByFeed.values()].flat()) removeSupersedingFeed(row, feedId);

  let isOlderExport = false;
  for (const versions of listVersions(importedRows, context)) {
    const { row, visible } = versions;
    if (visible && !hasOtherFacts(row, visible)) continue;
    if (visible && isOlderVersion(row, visible, context)) isOlderExport = true;
    else promoteVersion(versions, context);
  }
  if (isOlderExport) return [];
  return pairsByFeed.flatMap(([otherId, pairs]) =>
    getRelation(feedId, otherId) === 'same' ? supersedeOmitted(otherId, pairs, context) : [],
  );
}

function unlinkDivergedCopies({ rows, getRelation }: ReconcileContext): void {
  unlinkCopies(rows, (a, b) => isStillCopy(a, b) || isOneSchedule(getRelation(a.feedId, b.feedId)));
}

/** The occurrence ids of which the calendar has just lost its copy. */
function getDeletedOccurrenceIds({ feedId, ownRows, storedRows }: ReconcileContext): Set<string> {
  const ownIds = new Set(ownRows.map(({ id }) => id));
  return new Set(storedRows.filter((row) => row.feedId === feedId && !ownIds.has(row.id)).map(getOccurrenceId));
}

/** An event that a link has dropped, and has not added again, also leaves the other calendars of its schedule. */
function supersedeDroppedCopies(context: ReconcileContext): void {
  const { feedId, rows, ownRows, getRelation } = context;
  const droppedIds = getDeletedOccurrenceIds(context);
  for (const row of ownRows) droppedIds.delete(getOccurrenceId(row));
  for (const row of rows)
    if (droppedIds.has(getOccurrenceId(row)) && getRelation(feedId, row.feedId) === 'same')
      markSuperseded(row, context);
}

/** Once a calendar has lost its copy of an event, the other calendars' copies count again. */
function releaseDeletedCopies(context: ReconcileContext): void {
  const { feedId, rows } = context;
  const deletedIds = getDeletedOccurrenceIds(context);
  for (const row of rows) if (deletedIds.has(getOccurrenceId(row))) removeSupersedingFeed(row, feedId);
}

/**
 * Decides, in `rows`, which events are copies and which copy shows, after a calendar's events have been updated.
 * `omittedCount` is the number of the other calendars' upcoming events that leave the schedule.
 */
export function reconcileReading(
  rows: readonly EventRow[],
  input: ReconcileInput & { isRefresh: boolean },
): { omittedCount: number } {
  const context = createContext(rows, input);
  const { clock, storedById, hasFeed } = context;
  releaseDeletedCopies(context);
  unlinkDivergedCopies(context);
  if (input.isRefresh) {
    reconcileRefresh(context);
    supersedeDroppedCopies(context);
    return { omittedCount: 0 };
  }
  const newlyOmittedRows = reconcileImport(context).filter(
    (row) => !clock.hasStarted(row) && !isSuperseded(storedById.get(row.id) ?? row, hasFeed),
  );
  return { omittedCount: new Set(newlyOmittedRows.map(getOccurrenceId)).size };
}

/** Undoes what was done on the belief that the calendar and `otherId` are one schedule. */
function separateCalendars(otherId: string, { feedId, rows, ownRows, otherRowsByFeed }: ReconcileContext): void {
  const isMovedPair = (a: EventRow, b: EventRow): boolean =>
    [feedId, otherId].every((id) => id === a.feedId || id === b.feedId) &&
    a.start !== b.start &&
    (a.title === b.title || !!(a.supersedingFeedIds ?? b.supersedingFeedIds));
  const linkedPairs = getLinkedPairs(otherRowsByFeed.get(otherId) ?? [], ownRows);
  unlinkCopies(rows, (a, b) => hasSameUid(a, b) || !isMovedPair(a, b));
  for (const [own, other] of linkedPairs) {
    const hasBorrowedChange = getOccurrenceId(own) !== getOccurrenceId(other) && own.previousStart === other.start;
    if (hasBorrowedChange) Object.assign(own, { changedAt: null, previousStart: null, previousLocation: null });
  }
  for (const row of ownRows) removeSupersedingFeed(row, otherId);
  for (const row of otherRowsByFeed.get(otherId) ?? []) removeSupersedingFeed(row, feedId);
}

/**
 * As `reconcileReading`, for an answer about a stored calendar. It omits no event: release 1.0 stored only those of a
 * file's events that no earlier calendar had, and a link may have gained events since the file was added.
 */
export function reconcileAnswer(rows: readonly EventRow[], input: ReconcileInput): void {
  const context = createContext(rows, input);
  const { feedId, feeds, ownRows, otherRowsByFeed, getRelation, hasFeed } = context;
  const currentRows = ownRows.filter((row) => !row.isRemoved && !isSuperseded(row, hasFeed));
  unlinkDivergedCopies(context);
  for (const otherId of otherRowsByFeed.keys()) {
    if (getRelation(feedId, otherId) === 'separate') separateCalendars(otherId, context);
    if (otherId < feedId) linkToCalendar(otherId, new Set(currentRows), context);
  }
  const refreshedAt = feeds.find(({ id }) => id === feedId)?.refreshedAt ?? '';
  for (const versions of listVersions(currentRows, context)) {
    const { row, visible } = versions;
    if (!visible || !hasOtherFacts(row, visible) || isOlderVersion(row, visible, context)) continue;
    const isVisibleLater = visible.feedId > feedId || (visible.changedAt ?? '') > refreshedAt;
    if (!isVisibleLater) promoteVersion(versions, context);
  }
}
