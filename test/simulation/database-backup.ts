import pg from 'pg';

const TABLES = `
  select table_name as name, string_agg(quote_ident(column_name), ',') filter (where is_generated = 'NEVER') as columns
  from information_schema.columns where table_schema = 'public'
  group by table_name having table_name = 'spaces' or bool_or(column_name = 'family_id') order by table_name <> 'spaces'`;

export type CreateBackup = (familyId: string) => Promise<() => Promise<unknown>>;

/** Backs up one family's rows in every table, so that many histories can share a database. The result restores them. */
export async function prepareFamilyBackups(pool: pg.Pool): Promise<CreateBackup> {
  const { rows: tables } = await pool.query<{ name: string; columns: string }>(TABLES);
  const dumps = tables.map(
    ({ name }) =>
      `(select coalesce(json_agg(t), '[]')::text from ${name} t where ${name === 'spaces' ? 'id' : 'family_id'} = $1) as ${name}`,
  );
  return async (familyId) => {
    const [dump] = (await pool.query({ name: 'dump', text: `select ${dumps.join()}`, values: [familyId] })).rows;
    const inserts = tables.map(
      ({ name, columns }) =>
        `insert into ${name} (${columns}) select ${columns} from json_populate_recordset(null::${name}, ${pg.escapeLiteral(dump[name])})`,
    );
    return () => pool.query([`delete from spaces where id = ${pg.escapeLiteral(familyId)}`, ...inserts].join(';'));
  };
}
