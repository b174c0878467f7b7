import { createRecordSet, record } from '@cleatbook/test/support/records';
import { expect, test } from 'vitest';
import { buildGamesModel } from './games-model';

const TODAY = '2027-03-10';
const FALL = [record('season', { endDate: '2026-11-22' }), record('gameReview', { date: '2026-11-22' })];

test('the season after an ended one has only the games since', () => {
  const recordSet = createRecordSet(...FALL, record('gameReview', { id: 'winter', date: '2026-11-28' }));
  const [current] = buildGamesModel(recordSet, 'sam', {}, TODAY).seasons;
  expect(buildGamesModel(recordSet, 'sam', { seasonKey: current?.id }, TODAY).reviews).toMatchObject([
    { id: 'winter' },
  ]);
});

test('a season with no game yet is not listed', () => {
  expect(buildGamesModel(createRecordSet(...FALL), 'sam', {}, TODAY).seasons).toMatchObject([{ to: '2026-11-22' }]);
});
