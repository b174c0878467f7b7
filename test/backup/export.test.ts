import { readFileSync } from 'node:fs';
import { type Backup, readExport, sizeProblem, writeExport } from '@cleatbook/domain/backup/export';
import { planRestore } from '@cleatbook/domain/backup/restore';
import { RecordSet } from '@cleatbook/domain/records/record-set';
import { otherVersions } from '@cleatbook/domain/sync/edit';
import { expect, test } from 'vitest';
import { at, deletionOf, record } from '../support/records';

const SAMPLE = readFileSync(new URL('version-1.json', import.meta.url), 'utf8');

function changed(change: (file: any) => unknown) {
  const file = JSON.parse(SAMPLE);
  change(file);
  return JSON.stringify(file);
}
const first = (file: any, type: string) => file.records.find(({ recordType }: any) => recordType === type);

test('a version 1 export still opens, and the preview says what does not come back as it was', () => {
  const { records, counts, notes } = planRestore(RecordSet.empty, readExport(SAMPLE) as Backup);
  const recordSet = RecordSet.empty.with(records);
  expect(counts).toHaveLength(13);
  expect(otherVersions(recordSet.list('gameReview')[0]!, 'reflection')).toMatchObject([{ text: 'I was tired.' }]);
  expect(recordSet.list('reportSchedule')).toMatchObject([{ enabled: false, recipientIds: ['coachContact'] }]);
  expect(recordSet.list('video')).toMatchObject([{ clipMissing: true }]);
  expect(notes).toEqual([
    'Members are skipped. Invite anyone who is missing.',
    'Auto-reports come back turned off.',
    'Clips are not in the file, so 1 video will show as missing.',
    'Club calendars are skipped. Add any that are missing in Schedule; notes on their events may not show again.',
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
    ],
    0,
  );
  expect(text).not.toMatch(/secret|mia/);
  expect(JSON.parse(text).records).toHaveLength(3);
});

test('a record that this release cannot take is exported whole, and holds up no other', () => {
  const odd = [
    record('gameReview', { goals: 3e9, reflection: 'Kept' }),
    { ...record('goal', { title: 'Kept too' }), recordType: 'injury' },
  ];
  const text = writeExport([record('athlete'), ...odd], 0);
  expect(text).toMatch(/"Kept".*"Kept too"/s);
  expect(readExport(text)).toMatchObject({ records: [{ id: 'sam' }], skipped: 2 });
});

test.each([
  ['a byte-order mark and CRLF', `\uFEFF${SAMPLE.replaceAll('\n', '\r\n')}`],
  ['its records twice', changed((file) => file.records.push(...file.records))],
])('an export saved with %s reads the same', (_how, text) => {
  expect(readExport(text)).toEqual(readExport(SAMPLE));
});

test.each([
  ['That file is empty.', ' \n'],
  ['not a Cleatbook export', 'BEGIN:VCALENDAR'],
  ['not a Cleatbook export', '[{"name":"Sam"}]'],
  ['it is cut short', SAMPLE.slice(0, 900)],
  ['from a newer Cleatbook', changed((file) => (file.version = 2))],
  ['Its list of records is missing.', changed((file) => delete file.records)],
  ['One of its entries is no record.', changed((file) => file.records.push(null))],
  ['a damaged workout. Duration', changed((file) => (first(file, 'workout').durationMin = 0))],
  ['that its records need is missing', changed((file) => (first(file, 'athlete').id = 'other'))],
])('a wrong or damaged file names the cause: %s', (cause, text) => {
  expect(readExport(text)).toContain(cause);
});

test('a file too big to be an export is refused unread', () => {
  expect([sizeProblem(20e6), sizeProblem(400e6)]).toEqual([undefined, expect.stringContaining('over 50 MB')]);
});
