import type { SyncRecord } from '@cleatbook/domain/records/registry';
import { createEventSchema } from '@cleatbook/domain/schedule/event-form';
import { planSave, type Scope } from '@cleatbook/domain/schedule/writes';
import { expect, test } from 'vitest';
import { saveTeamChange } from '@/features/schedule/event-actions';
import { record } from '../support/records';
import { PRACTICE, startPhone, toId, toMarchDay } from './offline-phone';

async function moveToFutsal(records: SyncRecord[], target: number | string, scope: Scope) {
  const phone = await startPhone([record('team', { id: 'futsal' }), record('team', { id: 'school' }), ...records]);
  const opened = phone.open(target);
  const values = createEventSchema(opened).parse({ ...opened.initial, teamId: 'futsal' });
  await saveTeamChange(phone, opened, planSave(phone.getContext(), opened, values, scope), phone.today);
  return phone.recordStore.recordSet;
}

const GAME = record('event', { id: 'game', type: 'game' });

test.for([
  ['gameReview', { eventId: 'game' }],
  ['gameLog', { gameId: 'game' }],
] as const)('a game’s %s follows it to another team', async ([type, link]) => {
  const recordSet = await moveToFutsal([GAME, record(type, { id: 'log', ...link })], 'game', 'thisOne');
  expect(recordSet.get(type, 'log')?.teamId).toBe('futsal');
});

test('a review that the family gave another team stays with it', async () => {
  const review = record('gameReview', { id: 'game', eventId: 'game', teamId: 'school' });
  expect((await moveToFutsal([GAME, review], 'game', 'thisOne')).get('gameReview', 'game')?.teamId).toBe('school');
});

test.for([
  ['thisOne', [undefined, 'futsal', undefined]],
  ['allFuture', [undefined, 'futsal', 'futsal']],
] as const)('workouts follow the dates that a change for %s reaches', async ([scope, expected]) => {
  const workouts = [2, 4, 9].map((day) =>
    record('workout', { id: toId(day), eventId: toId(day), date: toMarchDay(day) }),
  );
  const recordSet = await moveToFutsal([PRACTICE, ...workouts], 4, scope);
  expect(workouts.map(({ id }) => recordSet.get('workout', id)?.teamId)).toEqual(expected);
});
