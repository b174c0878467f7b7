import { getChangeFields } from '@cleatbook/domain/calendars/change-fields';
import { getOccurrenceId, selectVisibleCopy } from '@cleatbook/domain/calendars/copies';
import { compareText, getOrCreate, groupBy } from '@cleatbook/domain/lists';
import type { Fields } from '@cleatbook/domain/records/registry';
import type { FamilyClock } from './clock';
import { getUidDigest, isSameSchedule, isStillCopy, matchCopies } from './matching';

/** A club event's fields as they will be stored. The functions here change them in place. */
export type EventRow = Fields<'feedEvent'> & { id: string };

function setOccurrenceId(row: EventRow, occurrenceId: string): void {
  row.occurrenceId = occurrenceId === row.id ? undefined : occurrenceId;
}

/** Gives each copy that has become another event than the rest of its group an occurrence of its own. */
export function unlinkDivergedCopies(rows: readonly EventRow[]): void {
  const rowsByFeed = groupBy(rows, (row) => row.feedId);
  const sameScheduleCache = new Map<string, boolean>();
  const isMovedCopy = (a: EventRow, b: EventRow): boolean =>
    a.title === b.title &&
    !a.opponent &&
    getOrCreate(sameScheduleCache, `${a.feedId} ${b.feedId}`, () =>
      isSameSchedule(rowsByFeed.get(a.feedId) ?? [], rowsByFeed.get(b.feedId) ?? []),
    );
  for (const [occurrenceId, copies] of groupBy(rows, getOccurrenceId)) {
    const original = copies.find(({ id }) => id === occurrenceId) ?? copies[0];
    for (const copy of copies)
      if (original && !isStillCopy(original, copy) && !isMovedCopy(original, copy)) setOccurrenceId(copy, copy.id);
  }
}

interface LinkOptions {
  feedId: string;
  /** The ids of the rows that are not stored yet. */
  newIds: ReadonlySet<string>;
  /** The occurrence ids that the family's records refer to. None of them is ever replaced. */
  referencedIds: ReadonlySet<string>;
  clock: FamilyClock;
}

/** Gives each event of the calendar `feedId` the same occurrence id as its copies in the other calendars. */
export function linkCopies(rows: readonly EventRow[], { feedId, newIds, referencedIds, clock }: LinkOptions): void {
  const rowsByFeed = groupBy(rows, (row) => row.feedId);
  const groups = groupBy(rows, getOccurrenceId);
  const ownRows = rowsByFeed.get(feedId) ?? [];
  rowsByFeed.delete(feedId);
  for (const [, otherRows] of [...rowsByFeed].sort(([a], [b]) => compareText(a, b))) {
    for (const [own, other] of matchCopies(otherRows, ownRows, clock)) {
      const isOwnOlder = !newIds.has(own.id) && own.feedId < other.feedId;
      const ids = (isOwnOlder ? [own, other] : [other, own]).map(getOccurrenceId);
      const copies = ids.flatMap((id) => groups.get(id) ?? []);
      const [keptId = ids[0], secondReferencedId] = ids.filter((id) => referencedIds.has(id));
      const hasOneCopyPerFeed = new Set(copies.map((copy) => copy.feedId)).size === copies.length;
      if (!keptId || secondReferencedId || !hasOneCopyPerFeed) continue;
      for (const copy of copies) setOccurrenceId(copy, keptId);
      groups.set(keptId, copies);
    }
  }
}

/**
 * Treats a new copy from the same source as a later version of the visible one, so that it shows if it differs. One
 * that has what the club has since changed is from an older export, and stays behind.
 */
export function markNewerCopy(row: EventRow, otherCopies: readonly EventRow[], now: number): void {
  const visible = selectVisibleCopy(otherCopies);
  const hasSameUid = !!row.sourceKey && otherCopies.some((copy) => getUidDigest(copy) === getUidDigest(row));
  // Copies with different starts are linked only if their calendars have one source.
  if (!visible || (!hasSameUid && otherCopies.some(({ start }) => start === row.start))) return;
  const isOlder =
    row.revisedAt && visible.revisedAt && row.revisedAt !== visible.revisedAt
      ? row.revisedAt < visible.revisedAt
      : row.start === visible.previousStart ||
        (row.start === visible.start &&
          (visible.cancelled || (!!row.location && row.location === visible.previousLocation)));
  const changeFields = getChangeFields(visible, row, now);
  if (!isOlder && changeFields.changedAt !== visible.changedAt) Object.assign(row, changeFields);
}
