import type { Day } from '../days';
import { compareText, getOrCreate, memoize } from '../lists';
import { getDefinition, getParents, type SyncRecord } from './registry';

const SEPARATOR = ' ';

/** What decides, without parsing a group of records, whether a query could match one of them. */
export interface GroupSummary {
  /** The greatest value of the type's `historyField`. */
  lastDay: Day;
  /** The distinct values of `id`, of the parent fields and of the other indexed fields, separated by spaces. */
  keys: Record<string, string>;
}

/** Stored records of one type that have not been parsed yet. None is deleted, and no other group has one of them. */
export interface DeferredGroup extends GroupSummary {
  recordType: string;
  /** Parses the records on the first call. */
  read(): readonly SyncRecord[];
}

/** Returns undefined if `type` has no `historyField`. */
export function summarizeGroup(type: string, records: readonly SyncRecord[]): GroupSummary | undefined {
  const { historyField, indexedFields = [] } = getDefinition(type) ?? {};
  if (!historyField) return undefined;
  const listValues = (field: string): string[] => [...new Set(records.map((record) => record[field] as string))];
  const keyFields = ['id', ...getParents(type).map(({ field }) => field), ...indexedFields].filter(
    (field) => field !== historyField,
  );
  return {
    lastDay: listValues(historyField).reduce((lastDay, day) => (day > lastDay ? day : lastDay), ''),
    keys: Object.fromEntries(keyFields.map((field) => [field, listValues(field).join(SEPARATOR)])),
  };
}

/** False only if no summarized record has `value` in `field`. */
function mayHaveValue(keys: GroupSummary['keys'], field: string, value: string): boolean {
  return keys[field]?.includes(value) ?? true;
}

export function listGroupIds({ keys }: GroupSummary): string[] {
  return keys.id?.split(SEPARATOR) ?? [];
}

export function sortNewestFirst(groups: readonly DeferredGroup[]): DeferredGroup[] {
  return [...groups].sort((a, b) => compareText(b.lastDay, a.lastDay));
}

const getJoinedKeysCache = memoize((_groups: readonly DeferredGroup[]) => new Map<string, GroupSummary['keys']>());

/** The keys of all of `groups` for one field. Most lookups match no group, which one search of these then shows. */
function getJoinedKeys(groups: readonly DeferredGroup[], field: string): GroupSummary['keys'] {
  return getOrCreate(getJoinedKeysCache(groups), field, () => {
    const values = groups.map(({ keys }) => keys[field]);
    return values.includes(undefined) ? {} : { [field]: values.join(SEPARATOR) };
  });
}

/** Returns those of `groups`, which are of one type, that could have a record with `value` in `field`. */
export function selectGroupsByValue(groups: readonly DeferredGroup[], field: string, value: string): DeferredGroup[] {
  if (field === getDefinition(groups[0]?.recordType ?? '')?.historyField)
    return groups.filter(({ lastDay }) => lastDay >= value);
  if (!mayHaveValue(getJoinedKeys(groups, field), field, value)) return [];
  return groups.filter(({ keys }) => mayHaveValue(keys, field, value));
}

/** The records of `ownerId` with `value` in `field`, back to the last one up to `from`. */
export interface RecentQuery {
  field: string;
  value: string;
  ownerField: string;
  ownerId: string;
  from: Day;
}

const getOwnerGroupsCache = memoize((_groups: readonly DeferredGroup[]) => new Map<string, DeferredGroup[]>());

/**
 * Returns the next of `groups` (newest first) to load for `query`: those that end on or after its `from`, or else the
 * newest that could have a later record than `loadedRecords` has. `loadedRecords` have the query's `value`.
 */
export function selectRecentGroups(
  groups: readonly DeferredGroup[],
  loadedRecords: readonly SyncRecord[],
  { field, value, ownerField, ownerId, from }: RecentQuery,
): DeferredGroup[] {
  const ownerGroups = getOrCreate(getOwnerGroupsCache(groups), ownerId, () =>
    selectGroupsByValue(groups, ownerField, ownerId),
  );
  if (!mayHaveValue(getJoinedKeys(ownerGroups, field), field, value)) return [];
  const mayMatch = ({ keys }: DeferredGroup): boolean => mayHaveValue(keys, field, value);
  const newestGroup = ownerGroups.find(mayMatch);
  if (!newestGroup) return [];
  const { recordType, lastDay } = newestGroup;
  if (lastDay >= from) return ownerGroups.filter((group) => group.lastDay >= from && mayMatch(group));

  const historyField = getDefinition(recordType)?.historyField ?? '';
  const hasLaterRecord = loadedRecords.some((record) => {
    const day = record[historyField] as Day;
    return day > lastDay && day <= from && record[ownerField] === ownerId;
  });
  return hasLaterRecord ? [] : [newestGroup];
}
