import { RecordSet } from '../records/record-set';
import { getDefinition, getParents, type SyncRecord } from '../records/registry';
import { slotId, slotNamed } from '../schedule/series';
import { RESTORABLE_TYPES } from './export';

/** The id that a record had before any restore. */
const firstId = (id: string): string => id.replace(/^restored\d+\./, '');

function isAthletes(type: string): boolean {
  const [owner] = getParents(type);
  return owner ? isAthletes(owner.type) : type === 'athlete';
}

function athleteIdOf(recordSet: RecordSet, record: SyncRecord | undefined): string | undefined {
  if (!record || record.recordType === 'athlete') return record?.id;
  const [owner] = getParents(record.recordType);
  return owner && athleteIdOf(recordSet, recordSet.stored(owner.type, record[owner.field] as string));
}

/**
 * How one athlete's ids in a file become ids in the family. It depends on the id alone, so a series and its dates, or an
 * event and its workout, still match afterwards.
 */
function renamer(recordSet: RecordSet, athleteId: string): (id: string) => string {
  const present = recordSet.list('athlete').find(({ id }) => firstId(id) === firstId(athleteId));
  let target = present?.id ?? athleteId;
  for (let life = 1; recordSet.stored('athlete', target)?.deleted; life++)
    target = `restored${life}.${firstId(athleteId)}`;
  const prefix = target.slice(0, -firstId(target).length);
  const held = new Map(
    RESTORABLE_TYPES.flatMap((type): readonly SyncRecord[] => recordSet.list(type))
      .filter((record) => athleteIdOf(recordSet, record) === target)
      .map(({ id }) => [firstId(id), id]),
  );
  return function rename(id): string {
    const slot = slotNamed(id);
    if (slot) return slotId({ ...slot, seriesId: rename(slot.seriesId) });
    return held.get(firstId(id)) ?? (target === athleteId ? id : prefix + firstId(id));
  };
}

/**
 * Deleting an athlete is final, so one comes back under new ids. They derive from the old, and a record that is already
 * there under any of them keeps it, so no file doubles anything on any phone.
 */
export function withFamilyIds(recordSet: RecordSet, records: readonly SyncRecord[]): SyncRecord[] {
  const file = RecordSet.empty.with(records);
  const renamers = new Map<unknown, (id: string) => string>(
    file.list('athlete').map(({ id }) => [id, renamer(recordSet, id)]),
  );
  return records.map((record) => {
    const rename = renamers.get(athleteIdOf(file, record));
    if (!rename) return record;
    const { parents, links } = getDefinition(record.recordType) ?? {};
    const renamed: SyncRecord = { ...record, id: rename(record.id) };
    for (const [field, type] of Object.entries({ ...parents, ...links })) {
      const link = record[field] as string | string[] | null | undefined;
      if (link && isAthletes(type)) renamed[field] = Array.isArray(link) ? link.map(rename) : rename(link);
    }
    return renamed;
  });
}
