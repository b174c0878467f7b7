import { isRestoredType } from '@cleatbook/domain/backup/contents';
import type { Backup } from '@cleatbook/domain/backup/read-export';
import { RecordSet } from '@cleatbook/domain/records/record-set';
import {
  getDefinition,
  getRecordKey,
  RECORD_TYPES,
  type RecordType,
  type SyncRecord,
} from '@cleatbook/domain/records/registry';
import { occurrencesBetween } from '@cleatbook/domain/schedule/occurrences';
import { getRatingHistory } from '@cleatbook/domain/skills/ratings';
import { applyChanges, type RecordRepository } from '@cleatbook/domain/sync/apply';
import { eraseRecord } from '@cleatbook/domain/sync/deletion';
import { toCanonicalText } from '@cleatbook/domain/sync/equality';
import { getOtherVersions } from '@cleatbook/domain/sync/long-text';
import { getPlainFields } from '@cleatbook/domain/sync/record-parts';
import { validatePush } from '@cleatbook/domain/sync/validate-push';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { planRestore, readExport, writeExport } from '../support/backup';
import { at, deletionOf, record } from '../support/records';

const TODAY = '2027-03-10';
const NOW = Date.parse(TODAY);
/** The types that also come back after a delete. */
const RESTORABLE_TYPES = RECORD_TYPES.filter(
  (type) => isRestoredType(type) && getDefinition(type).restore?.mode !== 'ifNew',
);

/** A family's rows, changed only as the server changes them for a push. */
class Family implements RecordRepository {
  readonly rows = new Map<string, SyncRecord>();

  get recordSet() {
    return RecordSet.empty.with(this.rows.values());
  }
  async read(recordType: RecordType, ids: readonly string[]) {
    return ids.flatMap((id) => this.rows.get(getRecordKey({ recordType, id })) ?? []);
  }
  async readOwnedBy(type: RecordType, ids: readonly string[], parentField: string) {
    return [...this.rows.values()].filter((row) => row.recordType === type && ids.includes(row[parentField] as string));
  }
  async put(records: readonly SyncRecord[]) {
    for (const row of records) this.rows.set(getRecordKey(row), row);
  }
  async push(...records: SyncRecord[]) {
    const { accepted, rejected } = validatePush(records, { familyId: 'family', memberId: 'alex', role: 'parent' }, NOW);
    expect(rejected).toEqual([]);
    await applyChanges(this, accepted, 'alex', NOW);
    return this;
  }
  export() {
    return readExport(writeExport([...this.rows.values()], NOW));
  }
  async restore(backup: Backup) {
    await this.push(...planRestore(this.recordSet, backup).records.map((change) => ({ stamps: {}, ...change })));
    expect(planRestore(this.recordSet, backup).records).toEqual([]);
    return this;
  }
  days() {
    const { recordSet } = this;
    return recordSet
      .list('athlete')
      .flatMap(({ id }) =>
        occurrencesBetween(recordSet, id, TODAY, '2027-03-26', TODAY).map(({ day }) => day.slice(8)),
      );
  }
  /** All that a user can see, with the mark of a restored athlete's ids taken off. */
  content() {
    const { recordSet } = this;
    const lines = RESTORABLE_TYPES.flatMap((type) =>
      recordSet.list(type).map((row: SyncRecord) => {
        const { clipMissing, enabled, ...fields } = getPlainFields(type, row);
        const texts = getDefinition(type).longText?.map((field) => [row[field], getOtherVersions(row, field)]);
        return toCanonicalText([type, row.id, fields, texts]);
      }),
    );
    const histories = recordSet.list('athlete').flatMap(({ id }) =>
      recordSet.list('skill').map((skill) =>
        getRatingHistory(recordSet, id, skill.id)
          .map((rating) => rating.id)
          .join(),
      ),
    );
    return [...lines, ...histories].map((line) => line.replace(/restored\d+\./g, '')).sort();
  }
}

