import assert from 'node:assert/strict';
import { KINDS } from './kinds';

export type Row = { recordType: string; id: string; updatedAt: string; deleted: boolean; [field: string]: any };

/** One thing that a user did, as seen on their phone just after. */
export interface Deed {
  row: Row;
  wrote?: { field: string; text: string };
  replaced?: string;
  /** The phone went on to report it stored. Until then a kill may take it or leave it. */
  isSaved: boolean;
}

/** What a phone holds at the end. */
export interface View {
  stored: Row[];
  shown: Row[];
}

const keyOf = ({ recordType, id }: { recordType: string; id: string }) => `${recordType}/${id}`;
const parentKeys = (row: Row) =>
  Object.entries(KINDS[row.recordType]!.parents).map(([field, type]) => `${type}/${row[field]}`);
const textsIn = (row: Row | undefined, field: string): unknown[] => [
  row?.[field],
  ...(row?.stamps?.prose?.[field]?.others ?? []).map(({ text }: Row) => text),
];

/**
 * Whether some phone can push this record again after a restore. None may push a server-owned record, and an athlete's
 * may not push a parent-only record that its author's phone never stored.
 */
function canBeResent(row: Row, deeds: Deed[]) {
  if (['member', 'feedEvent'].includes(row.recordType)) return false;
  const wasStored = deeds.some((deed) => deed.isSaved && keyOf(deed.row) === keyOf(row));
  return wasStored || KINDS[row.recordType]!.writer !== 'parent';
}

function checkAgreement([first, ...others]: View[], deeds: Deed[], wasRestored: boolean) {
  const content = ({ shown }: View) =>
    Object.fromEntries(
      shown
        .filter((row) => !wasRestored || canBeResent(row, deeds))
        .map((row) => [keyOf(row), JSON.parse(JSON.stringify(row))]),
    );
  for (const other of others) assert.deepEqual(content(other), content(first!));
}

function checkParents({ shown }: View) {
  const keys = new Set(shown.map(keyOf));
  for (const row of shown)
    for (const parent of parentKeys(row)) assert.ok(keys.has(parent), `${keyOf(row)} shows without ${parent}`);
}

function checkDeeds({ shown, stored }: View, deeds: Deed[]) {
  const shownRows = new Map(shown.map((row) => [keyOf(row), row]));
  const storedRows = new Map(stored.map((row) => [keyOf(row), row]));
  const deletes = (key: string) => deeds.filter(({ row }) => row.deleted && keyOf(row) === key);
  const lostAParent = (row: Row): boolean =>
    parentKeys(row).some((key) => {
      const made = deeds.filter((deed) => keyOf(deed.row) === key && !deed.row.deleted);
      return !shownRows.has(key) && (deletes(key).length > 0 || made.some((deed) => lostAParent(deed.row)));
    });

  for (const { row, wrote, replaced } of deeds.filter(({ isSaved }) => isSaved)) {
    const key = keyOf(row);
    const now = shownRows.get(key);
    if (row.deleted) {
      const isRevived =
        row.recordType !== 'athlete' &&
        deeds.some((deed) => keyOf(deed.row) === key && deed.row.updatedAt > row.updatedAt);
      assert.ok(isRevived || storedRows.get(key)?.deleted, `${key} was deleted and is back`);
      continue;
    }
    const mayBeGone =
      lostAParent(row) ||
      deletes(key).some((deed) => row.recordType === 'athlete' || deed.row.updatedAt >= row.updatedAt);
    assert.ok(now || mayBeGone, `${key} vanished, and nobody deleted it`);
    if (wrote && !mayBeGone && !deeds.some((deed) => deed.replaced === wrote.text)) {
      assert.ok(textsIn(now, wrote.field).includes(wrote.text), `"${wrote.text}" was lost from ${key}`);
    }
    if (replaced && deletes(key).length === 0) {
      assert.ok(
        !KINDS[row.recordType]!.prose.some((field) => textsIn(now, field).includes(replaced)),
        `"${replaced}" was replaced and is back in ${key}`,
      );
    }
  }
}

export function judge(views: View[], deeds: Deed[], wasRestored: boolean) {
  for (const view of views) {
    checkParents(view);
    checkDeeds(view, wasRestored ? deeds.filter(({ row }) => row.recordType !== 'member') : deeds);
  }
  checkAgreement(views, deeds, wasRestored);
}
