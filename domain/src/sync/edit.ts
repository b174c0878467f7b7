import type { RecordSet } from '../records/record-set';
import { getDefinition, getParents, type RecordType, type SyncRecord } from '../records/registry';
import { assemble, fieldsStamp, isSame, mapProse, plainFields, proseOf, serverOwned, takeApart } from './parts';
import { mergeProse, nameOf, rewrite, UNWRITTEN, type Version } from './prose';
import { newest } from './stamps';

export interface Edit {
  recordType: RecordType;
  id: string;
  /** The fields that the user changed. */
  changes: object;
  /** Values for a record that does not exist yet. They never overwrite one that does. */
  defaults?: object;
  /** The record as the user saw it, if there was one. */
  seen: SyncRecord | undefined;
}

/** The newest stamp among the records that this edit must rank above. */
export function stampToBeat(recordSet: RecordSet, { recordType, changes, defaults, seen }: Edit): string | undefined {
  const { rankedWithin } = getDefinition(recordType);
  const [owner] = getParents(recordType);
  if (!rankedWithin || !owner) return undefined;
  const values: Record<string, unknown> = { ...(seen ?? defaults), ...changes };
  const siblings: readonly SyncRecord[] = recordSet.list(recordType, values[owner.field] as string);
  return newest(
    siblings
      .filter((other) => rankedWithin.every((field) => other[field] === values[field]))
      .map(({ updatedAt }) => updatedAt),
  );
}

/** Applies an edit to the stored copy, stamping only the parts that it changes. Throws if the result breaks a rule. */
export function applyEdit(stored: SyncRecord | undefined, edit: Edit, stamp: string): SyncRecord {
  const { recordType, changes, defaults, seen } = edit;
  const schema = getDefinition(recordType).fields;
  const current = stored?.deleted ? undefined : stored;
  const base = current ?? seen;

  // Two valid edits can break a rule together (a later start, an earlier end). Then the user's whole view stands.
  const values =
    schema.safeParse({ ...(base ?? defaults), ...changes }).data ?? schema.parse({ ...(seen ?? defaults), ...changes });
  const unknown = Object.entries(base ?? {}).filter(([field]) => !(field in schema.shape));
  const fields = plainFields(recordType, { ...Object.fromEntries(unknown), ...values });
  const fieldsAt = current && isSame(fields, plainFields(recordType, current)) ? fieldsStamp(current) : stamp;

  const prose = mapProse(recordType, (field) => {
    const before = base ? proseOf(base, field) : UNWRITTEN;
    const text = values[field] as string | null | undefined;
    if ((base && !(field in changes)) || isSame(text, seen?.[field])) return before;
    return rewrite(before, { at: stamp, text }, seen ? proseOf(seen, field).versions.slice(0, 1) : []);
  });
  return assemble(edit, { fields, fieldsAt, prose }, serverOwned(current));
}

/** The texts that lost a clash in one prose field and wait to be taken or dismissed. */
export function otherVersions(record: SyncRecord, field: string): Version[] {
  return proseOf(record, field).versions.slice(1);
}

export function hasOtherVersions(record: Pick<SyncRecord, 'stamps'>): boolean {
  return Object.values(record.stamps?.prose ?? {}).some((stamp) => stamp.others?.length);
}

/** The text that shows keeps its stamp, so that dismissing clashes with nobody's edit of it. */
export function dismissVersion(record: SyncRecord, field: string, version: Version): SyncRecord {
  const parts = takeApart(record);
  const replaced = otherVersions(record, field)
    .map(nameOf)
    .filter((name) => name === nameOf(version));
  parts.prose[field] = mergeProse(proseOf(record, field), { versions: [], replaced });
  return assemble(record, parts, serverOwned(record));
}
