import { getDefinition, getParents, RECORD_TYPES, type RecordType } from '@cleatbook/domain/records/registry';
import { getTableColumns, getTableName } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { recordTables } from '../db/record-tables';

/** Records cross to and from PostgreSQL as JSON, so one prepared statement a table serves a batch of any size. */
interface Statements {
  /** One column, `record`: the wire form of each row of family $1 that matches. */
  select(condition: string): string;
  byId: string;
  byOwner: string;
  upsert: string;
}

const column = (field: string): string => `"${toSnakeCase(field)}"`;

function statementsFor(type: RecordType): Statements {
  const table = getTableName(recordTables[type]);
  const all = Object.entries(getTableColumns(recordTables[type]))
    .filter(([field]) => field !== 'cursor')
    .map(([field, spec]) => ({ field, name: column(field), sqlType: spec.getSQLType(), generated: spec.generated }));

  const shown = all
    .filter(({ field }) => field !== 'familyId' || field in (getDefinition(type).serverFields?.shape ?? {}))
    .map(({ field, name, sqlType }) =>
      sqlType.startsWith('timestamp')
        ? `to_char(${name} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') as "${field}"`
        : `${name} as "${field}"`,
    );
  const select = (condition: string): string =>
    `select json_strip_nulls(to_json(r)) as record from (
       select '${type}' as "recordType", ${shown.join()} from ${table} where family_id = $1 and ${condition}) r`;

  const written = all.filter(({ field, generated }) => field !== 'familyId' && !generated);
  const names = ['cursor', ...written.map(({ name }) => name)];
  return {
    select,
    byId: select('id = any($2)'),
    byOwner: select(`${column(getParents(type)[0]?.field ?? 'familyId')} = any($2)`),
    upsert: `insert into ${table} (family_id, ${names.join()})
      select $1, $2, r.* from json_to_recordset($3) as r(${written.map(({ field, sqlType }) => `"${field}" ${sqlType}`).join()})
      on conflict (family_id, id) do update set ${names.map((name) => `${name} = excluded.${name}`).join()}`,
  };
}

export const statements = Object.fromEntries(RECORD_TYPES.map((type) => [type, statementsFor(type)])) as Record<
  RecordType,
  Statements
>;

/** One statement over every table, and so one snapshot. */
export function selectAcross(types: readonly RecordType[], condition: string): string {
  return types.map((type) => statements[type].select(condition)).join(' union all ');
}
