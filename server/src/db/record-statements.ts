import { getDefinition, getParents, RECORD_TYPES, type RecordType } from '@cleatbook/domain/records/registry';
import { PUSH_BYTE_LIMIT } from '@cleatbook/domain/sync/protocol';
import { getTableColumns, getTableName } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { recordTables } from './record-tables';

/** A small push can name hundreds of very large stored records. The records of any one push fit. */
const READ_BYTE_LIMIT = 1.5 * PUSH_BYTE_LIMIT;
const INTERNAL_FIELDS = ['cursor', 'jsonBytes'];
const ENVELOPE_FIELDS = ['id', 'updatedAt', 'updatedBy', 'deleted'];

/**
 * Records cross to and from PostgreSQL as JSON, so one prepared statement a table serves a batch of any size. $1 is
 * always the family's id, and each select returns one column, `record`.
 */
interface RecordStatements {
  tableName: string;
  /** `condition` may end in an `order by` clause. */
  selectWhere(condition: string): string;
  /** The records have their id, `updatedAt` and `fields` alone. Their `stamps`, if listed, date only those fields. */
  selectFieldsWhere(fields: readonly string[], condition: string): string;
  /** $2: ids. Every `record` is null if together they exceed READ_BYTE_LIMIT. */
  selectByIds: string;
  /** The records have their envelope and their owner's id, and no content. */
  selectEnvelopesWhere(condition: string): string;
  /** $2: the cursor, $3: a JSON array of records. It also updates the family's usage. */
  upsert: string;
}

interface Column {
  field: string;
  name: string;
  sqlType: string;
  isGenerated: boolean;
}

export function getColumnName(field: string): string {
  return `"${toSnakeCase(field)}"`;
}

function formatOutput({ field, name, sqlType }: Column): string {
  return sqlType.startsWith('timestamp')
    ? `to_char(${name} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') as "${field}"`
    : `${name} as "${field}"`;
}

function formatStampsOutput(fields: readonly string[]): string {
  const byField = fields.map((field) => `'${field}', stamps -> 'byField' -> '${field}'`);
  return `jsonb_build_object('fields', stamps -> 'fields', 'byField', jsonb_build_object(${byField.join()})) as stamps`;
}

/** The `limit` forces one primary key lookup per id, whatever the table's statistics say. */
function buildLookup(tableName: string, idExpression: string): string {
  return `lateral (select * from ${tableName} where family_id = $1 and id = ${idExpression} limit 1)`;
}

function buildUpsert(tableName: string, columns: readonly Column[], isFamilyIdPulled: boolean): string {
  const addedBytes = isFamilyIdPulled ? `octet_length(',"familyId":""' || $1)` : '0';
  const written = columns.filter(({ field, isGenerated }) => field !== 'familyId' && !isGenerated);
  const names = ['cursor', 'json_bytes', ...written.map(({ name }) => name)];
  return `
    with incoming as (
      select octet_length(element::text) + ${addedBytes} as json_bytes, fields.*
      from json_array_elements($3) as element,
        json_to_record(element) as fields(${written.map(({ field, sqlType }) => `"${field}" ${sqlType}`).join()})
    ), upserted as (
      insert into ${tableName} (family_id, ${names.join()}) select $1, $2, * from incoming
      on conflict (family_id, id) do update set ${names.map((name) => `${name} = excluded.${name}`).join()}
    )
    update spaces set (record_count, record_bytes) = (
      select
        record_count + count(*) filter (where not incoming.deleted) - count(*) filter (where not previous.deleted),
        record_bytes + sum(incoming.json_bytes - coalesce(previous.json_bytes, 0))
      from incoming left join ${buildLookup(tableName, 'incoming.id')} as previous on true
    ) where id = $1`;
}

function buildStatements(type: RecordType): RecordStatements {
  const tableName = getTableName(recordTables[type]);
  const columns = Object.entries(getTableColumns(recordTables[type]))
    .filter(([field]) => !INTERNAL_FIELDS.includes(field))
    .map(([field, column]) => ({
      field,
      name: getColumnName(field),
      sqlType: column.getSQLType(),
      isGenerated: column.generated !== undefined,
    }));
  const isFamilyIdPulled = 'familyId' in (getDefinition(type).serverFields?.shape ?? {});
  const ownerField = getParents(type)[0]?.field ?? 'familyId';

  const buildOutputs = (isIncluded: (column: Column) => boolean): string =>
    [`'${type}' as "recordType"`, ...columns.filter(isIncluded).map(formatOutput)].join();
  const recordOutputs = buildOutputs(({ field }) => field !== 'familyId' || isFamilyIdPulled);
  const envelopeOutputs = buildOutputs(({ field }) => ENVELOPE_FIELDS.includes(field) || field === ownerField);
  const buildSelect = (outputs: string, condition: string): string =>
    `select json_strip_nulls(to_json(r)) as record
     from (select ${outputs} from ${tableName} where family_id = $1 and ${condition}) r`;

  return {
    tableName,
    selectWhere: (condition) => buildSelect(recordOutputs, condition),
    selectFieldsWhere(fields, condition) {
      const plainFields = ['id', 'updatedAt', 'deleted', ...fields.filter((field) => field !== 'stamps')];
      const outputs = buildOutputs(({ field }) => plainFields.includes(field));
      return buildSelect(fields.includes('stamps') ? `${outputs}, ${formatStampsOutput(fields)}` : outputs, condition);
    },
    selectByIds: `
      select case when sum(json_bytes) over () <= ${READ_BYTE_LIMIT}
        then (select json_strip_nulls(to_json(r)) from (select ${recordOutputs}) r) end as record
      from unnest($2::text[]) as requested_id, ${buildLookup(tableName, 'requested_id')} as stored`,
    selectEnvelopesWhere: (condition) =>
      buildSelect(`${envelopeOutputs}, stamps - 'prose' - 'byField' as stamps`, condition),
    upsert: buildUpsert(tableName, columns, isFamilyIdPulled),
  };
}

export const recordStatements = Object.fromEntries(RECORD_TYPES.map((type) => [type, buildStatements(type)])) as Record<
  RecordType,
  RecordStatements
>;

/** One statement over several tables, and so one snapshot. */
export function selectAcross(types: readonly RecordType[], condition: string): string {
  return types.map((type) => recordStatements[type].selectWhere(condition)).join(' union all ');
}

/** The union of one query for each record table. */
export function unionRecordTables(buildQuery: (tableName: string) => string): string {
  return RECORD_TYPES.map((type) => `(${buildQuery(recordStatements[type].tableName)})`).join(' union all ');
}
