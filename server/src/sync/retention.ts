import { RECORD_TYPES } from '@cleatbook/domain/records/registry';
import { eraseDescendants } from '@cleatbook/domain/sync/apply';
import { eraseRecord, RETENTION_DAYS } from '@cleatbook/domain/sync/deletion';
import { millisecondsInDay } from 'date-fns/constants';
import type { Context } from '../context';
import { type FamilyTransaction, SERVER_AUTHOR } from '../db/family-transaction';
import { queryRecords } from '../db/read-records';
import { recordStatements, unionRecordTables } from '../db/record-statements';
import { DELETED_AT_SQL, IS_RESTORABLE_SQL } from '../db/record-table';
import { spaces } from '../db/tables/core';
import { defineFamilyJob, enqueueJobs, handleJob, type JobHandler, scheduleJob } from '../jobs/job';

const CURSOR_RETENTION_DAYS = 90;
const CURSOR_RETENTION_COUNT = 10_000;

const ERASE_EXPIRED_RECORDS = defineFamilyJob('eraseExpiredRecords');
const PRUNE_CURSORS = defineFamilyJob('pruneCursors', { isSlow: true, maxAttempts: 1 });

function getExpiryCutoff(now: number): string {
  return new Date(now - RETENTION_DAYS * millisecondsInDay).toISOString();
}

async function queueErasures({ pool, now }: Context): Promise<void> {
  const expired = unionRecordTables(
    (tableName) => `select family_id from ${tableName} where ${IS_RESTORABLE_SQL} and ${DELETED_AT_SQL} <= $1`,
  );
  const { rows } = await pool.query<{ familyId: string }>(
    `select distinct family_id as "familyId" from (${expired}) expired`,
    [getExpiryCutoff(now())],
  );
  await enqueueJobs(pool, ERASE_EXPIRED_RECORDS, rows);
}

async function eraseExpiredRecords(write: FamilyTransaction): Promise<void> {
  const values = [write.familyId, getExpiryCutoff(write.now)];
  for (const type of RECORD_TYPES) {
    const text = recordStatements[type].selectEnvelopesWhere(`${IS_RESTORABLE_SQL} and ${DELETED_AT_SQL} <= $2`);
    const expired = await queryRecords(write.client, { text, values });
    const erased = expired.map((record) => ({ ...eraseRecord(record), updatedBy: record.updatedBy }));
    await write.put(erased);
    await eraseDescendants(write, type, erased, SERVER_AUTHOR);
  }
}

/**
 * Keeps the recent cursors, and every cursor that a record still has, since a page can end there. A phone that names a
 * pruned one is told to resync, exactly as after a restore, so pruning can never hide one.
 */
async function pruneCursors({ pool, now }: Context, familyId: string): Promise<void> {
  await pool.query(
    `delete from issued_cursors where family_id = $1 and cursor = any(array(
       select cursor from issued_cursors where family_id = $1 and cursor < greatest($2,
         (select cursor from issued_cursors where family_id = $1 order by cursor desc offset ${CURSOR_RETENTION_COUNT - 1} limit 1))
       except (${unionRecordTables((tableName) => `select cursor from ${tableName} where family_id = $1`)})))`,
    [familyId, now() - CURSOR_RETENTION_DAYS * millisecondsInDay],
  );
}

export function createRetentionJobs(context: Context): JobHandler[] {
  return [
    scheduleJob('findExpiredRecords', '7 * * * *', () => queueErasures(context)),
    handleJob(ERASE_EXPIRED_RECORDS, ({ familyId }) => context.write(familyId, eraseExpiredRecords)),
    scheduleJob('queueCursorPruning', '47 4 * * 2', async () =>
      enqueueJobs(context.pool, PRUNE_CURSORS, await context.db.select({ familyId: spaces.id }).from(spaces)),
    ),
    handleJob(PRUNE_CURSORS, ({ familyId }) => pruneCursors(context, familyId)),
  ];
}
