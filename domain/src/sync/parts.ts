import { getDefinition, getParents, type RecordRef, type SyncRecord } from '../records/registry';
import { type Prose, UNWRITTEN } from './prose';
import { newest, type Stamps } from './stamps';

type Values = Record<string, unknown>;

/** A record taken apart into what moves separately: each prose field, and all the other fields as one. */
export interface Parts {
  fields: Values;
  fieldsAt: string;
  prose: Record<string, Prose>;
}

const ENVELOPE = ['recordType', 'id', 'updatedAt', 'deleted', 'stamps'];

function proseFields(type: string): readonly string[] {
  return getDefinition(type)?.longText ?? [];
}

function isServerOwned(type: string, field: string): boolean {
  return field === 'updatedBy' || field in (getDefinition(type)?.serverFields?.shape ?? {});
}

function pick(values: Values, wanted: (field: string) => boolean): Values {
  const picked: Values = {};
  for (const field in values) if (values[field] != null && wanted(field)) picked[field] = values[field];
  return picked;
}

export function fieldsStamp(record: { updatedAt: string; stamps?: Stamps }): string {
  return record.stamps?.fields ?? record.updatedAt;
}

export function proseOf(record: SyncRecord, field: string): Prose {
  const text = (record[field] as string | undefined) ?? null;
  const stamp = record.stamps?.prose?.[field];
  if (stamp) return { versions: [{ at: stamp.at, text }, ...(stamp.others ?? [])], replaced: stamp.from ?? [] };
  return text ? { versions: [{ at: fieldsStamp(record), text }], replaced: [] } : UNWRITTEN;
}

export function mapProse(type: string, compute: (field: string) => Prose): Record<string, Prose> {
  return Object.fromEntries(proseFields(type).map((field) => [field, compute(field)]));
}

/** Fields that this release does not know travel with the rest. */
export function plainFields(type: string, values: Values): Values {
  return pick(
    values,
    (field) => !ENVELOPE.includes(field) && !proseFields(type).includes(field) && !isServerOwned(type, field),
  );
}

export function serverOwned(record: SyncRecord | undefined): Values {
  return record ? pick(record, (field) => isServerOwned(record.recordType, field)) : {};
}

export function takeApart(record: SyncRecord): Parts {
  return {
    fields: plainFields(record.recordType, record),
    fieldsAt: fieldsStamp(record),
    prose: mapProse(record.recordType, (field) => proseOf(record, field)),
  };
}

/** A record that was written all at once needs no stamps, and most are. */
export function assemble({ recordType, id }: RecordRef, { fields, fieldsAt, prose }: Parts, owned: Values): SyncRecord {
  const record: SyncRecord = { recordType, id, updatedAt: fieldsAt, deleted: false, ...fields, ...owned };
  const proseStamps: Stamps['prose'] = {};
  let needsStamps = false;
  for (const [field, { versions, replaced }] of Object.entries(prose)) {
    const [shown, ...others] = versions;
    if (!shown) continue;
    if (shown.text) record[field] = shown.text;
    record.updatedAt = newest([record.updatedAt, shown.at]);
    proseStamps[field] = {
      at: shown.at,
      ...(replaced.length > 0 && { from: replaced }),
      ...(others.length > 0 && { others }),
    };
    needsStamps ||= shown.at !== fieldsAt || replaced.length > 0 || others.length > 0;
  }
  if (needsStamps) record.stamps = { fields: fieldsAt, prose: proseStamps };
  return record;
}

/** It keeps no content, only its owner's id, by which an athlete's deletion finds what lies beneath it. */
export function tombstone(record: RecordRef & Values, updatedAt: string): SyncRecord {
  const [owner] = getParents(record.recordType);
  return {
    recordType: record.recordType,
    id: record.id,
    updatedAt,
    deleted: true,
    ...pick(record, (field) => field === owner?.field),
  };
}

/** The same text for the same content, whatever the order of keys, and whether a blank is null or absent. */
export function canonical(value: unknown): string {
  if (value == null || typeof value !== 'object') return JSON.stringify(value ?? null);
  if (Array.isArray(value)) return `[${value.map(canonical).join()}]`;
  const fields = Object.entries(value).filter(([, field]) => field != null);
  return `{${fields
    .map(([name, field]) => `${name}:${canonical(field)}`)
    .sort()
    .join()}}`;
}

export function isSame(a: unknown, b: unknown): boolean {
  return a === b || canonical(a) === canonical(b);
}
