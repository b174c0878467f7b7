import { getOccurrenceId } from '@cleatbook/domain/calendars/copies';
import { compareText, groupBy } from '@cleatbook/domain/lists';
import type { Fields } from '@cleatbook/domain/records/registry';

/** A club event's fields as they will be stored. The functions here change them in place. */
export type EventRow = Fields<'feedEvent'> & { id: string };

export interface References {
  /** The occurrence ids that the family's records refer to. None of them is ever replaced. */
  ids: ReadonlySet<string>;
  /** Those of hidden events. */
  hiddenIds: ReadonlySet<string>;
}

function setOccurrenceId(row: EventRow, occurrenceId: string): void {
  row.occurrenceId = occurrenceId === row.id ? undefined : occurrenceId;
}

export function removeSupersedingFeed(row: EventRow, feedId: string): void {
  const feedIds = row.supersedingFeedIds?.filter((id) => id !== feedId);
  row.supersedingFeedIds = feedIds?.length ? feedIds : undefined;
}

/** Gives each copy that is no longer the same event as the rest of its group an occurrence of its own. */
export function unlinkCopies(rows: readonly EventRow[], isSameEvent: (a: EventRow, b: EventRow) => boolean): void {
  for (const [occurrenceId, copies] of groupBy(rows, getOccurrenceId)) {
    copies.sort(
      (a, b) => Number(b.id === occurrenceId) - Number(a.id === occurrenceId) || compareText(a.feedId, b.feedId),
    );
    const linkedCopies = copies.slice(0, 1);
    for (const copy of copies.slice(1)) {
      if (linkedCopies.some((other) => isSameEvent(other, copy))) {
        linkedCopies.push(copy);
        continue;
      }
      setOccurrenceId(copy, copy.id);
      for (const other of copies) {
        removeSupersedingFeed(other, copy.feedId);
        removeSupersedingFeed(copy, other.feedId);
      }
    }
  }
}

/** The rows of `own` that share an occurrence id with one of `others`, each with that one. */
export function getLinkedPairs(others: readonly EventRow[], own: readonly EventRow[]): Map<EventRow, EventRow> {
  const othersById = new Map(others.map((row) => [getOccurrenceId(row), row]));
  const pairs = new Map<EventRow, EventRow>();
  for (const row of own) {
    const other = othersById.get(getOccurrenceId(row));
    if (other) pairs.set(row, other);
  }
  return pairs;
}

/** Gives both rows of each pair, and their copies among `rows`, one occurrence id, unless the family would lose by it. */
export function linkCopies(
  rows: readonly EventRow[],
  pairs: ReadonlyMap<EventRow, EventRow>,
  { references, isNew }: { references: References; isNew(row: EventRow): boolean },
): void {
  const groups = groupBy(rows, getOccurrenceId);
  for (const [own, other] of pairs) {
    const isOwnOlder = !isNew(own) && own.feedId < other.feedId;
    const ids = (isOwnOlder ? [own, other] : [other, own]).map(getOccurrenceId);
    const copies = ids.flatMap((id) => groups.get(id) ?? []);
    const [keptId = ids[0], secondReferencedId] = ids.filter((id) => references.ids.has(id));
    const hasOneCopyPerFeed = new Set(copies.map((copy) => copy.feedId)).size === copies.length;
    // A family that saw both and hid one still wants the other.
    const hasHiddenDuplicate = !isNew(own) && ids.some((id) => references.hiddenIds.has(id));
    if (!keptId || secondReferencedId || !hasOneCopyPerFeed || hasHiddenDuplicate) continue;
    for (const copy of copies) setOccurrenceId(copy, keptId);
    groups.set(keptId, copies);
  }
}
