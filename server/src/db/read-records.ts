import { RecordSet } from '@cleatbook/domain/records/record-set';
import type { RecordType, SyncRecord } from '@cleatbook/domain/records/registry';
import type pg from 'pg';
import type { Queryable } from './database';
import { ReadLimitError } from './errors';
import { recordStatements, selectAcross } from './record-statements';

/** Runs a select from `recordStatements`. */
export async function queryRecords(client: Queryable, query: pg.QueryConfig): Promise<SyncRecord[]> {
  const { rows } = await client.query<{ record: SyncRecord | null }>(query);
  return rows.map(({ record }) => {
    if (!record) throw new ReadLimitError();
    return record;
  });
}

/** Includes deleted records, and takes no lock. */
export function readRecords(
  client: Queryable,
  familyId: string,
  type: RecordType,
  ids: readonly string[],
): Promise<SyncRecord[]> {
  const text = recordStatements[type].selectByIds;
  return queryRecords(client, { name: `${type}.selectByIds`, text, values: [familyId, [...new Set(ids)]] });
}

/** A family's active records of `types`, for the same domain functions that the phone uses. */
export async function readRecordSet(
  client: Queryable,
  familyId: string,
  types: readonly RecordType[],
): Promise<RecordSet> {
  const text = selectAcross(types, 'not deleted');
  return RecordSet.empty.with(await queryRecords(client, { text, values: [familyId] }));
}
