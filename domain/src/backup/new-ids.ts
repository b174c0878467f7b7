import { RecordSet } from '../records/record-set';
import { getDefinition, getParents, isRecordType, RECORD_TYPES, type SyncRecord } from '../records/registry';
import { formatRecurrenceId, parseRecurrenceId } from '../schedule/recurrence';
import { isRestoredType } from './contents';

type IdMapper = (id: string) => string;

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

/**
 * Maps one athlete's ids in a file to ids in the family. The result depends on the id alone, so a series and its dates,
 * or an event and its workout, still match afterwards.
 */
function createIdMapper(recordSet: RecordSet, athleteId: string): IdMapper {
  const originalAthleteId = getOriginalId(athleteId);
  let targetId = recordSet.list('athlete').find(({ id }) => getOriginalId(id) === originalAthleteId)?.id ?? athleteId;
  for (let generation = 1; recordSet.stored('athlete', targetId)?.deleted; generation++)
    targetId = `restored${generation}.${originalAthleteId}`;
  const prefix = targetId.slice(0, -originalAthleteId.length);
  const storedIds = new Map(
    RECORD_TYPES.filter(isRestoredType)
      .flatMap((type): readonly SyncRecord[] => recordSet.list(type))
      .filter((record) => getAthleteId(recordSet, record) === targetId)
      .map(({ id }) => [getOriginalId(id), id]),
  );
  return function mapId(id): string {
    const recurrence = parseRecurrenceId(id);
    if (recurrence) return formatRecurrenceId({ ...recurrence, seriesId: mapId(recurrence.seriesId) });
    return storedIds.get(getOriginalId(id)) ?? (targetId === athleteId ? id : prefix + getOriginalId(id));
  };
}

/**
 * Deleting an athlete is final, so one comes back under new ids. They derive from the old, and a record that is already
 * there under any of them keeps it, so no file doubles anything on any phone.
 */
export function withFamilyIds(recordSet: RecordSet, records: readonly SyncRecord[]): SyncRecord[] {
  const file = RecordSet.empty.with(records);
  const idMappers = new Map<unknown, IdMapper>(
    file.list('athlete').map(({ id }) => [id, createIdMapper(recordSet, id)]),
  );
  return records.map((record) => {
    const mapId = idMappers.get(getAthleteId(file, record));
    if (!mapId) return record;
    const definition = getDefinition(record.recordType);
    const references = definition ? { ...definition.parents, ...definition.links } : UNKNOWN_TYPE_REFERENCES;
    const mapped: SyncRecord = { ...record, id: mapId(record.id) };
    for (const [field, type] of Object.entries(references)) {
      const link = record[field] as string | string[] | null | undefined;
      if (link && belongsToAthlete(type)) mapped[field] = Array.isArray(link) ? link.map(mapId) : mapId(link);
    }
    return mapped;
  });
}
