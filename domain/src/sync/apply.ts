import { groupBy } from '../lists';
import { getDefinition, getParents, RECORD_TYPES, type RecordType, type SyncRecord } from '../records/registry';
import { merge } from './merge';
import { assemble, fieldsStamp, isSame, mapProse, plainFields, proseOf, tombstone } from './parts';
import { newerFirst, rewrite, UNWRITTEN } from './prose';
import { newest } from './stamps';

/** One family's rows, inside one write. */
export interface RecordRepository {
  read(type: RecordType, ids: readonly string[]): Promise<SyncRecord[]>;
  /** Tombstones too. */
  readOwnedBy(type: RecordType, ownerIds: readonly string[]): Promise<SyncRecord[]>;
  put(records: readonly SyncRecord[]): Promise<void>;
}

/**
 * Settles what a pushed record's missing stamps mean. With none, or with an `updatedAt` past them all, the whole record
 * changed at `updatedAt`. A text with no stamp among others comes from an older app, which only carried it along.
 */
function withStamps(change: SyncRecord, held: SyncRecord | undefined): SyncRecord {
  const { recordType, stamps, updatedAt } = change;
  if (stamps ? !stamps.fields : !held) return change;
  const isWhole = updatedAt > newest([stamps?.fields, ...Object.values(stamps?.prose ?? {}).map(({ at }) => at)]);

  const prose = mapProse(recordType, (field) => {
    const before = held ? proseOf(held, field) : UNWRITTEN;
    if (!isWhole) return stamps?.prose?.[field] || before === UNWRITTEN ? proseOf(change, field) : before;
    const version = { at: updatedAt, text: change[field] as string | undefined };
    const shown = before.versions[0] ?? { at: held ? fieldsStamp(held) : '' };
    const wins = !isSame(version.text, shown.text) && newerFirst(version, shown) < 0;
    return wins ? rewrite(before, version, before.versions.slice(0, 1)) : before;
  });
  return assemble(
    change,
    { fields: plainFields(recordType, change), fieldsAt: isWhole ? updatedAt : fieldsStamp(change), prose },
    {},
  );
}

/** Those of these records that a final delete, their own or an owner's, has taken. */
async function erasedAmong(
  repository: RecordRepository,
  type: RecordType,
  records: readonly SyncRecord[],
): Promise<SyncRecord[]> {
  const [owner] = getParents(type);
  const ownerIds = new Set(owner ? records.flatMap((record) => (record[owner.field] as string | undefined) ?? []) : []);
  const owners =
    owner && ownerIds.size > 0
      ? await erasedAmong(repository, owner.type, await repository.read(owner.type, [...ownerIds]))
      : [];
  const erased = new Set<unknown>(owners.map(({ id }) => id));
  return records.filter(
    (record) =>
      (record.deleted && getDefinition(type).onDelete === 'final') || (owner && erased.has(record[owner.field])),
  );
}

async function eraseBeneath(
  repository: RecordRepository,
  type: RecordType,
  owners: readonly SyncRecord[],
  updatedBy: string,
): Promise<void> {
  if (owners.length === 0) return;
  for (const childType of RECORD_TYPES.filter((child) => getParents(child)[0]?.type === type)) {
    const children = await repository.readOwnedBy(
      childType,
      owners.map(({ id }) => id),
    );
    await repository.put(
      children.filter((child) => !child.deleted).map((child) => ({ ...tombstone(child, child.updatedAt), updatedBy })),
    );
    await eraseBeneath(repository, childType, children, updatedBy);
  }
}

/** Merges checked records into a family's rows, parents first. Applying the same ones again writes nothing. */
export async function applyChanges(
  repository: RecordRepository,
  changes: readonly SyncRecord[],
  updatedBy: string,
): Promise<void> {
  const byType = groupBy(changes, (change) => change.recordType);
  for (const type of RECORD_TYPES) {
    const batch = byType.get(type);
    if (!batch) continue;
    const held = new Map(
      (
        await repository.read(
          type,
          batch.map(({ id }) => id),
        )
      ).map((record) => [record.id, record]),
    );
    const merged = new Map(held);
    for (const change of batch) {
      const before = merged.get(change.id);
      merged.set(change.id, merge(before, change.deleted ? change : withStamps(change, before)));
    }

    const erased = await erasedAmong(repository, type, [...merged.values()]);
    for (const record of erased) {
      const before = held.get(record.id);
      merged.set(
        record.id,
        before?.deleted && before.updatedAt >= record.updatedAt ? before : tombstone(record, record.updatedAt),
      );
    }
    const changed = [...merged.values()].filter(
      (record) => !held.has(record.id) || !isSame(record, held.get(record.id)),
    );
    await repository.put(changed.map((record) => ({ ...record, updatedBy })));
    await eraseBeneath(repository, type, erased, updatedBy);
  }
}
