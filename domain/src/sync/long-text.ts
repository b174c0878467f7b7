import hash from '@emotion/hash';
import { compareText } from '../lists';
import type { FieldValues } from '../records/definition';
import type { SyncRecord } from '../records/registry';
import { OTHER_VERSION_LIMIT, REPLACED_VERSION_LIMIT, type Stamps } from './stamps';
import { PREFILLED_AT } from './timestamps';

export interface TextVersion {
  at: string;
  text?: string | null;
}

/** A multi-value register: the versions that nobody has replaced, newest first, and the ids of the replaced ones. */
export interface LongText {
  versions: TextVersion[];
  replacedIds: string[];
}

export const EMPTY_LONG_TEXT: LongText = { versions: [], replacedIds: [] };

/** Two phones can give different texts one timestamp, so the id includes a hash of the text. */
export function getVersionId({ at, text }: TextVersion): string {
  return `${at}/${hash(text ?? '')}`;
}

export function compareNewestFirst(a: TextVersion, b: TextVersion): number {
  return compareText(b.at, a.at) || compareText(b.text ?? '', a.text ?? '');
}

export function getLongText(record: SyncRecord, field: string): LongText {
  const text = (record[field] as string | undefined) ?? null;
  const stamp = record.stamps?.prose?.[field];
  if (stamp) return { versions: [{ at: stamp.at, text }, ...(stamp.others ?? [])], replacedIds: stamp.from ?? [] };
  if (!text) return EMPTY_LONG_TEXT;
  return { versions: [{ at: record.stamps?.fields ?? record.updatedAt, text }], replacedIds: [] };
}

/** Keeps every version that neither side has replaced, except a blank or prefilled one that is not the newest. */
export function mergeLongText(a: LongText, b: LongText): LongText {
  if (a === b) return a;
  const replacedIds = new Set([...a.replacedIds, ...b.replacedIds]);
  const versionsById = new Map([...a.versions, ...b.versions].map((version) => [getVersionId(version), version]));
  const versions = [...versionsById]
    .filter(([id, { at }]) => !replacedIds.has(id) && !replacedIds.has(at))
    .map(([, version]) => version)
    .sort(compareNewestFirst)
    .filter(({ at, text }, index) => index === 0 || (text && at !== PREFILLED_AT));
  return {
    versions: versions.slice(0, OTHER_VERSION_LIMIT + 1),
    replacedIds: [...replacedIds].sort().slice(-REPLACED_VERSION_LIMIT),
  };
}

/** Versions with equal text show as one, so they are replaced and dismissed together. */
export function getVersionIdsWithText({ versions }: LongText, text: TextVersion['text']): string[] {
  return versions.filter((version) => version.text === text).map(getVersionId);
}

/** Adds `version` to `current`, replacing the text that was visible in `seen`. */
export function replaceLongText(current: LongText, version: TextVersion, seen: LongText): LongText {
  return mergeLongText(current, {
    versions: [version],
    replacedIds: getVersionIdsWithText(seen, seen.versions[0]?.text),
  });
}

/** The distinct texts that lost a conflict in `field` and wait to be taken or dismissed. */
export function getOtherVersions(record: { stamps?: Stamps }, field: string): TextVersion[] {
  const visibleText = (record as FieldValues)[field];
  const others = record.stamps?.prose?.[field]?.others ?? [];
  return others.filter(
    ({ text }, index) => text !== visibleText && index === others.findIndex((other) => other.text === text),
  );
}

export function hasOtherVersions(record: { stamps?: Stamps }): boolean {
  return Object.keys(record.stamps?.prose ?? {}).some((field) => getOtherVersions(record, field).length > 0);
}
