import { listCoveredSegments } from '@cleatbook/domain/schedule/covered-notes';
import { planReminders } from '@cleatbook/domain/schedule/reminders';
import { planRevival } from '@cleatbook/domain/schedule/writes';
import { getOtherVersions } from '@cleatbook/domain/sync/long-text';
import { runToCompletion } from '@cleatbook/domain/tasks';
import { beforeEach, describe, expect, test } from 'vitest';
import { applyWrites } from '@/store/schedule';
import { record } from '../support/records';
import { type OfflinePhone, PRACTICE, startPhone, syncPhones, toId, toMarchDay } from './offline-phone';

const AT_SIX = { startTime: '18:00', endTime: '19:30' };

let phone: OfflinePhone;
let otherPhone: OfflinePhone;
beforeEach(async () => {
  [phone, otherPhone] = [await startPhone(), await startPhone()];
});

describe('a date that was changed alone', () => {
  test('follows a later change of the time for all future', () => {
    phone.edit(16, 'thisOne', { notes: 'Bring cones', reminderMinutes: 60 });
    phone.edit(9, 'allFuture', AT_SIX);
    expect(phone.find(16)).toMatchObject({ start: '2027-03-16T18:00', notes: 'Bring cones', reminderMinutes: 60 });
  });

  test('has its reminder follow the new time', () => {
    phone.edit(16, 'thisOne', { notes: 'Bring cones', reminderMinutes: 60 });
    phone.edit(9, 'allFuture', AT_SIX);
    const reminders = runToCompletion(planReminders(phone.recordStore.recordSet, Date.parse('2027-03-01T12:00')));
    expect(reminders).toMatchObject([{ at: Date.parse('2027-03-16T17:00') }]);
  });

  test('follows the new time on the day that it was moved to', () => {
    phone.edit(16, 'thisOne', { date: toMarchDay(17) });
    phone.edit(9, 'allFuture', AT_SIX);
    expect(phone.find(16)?.start).toBe('2027-03-17T18:00');
  });

  test('keeps its own value of the field that changes for all future', () => {
    phone.edit(16, 'thisOne', { location: 'Gym' });
    phone.edit(9, 'allFuture', { location: 'North field' });
    expect(phone.find(16)?.location).toBe('Gym');
  });

  test('follows the series again after "all future" from that date', () => {
    phone.edit(16, 'thisOne', { location: 'Gym' });
    phone.edit(16, 'allFuture', { location: 'North field' });
    phone.edit(9, 'allFuture', { location: 'South field' });
    expect(phone.find(16)?.location).toBe('South field');
  });

  test('can return to the value that the series had before', () => {
    phone.edit(16, 'thisOne', { notes: 'Bring cones' });
    phone.edit(9, 'allFuture', { location: 'North field' });
    phone.edit(16, 'thisOne', { location: 'Oak Park' });
    expect(phone.find(16)?.location).toBe('Oak Park');
  });

  test('can clear the notes of its series', () => {
    phone.edit(2, 'allFuture', { notes: 'White kit' });
    phone.edit(16, 'thisOne', { notes: '' });
    expect([phone.find(16)?.notes, phone.find(18)?.notes]).toEqual([undefined, 'White kit']);
  });

  test('takes the duration of its series when the new start passes its own end', () => {
    phone.edit(16, 'thisOne', { endTime: '17:45' });
    phone.edit(9, 'allFuture', AT_SIX);
    expect(phone.find(16)).toMatchObject({ start: '2027-03-16T18:00', end: '2027-03-16T19:30' });
  });

  test('overrides every field once a program rewrites the whole record', () => {
    phone.edit(16, 'thisOne', { date: toMarchDay(17) });
    const times = { start: '2027-03-19T09:00', end: '2027-03-19T10:00' };
    const stored = phone.recordStore.recordSet.stored('event', toId(16))!;
    otherPhone.recordStore.receive([{ ...stored, ...times, location: 'Gym', updatedAt: '2040-01-01T00:00:00.000Z' }]);
    syncPhones(phone, otherPhone);
    expect(phone.find(16)).toMatchObject({ ...times, location: 'Gym' });
  });
});

describe('"all future" before a later change', () => {
  const LATER_CHANGE = { startTime: '18:30', endTime: '20:00', location: 'North field' };
  const EXPECTED = { start: '2027-03-25T18:30', location: 'North field', reminderMinutes: 60 };

  test('keeps that change', () => {
    phone.edit(23, 'allFuture', LATER_CHANGE);
    phone.edit(2, 'allFuture', { reminderMinutes: 60 });
    expect(phone.find(25)).toMatchObject(EXPECTED);
  });

  test('keeps it from an offline phone', () => {
    phone.edit(23, 'allFuture', LATER_CHANGE);
    otherPhone.edit(2, 'allFuture', { reminderMinutes: 60 });
    syncPhones(phone, otherPhone);
    expect(phone.find(25)).toMatchObject(EXPECTED);
  });

  test('keeps it from a form that was open', () => {
    const opened = phone.open(2);
    phone.edit(2, 'allFuture', LATER_CHANGE);
    phone.save(opened, 'allFuture', { reminderMinutes: 60 });
    expect(phone.find(25)).toMatchObject(EXPECTED);
  });
});

