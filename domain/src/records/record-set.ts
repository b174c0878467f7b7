import type { Day } from '../days';
import { getOrCreate, groupBy } from '../lists';
import { isRestorable } from '../sync/deletion';
import type { Task } from '../tasks';
import {
  type DeferredGroup,
  type RecentQuery,
  selectGroupsByValue,
  selectRecentGroups,
  sortNewestFirst,
} from './deferred-group';
import { createIndex, type RecordDiff, type RecordIndex, updateIndex } from './record-index';
import {
  type ActiveRecord,
  getDefinition,
  getParents,
  type RecordRef,
  type RecordType,
  type SyncRecord,
} from './registry';

type Field<Type extends RecordType> = keyof ActiveRecord<Type> & string;
type Table = ReadonlyMap<string, SyncRecord>;

/** One record type's indexes, by field name. Those by parent are built together, and any other on first use. */
type IndexCache = Map<string, RecordIndex>;

const NONE: readonly SyncRecord[] = [];
/** Each step copies the tables and indexes that it adds to, so smaller steps cost more in total. */
const GROUPS_PER_STEP = 10;

function getOwnerField<Type extends RecordType>(type: Type): Field<Type> {
  return getParents(type)[0]?.field as Field<Type>;
}

/**
 * An immutable view of one family's records. A record is visible only while its parents are. A list keeps its
 * identity until one of its records changes, or a record of a parent's type is added or removed.
 *
 * A set can have deferred groups. Each query first loads those that it could match, so they never affect its result.
 */
export class RecordSet {
  static readonly empty = new RecordSet(new Map(), new Map());

  private tables: ReadonlyMap<string, Table>;
  /** By record type, newest first. A type that is fully loaded has no entry. */
  private readonly deferredGroups: Map<string, readonly DeferredGroup[]>;
  private indexCaches = new Map<string, IndexCache>();
  private restorableRecords: readonly SyncRecord[] | undefined;

  private constructor(tables: ReadonlyMap<string, Table>, deferredGroups: Map<string, readonly DeferredGroup[]>) {
    this.tables = tables;
    this.deferredGroups = deferredGroups;
  }

  /** Builds a set with the indexes that launch needs, in steps. Of two copies of a record, the later wins. */
  static *build(
    batches: Iterable<readonly SyncRecord[]>,
    deferredGroups: readonly DeferredGroup[] = [],
  ): Task<RecordSet> {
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
    const recordSet = new RecordSet(
      tables,
      groupBy(sortNewestFirst(deferredGroups), (group) => group.recordType),
    );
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
    if (!id) return undefined;
    this.loadByValue(type, 'id', id);
    return this.getVisible(type, id) as ActiveRecord<Type> | undefined;
  }

  /** The records of a type, or those of one owner, in no particular order. */
  list<Type extends RecordType>(type: Type, ownerId?: string): readonly ActiveRecord<Type>[] {
    if (ownerId === undefined) return this.listBy(type, 'recordType', type);
    return this.listBy(type, getOwnerField(type), ownerId);
  }

  /**
   * Like `list`, but it may omit old records. It has all whose `historyField` is `from` or later, and those of the last
   * day up to `from`.
   */
  listRecent<Type extends RecordType>(type: Type, ownerId: string, from: Day): readonly ActiveRecord<Type>[] {
    return this.listRecentBy(type, getOwnerField(type), ownerId, { ownerId, from });
  }

  /** Like `listBy`, but it may omit the old records of `ownerId` as `listRecent` does, and any of another owner. */
  listRecentBy<Type extends RecordType>(
    type: Type,
    field: Field<Type>,
    value: string,
    { ownerId, from }: { ownerId: string; from: Day },
  ): readonly ActiveRecord<Type>[] {
    if (this.deferredGroups.size > 0)
      this.loadRecent(type, { field, value, ownerField: getOwnerField(type), ownerId, from });
    return this.listLoadedBy(type, field, value);
  }

  /** The records of a type whose `field` equals `value`, in no particular order. */
  listBy<Type extends RecordType>(type: Type, field: Field<Type>, value: string): readonly ActiveRecord<Type>[] {
    this.loadByValue(type, field, value);
    return this.listLoadedBy(type, field, value);
  }

  /** What is kept under an id, even a tombstone or a hidden record. */
  stored(type: string, id: string): SyncRecord | undefined {
    this.loadByValue(type, 'id', id);
    return this.tables.get(type)?.get(id);
  }

