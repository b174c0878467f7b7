import { getOrCreate } from '../lists';
import type { RecordSet } from '../records/record-set';
import { getDefinition, getParents, isRecordType, type SyncRecord } from '../records/registry';
import { formatRecurrenceId, parseRecurrenceId } from '../schedule/recurrence';
import { mapInSteps, scaleProgress, type Task } from '../tasks';
import { buildRecordSet } from './contents';

type IdMapper = (id: string) => string;

/** By athlete id: the ids of that athlete's visible records, by original id. */
type StoredIds = Map<unknown, Map<string, string>>;

/** The only reference that this release can recognize in a type that it does not know. */
const UNKNOWN_TYPE_REFERENCES = { athleteId: 'athlete' };

/** The id that a record had before any restore. */
function getOriginalId(id: string): string {
  return id.replace(/^restored\d+\./, '');
}

function belongsToAthlete(type: string): boolean {
  const [owner] = getParents(type);
  return owner ? belongsToAthlete(owner.type) : type === 'athlete';
}

function getAthleteId(recordSet: RecordSet, record: SyncRecord | undefined): unknown {
  if (!record || record.recordType === 'athlete') return record?.id;
  if (!isRecordType(record.recordType)) return record.athleteId;
  const [owner] = getParents(record.recordType);
  return owner && getAthleteId(recordSet, recordSet.stored(owner.type, record[owner.field] as string));
}

function* indexStoredIds(recordSet: RecordSet): Task<StoredIds> {
  const storedIds: StoredIds = new Map();
  yield* mapInSteps(recordSet.listStored(), (record) => {
    const { recordType, id } = record;
    if (!isRecordType(recordType) || !recordSet.get(recordType, id)) return;
    getOrCreate(storedIds, getAthleteId(recordSet, record), () => new Map<string, string>()).set(getOriginalId(id), id);
  });
  return storedIds;
}

/**
 * Maps one athlete's ids in a file to ids in the family. The result depends on the id alone, so a series and its dates,
 * or an event and its workout, still match afterwards. So does any id that derives from one by appending to it.
 */
function createIdMapper(recordSet: RecordSet, storedIds: StoredIds, athleteId: string): IdMapper {
  const originalAthleteId = getOriginalId(athleteId);
  let targetId = recordSet.list('athlete').find(({ id }) => getOriginalId(id) === originalAthleteId)?.id ?? athleteId;
  for (let generation = 1; recordSet.stored('athlete', targetId)?.deleted; generation++)
    targetId = `restored${generation}.${originalAthleteId}`;
  const prefix = targetId.slice(0, -originalAthleteId.length);
  return function mapId(id): string {
    const recurrence = parseRecurrenceId(id);
    if (recurrence) return formatRecurrenceId({ ...recurrence, seriesId: mapId(recurrence.seriesId) });
    const storedId = storedIds.get(targetId)?.get(getOriginalId(id));
    return storedId ?? (targetId === athleteId ? id : prefix + getOriginalId(id));
  };
}

/**
 * Deleting an athlete is final, so one comes back under new ids. They derive from the old, and a record that is already
 * there under any of them keeps it, so no file doubles anything on any phone.
 */
export function* mapToFamilyIds(recordSet: RecordSet, records: readonly SyncRecord[]): Task<SyncRecord[]> {
  const file = yield* buildRecordSet(records);
  const storedIds = yield* scaleProgress(indexStoredIds(recordSet), 0, 0.3);
  const idMappers = new Map<unknown, IdMapper>(
    file.list('athlete').map(({ id }) => [id, createIdMapper(recordSet, storedIds, id)]),
  );
  const findMapper = (record: SyncRecord | undefined): IdMapper | undefined =>
    idMappers.get(getAthleteId(file, record));

  const mapRecord = (record: SyncRecord): SyncRecord => {
    const mapOwnId = findMapper(record) ?? ((id: string): string => id);
    const definition = getDefinition(record.recordType);
    const references = definition ? { ...definition.parents, ...definition.links } : UNKNOWN_TYPE_REFERENCES;
    const mapped: SyncRecord = { ...record, id: mapOwnId(record.id) };
    for (const [field, type] of Object.entries(references)) {
      const link = record[field] as string | string[] | null | undefined;
      if (!link || !belongsToAthlete(type)) continue;
      // A link can lead to a sibling's record, such as a video.
      const mapLink = (id: string): string => (findMapper(file.stored(type, id)) ?? mapOwnId)(id);
      mapped[field] = Array.isArray(link) ? link.map(mapLink) : mapLink(link);
    }
    return mapped;
  };
  return yield* scaleProgress(mapInSteps(records, mapRecord), 0.3, 1);
}
