import { getOrCreate, groupBy } from '../lists';
import { createIndex, type RecordDiff, type RecordIndex, updateIndex } from './record-index';
import { type ActiveRecord, getParents, type RecordRef, type RecordType, type SyncRecord } from './registry';

type Table = ReadonlyMap<string, SyncRecord>;

/** One record type's indexes, by field name. Each is built on first use. */
type IndexCache = Map<string, RecordIndex>;

const NONE: readonly SyncRecord[] = [];

/**
 * An immutable view of one family's records. It shows a record only while its parents are there. A list keeps its
 * identity until one of its records changes, or a record of a parent's type is added or removed.
 */
export class RecordSet {
  static readonly empty = new RecordSet(new Map());

  private readonly tables: ReadonlyMap<string, Table>;
  private readonly indexCaches = new Map<string, IndexCache>();

  private constructor(tables: ReadonlyMap<string, Table>) {
    this.tables = tables;
  }

  /** A deleted record, a hidden one and a dangling link all read as none. */
  get<Type extends RecordType>(type: Type, id: string | null | undefined): ActiveRecord<Type> | undefined {
    return (id ? this.getShown(type, id) : undefined) as ActiveRecord<Type> | undefined;
  }

  /** The records of a type, or those of one owner, in no particular order. */
  list<Type extends RecordType>(type: Type, ownerId?: string): readonly ActiveRecord<Type>[] {
    if (ownerId === undefined) return this.listBy(type, 'recordType', type);
    return this.listBy(type, getParents(type)[0]?.field as keyof ActiveRecord<Type> & string, ownerId);
  }

  /** The records of a type whose `field` equals `value`, in no particular order. */
  listBy<Type extends RecordType>(
    type: Type,
    field: keyof ActiveRecord<Type> & string,
    value: string,
  ): readonly ActiveRecord<Type>[] {
    return (this.getIndex(type, field).get(value) ?? NONE) as unknown as readonly ActiveRecord<Type>[];
  }

  /** What is kept under an id, even a tombstone or a hidden record. */
  stored(type: string, id: string): SyncRecord | undefined {
    return this.tables.get(type)?.get(id);
  }

  with(records: Iterable<SyncRecord>, forgotten: readonly RecordRef[] = []): RecordSet {
    const changedRecords = [...records].filter((record) => this.stored(record.recordType, record.id) !== record);
    if (changedRecords.length + forgotten.length === 0) return this;

    const copiedTables = new Map<string, Map<string, SyncRecord>>();
    const getTableCopy = (type: string): Map<string, SyncRecord> =>
      getOrCreate(copiedTables, type, () => new Map(this.tables.get(type)));
    for (const record of changedRecords) getTableCopy(record.recordType).set(record.id, record);
    for (const { recordType, id } of forgotten) getTableCopy(recordType).delete(id);

    const next = new RecordSet(new Map([...this.tables, ...copiedTables]));
    next.inheritIndexes(this, [...changedRecords, ...forgotten]);
    return next;
  }

  /** Updates the indexes of `previous` incrementally, so that a save does not rebuild them from the whole table. */
  private inheritIndexes(previous: RecordSet, changedRefs: readonly RecordRef[]): void {
    if (previous.indexCaches.size === 0) return;
    const refsByType = groupBy(changedRefs, (ref) => ref.recordType);
    const getChangedIds = (type: string): string[] => [...new Set(refsByType.get(type)?.map((ref) => ref.id))];
    const hasAddedOrRemoved = (type: string): boolean =>
      getChangedIds(type).some((id) => !previous.getShown(type, id) !== !this.getShown(type, id));
    const needsRebuild = (type: string): boolean =>
      getParents(type).some((parent) => hasAddedOrRemoved(parent.type) || needsRebuild(parent.type));

    for (const [type, indexCache] of previous.indexCaches) {
      if (needsRebuild(type)) continue;
      const ids = getChangedIds(type);
      const diff: RecordDiff = {
        removed: ids.flatMap((id) => previous.getShown(type, id) ?? []),
        added: ids.flatMap((id) => this.getShown(type, id) ?? []),
      };
      const updatedCache: IndexCache = new Map(indexCache);
      if (ids.length > 0)
        indexCache.forEach((index, field) => updatedCache.set(field, updateIndex(index, field, diff)));
      this.indexCaches.set(type, updatedCache);
    }
  }

  private getShown(type: string, id: string): SyncRecord | undefined {
    const record = this.stored(type, id);
    return record && this.isShown(record) ? record : undefined;
  }

  private isShown(record: SyncRecord): boolean {
    return (
      !record.deleted &&
      getParents(record.recordType).every(({ type, field }) => this.getShown(type, record[field] as string))
    );
  }

  /** The index on `recordType` has a single group, with every shown record. The other indexes are built from it. */
  private getIndex(type: string, field: string): RecordIndex {
    const indexCache = getOrCreate(this.indexCaches, type, (): IndexCache => new Map());
    return getOrCreate(indexCache, field, () => {
      if (field !== 'recordType') return createIndex(this.getIndex(type, 'recordType').get(type) ?? NONE, field);
      const storedRecords = [...(this.tables.get(type)?.values() ?? [])];
      return new Map([[type, storedRecords.filter((record) => this.isShown(record))]]);
    });
  }
}