const words = fc.string({ unit: 'binary', maxLength: 20 }).map((text) => `“${text}”`);
const draws = fc.array(
  fc.record({ type: fc.constantFrom(...RESTORABLE_TYPES), pick: fc.nat(), second: fc.nat(20), text: words }),
  { minLength: 10, maxLength: 40 },
);

/** One record of every restorable type and many more, each tied to some of those before it. */
const families = draws.map((drawn) => {
  const made: SyncRecord[] = [];
  for (const type of RESTORABLE_TYPES) {
    const { parents, links, longText = [], idField } = getDefinition(type);
    for (const { pick, second, text } of [drawn[0]!, ...drawn.filter((draw) => draw.type === type)]) {
      const row = record(type, { id: `${type}${made.length}`, updatedAt: at(second + 1) });
      for (const [field, target] of Object.entries({ ...parents, ...links })) {
        const options = made.filter(
          (other) =>
            other.recordType === target && (!row.athleteId || (other.athleteId ?? row.athleteId) === row.athleteId),
        );
        const id = options[pick % options.length]?.id;
        if (id) row[field] = field.endsWith('Ids') ? [id] : id;
      }
      const clash = { at: row.updatedAt, others: [{ at: at(0), text: `Or ${text}` }] };
      for (const field of longText) row[field] = text;
      if (pick % 2 && longText[0]) row.stamps = { fields: row.updatedAt, prose: { [longText[0]]: clash } };
      made.push({ ...row, id: idField ? (row[idField] as string) : row.id });
    }
  }
  return made;
});

test('an export brings every record back, into a new family or after any deletions', async () => {
  await fc.assert(
    fc.asyncProperty(
      families,
      fc.array(fc.array(fc.nat(), { maxLength: 15 }), { minLength: 1, maxLength: 3 }),
      async (records, rounds) => {
        const [family, fresh] = [await new Family().push(...records), new Family()];
        const [content, first] = [family.content(), family.export()];
        for (const [round, picks] of rounds.entries()) {
          const [latest, rows] = [family.export(), [...family.rows.values()].filter(({ deleted }) => !deleted)];
          const deletions = picks.map((pick) =>
            deletionOf(rows[pick % rows.length]!, at(100 * (round + 1) + (pick % 9))),
          );
          await family.push(...deletions.map((deletion, index) => (index % 2 ? eraseRecord(deletion) : deletion)));
          for (const backup of [latest, first]) expect((await family.restore(backup)).content()).toEqual(content);
        }
        for (const backup of [family.export(), first]) expect((await fresh.restore(backup)).content()).toEqual(content);
      },
    ),
    { numRuns: 20, seed: 1 },
  );
});

test('what was edited or added since stays', async () => {
  const workout = record('workout', { notes: 'Before' });
  const family = await new Family().push(record('athlete'), workout, record('reportSchedule', { enabled: true }));
  const backup = family.export();
  await family.push({ ...workout, title: 'Hills', notes: 'After', updatedAt: at(5) }, record('goal'));
  expect(planRestore(family.recordSet, backup).records).toEqual([]);
});

test('an edit that was made after a delete but arrives late beats the restored copy', async () => {
  const workout = record('workout');
  const family = await new Family().push(record('athlete'), workout);
  const backup = family.export();
  await (await family.push(deletionOf(workout, at(5)))).restore(backup);
  await family.push({ ...workout, title: 'Hills', updatedAt: at(6) });
  expect(family.recordSet.get('workout', workout.id)?.title).toBe('Hills');
});

test('a video in Recently deleted comes back with its clip', async () => {
  const video = record('video', { source: 'upload', url: null });
  const family = await new Family().push(record('athlete'));
  await family.put([{ ...video, storageKey: 'clip' }]);
  const backup = family.export();
  await (await family.push(deletionOf(video, at(5)))).restore(backup);
  const { storageKey, clipMissing } = family.recordSet.get('video', video.id)!;
  expect({ storageKey, clipMissing }).toEqual({ storageKey: 'clip' });
});

