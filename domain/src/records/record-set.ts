import { getOrCreate, groupBy } from '../lists';
import { isRestorable } from '../sync/deletion';
import type { Task } from '../tasks';
import { createIndex, type RecordDiff, type RecordIndex, updateIndex } from './record-index';
import {
  type ActiveRecord,
  getDefinition,
  getParents,
  type RecordRef,
  type RecordType,
  type SyncRecord,
} from './registry';

type Table = ReadonlyMap<string, SyncRecord>;

/** One record type's indexes, by field name. Those by parent are built together, and any other on first use. */
type IndexCache = Map<string, RecordIndex>;

const NONE: readonly SyncRecord[] = [];

/**
 * An immutable view of one family's records. A record is visible only while its parents are. A list keeps its
 * identity until one of its records changes, or a record of a parent's type is added or removed.
 */
export class RecordSet {
  static readonly empty = new RecordSet(new Map());

  private readonly tables: ReadonlyMap<string, Table>;
  private readonly indexCaches = new Map<string, IndexCache>();
  private restorableRecords: readonly SyncRecord[] | undefined;

  private constructor(tables: ReadonlyMap<string, Table>) {
    this.tables = tables;
  }

  /** Builds a set with the indexes that launch needs, in steps. Of two copies of a record, the later wins. */
  static *build(batches: Iterable<readonly SyncRecord[]>): Task<RecordSet> {
    const tables = new Map<string, Map<string, SyncRecord>>();
    const addRecord = (record: SyncRecord): void => {
      const table = tables.get(record.recordType);
      if (table) table.set(record.id, record);
      else tables.set(record.recordType, new Map([[record.id, record]]));
    };
    for (const batch of batches) {
      batch.forEach(addRecord);
      yield;
    }
    const recordSet = new RecordSet(tables);
    for (const type of tables.keys()) {
      for (const field of ['recordType', ...(getDefinition(type)?.indexedFields ?? [])]) {
        recordSet.getIndex(type, field);
        yield;
      }
    }
    return recordSet;
  }

  /** A deleted record, a hidden one and a dangling link all read as none. */
  get<Type extends RecordType>(type: Type, id: string | null | undefined): ActiveRecord<Type> | undefined {
    return (id ? this.getVisible(type, id) : undefined) as ActiveRecord<Type> | undefined;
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

  /** All that is kept of `type`, or of every type, with tombstones and hidden records. Each call makes a new array. */
  listStored(type?: string): SyncRecord[] {
    if (type === undefined) return NONE.concat(...Array.from(this.tables.keys(), (name) => this.listStored(name)));
    return [...(this.tables.get(type)?.values() ?? [])];
  }

  /** The deleted records that still have their content. The list keeps its identity until one of them changes. */
  listRestorable(): readonly SyncRecord[] {
    this.restorableRecords ??= [...this.tables.keys()]
      .filter((type) => this.listVisible(type).length !== this.tables.get(type)?.size)
      .flatMap((type) => this.listStored(type).filter((record) => record.deleted))
      .filter(isRestorable);
    return this.restorableRecords;
  }

  /** Returns a copy with `records` added or replaced, and with no trace of `removedRefs`. */
  with(records: Iterable<SyncRecord>, removedRefs: readonly RecordRef[] = []): RecordSet {
    const changedRecords = [...records].filter((record) => this.stored(record.recordType, record.id) !== record);
    if (changedRecords.length + removedRefs.length === 0) return this;

    const copiedTables = new Map<string, Map<string, SyncRecord>>();
    const getTableCopy = (type: string): Map<string, SyncRecord> =>
      getOrCreate(copiedTables, type, () => new Map(this.tables.get(type)));
    for (const record of changedRecords) getTableCopy(record.recordType).set(record.id, record);
    for (const { recordType, id } of removedRefs) getTableCopy(recordType).delete(id);

    const next = new RecordSet(new Map([...this.tables, ...copiedTables]));
    next.inheritIndexes(this, [...changedRecords, ...removedRefs]);
    next.inheritRestorable(this, changedRecords);
    return next;
  }

  private inheritRestorable({ restorableRecords: previous }: RecordSet, changedRecords: readonly SyncRecord[]): void {
    if (!previous) return;
    const isCurrent = (record: SyncRecord): boolean => this.stored(record.recordType, record.id) === record;
    const remaining = previous.filter(isCurrent);
    const added = changedRecords.filter(isRestorable).filter(isCurrent);
    this.restorableRecords =
      added.length === 0 && remaining.length === previous.length ? previous : [...remaining, ...added];
  }

  /** Updates the indexes of `previous` incrementally, so that a save does not rebuild them from the whole table. */
  private inheritIndexes(previous: RecordSet, changedRefs: readonly RecordRef[]): void {
    if (previous.indexCaches.size === 0) return;
    const refsByType = groupBy(changedRefs, (ref) => ref.recordType);
    const getChangedIds = (type: string): string[] => [...new Set(refsByType.get(type)?.map((ref) => ref.id))];
    const hasAddedOrRemoved = (type: string): boolean =>
      getChangedIds(type).some((id) => !previous.getVisible(type, id) !== !this.getVisible(type, id));
    const needsRebuild = (type: string): boolean =>
      getParents(type).some((parent) => hasAddedOrRemoved(parent.type) || needsRebuild(parent.type));

    for (const [type, indexCache] of previous.indexCaches) {
      if (needsRebuild(type)) continue;
      const ids = getChangedIds(type);
      const diff: RecordDiff = {
        removed: ids.flatMap((id) => previous.getVisible(type, id) ?? []),
        added: ids.flatMap((id) => this.getVisible(type, id) ?? []),
      };
      const updatedCache: IndexCache = new Map(indexCache);
      if (ids.length > 0)
        indexCache.forEach((index, field) => updatedCache.set(field, updateIndex(index, field, diff)));
      this.indexCaches.set(type, updatedCache);
    }
  }

  private getVisible(type: string, id: string): SyncRecord | undefined {
    const record = this.stored(type, id);
    if (!record || record.deleted) return undefined;
    const hasParents = getParents(type).every((parent) => this.getVisible(parent.type, record[parent.field] as string));
    return hasParents ? record : undefined;
  }

  private listVisible(type: string): readonly SyncRecord[] {
    return this.getIndex(type, 'recordType').get(type) ?? NONE;
  }

  /** Most tables hide no record. Their indexes by parent show that, which saves a pass over the records for each parent. */
  private createIndexCache(type: string): IndexCache {
    const createIndexes = (records: readonly SyncRecord[]): IndexCache =>
      new Map<string, RecordIndex>([
        ['recordType', new Map([[type, records]])],
        ...getParents(type).map(({ field }) => [field, createIndex(records, field)] as const),
      ]);
    const activeRecords = this.listStored(type).filter((record) => !record.deleted);
    const indexCache = createIndexes(activeRecords);
    const hiddenRecords = new Set(
      getParents(type).flatMap((parent) =>
        [...(indexCache.get(parent.field) ?? [])].flatMap(([parentId, children]) =>
          this.getVisible(parent.type, parentId as string) ? [] : children,
        ),
      ),
    );
    return hiddenRecords.size === 0
      ? indexCache
      : createIndexes(activeRecords.filter((record) => !hiddenRecords.has(record)));
  }

  /** The index on `recordType` has a single group, with every visible record. The other indexes are built from it. */
  private getIndex(type: string, field: string): RecordIndex {
    const indexCache = getOrCreate(this.indexCaches, type, () => this.createIndexCache(type));
    return getOrCreate(indexCache, field, () => createIndex(this.listVisible(type), field));
  }
}
