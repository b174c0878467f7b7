import type { SyncRecord } from '@cleatbook/domain/records/registry';
import { TestPhone } from '@cleatbook/test/support/phone';
import { record } from '@cleatbook/test/support/records';
import { describe, expect, test } from 'vitest';
import { hideClubEvent, saveCalendar } from './calendar-actions';

async function startPhone(...records: SyncRecord[]) {
  const phone = await TestPhone.startFromSample({}, Date.UTC(2027, 2, 12));
  const calendar = [record('calendarFeed', { id: 'feed' }), record('feedEvent', { id: 'cup' })];
  phone.session.recordStore.receive([record('athlete'), ...calendar, ...records]);
  return phone;
}

test('hiding a club event offline keeps the reminder that another phone set', async () => {
  const phone = await startPhone();
  hideClubEvent(phone.records, { id: 'cup', athleteId: 'sam' });
  phone.session.recordStore.receive([record('feedEventNote', { id: 'cup', reminderMinutes: 120 })]);
  expect(phone.recordSet.get('feedEventNote', 'cup')).toMatchObject({ hidden: true, reminderMinutes: 120 });
});

describe('giving a calendar a team', () => {
  async function getReviewTeamId(reviewFields: object) {
    const teams = [record('team', { id: 'futsal' }), record('team', { id: 'school' })];
    const phone = await startPhone(...teams, record('gameReview', { id: 'review', ...reviewFields }));
    await saveCalendar(phone.session, 'feed', { teamId: 'futsal' });
    return phone.recordSet.get('gameReview', 'review')?.teamId;
  }

  test('moves the reviews of its games to that team', async () => {
    expect(await getReviewTeamId({ eventId: 'cup' })).toBe('futsal');
  });

  test('leaves a review that the family gave another team', async () => {
    expect(await getReviewTeamId({ eventId: 'cup', teamId: 'school' })).toBe('school');
  });

  test('saves many logs in small transactions, with the calendar last', async () => {
    const ids = Array.from({ length: 40 }, (_, index) => `practice-${index}`);
    const phone = await startPhone(
      ...ids.flatMap((id) => [record('feedEvent', { id }), record('workout', { id, eventId: id })]),
    );
    const queueLengths = [0];
    phone.session.recordStore.state.subscribe(({ queue }) => queueLengths.push(queue.length));
    await saveCalendar(phone.session, 'feed', { teamId: 'futsal' });
    const transactionSizes = queueLengths.slice(1).map((length, index) => length - queueLengths[index]!);
    expect(transactionSizes).toEqual([...Array(10).fill(4), 1]);
  });

  test('leaves the review of another game', async () => {
    expect(await getReviewTeamId({ date: '2027-03-03' })).toBeUndefined();
  });
});
