import { beforeEach, describe, expect, test } from 'vitest';
import { eraseItems, listDeletedItems, restoreItem } from '@/features/recently-deleted/recently-deleted-model';
import { planRestore, readExport, writeExport } from '../support/backup';
import { type OfflinePhone, startPhone, syncPhones, TODAY, toMarchDay } from './offline-phone';

let phone: OfflinePhone;
beforeEach(async () => {
  phone = await startPhone();
});

const listItems = () => listDeletedItems(phone.recordStore.recordSet, phone.getNow());
const exportRecords = () => readExport(writeExport(phone.recordStore.recordSet.listStored(), phone.getNow())).records;

describe.for(['thisOne', 'allFuture'] as const)('a delete of %s', (scope) => {
  beforeEach(() => {
    phone.edit(16, 'thisOne', { notes: 'Photo day' });
    phone.edit(9, 'allFuture', { date: toMarchDay(10) });
  });

  test('is restorable after a later edit of the series', () => {
    phone.remove(16, scope);
    phone.edit(2, 'allFuture', { location: 'Gym' });
    restoreItem(phone.records, listItems()[0]!);
    expect(phone.find(16)).toMatchObject({ day: toMarchDay(17), notes: 'Photo day', location: 'Gym' });
    expect(listItems()).toEqual([]);
  });

  test.for([16, 18])('on the %ith is undone by restoring an earlier export', (dayOfMonth) => {
    const expected = phone.listSchedule();
    const backup = {
      records: exportRecords(),
      exportedAt: `${TODAY}T12:00:00.000Z`,
      familySettings: undefined,
      invalidCount: 0,
    };
    phone.remove(dayOfMonth, scope);
    phone.recordStore.put(planRestore(phone.recordStore.recordSet, backup).records);
    expect(phone.listSchedule()).toEqual(expected);
  });
});

describe('a deleted date that an offline phone edited', () => {
  beforeEach(async () => {
    const otherPhone = await startPhone();
    phone.remove(11, 'thisOne');
    otherPhone.edit(11, 'thisOne', { notes: 'Dana drives' });
    syncPhones(phone, otherPhone);
  });

  test('is restored with that edit', () => {
    restoreItem(phone.records, listItems()[0]!);
    expect(phone.find(11)?.notes).toBe('Dana drives');
  });

  test('can be erased', () => {
    eraseItems(phone.records, listItems());
    expect(JSON.stringify(phone.recordStore.recordSet.listStored())).not.toContain('Dana drives');
  });

  test('has no content in an export', () => {
    expect(JSON.stringify(exportRecords())).not.toContain('Dana drives');
  });
});
