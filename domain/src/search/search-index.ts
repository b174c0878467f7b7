import type { Day } from '../days';
import { getOrCreate, memoize } from '../lists';
import { findAthleteId } from '../records/description';
import type { RecordSet } from '../records/record-set';
import { getDefinition, type RecordType, type SyncRecord } from '../records/registry';
import { getOtherVersions } from '../sync/long-text';
import { flatMapInSteps, mapInSteps, scaleProgress, type Task } from '../tasks';
import { SEARCH_SOURCES, type SearchSource } from './sources';
import { foldText } from './text';

export interface Passage {
  caption: string;
  text: string;
}

export interface SearchEntry {
  record: SyncRecord;
  /** Undefined for a record of the whole family, such as a drill. */
  athleteId: string | undefined;
  day: Day | undefined;
  names: readonly string[];
  /** The record's passages and `names`, folded. */
  foldedText: string;
}

/** Entries without a day, then the others, newest first. */
export type SearchIndex = readonly SearchEntry[];

const SOURCES = SEARCH_SOURCES as Record<string, SearchSource<SyncRecord> | undefined>;
/** The share of the progress that creating the entries takes. The rest orders them. */
const ENTRY_PROGRESS = 0.9;

/** Returns the searchable texts of `record`, with the versions that lost a conflict. */
export function listPassages(record: SyncRecord): Passage[] {
  const passages: Passage[] = [];
  const captions = SOURCES[record.recordType]?.captions ?? {};
  for (const field in captions) {
    const caption = captions[field] ?? '';
    const value = record[field];
    const text = Array.isArray(value) ? value.join(', ') : value;
    if (text && typeof text === 'string') passages.push({ caption, text });
    if (!record.stamps || !getDefinition(record.recordType)?.longText?.includes(field)) continue;
    for (const version of getOtherVersions(record, field)) {
      if (version.text) passages.push({ caption, text: version.text });
    }
  }
  return passages;
}

export const getFoldedPassages = memoize((record: SyncRecord): string => {
  const texts = listPassages(record).map(({ text }) => text);
  return foldText(texts.join('\n'));
});

function createEntries(recordSet: RecordSet, record: SyncRecord): SearchEntry[] {
  const foldedPassages = getFoldedPassages(record);
  // An evaluation that has only marks is still found by its coach's name.
  if (!foldedPassages && record.recordType !== 'evaluation') return [];
  const context = SOURCES[record.recordType]?.getContext?.(record, recordSet) ?? {};
  if (context.isHidden) return [];
  const names = context.names?.filter((name): name is string => !!name) ?? [];
  const athleteId = findAthleteId(recordSet, record.recordType, record);
  const foldedText = [foldedPassages, ...names.map(foldText)].join('\n');
  return [{ record, athleteId, day: context.day ?? undefined, names, foldedText }];
}

/** One type's entries, by its list of records. They are valid while the lists in `dependencies` are current too. */
const entryCache = new WeakMap<object, { dependencies: readonly object[]; entries: readonly SearchEntry[] }>();

function* listEntries(recordSet: RecordSet, type: RecordType): Task<readonly SearchEntry[]> {
  const records: readonly SyncRecord[] = recordSet.list(type);
  if (records.length === 0) return [];
  const dependencies = SOURCES[type]?.dependencies?.map((dependency) => recordSet.list(dependency)) ?? [];
  const cached = entryCache.get(records);
  if (cached?.dependencies.every((list, index) => list === dependencies[index])) return cached.entries;
  const entries = yield* flatMapInSteps(records, (record) => createEntries(recordSet, record));
  entryCache.set(records, { dependencies, entries });
  return entries;
}

/** Builds the index in short steps. After a change, it reuses the entries of every type that the change left alone. */
export function* buildSearchIndex(recordSet: RecordSet): Task<SearchIndex> {
  const types = Object.keys(SOURCES) as RecordType[];
  const undatedEntries: SearchEntry[] = [];
  // Sorting the distinct days takes a fraction of the time that sorting the entries does.
  const entriesByDay = new Map<Day, SearchEntry[]>();
  const addEntry = (entry: SearchEntry): void => {
    const group = entry.day ? getOrCreate(entriesByDay, entry.day, () => []) : undatedEntries;
    group.push(entry);
  };
  for (const [index, type] of types.entries()) {
    const start = (ENTRY_PROGRESS * index) / types.length;
    const end = (ENTRY_PROGRESS * (index + 1)) / types.length;
    const entries = yield* scaleProgress(listEntries(recordSet, type), start, end);
    yield* scaleProgress(mapInSteps(entries, addEntry), end, end);
  }
  const days = [...entriesByDay.keys()].sort().reverse();
  const concatenation = flatMapInSteps(days, (day) => entriesByDay.get(day) ?? []);
  return undatedEntries.concat(yield* scaleProgress(concatenation, ENTRY_PROGRESS, 1));
}
