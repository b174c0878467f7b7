import { planTeamRepeatsEnd } from '@cleatbook/domain/schedule/team-repeats';
import { listScopes } from '@cleatbook/domain/schedule/writes';
import { beforeEach, describe, expect, test } from 'vitest';
import { applyWrites } from '@/store/schedule';
import { record } from '../support/records';
import { type OfflinePhone, PRACTICE, startPhone, syncPhones, toMarchDay } from './offline-phone';

let phone: OfflinePhone;
beforeEach(async () => {
  phone = await startPhone();
});

describe.for([
  { control: 'date', toFriday: { date: toMarchDay(12) }, toWednesday: { date: toMarchDay(10) } },
  { control: 'weekday chips', toFriday: { weekdays: [4, 5] }, toWednesday: { weekdays: [3, 4] } },
])('moving Tuesdays with the $control', ({ toFriday, toWednesday }) => {
  test('keeps the Thursday of that week', () => {
    phone.edit(9, 'allFuture', toFriday);
    expect(phone.listDays()).toEqual([2, 4, 11, 12, 18, 19, 25, 26]);
  });

  test('keeps a deleted week deleted', () => {
    phone.remove(16, 'thisOne');
    phone.edit(9, 'allFuture', toWednesday);
    expect(phone.listDays()).toEqual([2, 4, 10, 11, 18, 24, 25, 31]);
  });

  test('moves a week with a note like any other', () => {
    phone.edit(16, 'thisOne', { notes: 'Photo day' });
    phone.edit(9, 'allFuture', toWednesday);
    expect(phone.listDays()).toEqual([2, 4, 10, 11, 17, 18, 24, 25, 31]);
    expect(phone.find(16)).toMatchObject({ day: toMarchDay(17), notes: 'Photo day' });
  });

  test('keeps every occurrence id', () => {
    const expectedIds = phone.listSchedule().map(({ id }) => id);
    phone.edit(9, 'allFuture', toWednesday);
    expect(phone.listSchedule().map(({ id }) => id)).toEqual(expectedIds);
  });

  test('lets Tuesdays be added again', () => {
    phone.edit(9, 'allFuture', toFriday);
    phone.edit(11, 'allFuture', { weekdays: [2, 4, 5] });
    expect(phone.listDays()).toEqual([2, 4, 11, 12, 16, 18, 19, 23, 25, 26, 30]);
  });
});

describe('moving Thursdays back to Monday on a Wednesday', () => {
  beforeEach(() => {
    phone.today = toMarchDay(10);
  });

  test('leaves yesterday’s practice as it was', () => {
    const expected = phone.find(9);
    phone.edit(11, 'allFuture', { date: toMarchDay(8), location: 'Gym' });
    expect(phone.find(9)).toEqual(expected);
    expect(phone.listDays()).toEqual([2, 4, 8, 9, 15, 16, 22, 23, 29, 30]);
  });

  test('with the weekday chips adds no practice in the past', () => {
    phone.edit(11, 'allFuture', { weekdays: [1, 2] });
    expect(phone.listDays()).toEqual([2, 4, 9, 15, 16, 22, 23, 29, 30]);
  });
});

test('two phones that make the same move show it once', async () => {
  const otherPhone = await startPhone();
  for (const each of [phone, otherPhone]) each.edit(9, 'allFuture', { date: toMarchDay(10) });
  syncPhones(phone, otherPhone);
  expect(phone.listDays()).toEqual([2, 4, 10, 11, 17, 18, 24, 25, 31]);
});

test('a weekday that one phone adds while another moves to it has one practice', async () => {
  const otherPhone = await startPhone();
  phone.edit(23, 'allFuture', { date: toMarchDay(24) });
  otherPhone.edit(23, 'allFuture', { weekdays: [2, 3, 4] });
  syncPhones(phone, otherPhone);
  expect(phone.listDays().slice(6)).toEqual([24, 25, 31]);
});

test('removing a weekday also removes its dates with a note', () => {
  phone.edit(23, 'thisOne', { notes: 'Photo day' });
  phone.edit(11, 'allFuture', { weekdays: [4] });
  expect(phone.listDays()).toEqual([2, 4, 9, 11, 18, 25]);
});

test('a date that moves onto another weekday of its series moves alone', () => {
  const opened = phone.open(9);
  expect(listScopes(opened, { ...opened.initial, date: toMarchDay(11) })).toEqual(['thisOne']);
});

