import type { SyncRecord } from '@cleatbook/domain/records/registry';
import { expect, test } from 'vitest';
import { createHomeContext } from '@cleatbook/test/support/home';
import { record } from '@cleatbook/test/support/records';
import { buildHomeModel, getSelectedRow } from './home-model';
import { ROW_SOURCES } from './row-sources';
import { getChallengeRows } from './sources/challenge';
import { isAskingForPlayer } from './sources/player-question';
import { getReflectionRows } from './sources/reflection';

const createMember = (fields: object) => record('member', { id: 'me', role: 'athlete', ...fields });
const createOwnContext = (...records: SyncRecord[]) =>
  createHomeContext([createMember({ athleteId: 'sam' }), ...records], { isParent: false });

test.each([
  ['an athlete who has not answered', {}, true],
  ['an athlete whose player was deleted', { athleteId: 'deleted' }, true],
  ['an athlete who has answered', { athleteId: 'sam' }, false],
  ['a parent', { role: 'parent' }, false],
])('the player question for %s', (_, fields, expected) => {
  expect(isAskingForPlayer(createHomeContext([createMember(fields)]))).toBe(expected);
});

test('a draft about a sibling stays on an athlete’s own Home, under the sibling’s name', () => {
  const context = createOwnContext(record('athlete', { id: 'mia', name: 'Mia' }));
  const athletes = context.athletes.filter(({ id }) => id === 'sam');
  const drafts = [{ key: 'draft', title: 'Note', athleteId: 'mia', open() {}, discard() {} }];
  const { rows } = buildHomeModel(ROW_SOURCES, { ...context, athletes, drafts });
  expect(rows.filter(({ athleteId }) => athleteId === 'mia')).toMatchObject([{ athleteName: 'Mia', title: 'Draft' }]);
});

test('an athlete’s own Home selects the home session before an earlier practice', () => {
  const practice = record('event', { type: 'practice', start: '2027-03-09T17:00', end: '2027-03-09T18:00' });
  const context = createOwnContext(practice, record('skill', { id: 'close-control' }), record('skillRating'));
  expect(getSelectedRow(buildHomeModel(ROW_SOURCES, context).rows)?.id).toBe('home-session:sam');
});

test('a sibling’s events do not hide an athlete’s own next event', () => {
  const context = createOwnContext(
    record('athlete', { id: 'mia', name: 'Mia' }),
    record('eventSeries', { athleteId: 'mia', weekdays: [3, 4], startDate: '2027-03-10' }),
    record('event', { id: 'game', start: '2027-03-13T10:00', end: '2027-03-13T11:00' }),
  );
  const athletes = context.athletes.filter(({ id }) => id === 'sam');
  expect(buildHomeModel(ROW_SOURCES, { ...context, athletes }).rows[0]?.id).toBe('event:game');
});

test.each([
  ['yesterday’s game', { date: '2027-03-09' }, 1],
  ['an older game', { date: '2027-03-08' }, 0],
  ['a sibling’s game', { athleteId: 'mia' }, 0],
  ['a game with a feeling', { feeling: 'happy' }, 0],
  ['a game with a reflection', { reflection: 'Muddy' }, 0],
])('the question of how it felt for %s', (_, fields, expectedCount) => {
  expect(getReflectionRows(createOwnContext(record('gameReview', fields)))).toHaveLength(expectedCount);
});

test('the challenge is the ball test that was tried longest ago', () => {
  const context = createOwnContext(
    record('testResult', { testId: 'sprint-20m', date: '2027-01-01' }),
    record('testResult', { testId: 'juggling', date: '2027-02-01', value: 23 }),
    record('testResult', { testId: 'toe-taps', date: '2027-03-01' }),
  );
  expect(getChallengeRows(context)).toMatchObject([{ details: [{ facts: ['Juggling'], value: 'Best 23' }] }]);
});

test.each([
  ['during time off', record('timeOff')],
  ['after a ball test that day', record('testResult')],
])('there is no challenge %s', (_, cause) => {
  expect(getChallengeRows(createOwnContext(cause))).toEqual([]);
});
