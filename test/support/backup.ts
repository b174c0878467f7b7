import * as exporting from '@cleatbook/domain/backup/export';
import * as reading from '@cleatbook/domain/backup/read-export';
import * as restoring from '@cleatbook/domain/backup/restore';
import { RecordSet } from '@cleatbook/domain/records/record-set';
import type { SyncRecord } from '@cleatbook/domain/records/registry';
import { runToCompletion } from '@cleatbook/domain/tasks';

// The domain's tasks, each run without pausing.

export function writeExport(records: readonly SyncRecord[], now: number): string {
  return runToCompletion(exporting.writeExport(RecordSet.empty.with(records), now)).join('');
}

export function readExport(text: string): reading.Backup {
  return runToCompletion(reading.readExport(text));
}

export function planRestore(recordSet: RecordSet, backup: reading.Backup): restoring.RestorePlan {
  return runToCompletion(restoring.planRestore(recordSet, backup));
}