  /** All that is kept of `type`, or of every type, with tombstones and hidden records. Each call makes a new array. */
  listStored(type?: string): SyncRecord[] {
    if (type === undefined) {
      const types = new Set([...this.tables.keys(), ...this.deferredGroups.keys()]);
      return NONE.concat(...Array.from(types, (name) => this.listStored(name)));
    }
    this.loadType(type);
    return this.listLoaded(type);
  }

  /** The deleted records that still have their content. The list keeps its identity until one of them changes. */
  listRestorable(): readonly SyncRecord[] {
    this.restorableRecords ??= [...this.tables.keys()]
      .filter((type) => this.listVisible(type).length !== this.tables.get(type)?.size)
      .flatMap((type) => this.listLoaded(type).filter((record) => record.deleted))
      .filter(isRestorable);
    return this.restorableRecords;
  }

  /** Returns a copy with `records` added or replaced, and with no trace of `removedRefs`. */
  with(records: Iterable<SyncRecord>, removedRefs: readonly RecordRef[] = []): RecordSet {
    const changedRecords = [...records].filter((record) => this.stored(record.recordType, record.id) !== record);
    if (changedRecords.length + removedRefs.length === 0) return this;
    for (const { recordType, id } of removedRefs) this.loadByValue(recordType, 'id', id);
    const next = this.createCopy(changedRecords, removedRefs);
    next.inheritRestorable(this, changedRecords);
    return next;
  }

  /** Loads some of the deferred groups, in a few milliseconds. Returns false if none was left. */
  loadNextGroups(): boolean {
    const [entry] = this.deferredGroups;
    if (!entry) return false;
    const [type, groups] = entry;
    this.loadGroups(type, groups.slice(0, GROUPS_PER_STEP));
    return true;
  }

  private loadByValue(type: string, field: string, value: string): void {
    if (this.deferredGroups.size === 0) return;
    const groups = this.deferredGroups.get(type);
    this.loadGroups(type, groups ? selectGroupsByValue(groups, field, value) : []);
  }

  private loadRecent(type: string, query: RecentQuery): void {
    const loadedRecords = this.getIndex(type, query.field).get(query.value) ?? NONE;
    const missingGroups = selectRecentGroups(this.deferredGroups.get(type) ?? [], loadedRecords, query);
    this.loadGroups(type, missingGroups);
    if (missingGroups.length > 0) this.loadRecent(type, query);
  }

  private loadType(type: string): void {
    this.loadGroups(type, this.deferredGroups.get(type) ?? []);
  }

  /** Also loads each parent type, which decides what is visible. */
  private loadGroups(type: string, groups: readonly DeferredGroup[]): void {
    for (const parent of getParents(type)) this.loadType(parent.type);
    if (groups.length === 0) return;

    const remainingGroups = this.deferredGroups.get(type)?.filter((group) => !groups.includes(group)) ?? [];
    if (remainingGroups.length > 0) this.deferredGroups.set(type, remainingGroups);
    else this.deferredGroups.delete(type);
    const table = this.tables.get(type);
    const records = NONE.concat(...groups.map((group) => group.read())).filter(({ id }) => !table?.has(id));
    const { tables, indexCaches } = this.createCopy(records, []);
    this.tables = tables;
    this.indexCaches = indexCaches;
  }

  private listLoaded(type: string): SyncRecord[] {
    return [...(this.tables.get(type)?.values() ?? [])];
  }

  private listLoadedBy<Type extends RecordType>(
    type: Type,
    field: string,
    value: string,
  ): readonly ActiveRecord<Type>[] {
    return (this.getIndex(type, field).get(value) ?? NONE) as unknown as readonly ActiveRecord<Type>[];
  }

  private createCopy(changedRecords: readonly SyncRecord[], removedRefs: readonly RecordRef[]): RecordSet {
    const copiedTables = new Map<string, Map<string, SyncRecord>>();
    const getTableCopy = (type: string): Map<string, SyncRecord> =>
      getOrCreate(copiedTables, type, () => new Map(this.tables.get(type)));
    for (const record of changedRecords) getTableCopy(record.recordType).set(record.id, record);
    for (const { recordType, id } of removedRefs) getTableCopy(recordType).delete(id);

    const next = new RecordSet(new Map([...this.tables, ...copiedTables]), new Map(this.deferredGroups));
    next.inheritIndexes(this, [...changedRecords, ...removedRefs]);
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
    const record = this.tables.get(type)?.get(id);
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
    const activeRecords = this.listLoaded(type).filter((record) => !record.deleted);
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
