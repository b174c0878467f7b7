import { groupBy } from '@cleatbook/domain/lists';
import {
  type ActiveRecord,
  type Fields,
  getRecordKey,
  type RecordRef,
  type RecordType,
  type ServerFields,
  type SyncRecord,
} from '@cleatbook/domain/records/registry';
import type { RecordRepository } from '@cleatbook/domain/sync/apply';
import { isSame } from '@cleatbook/domain/sync/equality';
import { nextCursor } from '@cleatbook/domain/sync/protocol';
import type pg from 'pg';
import { createDrizzle, type Database } from './database';
import { FamilyNotFoundError } from './errors';
import { queryRecords, readRecords } from './read-records';
import { getColumnName, recordStatements } from './record-statements';

/** The `updatedBy` of records that no member wrote. */
export const SERVER_AUTHOR = 'server';
/** Each commit that stores a record notifies this channel, with the family's id as the payload. */
export const CHANGES_CHANNEL = 'family_changed';

const UPSERT_BATCH_SIZE = 5000;

const LOCK_FAMILY = {
  name: 'space.lock',
  text: `select cursor::float8, record_count as "recordCount", record_bytes::float8 as "recordBytes"
         from spaces where id = $1 for no key update`,
};
const ADVANCE_CURSOR = {
  name: 'space.advance',
  text: `with moved as (update spaces set cursor = $2 where id = $1),
              issued as (insert into issued_cursors (family_id, cursor) values ($1, $2))
         select pg_notify('${CHANGES_CHANNEL}', $1)`,
};

export interface FamilyUsage {
  recordCount: number;
  recordBytes: number;
}

export interface TransactionOptions {
  /** Records that the transaction will read. They are fetched in the same round trip as the lock. */
  prefetch?: readonly RecordRef[];
  /** Creates the family's row first. */
  isNewFamily?: boolean;
}

interface InitialState extends FamilyUsage {
  cursor: number;
  now: number;
  /** By record key. The value is undefined for a record that does not exist. */
  prefetched: Map<string, SyncRecord | undefined>;
}

async function prefetchRecords(
  client: pg.PoolClient,
  familyId: string,
  refs: readonly RecordRef[],
): Promise<InitialState['prefetched']> {
  const reads = [...groupBy(refs, ({ recordType }) => recordType as RecordType)].map(([type, group]) => {
    const ids = group.map(({ id }) => id);
    return readRecords(client, familyId, type, ids);
  });
  const prefetched: InitialState['prefetched'] = new Map(refs.map((ref) => [getRecordKey(ref), undefined]));
  for (const record of (await Promise.all(reads)).flat()) prefetched.set(getRecordKey(record), record);
  return prefetched;
}

/** One transaction on one family's records, under the family's lock. Whatever it stores gets one new cursor. */
export class FamilyTransaction implements RecordRepository {
  readonly familyId: string;
  readonly client: pg.PoolClient;
  readonly stored: SyncRecord[] = [];
  private readonly initial: InitialState;
  private readonly pendingQueries: Promise<unknown>[] = [];

  private constructor(client: pg.PoolClient, familyId: string, initial: InitialState) {
    this.client = client;
    this.familyId = familyId;
    this.initial = initial;
  }

  /** Takes one round trip. PostgreSQL runs the statements in order, so the prefetch reads under the lock. */
  static async begin(
    client: pg.PoolClient,
    familyId: string,
    now: () => number,
    { prefetch = [], isNewFamily }: TransactionOptions,
  ): Promise<FamilyTransaction> {
    const [, , locked, prefetched] = await Promise.all([
      client.query('begin'),
      isNewFamily && client.query('insert into spaces (id) values ($1)', [familyId]),
      client.query<FamilyUsage & { cursor: number }>({ ...LOCK_FAMILY, values: [familyId] }),
      prefetchRecords(client, familyId, prefetch),
    ]);
    const [space] = locked.rows;
    if (!space) throw new FamilyNotFoundError();
    return new FamilyTransaction(client, familyId, { ...space, now: now(), prefetched });
  }

  /** Drizzle, inside this transaction. */
  get db(): Database {
    return createDrizzle(this.client);
  }

