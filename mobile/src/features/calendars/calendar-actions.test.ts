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
    saveCalendar(phone.session, 'feed', () => phone.records.save('calendarFeed', 'feed', { teamId: 'futsal' }));
    return phone.recordSet.get('gameReview', 'review')?.teamId;
  }

  test('moves the reviews of its games to that team', async () => {
    expect(await getReviewTeamId({ eventId: 'cup' })).toBe('futsal');
  });

  test('leaves a review that the family gave another team', async () => {
    expect(await getReviewTeamId({ eventId: 'cup', teamId: 'school' })).toBe('school');
  });

  test('leaves the review of another game', async () => {
    expect(await getReviewTeamId({ date: '2027-03-03' })).toBeUndefined();
  });
});
