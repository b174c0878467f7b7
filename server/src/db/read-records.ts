import { RecordSet } from '@cleatbook/domain/records/record-set';
import type { RecordType, SyncRecord } from '@cleatbook/domain/records/registry';
import type pg from 'pg';
import type { Queryable } from './database';
import { ReadLimitError } from './errors';
import { recordStatements, selectAcross } from './record-statements';

/** About twice all that a large family stores in ten years. */
const RECORD_SET_BYTE_LIMIT = 128 * 1024 ** 2;

/** Runs a select from `recordStatements`, in which a null record signals that a size limit was exceeded. */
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
  const sizes = types.map(
    (type) => `select json_bytes from ${recordStatements[type].tableName} where family_id = $1 and not deleted`,
  );
  const text = `
    with total as (select sum(json_bytes) > ${RECORD_SET_BYTE_LIMIT} as is_too_large from (${sizes.join(' union all ')}) sizes)
    select record from (${selectAcross(types, 'not deleted')}) records where not (select is_too_large from total)
    union all select null from total where is_too_large`;
  return RecordSet.empty.with(await queryRecords(client, { text, values: [familyId] }));
}