  /** When the lock was acquired. */
  get now(): number {
    return this.initial.now;
  }

  /** What the family had stored before this transaction. */
  get usage(): FamilyUsage {
    return this.initial;
  }

  /** The family's cursor once this transaction has been committed. */
  get cursor(): number {
    return this.stored.length > 0 ? nextCursor(this.now, this.initial.cursor) : this.initial.cursor;
  }

  async read(type: RecordType, ids: readonly string[]): Promise<SyncRecord[]> {
    const { prefetched } = this.initial;
    const keys = [...new Set(ids)].map((id) => getRecordKey({ recordType: type, id }));
    if (keys.every((key) => prefetched.has(key))) return keys.flatMap((key) => prefetched.get(key) ?? []);
    return readRecords(this.client, this.familyId, type, ids);
  }

  /** Returns envelopes without content, which suffice to erase a parent's records however large they are. */
  readOwnedBy(type: RecordType, parentIds: readonly string[], parentField: string): Promise<SyncRecord[]> {
    // `is true` makes this one hashed lookup per row. As a join, it could be planned as a nested loop.
    const condition = `(${getColumnName(parentField)} in (select unnest($2::text[]))) is true`;
    const text = recordStatements[type].selectEnvelopesWhere(condition);
    return queryRecords(this.client, { text, values: [this.familyId, parentIds] });
  }

  async get<Type extends RecordType>(type: Type, id: string): Promise<ActiveRecord<Type> | undefined> {
    const [record] = await this.read(type, [id]);
    return record?.deleted ? undefined : (record as ActiveRecord<Type> | undefined);
  }

  /** The active records whose `field` equals `value`. */
  async listBy<Type extends RecordType>(
    type: Type,
    field: keyof ActiveRecord<Type> & string,
    value: string,
  ): Promise<ActiveRecord<Type>[]> {
    const text = recordStatements[type].selectWhere(`${getColumnName(field)} = $2 and not deleted`);
    const records = await queryRecords(this.client, { text, values: [this.familyId, value] });
    return records as unknown as ActiveRecord<Type>[];
  }

  /** Stores records as they are, with no merging. Later queries see them; a failure is thrown by `flush` or `commit`. */
  async put(records: readonly SyncRecord[]): Promise<void> {
    for (const record of records) {
      this.stored.push(record);
      this.initial.prefetched.delete(getRecordKey(record));
    }
    for (const [type, group] of groupBy(records, (record) => record.recordType as RecordType)) {
      for (let offset = 0; offset < group.length; offset += UPSERT_BATCH_SIZE) {
        if (offset > 0) await this.flush();
        const values = [this.familyId, this.cursor, JSON.stringify(group.slice(offset, offset + UPSERT_BATCH_SIZE))];
        this.sendQuery({ name: `${type}.upsert`, text: recordStatements[type].upsert, values });
      }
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
      updatedBy: SERVER_AUTHOR,
      deleted: false,
    };
    return this.put(records.map((record: { id: string }) => ({ ...record, ...envelope })));
  }

  /** Changes no timestamp, and stores nothing if the values are unchanged. Returns whether the record is active. */
  async setServerFields<Type extends RecordType>(
    type: Type,
    id: string,
    fields: ServerFields<Type> & object,
  ): Promise<boolean> {
    const [record] = await this.read(type, [id]);
    if (!record || record.deleted) return false;
    const updated = { ...record, ...fields };
    if (!isSame(record, updated)) await this.put([updated]);
    return true;
  }

  /** Waits for the statements that were sent without waiting, and throws the first failure among them. */
  async flush(): Promise<void> {
    await Promise.all(this.pendingQueries);
  }

  /** Takes one round trip, together with any pending `put`. */
  async commit(): Promise<void> {
    if (this.stored.length > 0) this.sendQuery({ ...ADVANCE_CURSOR, values: [this.familyId, this.cursor] });
    this.sendQuery({ text: 'commit' });
    await this.flush();
  }

  private sendQuery(query: pg.QueryConfig): void {
    const result = this.client.query(query);
    // Marks the rejection as handled until `flush` awaits it.
    result.catch(() => undefined);
    this.pendingQueries.push(result);
  }
}
