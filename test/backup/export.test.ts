import { readFileSync } from 'node:fs';
import { checkExportSize } from '@cleatbook/domain/backup/read-export';
import { RecordSet } from '@cleatbook/domain/records/record-set';
import { deleteRecord } from '@cleatbook/domain/sync/deletion';
import { getOtherVersions } from '@cleatbook/domain/sync/long-text';
import { expect, test } from 'vitest';
import { planRestore, readExport, writeExport } from '../support/backup';
import { at, deletionOf, record } from '../support/records';

const SAMPLE = readFileSync(new URL('version-1.json', import.meta.url), 'utf8');

const IRREGULAR_SAMPLE = readFileSync(new URL('version-1-irregular.json', import.meta.url), 'utf8');

const restoreIntoNewFamily = (text: string) =>
  RecordSet.empty.with(planRestore(RecordSet.empty, readExport(text)).records);

function modifySample(change: (file: any) => unknown) {
  const file = JSON.parse(SAMPLE);
  change(file);
  return JSON.stringify(file);
}
const findEntry = (file: any, type: string) => file.records.find(({ recordType }: any) => recordType === type);

test.each([1, 2])('every restored record of a version %i export keeps its values', (version) => {
  const text = readFileSync(new URL(`version-${version}.json`, import.meta.url), 'utf8');
  const recordSet = restoreIntoNewFamily(text);
  for (const { updatedBy, enabled, ...exported } of JSON.parse(text).records)
    if (!['family', 'member'].includes(exported.recordType))
      expect(recordSet.stored(exported.recordType, exported.id)).toMatchObject(exported);
});

test('a restore applies each type’s policy', () => {
  const { records, counts } = planRestore(RecordSet.empty, readExport(SAMPLE));
  const recordSet = RecordSet.empty.with(records);
  expect(counts).toHaveLength(16);
  expect(getOtherVersions(recordSet.list('gameReview')[0]!, 'reflection')).toMatchObject([{ text: 'I was tired.' }]);
  expect(recordSet.list('reportSchedule')).toMatchObject([{ enabled: false, recipientIds: ['coachContact'] }]);
  expect(recordSet.list('video')).toMatchObject([{ clipMissing: true }]);
});

test('the preview says what does not come back as it was', () => {
  expect(planRestore(RecordSet.empty, readExport(SAMPLE)).notes).toEqual([
    'Members come back only as names on what they wrote. Invite anyone who is missing.',
    'Club calendars come back without their links. Add a link again to get updates.',
    'Clips are not in the file, so 1 video will show as missing.',
    'Auto-reports come back turned off.',
  ]);
});

test('an export holds no secret and nothing deleted', () => {
  const text = writeExport(
    [
      record('athlete'),
      record('member', { role: 'parent', deviceIds: ['secret'] }),
      record('video', { source: 'upload', storageKey: 'secret' }),
      deletionOf(record('athlete', { id: 'mia' }), at(1)),
      record('workout', { athleteId: 'mia', notes: 'secret' }),
      deleteRecord(record('gameReview', { reflection: 'secret' }), 0, 'alex'),
      record('eventSeries', { id: 'practice' }),
      deleteRecord(record('event', { id: 'practice:2027-03-16', notes: 'secret' }), 0, 'alex'),
    ],
    0,
  );
  expect(text).not.toMatch(/secret|mia/);
  expect(JSON.parse(text).records).toHaveLength(5);
});

const exportWithInvalidRecord = writeExport(
  [record('athlete'), record('gameReview', { goals: 3e9, reflection: 'Kept' })],
  0,
);

test('an invalid record is exported with its text', () => {
  expect(exportWithInvalidRecord).toContain('"Kept"');
});

test('a restore skips only the record that was exported as invalid', () => {
  expect(readExport(exportWithInvalidRecord)).toMatchObject({ records: [{ id: 'sam' }], invalidCount: 1 });
});

test('unknown types, fields and enum values survive a restore, an export and a second restore', () => {
  const recordSet = restoreIntoNewFamily(writeExport(restoreIntoNewFamily(IRREGULAR_SAMPLE).listStored(), 0));
  expect(recordSet.get('workout', 'swim')).toMatchObject({ category: 'swimming', poolLength: 25 });
  expect(recordSet.stored('sleepLog', 'night')).toMatchObject({ athleteId: 'sam', hours: 9 });
  expect(JSON.stringify(recordSet.listStored())).not.toContain('invalid');
});

test('a restore repairs unusable times', () => {
  const recordSet = restoreIntoNewFamily(IRREGULAR_SAMPLE);
  expect(
    recordSet
      .list('event')
      .map(({ end }) => end)
      .sort(),
  ).toEqual(['2027-03-10T18:59:59.999Z', '2199-12-31T23:59']);
});

test('a restore repairs far-future timestamps in their order', () => {
  const review = restoreIntoNewFamily(IRREGULAR_SAMPLE).get('gameReview', 'review')!;
  expect(review).toMatchObject({ updatedAt: '2027-03-12T12:00:00.001Z', goals: 2, reflection: 'I kept running.' });
  expect(getOtherVersions(review, 'reflection')).toEqual([{ at: '2027-03-12T12:00:00.000Z', text: 'I was tired.' }]);
});

test.each([
  ['a byte-order mark and CRLF', `\uFEFF${SAMPLE.replaceAll('\n', '\r\n')}`],
  ['its records twice', modifySample((file) => file.records.push(...file.records))],
])('an export saved with %s reads the same', (_how, text) => {
  expect(readExport(text)).toEqual(readExport(SAMPLE));
});

test.each([
  ['That file is empty.', ' \n'],
  ['not a Cleatbook export', 'BEGIN:VCALENDAR'],
  ['not a Cleatbook export', '[{"name":"Sam"}]'],
  ['it is cut short', SAMPLE.slice(0, 900)],
  ['from a newer Cleatbook', modifySample((file) => (file.version = 3))],
  ['Its list of records is missing.', modifySample((file) => delete file.records)],
  ['One of its entries is no record.', modifySample((file) => file.records.push(null))],
  ['a damaged workout. Duration', modifySample((file) => (findEntry(file, 'workout').durationMin = 0))],
  ['that its records need is missing', modifySample((file) => (findEntry(file, 'athlete').id = 'other'))],
])('a wrong or damaged file names the cause: %s', (cause, text) => {
  expect(() => readExport(text)).toThrow(cause);
});

test('a file too big to be an export is refused unread', () => {
  expect(() => checkExportSize(20e6)).not.toThrow();
  expect(() => checkExportSize(400e6)).toThrow('over 100 MB');
});

test('a logged practice keeps an entered "cardio, intensity 5"', () => {
  const effort = { category: 'cardio', intensity: 5 };
  const text = writeExport(
    [record('athlete'), record('workout', { id: 'run', eventId: 'run', distanceKm: null, ...effort })],
    Date.now(),
  );
  expect(restoreIntoNewFamily(text).get('workout', 'run')).toMatchObject(effort);
});
