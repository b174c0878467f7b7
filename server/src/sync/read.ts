import { RecordSet } from '@cleatbook/domain/records/record-set';
import { RECORD_TYPES, type RecordType, type SyncRecord } from '@cleatbook/domain/records/registry';
import type pg from 'pg';
import { selectAcross } from './statements';

export const PAGE_SIZE = 5000;

/** A page ends with the write that fills it, so no page splits a cursor. */
const PAGE = {
  name: 'sync.page',
  text: `
    with page as materialized (
      select coalesce(max(cursor), $2) as last from (
        select cursor, sum(size) over (order by cursor) - size as before from (
          select cursor, size from issued_cursors where family_id = $1 and cursor > $2 order by cursor limit ${PAGE_SIZE}
        ) writes
      ) counted where before < ${PAGE_SIZE}
    )
    select last as cursor,
      last < (select cursor from spaces where id = $1) as more,
      (select count(*) from issued_cursors where family_id = $1 and cursor = any($3)) = cardinality($3::bigint[]) as known,
      (select string_agg(record::text, ',')
         from (${selectAcross(RECORD_TYPES, 'cursor > $2 and cursor <= (select last from page)')}) changed) as records
    from page`,
};

/** The reply to a pull, as JSON text: PostgreSQL writes the records, and nothing here parses them. */
export async function readPage(
  pool: pg.Pool,
  familyId: string,
  since: number,
  seen: number | undefined,
): Promise<string> {
  const claimed = [...new Set([since, seen])].filter(Boolean);
  type Page = { cursor: string; more: boolean | null; known: boolean; records: string | null };
  const [page] = (await pool.query<Page>({ ...PAGE, values: [familyId, since, claimed] })).rows;
  if (!page?.known) return '{"records":[],"cursor":0,"more":false,"resync":true}';
  return `{"records":[${page.records ?? ''}],"cursor":${page.cursor},"more":${page.more ?? false}}`;
}

/** A family's records of some types, for the same domain functions that the phone uses. */
export async function readRecordSet(
  pool: pg.Pool | pg.PoolClient,
  familyId: string,
  types: readonly RecordType[],
): Promise<RecordSet> {
  const { rows } = await pool.query<{ record: SyncRecord }>(selectAcross(types, 'not deleted'), [familyId]);
  return RecordSet.empty.with(rows.map(({ record }) => record));
}
