import { getAuthorName } from '@cleatbook/domain/family/authors';
import { compareText } from '@cleatbook/domain/lists';
import type { RecordSet } from '@cleatbook/domain/records/record-set';
import { isRecordType, type RecordType, type SyncRecord } from '@cleatbook/domain/records/registry';
import { listEditedDeletions, listSeriesEndings } from '@cleatbook/domain/schedule/deleted-dates';
import { getDeletion, isRestorable, RETENTION_DAYS } from '@cleatbook/domain/sync/deletion';
import { listAncestors, type Records } from '@/store/records';

const DAY_MS = 86_400_000;
/** The records of one delete are timestamped one by one, within this interval. */
const SAME_DELETE_MS = 1000;

export interface DeletedItem {
  record: SyncRecord & { recordType: RecordType };
  /** "Delete all future" deletes no record: `record` is then the active segment that ends the series. */
  isSeriesEnding: boolean;
  deletedAt: number;
  /** A member's id. Absent for a series ending that this phone has not synced yet. */
  deletedBy: string | undefined;
  /** The game logs that were deleted with this review. They are restored and erased with it. */
  logIds?: string[];
}

function listDeletedRecords(recordSet: RecordSet): DeletedItem[] {
  return recordSet
    .listRestorable()
    .filter((record): record is DeletedItem['record'] => isRecordType(record.recordType))
    .filter((record) => !record.isEnding)
    .filter((record) => listAncestors(recordSet, record).every((parent) => !parent.deleted || isRestorable(parent)))
    .map((record) => {
      const { at, by } = getDeletion(record);
      return { record, isSeriesEnding: false, deletedAt: Date.parse(at), deletedBy: by };
    });
}

/** The deleted dates of repeating events that no tombstone stands for. */
function listSeriesDeletions(recordSet: RecordSet): DeletedItem[] {
  return [
    ...listEditedDeletions(recordSet).map((record) => ({
      record,
      isSeriesEnding: false,
      deletedAt: Date.parse(record.updatedAt),
      deletedBy: record.deleterId ?? undefined,
    })),
    ...listSeriesEndings(recordSet).map((record) => ({
      record,
      isSeriesEnding: true,
      deletedAt: Date.parse(record.updatedAt),
      deletedBy: record.updatedBy,
    })),
  ];
}

function isLogDeletedWithReview(log: DeletedItem, review: DeletedItem): boolean {
  const isSameGame = log.record.gameId === review.record.id || log.record.gameId === review.record.eventId;
  return isSameGame && Math.abs(log.deletedAt - review.deletedAt) < SAME_DELETE_MS;
}

/** Deleting a review also deletes its game's logs, which to the user is one delete. */
function groupLogsWithReviews(items: readonly DeletedItem[]): DeletedItem[] {
  const logs = items.filter(({ record }) => record.recordType === 'gameLog');
  const groupedItems = items.map((item) =>
    item.record.recordType === 'gameReview'
      ? { ...item, logIds: logs.filter((log) => isLogDeletedWithReview(log, item)).map(({ record }) => record.id) }
      : item,
  );
  const groupedLogIds = new Set(groupedItems.flatMap(({ logIds = [] }) => logIds));
  return groupedItems.filter(({ record }) => record.recordType !== 'gameLog' || !groupedLogIds.has(record.id));
}

export function isWithinRetention({ deletedAt }: DeletedItem, now: number): boolean {
  return now - deletedAt < RETENTION_DAYS * DAY_MS;
}

/** What can be restored, most recently deleted first. */
export function listDeletedItems(recordSet: RecordSet, now: number): DeletedItem[] {
  return [...groupLogsWithReviews(listDeletedRecords(recordSet)), ...listSeriesDeletions(recordSet)]
    .filter((item) => isWithinRetention(item, now))
    .sort((a, b) => b.deletedAt - a.deletedAt || compareText(a.record.id, b.record.id));
}

/** Completes "Deleted by". */
export function getDeleterName(recordSet: RecordSet, deletedBy: string | undefined, memberId: string): string {
  if (!deletedBy || deletedBy === memberId) return 'you';
  return getAuthorName(recordSet, deletedBy) ?? 'a former member';
}

export function restoreItem(records: Records, { record, isSeriesEnding, logIds = [] }: DeletedItem): void {
  for (const id of logIds) records.restore('gameLog', id);
  if (isSeriesEnding) records.remove(record.recordType, record.id);
  else if (record.deleted) records.restore(record.recordType, record.id);
  else records.save('event', record.id, { deleterId: null });
}

export function eraseItems(records: Records, items: readonly DeletedItem[]): void {
  records.transact(() => {
    for (const { record, logIds = [] } of items) {
      for (const id of logIds) records.erase('gameLog', id);
      records.remove(record.recordType, record.id);
      records.erase(record.recordType, record.id);
    }
  });
}
