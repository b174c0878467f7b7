import assert from 'node:assert/strict';
import { getModel } from './type-models';

export type Row = { recordType: string; id: string; updatedAt: string; deleted: boolean; [field: string]: any };

/** One action of a user. */
export interface Operation {
  /** The record on that user's phone just afterwards. */
  row: Row;
  /** The plain values that it may have set. Prefilled values are not among them. */
  values?: Record<string, unknown>;
  /** The one of `values` that differed from what the phone had. */
  changedField?: string;
  written?: { field: string; text: string };
  replacedText?: string;
  isErasure?: boolean;
  /** The phone went on to report it stored. Until then a kill may lose it or not. */
  isSaved: boolean;
}

/** One phone's records once all phones have synced. */
export interface Snapshot {
  stored: Row[];
  visible: Row[];
}

export interface HistoryResult {
  operations: Operation[];
  snapshots: Snapshot[];
  /** Taken after all of Recently deleted was restored. */
  restoredSnapshots: Snapshot[];
  wasDatabaseRestored: boolean;
}

const getKey = ({ recordType, id }: Row) => `${recordType}/${id}`;
const getParentKeys = (row: Row) =>
  Object.entries(getModel(row).parents).map(([field, type]) => `${type}/${row[field]}`);
const indexRows = (rows: Row[]) => new Map(rows.map((row) => [getKey(row), row]));
const filterByKey = (operations: Operation[], key: string) => operations.filter(({ row }) => getKey(row) === key);

function getTexts(row: Row | undefined, field: string): unknown[] {
  return [row?.[field], ...(row?.stamps?.prose?.[field]?.others ?? []).map(({ text }: Row) => text)];
}

/** Whether `row` is a deleted athlete or has an erased ancestor. Either erases even a later edit. */
function isErasedByCascade(row: Row, operations: Operation[]): boolean {
  if (row.recordType === 'athlete') return filterByKey(operations, getKey(row)).some(({ isErasure }) => isErasure);
  return getParentKeys(row).some((key) => {
    const parentOperations = filterByKey(operations, key);
    const parent = parentOperations[0]?.row;
    return (
      parentOperations.some(({ isErasure }) => isErasure) ||
      (parent !== undefined && isErasedByCascade(parent, operations))
    );
  });
}

/** The saved edits whose content nobody erased. A name can be lost with its membership. */
function listRetainedEdits(operations: Operation[]) {
  const isErased = (row: Row) =>
    filterByKey(operations, getKey(row)).some((other) => other.isErasure && other.row.updatedAt >= row.updatedAt);
  return operations.filter(
    ({ row, isSaved }) =>
      isSaved && !row.deleted && row.recordType !== 'member' && !isErased(row) && !isErasedByCascade(row, operations),
  );
}

/**
 * Whether some phone can push this record again after a database restore. None may push a server-owned record, and an
 * athlete's may not push a parent-only record that its author's phone never stored.
 */
function canBeResent(row: Row, operations: Operation[]) {
  if (row.recordType === 'member' || getModel(row).writer === 'server') return false;
  return getModel(row).writer !== 'parent' || filterByKey(operations, getKey(row)).some(({ isSaved }) => isSaved);
}

function checkAgreement([first, ...others]: Snapshot[], { operations, wasDatabaseRestored }: HistoryResult) {
  const getComparable = ({ visible }: Snapshot) =>
    JSON.parse(
      JSON.stringify(
        Object.fromEntries(indexRows(visible.filter((row) => !wasDatabaseRestored || canBeResent(row, operations)))),
      ),
    );
  for (const other of others) assert.deepEqual(getComparable(other), getComparable(first!));
}

function checkParents({ visible }: Snapshot) {
  const visibleRows = indexRows(visible);
  for (const row of visible)
    for (const key of getParentKeys(row)) assert.ok(visibleRows.has(key), `${getKey(row)} is visible without ${key}`);
}

