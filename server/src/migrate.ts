import { fileURLToPath } from 'node:url';
import { migrate as applyMigrations } from 'drizzle-orm/node-postgres/migrator';
import { Logger, runMigrations } from 'graphile-worker';
import { createDrizzle, createPool, describeConnectionError, getConnectionConfig } from './db/database';
import { repairFlaggedFamilies } from './db/repair';
import { SetupError } from './settings';

export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));

/** Brings our tables, their data and the job queue's tables up to date. Processes that start together run it in turn. */
export async function migrate(databaseUrl: string): Promise<void> {
  const pool = createPool({ ...getConnectionConfig(databaseUrl), pipeline: true }, () => undefined);
  const client = await pool.connect().catch((error: unknown) => {
    throw new SetupError(describeConnectionError(databaseUrl, error));
  });
  try {
    await client.query(`select pg_advisory_lock(hashtext('cleatbook migrations'))`);
    await applyMigrations(createDrizzle(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
    await runMigrations({ pgPool: pool, logger: new Logger(() => () => undefined) });
    await repairFlaggedFamilies(pool);
  } finally {
    client.release();
    await pool.end();
  }
}