describe('"all future" from a moved date', () => {
  beforeEach(() => {
    phone.edit(9, 'thisOne', { date: toMarchDay(12), location: 'Gym', notes: 'Indoor shoes' });
    phone.edit(9, 'allFuture', { reminderMinutes: 60 });
  });

  test('spreads none of its one-off values', () => {
    expect(phone.find(16)).toMatchObject({
      day: toMarchDay(16),
      location: 'Oak Park',
      notes: undefined,
      reminderMinutes: 60,
    });
  });

  test('keeps them on that date', () => {
    expect(phone.find(9)).toMatchObject({
      day: toMarchDay(12),
      location: 'Gym',
      notes: 'Indoor shoes',
      reminderMinutes: 60,
    });
  });

  test('leaves alone the date that it was moved past', () => {
    expect(phone.find(11)?.reminderMinutes).toBeUndefined();
  });
});

describe('an offline phone', () => {
  test('adds a note to a date without undoing its move', () => {
    phone.edit(9, 'thisOne', { date: toMarchDay(10), ...AT_SIX });
    otherPhone.edit(9, 'thisOne', { notes: 'Dana drives' });
    syncPhones(phone, otherPhone);
    expect(otherPhone.find(9)).toMatchObject({ start: '2027-03-10T18:00', notes: 'Dana drives' });
  });

  test('adds a note to a date without undoing its deletion', () => {
    phone.remove(11, 'thisOne');
    otherPhone.edit(11, 'thisOne', { notes: 'Dana drives' });
    syncPhones(phone, otherPhone);
    expect(otherPhone.listDays()).toEqual([2, 4, 9, 16, 18, 23, 25, 30]);
  });

  test('changes the time of a date without undoing its new day', () => {
    phone.edit(9, 'thisOne', { date: toMarchDay(27) });
    otherPhone.edit(9, 'thisOne', AT_SIX);
    syncPhones(phone, otherPhone);
    expect(phone.listSchedule().map(({ start }) => start)).toContain('2027-03-27T18:00');
  });

  test.for([{ title: 'Keepers' }, { weekdays: [2, 4, 6] }, { date: toMarchDay(3) }, { endDate: '2027-04-30' }])(
    'brings back no deleted week by changing %j for all future',
    (changes) => {
      phone.remove(16, 'allFuture');
      otherPhone.edit(2, 'allFuture', changes);
      syncPhones(phone, otherPhone);
      expect(Math.max(...phone.listDays())).toBeLessThan(16);
    },
  );

  test('keeps the note that it had not seen on a date as another version', () => {
    phone.edit(9, 'thisOne', { notes: 'Dana drives' });
    otherPhone.edit(9, 'thisOne', { notes: 'Red kit' });
    syncPhones(phone, otherPhone);
    const exception = phone.recordStore.recordSet.get('event', toId(9))!;
    expect(getOtherVersions(exception, 'notes')).toMatchObject([{ text: 'Dana drives' }]);
  });

  test('keeps only the "all future" notes that it had not seen as another version', () => {
    phone.edit(16, 'allFuture', { notes: 'Dana drives' });
    otherPhone.edit(9, 'allFuture', { notes: 'Red kit' });
    otherPhone.edit(9, 'allFuture', { notes: 'Blue kit' });
    syncPhones(phone, otherPhone);
    expect(listCoveredSegments(phone.recordStore.recordSet, 'sam', toId(16))).toMatchObject([{ notes: 'Dana drives' }]);
  });
});

describe('an open form', () => {
  test('keeps what arrived for its date', () => {
    const opened = phone.open(9);
    phone.edit(9, 'thisOne', { notes: 'Bring cones', date: toMarchDay(10) });
    phone.save(opened, 'thisOne', AT_SIX);
    expect(phone.find(9)).toMatchObject({ start: '2027-03-10T18:00', notes: 'Bring cones' });
  });

  test.for(['thisOne', 'allFuture'] as const)('can put back its date after a delete of %s', (scope) => {
    const opened = phone.open(30);
    phone.remove(30, scope);
    applyWrites(phone.records, planRevival(phone.getContext(), opened, { ...opened.initial, notes: 'Still on' }));
    expect(phone.listSchedule().at(-1)).toMatchObject({ day: toMarchDay(30), notes: 'Still on' });
  });
});

test('edits keep their order on a phone whose clock has stopped', async () => {
  const stoppedPhone = await startPhone([PRACTICE], () => 0);
  stoppedPhone.edit(9, 'thisOne', { title: 'A' });
  stoppedPhone.edit(9, 'allFuture', { title: 'B' });
  stoppedPhone.edit(9, 'thisOne', { title: 'A' });
  stoppedPhone.edit(4, 'allFuture', { title: 'C' });
  expect(stoppedPhone.listSchedule(toMarchDay(11)).map(({ title }) => title)).toEqual(['Practice', 'C', 'A', 'C']);
});

test('an event that is made to repeat keeps its id', async () => {
  const singlePhone = await startPhone([record('event', { id: 'one' })]);
  singlePhone.edit('one', 'thisOne', { repeats: true, weekdays: [3], endDate: '2027-03-17' });
  singlePhone.edit('one', 'allFuture', { title: 'League' });
  expect(singlePhone.listSchedule().map(({ id, title }) => `${id} ${title}`)).toEqual([
    'one League',
    'one:2027-03-17 League',
  ]);
});

test.for([
  ['allFuture', 'eventSeries'],
  ['thisOne', 'event'],
] as const)('an edit of %s keeps the values of a newer release', async ([scope, recordType]) => {
  const unknownValues = { type: 'tryout', surface: 'turf' };
  const newerPhone = await startPhone([{ ...PRACTICE, ...unknownValues }]);
  newerPhone.edit(16, scope, { location: 'North field' });
  expect(newerPhone.recordStore.recordSet.listBy(recordType, 'location', 'North field')).toMatchObject([unknownValues]);
});
