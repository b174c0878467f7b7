import { splitIntoBatches, type Task } from '@cleatbook/domain/tasks';
import { planLogMoves, type TeamChange } from '@cleatbook/domain/teams/log-moves';
import type { Records } from '@/store/records';
import { runSliced } from '@/store/run-sliced';

const BATCH_SIZE = 4;

function* saveLogMoves(records: Records, change: TeamChange): Task {
  for (const batch of splitIntoBatches(yield* planLogMoves(change), BATCH_SIZE)) {
    yield;
    records.transact(() => batch.forEach(({ recordType, id, teamId }) => records.save(recordType, id, { teamId })));
  }
}

/** Saves in slices, since a calendar can have thousands of logs. Running it again finishes an interrupted run. */
export function moveLogs(records: Records, change: TeamChange): Promise<void> {
  return runSliced(saveLogMoves(records, change));
}
