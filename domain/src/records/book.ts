import { groupBy } from '../lists';
import { type Live, parentsOf, type RecordRef, type RecordType, type SyncRecord } from './registry';

type Table = ReadonlyMap<string, SyncRecord>;

interface Shown {
  all: readonly SyncRecord[];
  byOwner: ReadonlyMap<unknown, readonly SyncRecord[]>;
}

const NONE: readonly SyncRecord[] = [];

/**
 * An immutable view of one family's records. It shows a record only while its parents are there, and a list keeps its
 * identity until a record of that type, or of a parent's type, changes.
 */
export class Book {
  static readonly empty = new Book(new Map(), new Map());

  private readonly tables: ReadonlyMap<string, Table>;
  private readonly shown: Map<string, Shown>;

  private constructor(tables: ReadonlyMap<string, Table>, shown: Map<string, Shown>) {
    this.tables = tables;
    this.shown = shown;
  }

  /** A deleted record, a hidden one and a dangling link all read as none. */
  get<Type extends RecordType>(type: Type, id: string | null | undefined): Live<Type> | undefined {
    const record = id ? this.stored(type, id) : undefined;
    return record && this.isShown(record) ? (record as unknown as Live<Type>) : undefined;
  }

  /** The records of a type, or those of one owner, in no particular order. */
  list<Type extends RecordType>(type: Type, ownerId?: string): readonly Live<Type>[] {
    const { all, byOwner } = this.shown.get(type) ?? this.collect(type);
    return (ownerId === undefined ? all : (byOwner.get(ownerId) ?? NONE)) as unknown as readonly Live<Type>[];
  }

  /** What is kept under an id, even a tombstone or a hidden record. */
  stored(type: string, id: string): SyncRecord | undefined {
    return this.tables.get(type)?.get(id);
  }

  with(records: Iterable<SyncRecord>, forgotten: readonly RecordRef[] = []): Book {
    const changed = new Map<string, Map<string, SyncRecord>>();
    const copyOf = (type: string): Map<string, SyncRecord> => {
      let table = changed.get(type);
      if (!table) changed.set(type, (table = new Map(this.tables.get(type))));
      return table;
    };
    for (const record of records) {
      if (this.stored(record.recordType, record.id) !== record) copyOf(record.recordType).set(record.id, record);
    }
    for (const { recordType, id } of forgotten) copyOf(recordType).delete(id);
    if (changed.size === 0) return this;

    const isStale = (type: string): boolean =>
      changed.has(type) || parentsOf(type).some((parent) => isStale(parent.type));
    return new Book(new Map([...this.tables, ...changed]), new Map([...this.shown].filter(([type]) => !isStale(type))));
  }

  private isShown(record: SyncRecord): boolean {
    return (
      !record.deleted &&
      parentsOf(record.recordType).every(({ type, field }) => this.get(type, record[field] as string))
    );
  }

  private collect(type: RecordType): Shown {
    const all = [...(this.tables.get(type)?.values() ?? [])].filter((record) => this.isShown(record));
    const [owner] = parentsOf(type);
    const shown = { all, byOwner: groupBy(all, (record) => owner && record[owner.field]) };
    this.shown.set(type, shown);
    return shown;
  }
}
