import { randomUUID } from 'node:crypto';
import { administer, createIfMissing, devDatabaseUrl, siblingUrl } from '@cleatbook/dev/database';
import { migrate } from '@cleatbook/server/migrate';

export interface TestDatabase {
  name: string;
  url: string;
  drop(): Promise<void>;
}

/** `drop database with (force)` fails for a non-superuser while autovacuum is running. A plain drop cancels autovacuum. */
async function dropDatabase(url: string, name: string): Promise<void> {
  await administer(
    url,
    `select pg_terminate_backend(pid) from pg_stat_activity where datname = '${name}' and usename = current_user`,
  );
  await administer(url, `drop database ${name}`);
}

/** A migrated, throwaway database beside the dev one. */
export async function createDatabase(): Promise<TestDatabase> {
  const name = `cleatbook_test_${randomUUID().replaceAll('-', '')}`;
  const url = siblingUrl(devDatabaseUrl(), name);
  await createIfMissing(url);
  await migrate(url);
  return { name, url, drop: () => dropDatabase(url, name) };
}
