import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';

export type Database = NodePgDatabase;

export function databaseOn(client: pg.Pool | pg.PoolClient): Database {
  return drizzle({ client, casing: 'snake_case' });
}

export function openPool(connectionString: string, onError: (error: Error) => void): pg.Pool {
  const pool = new pg.Pool({ connectionString, connectionTimeoutMillis: 10_000, keepAlive: true });
  // A connection that breaks, idle or in use, would otherwise end the process.
  pool.on('error', onError);
  pool.on('connect', (client) => client.on('error', onError));
  return pool;
}

export async function inTransaction<Result>(
  pool: pg.Pool,
  work: (client: pg.PoolClient) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  try {
    await client.query('begin');
    const result = await work(client);
    await client.query('commit');
    client.release();
    return result;
  } catch (error) {
    await client.query('rollback').then(
      () => client.release(),
      () => client.release(true),
    );
    throw error;
  }
}

/** Says which address was tried, without its password, and what to set. */
export function unreachable(connectionString: string, cause: unknown): string {
  const { user, host, port, database } = new pg.Client({ connectionString });
  const { message, code } = cause as { message?: string; code?: string };
  return `Cannot use PostgreSQL at ${user}@${host}:${port}/${database} (${message || code}): start it, or set DATABASE_URL to its address.`;
}