describe('moving a date by weeks for all future', () => {
  test('skips the dates in between', () => {
    phone.edit(9, 'allFuture', { date: toMarchDay(24) });
    expect(phone.listDays()).toEqual([2, 4, 24, 25, 31]);
  });

  test('moves the date itself to a day that the series no longer has', () => {
    phone.edit(18, 'allFuture', { weekdays: [4] });
    phone.edit(9, 'allFuture', { date: toMarchDay(23) });
    expect(phone.listDays()).toEqual([2, 4, 23, 25]);
  });

  test('can be taken back', () => {
    phone.edit(9, 'allFuture', { date: toMarchDay(23) });
    phone.edit(23, 'allFuture', { date: toMarchDay(16) });
    expect(phone.listDays()).toEqual([2, 4, 16, 18, 23, 25, 30]);
  });

  test('starts the series earlier from its first date', async () => {
    const latePhone = await startPhone([{ ...PRACTICE, startDate: toMarchDay(23) }]);
    latePhone.edit(23, 'allFuture', { date: toMarchDay(16) });
    expect(latePhone.listDays()).toEqual([16, 18, 23, 25, 30]);
    expect(latePhone.find(18)?.location).toBe('Oak Park');
  });

  test('is not offered back across other dates', () => {
    const opened = phone.open(23);
    expect(listScopes(opened, { ...opened.initial, date: toMarchDay(9) })).toEqual(['thisOne']);
  });
});

describe('the end of a series', () => {
  test('takes a later date that was changed alone', () => {
    phone.edit(23, 'thisOne', { date: toMarchDay(24) });
    phone.remove(16, 'allFuture');
    expect(phone.listDays()).toEqual([2, 4, 9, 11]);
  });

  test('spares a date that was moved to before it', () => {
    phone.edit(18, 'thisOne', { date: toMarchDay(15) });
    phone.remove(16, 'allFuture');
    expect(phone.listDays()).toEqual([2, 4, 9, 11, 15]);
  });

  test('can be cleared after it spared a date from weeks later', () => {
    phone.edit(30, 'thisOne', { date: toMarchDay(6) });
    phone.remove(9, 'allFuture');
    expect(phone.listDays()).toEqual([2, 4, 6]);
    phone.edit(2, 'allFuture', { endDate: null });
    expect(phone.listDays()).toEqual([2, 4, 6, 9, 11, 16, 18, 23, 25]);
  });

  test('is this date when Repeat is turned off', () => {
    phone.edit(9, 'allFuture', { repeats: false });
    expect(phone.listDays()).toEqual([2, 4, 9]);
  });

  test('shows in the form after "delete all future"', () => {
    phone.remove(16, 'allFuture');
    expect(phone.open(2).initial.endDate).toBe(toMarchDay(15));
  });

  test('can be moved later, with the changes that were made since', () => {
    phone.edit(2, 'allFuture', { endDate: toMarchDay(10) });
    phone.edit(4, 'allFuture', { location: 'Gym' });
    phone.edit(2, 'allFuture', { endDate: toMarchDay(17) });
    expect(phone.listSchedule().at(-1)).toMatchObject({ day: toMarchDay(16), location: 'Gym' });
    expect(phone.open(2).initial.endDate).toBe(toMarchDay(17));
  });

  test('can be cleared', () => {
    phone.remove(16, 'allFuture');
    phone.edit(2, 'allFuture', { endDate: null });
    expect(phone.listDays()).toHaveLength(9);
  });
});

test('ending a team’s repeats leaves other teams’ series and next season’s alone', async () => {
  const teamPhone = await startPhone([
    record('team', { id: 'futsal' }),
    { ...PRACTICE, teamId: 'futsal' },
    record('eventSeries', { id: 'club', weekdays: [6], startDate: toMarchDay(6), endDate: toMarchDay(20) }),
    record('eventSeries', { id: 'next', teamId: 'futsal', weekdays: [1], startDate: toMarchDay(29) }),
  ]);
  const { recordSet, createId } = teamPhone.getContext();
  const season = { athleteId: 'sam', teamId: 'futsal', lastDay: toMarchDay(9) };
  applyWrites(teamPhone.records, planTeamRepeatsEnd(recordSet, season, createId));
  expect(teamPhone.listDays()).toEqual([2, 4, 6, 9, 13, 20, 29]);
});
