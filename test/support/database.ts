import { randomUUID } from 'node:crypto';
import { administer, createIfMissing, devDatabaseUrl, siblingUrl } from '@cleatbook/dev/database';
import { migrate } from '@cleatbook/server/migrate';

export interface TestDatabase {
  name: string;
  url: string;
  drop(): Promise<void>;
}

/** A migrated, throwaway database beside the dev one. */
export async function createDatabase(): Promise<TestDatabase> {
  const name = `cleatbook_test_${randomUUID().replaceAll('-', '')}`;
  const url = siblingUrl(devDatabaseUrl(), name);
  await createIfMissing(url);
  await migrate(url);
  return { name, url, drop: () => administer(url, `drop database ${name} with (force)`) };
}
