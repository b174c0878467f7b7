import type { SyncRecord } from '@cleatbook/domain/records/registry';
import { expect, test } from 'vitest';
import sample from '../samples/schedule-1.json' with { type: 'json' };
import { startPhone } from './offline-phone';

// The sample holds the records that two phones of release 1.0.1 wrote, and the schedule that it showed for them.
const RECORDS = sample.records as SyncRecord[];
const EXCEPTION_ID = 'practice:2027-05-01';

test('a schedule from release 1.0.1 shows unchanged', async () => {
  const schedule = (await startPhone(RECORDS))
    .listSchedule('2199-12-31')
    .map(({ id, start, end, type, title, location, notes, reminderMinutes }) =>
      [id, start, end, type, title, location, notes, reminderMinutes].join('|'),
    );
  expect(schedule).toEqual(sample.schedule);
});

test('an exception from release 1.0.1 overrides every field', async () => {
  const phone = await startPhone(RECORDS);
  const expected = phone.find(EXCEPTION_ID);
  phone.edit('practice:2027-03-06', 'allFuture', { title: 'Keepers' });
  expect(phone.find(EXCEPTION_ID)).toEqual(expected);
});

test('"all future" from an exception from release 1.0.1 changes only that field of it', async () => {
  const phone = await startPhone(RECORDS);
  const expected = { ...phone.find(EXCEPTION_ID), title: 'Keepers' };
  phone.edit(EXCEPTION_ID, 'allFuture', { title: 'Keepers' });
  expect(phone.find(EXCEPTION_ID)).toEqual(expected);
});
