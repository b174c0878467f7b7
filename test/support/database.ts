import { hash, randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { administer, createIfMissing, devDatabaseUrl, siblingUrl } from '@cleatbook/dev/database';
import { migrate, MIGRATIONS_DIRECTORY } from '@cleatbook/server/migrate';
import type pg from 'pg';

const TEMPLATE_PREFIX = 'cleatbook_template_';
const UNDEFINED_DATABASE = '3D000';

export interface TestDatabase {
  name: string;
  url: string;
  drop(): Promise<void>;
}

function runStatement(statement: string): ReturnType<typeof administer> {
  return administer(devDatabaseUrl(), statement);
}

/** Superuser backends, such as autovacuum's, are not ours to terminate. A drop cancels them by itself. */
async function terminateBackends({ name }: { name: string }): Promise<void> {
  await runStatement(
    `select pg_terminate_backend(pid) from pg_stat_activity where datname = '${name}' and usename = current_user`,
  );
}

function nameDatabase(): TestDatabase {
  const name = `cleatbook_test_${randomUUID().replaceAll('-', '')}`;
  async function drop(): Promise<void> {
    await terminateBackends({ name });
    await runStatement(`drop database ${name}`);
  }
  return { name, url: siblingUrl(devDatabaseUrl(), name), drop };
}

/** A throwaway database with no tables. */
export async function createEmptyDatabase(): Promise<TestDatabase> {
  const database = nameDatabase();
  await createIfMissing(database.url);
  return database;
}

/** Changes with our migrations and, through the lock file, with the job queue's. */
function getTemplateName(): string {
  const files = readdirSync(MIGRATIONS_DIRECTORY).filter((file) => file.endsWith('.sql'));
  const contents = [...files, 'meta/_journal.json', '../../package-lock.json'].map((file) =>
    readFileSync(join(MIGRATIONS_DIRECTORY, file)),
  );
  return TEMPLATE_PREFIX + hash('sha256', Buffer.concat(contents)).slice(0, 16);
}

/** A template's comment is its creation time. A recent one may belong to another checkout. */
async function dropOldTemplates(): Promise<void> {
  const templates = await runStatement(
    `select datname, shobj_description(oid, 'pg_database')::timestamptz < now() - interval '1 day' as "isOld"
     from pg_database where starts_with(datname, '${TEMPLATE_PREFIX}') and pg_get_userbyid(datdba) = current_user`,
  );
  for (const { datname, isOld } of templates) if (isOld) await runStatement(`drop database if exists ${datname}`);
}

/** Built under a temporary name, so that no other process clones it half-migrated. */
async function createTemplate(templateName: string): Promise<void> {
  await dropOldTemplates();
  const database = await createEmptyDatabase();
  await migrate(database.url).catch(async (error: unknown) => {
    await database.drop();
    throw error;
  });
  await runStatement(`do $$ begin execute format('comment on database ${database.name} is %L', now()); end $$`);
  // The rename fails if another process has finished first.
  await runStatement(`alter database ${database.name} rename to ${templateName}`).catch(database.drop);
}

/** A migrated, throwaway database beside the dev one, cloned from a template that is built once. */
export async function createDatabase(): Promise<TestDatabase> {
  const database = nameDatabase();
  const templateName = getTemplateName();
  const cloneStatement = `create database ${database.name} template ${templateName}`;
  await runStatement(cloneStatement).catch(async (error: Error) => {
    if ((error.cause as pg.DatabaseError).code !== UNDEFINED_DATABASE) throw error;
    await createTemplate(templateName);
    await runStatement(cloneStatement);
  });
  return database;
}

/** Makes `database` refuse connections, and ends its open ones, for as long as `action` takes. */
export async function runDuringOutage(database: TestDatabase, action: () => Promise<unknown>): Promise<void> {
  await runStatement(`alter database ${database.name} allow_connections false`);
  await terminateBackends(database);
  try {
    await action();
  } finally {
    await runStatement(`alter database ${database.name} allow_connections true`);
  }
}
