import { groupBy } from '@cleatbook/domain/lists';
import type { Fields, ActiveRecord, RecordType, ServerFields, SyncRecord } from '@cleatbook/domain/records/registry';
import type { RecordRepository } from '@cleatbook/domain/sync/apply';
import { nextCursor } from '@cleatbook/domain/sync/protocol';
import type pg from 'pg';
import { type Database, databaseOn } from '../db/database';
import { farewell } from '../http/caller';
import { CHANGES_CHANNEL } from './change-feed';
import { statements } from './statements';

/** The `updatedBy` of records that no member wrote. */
export const BY_SERVER = 'server';

/** One transaction on one family's records. Whatever it stores is marked with one new cursor. */
export class FamilyWrite implements RecordRepository {
  readonly familyId: string;
  readonly client: pg.PoolClient;
  readonly stored: SyncRecord[] = [];
  private readonly now: number;
  private readonly lastCursor: number;

  constructor(client: pg.PoolClient, familyId: string, lastCursor: number, now: number) {
    this.client = client;
    this.familyId = familyId;
    this.lastCursor = lastCursor;
    this.now = now;
  }

  /** Drizzle, inside this transaction. */
  get db(): Database {
    return databaseOn(this.client);
  }

  /** The family's cursor once this write has been committed. */
  get cursor(): number {
    return this.stored.length > 0 ? nextCursor(this.now, this.lastCursor) : this.lastCursor;
  }

  read(type: RecordType, ids: readonly string[]): Promise<SyncRecord[]> {
    return this.select(type, 'byId', ids);
  }

  readOwnedBy(type: RecordType, ownerIds: readonly string[]): Promise<SyncRecord[]> {
    return this.select(type, 'byOwner', ownerIds);
  }

  async get<Type extends RecordType>(type: Type, id: string): Promise<ActiveRecord<Type> | undefined> {
    const [record] = await this.read(type, [id]);
    return record?.deleted ? undefined : (record as ActiveRecord<Type> | undefined);
  }

  /** Stores records as they are, with no merging. */
  async put(records: readonly SyncRecord[]): Promise<void> {
    for (const [type, batch] of groupBy(records, (record) => record.recordType as RecordType)) {
      for (const record of batch) this.stored.push(record);
      const values = [this.familyId, this.cursor, JSON.stringify(batch)];
      await this.client.query({ name: `${type}.upsert`, text: statements[type].upsert, values });
    }
  }

  /** Stores records that the server makes itself, by id. */
  create<Type extends RecordType>(
    type: Type,
    records: readonly ({ id: string } & Fields<Type> & ServerFields<Type>)[],
  ): Promise<void> {
    const envelope = {
      recordType: type,
      updatedAt: new Date(this.now).toISOString(),
      updatedBy: BY_SERVER,
      deleted: false,
    };
    return this.put(records.map((record: { id: string }) => ({ ...record, ...envelope })));
  }

  /** Moves the cursor and no stamp. Answers whether the record is there. */
  async setServerFields<Type extends RecordType>(
    type: Type,
    id: string,
    fields: ServerFields<Type> & object,
  ): Promise<boolean> {
    const [record] = await this.read(type, [id]);
    if (!record || record.deleted) return false;
    await this.put([{ ...record, ...fields }]);
    return true;
  }

  private async select(type: RecordType, by: 'byId' | 'byOwner', ids: readonly string[]): Promise<SyncRecord[]> {
    const query = { name: `${type}.${by}`, text: statements[type][by], values: [this.familyId, ids] };
    return (await this.client.query<{ record: SyncRecord }>(query)).rows.map(({ record }) => record);
  }
}

const LOCK = { name: 'space.lock', text: 'select cursor from spaces where id = $1 for no key update' };
const ADVANCE = {
  name: 'space.advance',
  text: `with moved as (update spaces set cursor = $2 where id = $1),
              issued as (insert into issued_cursors (family_id, cursor, size) values ($1, $2, $3))
         select pg_notify('${CHANGES_CHANNEL}', $1)`,
};

/** Takes the family's lock inside a transaction that is already open. */
export async function writeLocked<Result>(
  client: pg.PoolClient,
  familyId: string,
  now: () => number,
  work: (write: FamilyWrite) => Promise<Result>,
): Promise<Result> {
  const [space] = (await client.query<{ cursor: string }>({ ...LOCK, values: [familyId] })).rows;
  if (!space) throw farewell('familyDeleted');
  const write = new FamilyWrite(client, familyId, Number(space.cursor), now());
  const result = await work(write);
  if (write.stored.length > 0)
    await client.query({ ...ADVANCE, values: [familyId, write.cursor, write.stored.length] });
  return result;
}
