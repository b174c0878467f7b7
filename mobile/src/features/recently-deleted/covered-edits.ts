import { describeRecord, type RecordDescription } from '@cleatbook/domain/records/description';
import type { RecordSet } from '@cleatbook/domain/records/record-set';
import { getRecordKey, type RecordType } from '@cleatbook/domain/records/registry';
import { getDeletion } from '@cleatbook/domain/sync/deletion';
import { capitalized } from '@cleatbook/domain/words';
import type { Session } from '@/store/session';
import { COVERING_DELETIONS, type CoveringDeletion } from '@/store/settings/deletions';
import { getDeleterName } from './recently-deleted-model';

interface CoveredEdit extends RecordDescription {
  key: string;
  deleterName: string;
  restore(session: Session): void;
  /** The record stays in Recently deleted. */
  dismiss(session: Session): void;
}

/** The `deletions` that the user has not answered yet. */
export function listCoveredEdits(
  recordSet: RecordSet,
  deletions: readonly CoveringDeletion[],
  memberId: string,
): CoveredEdit[] {
  const records = deletions.flatMap(({ recordType, id, isDismissed }) =>
    isDismissed ? [] : (recordSet.stored(recordType, id) ?? []),
  );
  return records.map((record) => {
    const key = getRecordKey(record);
    const markDismissed = (deletion: CoveringDeletion): CoveringDeletion =>
      getRecordKey(deletion) === key ? { ...deletion, isDismissed: true } : deletion;
    return {
      ...describeRecord(recordSet, record.recordType, record),
      key,
      deleterName: capitalized(getDeleterName(recordSet, getDeletion(record).by, memberId)),
      restore: (session) => session.records.restore(record.recordType as RecordType, record.id),
      dismiss: ({ settings }) => settings.update(COVERING_DELETIONS, (current) => current.map(markDismissed)),
    };
  });
}