test('derived ids still match after an athlete comes back under a new id', async () => {
  const family = await new Family().push(
    record('athlete'),
    record('skill', { id: 'close-control' }),
    record('team', { id: 'sam' }),
    record('skillSetting', { id: 'sam:close-control' }),
    record('drillSetting', { id: 'sam:drill' }),
  );
  const backup = family.export();
  const { recordSet } = await (await family.push(deletionOf(record('athlete'), at(9)))).restore(backup);
  const ids = (['team', 'skillSetting', 'drillSetting'] as const).map((type) => recordSet.list(type)[0]?.id);
  expect(ids).toEqual(['restored1.sam', 'restored1.sam:close-control', 'restored1.sam:drill']);
});

test('a link to a sibling’s record survives new ids', async () => {
  const family = await new Family().push(
    record('athlete'),
    record('athlete', { id: 'mia' }),
    record('video', { id: 'video', athleteId: 'mia' }),
    record('drillSetting', { videoId: 'video' }),
  );
  const backup = family.export();
  await (await family.push(deletionOf(record('athlete'), at(9)))).restore(backup);
  expect(family.recordSet.list('drillSetting')).toMatchObject([{ videoId: 'video' }]);
});

const calendar = record('calendarFeed', { id: 'feed' });
const clubEvent = record('feedEvent');
const stop = record('reportStop');

test.each([
  ['a club event that the club removed', clubEvent],
  ['a stop that the coach took back', stop],
])('%s stays deleted', async (_name, deleted) => {
  const family = new Family();
  await family.put([record('athlete'), calendar, clubEvent, stop]);
  const backup = family.export();
  await family.put([deletionOf(deleted, at(5))]);
  expect(planRestore(family.recordSet, backup).records).toEqual([]);
});

test('a deleted calendar comes back with its events', async () => {
  const family = new Family();
  await family.put([record('athlete'), calendar, clubEvent]);
  const backup = family.export();
  await (await family.push(deletionOf(calendar, at(5)))).restore(backup);
  expect(family.recordSet.list('feedEvent')).toMatchObject([{ id: clubEvent.id }]);
});

const practice = record('eventSeries', { id: 'practice' });
const segment = (startDate: string, second: number, fields: object) =>
  record('eventSeries', { seriesId: 'practice', startDate, updatedAt: at(second), ...fields });
const deletedDate = (date: string) => deletionOf(record('event', { id: `practice:${date}` }), at(1));

test('a deleted athlete comes back with deleted dates still gone and a logged practice still logged', async () => {
  const logged = 'practice:2027-03-11';
  const family = await new Family().push(
    record('athlete'),
    practice,
    deletedDate('2027-03-16'),
    record('workout', { id: logged, eventId: logged }),
  );
  const backup = family.export();
  await (await family.push(deletionOf(record('athlete'), at(9)))).restore(backup);
  expect(family.days()).toEqual(['11', '18', '23', '25']);
  const [first] = occurrencesBetween(family.recordSet, 'restored1.sam', TODAY, '2027-03-11', TODAY);
  expect(family.recordSet.list('workout', 'restored1.sam')).toMatchObject([{ id: first!.id, eventId: first!.id }]);
});

test('only the dates that were deleted after the export come back', async () => {
  const family = await new Family().push(record('athlete'), practice, deletedDate('2027-03-11'));
  const backup = family.export();
  await family.push(deletedDate('2027-03-16'), segment('2027-03-23', 2, { isEnding: true }));
  expect(family.days()).toEqual(['18']);
  expect((await family.restore(backup)).days()).toEqual(['16', '18', '23', '25']);
});

test('a series that was moved since stays moved', async () => {
  const family = await new Family().push(record('athlete'), practice);
  const backup = family.export();
  await family.push(segment('2027-03-23', 2, { isEnding: true }), segment('2027-03-24', 3, { weekdays: [3, 4] }));
  expect((await family.restore(backup)).days()).toEqual(['11', '16', '18', '24', '25']);
});
