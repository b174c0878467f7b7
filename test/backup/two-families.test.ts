import { getAuthorName } from '@cleatbook/domain/family/authors';
import type { RecordSet } from '@cleatbook/domain/records/record-set';
import { getDefinition, RECORD_TYPES, type RecordType, type SyncRecord } from '@cleatbook/domain/records/registry';
import { pickFields } from '@cleatbook/domain/sync/record-parts';
import { runToCompletion } from '@cleatbook/domain/tasks';
import { restoreBackup } from '@cleatbook/mobile/src/store/backup';
import { afterAll, expect, test } from 'vitest';
import { planRestore, readExport, writeExport } from '../support/backup';
import { vcalendar, vevent } from '../support/calendars';
import { addMember, type Client, createFamily } from '../support/client';
import { TestPhone } from '../support/phone';
import { record, VALID_FIELDS } from '../support/records';
import { setReportStop } from '../support/report-stops';
import { startServer } from '../support/server';

const NOW = Date.UTC(2027, 2, 10);
const CALENDAR = { ...VALID_FIELDS.calendarFeed, text: vcalendar(vevent('cup', ':20270313T150000Z', 'Cup Game')) };

const server = await startServer({ now: () => NOW });
afterAll(() => server.stop());

async function pullRecordSet(client: Client) {
  const phone = await TestPhone.start(server, client);
  await phone.sync();
  return phone.recordSet;
}

/** A family with every type in the registry. Each declared reference is filled in where its target exists. */
async function createFullFamily() {
  const family = await createFamily(server, { name: 'Huber', unit: 'mi', timeZone: 'Europe/Vienna' });
  const formerParent = await addMember(server, family, 'parent', 'Robin');
  await family.call('DELETE', `/members/${formerParent.memberId}`);
  await family.push(record('athlete'));
  await family.call('POST', '/calendars', CALENDAR);
  await setReportStop(server, family, true);

  const stored = (await family.pullAll()).filter(({ deleted }) => !deleted);
  const ids = new Map(stored.map(({ recordType, id }) => [recordType, id]));
  ids.delete('skill');
  const overrides: Record<string, object> = {
    feedEventNote: { id: ids.get('feedEvent') },
    event: { deleterId: null },
    reportSchedule: { enabled: true },
    note: { authorMemberId: formerParent.memberId },
  };
  for (const type of RECORD_TYPES.filter((candidate) => !ids.has(candidate))) {
    const { parents, links, longText = [] } = getDefinition(type);
    const references = Object.entries({ ...parents, ...links })
      .filter(([, target]) => ids.has(target))
      .map(([field, target]) => [field, field.endsWith('Ids') ? [ids.get(target)] : ids.get(target)]);
    const texts = longText.map((field) => [field, `Zoë’s "${field}" {1}`]);
    const created = record(type, { ...Object.fromEntries([...references, ...texts]), ...overrides[type] });
    expect((await family.push(created)).rejected).toEqual([]);
    ids.set(type, created.id);
  }
  return family;
}

function listContent(recordSet: RecordSet, type: RecordType) {
  const fields = Object.keys(getDefinition(type).fields.shape).filter(
    (field) => !['enabled', 'isRestored'].includes(field),
  );
  return new Set(
    recordSet.list(type).map((row: SyncRecord) => pickFields(row, type === 'family' ? fields : ['id', ...fields])),
  );
}

const original = await pullRecordSet(await createFullFamily());
const backup = readExport(writeExport(original.listStored(), NOW));
const newFamily = await createFamily(server, { displayName: 'Kim' });
const restoringPhone = await TestPhone.start(server, newFamily);
await restoringPhone.sync();
runToCompletion(restoreBackup(restoringPhone.session.recordStore, backup));
await restoringPhone.sync();
const restored = await pullRecordSet(newFamily);

test.each(RECORD_TYPES.filter((type) => type !== 'member' && type !== 'formerMember'))(
  'the new family has the same records of the type %s',
  (type) => {
    expect(listContent(original, type).size).toBeGreaterThan(0);
    expect(listContent(restored, type)).toEqual(listContent(original, type));
  },
);

test('no member comes back', () => {
  expect(restored.list('member')).toMatchObject([{ displayName: 'Kim' }]);
});

test('authors keep their names', () => {
  const authored = [...restored.list('skillRating'), ...restored.list('note')];
  expect(authored.map(({ authorMemberId }) => getAuthorName(restored, authorMemberId))).toEqual(['Alex', 'Robin']);
});

test('weekly reports are off', () => {
  expect(restored.list('reportSchedule')).toMatchObject([{ enabled: false }]);
});

test('the coach’s stop is in force', () => {
  expect(restored.list('coachContact')).toMatchObject([{ emailStopped: true }]);
});

test.each([
  ['original', original],
  ['new', restored],
])('another restore into the %s family changes nothing', (_name, recordSet) => {
  expect(planRestore(recordSet, backup).records).toEqual([]);
});

test('adding the calendar again keeps the id of its event', async () => {
  expect((await newFamily.call('POST', '/calendars', CALENDAR)).status).toBe(200);
  expect((await pullRecordSet(newFamily)).list('feedEvent')).toMatchObject([
    { id: restored.list('feedEventNote')[0]!.id },
  ]);
});

test.each(['start', 'sourceKey'])('a restored club event with an unusable %s is rejected', async (field) => {
  const { rejected } = await newFamily.push(record('feedEvent', { isRestored: true, [field]: '\0' }));
  expect(rejected).toHaveLength(1);
});

test('an athlete cannot push a restored club event', async () => {
  const athlete = await addMember(server, newFamily, 'athlete');
  const { rejected } = await athlete.push(record('feedEvent', { isRestored: true }));
  expect(rejected).toMatchObject([{ reason: 'Only a parent can change this.' }]);
});
