import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { describeConnectionError } from '@cleatbook/server/db/database';
import { SetupError } from '@cleatbook/server/settings';
import pg from 'pg';

const SOCKET_FOLDER = '/var/run/postgresql';

/** DATABASE_URL, or else the local server as `psql` would reach it. */
export function devDatabaseUrl(): string {
  const {
    DATABASE_URL,
    PGUSER = userInfo().username,
    PGHOST = existsSync(SOCKET_FOLDER) ? SOCKET_FOLDER : 'localhost',
  } = process.env;
  return DATABASE_URL || `postgres://${encodeURIComponent(PGUSER)}@${encodeURIComponent(PGHOST)}/cleatbook_dev`;
}

/** Another database on the same server. */
export function siblingUrl(databaseUrl: string, name: string): string {
  return databaseUrl.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`);
}

async function query(connectionString: string, statement: string): Promise<pg.QueryResultRow[]> {
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    return (await client.query(statement)).rows;
  } catch (cause) {
    throw new SetupError(describeConnectionError(connectionString, cause), { cause });
  } finally {
    await client.end();
  }
}

/** Runs a statement, such as `create database`, from outside the database that it is about. */
export function administer(databaseUrl: string, statement: string): Promise<pg.QueryResultRow[]> {
  return query(siblingUrl(databaseUrl, 'postgres'), statement);
}

export async function createIfMissing(databaseUrl: string): Promise<void> {
  await query(databaseUrl, 'select 1').catch((error: SetupError) => {
    const isMissing = (error.cause as pg.DatabaseError).code === '3D000';
    if (!isMissing) throw error;
    const { database = '' } = new pg.Client({ connectionString: databaseUrl });
    return administer(
      databaseUrl,
      `create database ${pg.escapeIdentifier(database)} template template0 encoding 'UTF8'`,
    );
  });
}