function checkDeletes({ stored }: Snapshot, operations: Operation[]) {
  const storedRows = indexRows(stored);
  for (const { row, isErasure } of operations.filter((operation) => operation.isSaved && operation.row.deleted)) {
    const key = getKey(row);
    const hasLaterEdit = filterByKey(operations, key).some(
      (other) => !other.row.deleted && other.row.updatedAt > row.updatedAt,
    );
    if (hasLaterEdit && row.recordType !== 'athlete') continue;
    const actual = storedRows.get(key);
    assert.ok(actual?.deleted, `${key} was deleted and is back`);
    const { fields, longText } = getModel(row);
    const hasContent = [...Object.keys(fields), ...longText].some((field) => actual[field] != null);
    assert.ok(!(isErasure && hasContent), `${key} was erased and has content again`);
  }
}

function checkNothingVanished({ visible }: Snapshot, operations: Operation[]) {
  const visibleRows = indexRows(visible);
  const hasDeletedParent = (row: Row): boolean =>
    getParentKeys(row).some(
      (key) =>
        !visibleRows.has(key) &&
        filterByKey(operations, key).some((other) => other.row.deleted || hasDeletedParent(other.row)),
    );
  for (const { row } of operations.filter((operation) => operation.isSaved && !operation.row.deleted)) {
    const key = getKey(row);
    const hasLaterDelete = filterByKey(operations, key).some(
      (other) => other.row.deleted && other.row.updatedAt >= row.updatedAt,
    );
    const isExplained =
      visibleRows.has(key) || hasLaterDelete || hasDeletedParent(row) || isErasedByCascade(row, operations);
    assert.ok(isExplained, `${key} vanished, and nobody deleted it`);
  }
}

/** A saved value gives way only to a value that was entered into the same field no earlier. */
function checkFields({ stored }: Snapshot, operations: Operation[]) {
  const storedRows = indexRows(stored);
  for (const { row, changedField } of listRetainedEdits(operations)) {
    if (!changedField) continue;
    const expected = filterByKey(operations, getKey(row))
      .filter((other) => other.values && changedField in other.values && other.row.updatedAt >= row.updatedAt)
      .map(({ values }) => values![changedField]);
    const actual = storedRows.get(getKey(row))?.[changedField];
    assert.ok(
      expected.includes(actual),
      `${changedField} of ${getKey(row)} is ${actual}, not ${expected.join(' or ')}`,
    );
  }
}

function checkTextsRestored({ stored }: Snapshot, operations: Operation[]) {
  const activeRows = indexRows(stored.filter(({ deleted }) => !deleted));
  for (const { row, written } of listRetainedEdits(operations)) {
    if (!written || operations.some(({ replacedText }) => replacedText === written.text)) continue;
    const texts = getTexts(activeRows.get(getKey(row)), written.field);
    assert.ok(texts.includes(written.text), `"${written.text}" was lost from ${getKey(row)}`);
  }
}

/** An erasure also erases which versions were replaced, so a late edit can then bring one back. */
function checkReplacedTexts({ stored }: Snapshot, operations: Operation[]) {
  const storedRows = indexRows(stored);
  for (const { row, replacedText, isSaved } of operations) {
    const key = getKey(row);
    if (!isSaved || !replacedText || filterByKey(operations, key).some(({ isErasure }) => isErasure)) continue;
    const texts = getModel(row).longText.flatMap((field) => getTexts(storedRows.get(key), field));
    assert.ok(!texts.includes(replacedText), `"${replacedText}" was replaced and is back in ${key}`);
  }
}

/** Throws an assertion error at the first broken guarantee. */
export function checkHistory(result: HistoryResult) {
  const { snapshots, restoredSnapshots, wasDatabaseRestored } = result;
  const operations = result.operations.filter(({ row }) => !wasDatabaseRestored || row.recordType !== 'member');
  for (const snapshot of snapshots) {
    checkParents(snapshot);
    checkDeletes(snapshot, operations);
    checkNothingVanished(snapshot, operations);
  }
  for (const snapshot of restoredSnapshots) {
    checkTextsRestored(snapshot, operations);
    checkFields(snapshot, operations);
    checkReplacedTexts(snapshot, operations);
  }
  checkAgreement(snapshots, result);
  checkAgreement(restoredSnapshots, result);
}
