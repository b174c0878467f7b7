import { fileURLToPath } from 'node:url';
import { migrate as applyMigrations } from 'drizzle-orm/node-postgres/migrator';
import { Logger, runMigrations } from 'graphile-worker';
import { databaseOn, openPool, unreachable } from './db/database';
import { SetupError } from './settings';

const migrationsFolder = fileURLToPath(new URL('../migrations', import.meta.url));

/** Brings our tables and the job queue's up to date. Processes that start together take turns. */
export async function migrate(databaseUrl: string): Promise<void> {
  const pool = openPool(databaseUrl, () => undefined);
  const client = await pool.connect().catch((error: unknown) => {
    throw new SetupError(unreachable(databaseUrl, error));
  });
  try {
    await client.query(`select pg_advisory_lock(hashtext('cleatbook migrations'))`);
    await applyMigrations(databaseOn(client), { migrationsFolder });
    await runMigrations({ pgPool: pool, logger: new Logger(() => () => undefined) });
  } finally {
    client.release();
    await pool.end();
  }
}
