import { createRecordSet, record } from '@cleatbook/test/support/records';
import { expect, test } from 'vitest';
import { shiftDay } from '../days';
import type { SyncRecord } from '../records/registry';
import { findTest, listTests } from './catalogue';
import { isGrowingFast } from './growth';
import { findPersonalBest, getTestHistory, listPersonalBests } from './results';
import { getDayResult, listRoundTests } from './round';

const TODAY = '2027-03-10';

/** One result a day from March 1, with the ids r0, r1 and so on. */
function createResults(testId: string, values: number[]) {
  return values.map((value, index) =>
    record('testResult', { id: `r${index}`, testId, value, date: shiftDay('2027-03-01', index) }),
  );
}

function getHistory(testId: string, records: SyncRecord[], lastDay?: string) {
  const recordSet = createRecordSet(...records);
  return getTestHistory(recordSet, 'sam', findTest(recordSet, testId)!, lastDay);
}

test('ten tests come before the family’s own', () => {
  const tests = listTests(createRecordSet(record('fitnessTest', { id: 'own' })));
  expect(tests.findIndex(({ id }) => id === 'own')).toBe(10);
});

test.each([
  ['a first result is no personal best', 'juggling', [12], []],
  ['a tie is no personal best', 'juggling', [12, 12], []],
  ['a personal best beats every earlier result', 'juggling', [12, 19, 14, 18, 23], [19, 23]],
  ['a sprint that is 0.1 s faster is no personal best', 'sprint-20m', [4.2, 4.1], []],
  ['a sprint that is 0.2 s faster is a personal best', 'sprint-20m', [4.1, 3.9], [3.9]],
  ['a slower sprint is no personal best', 'sprint-20m', [4.1, 4.6], []],
  ['a height is no personal best', 'height', [1.4, 1.45], []],
])('%s', (_, testId, values, expected) => {
  const { personalBests } = getHistory(testId, createResults(testId, values));
  expect(personalBests.map(({ result }) => result.value)).toEqual(expected);
});

test('the best sprint is the fastest, even without a personal best', () => {
  expect(getHistory('sprint-20m', createResults('sprint-20m', [4.2, 4.1, 4.4])).best?.value).toBe(4.1);
});

test('height has no best', () => {
  expect(getHistory('height', createResults('height', [1.4, 1.45])).best).toBeUndefined();
});

test('a custom test can be better when lower', () => {
  const records = [record('fitnessTest', { id: 'own', better: 'lower' }), ...createResults('own', [9, 11, 7])];
  expect(getHistory('own', records).personalBests).toMatchObject([{ result: { value: 7 }, previous: { value: 9 } }]);
});

test('a custom test from a newer release reads as a count with no best', () => {
  const recordSet = createRecordSet({ ...record('fitnessTest', { id: 'own' }), measure: 'speed', better: 'closer' });
  expect(findTest(recordSet, 'own')).toMatchObject({ measure: 'count', better: 'neither' });
});

test('the results of one day are ordered by their creation', () => {
  const records = [
    record('testResult', { id: 'a', value: 9, createdAt: '2027-03-10T18:05:00.000Z' }),
    record('testResult', { id: 'b', value: 14, createdAt: '2027-03-10T18:00:00.000Z' }),
  ];
  expect(getHistory('juggling', records).last?.id).toBe('a');
});

test('a sibling’s results are not in the history', () => {
  const records = [record('athlete', { id: 'mia' }), record('testResult', { athleteId: 'mia' })];
  expect(getHistory('juggling', records).results).toEqual([]);
});

test('a history up to a day leaves later results out', () => {
  expect(getHistory('juggling', createResults('juggling', [5, 8, 20]), '2027-03-02').best?.value).toBe(8);
});

test('a backdated result that has been beaten earns no ticket', () => {
  const recordSet = createRecordSet(...createResults('juggling', [5, 8, 20]));
  expect(findPersonalBest(recordSet, 'r1')).toBeUndefined();
  expect(findPersonalBest(recordSet, 'r2')?.previous.value).toBe(8);
});

test('a range has one personal best a test, compared with the best before the range', () => {
  const recordSet = createRecordSet(...createResults('juggling', [5, 8, 12, 15, 30]));
  expect(listPersonalBests(recordSet, 'sam', { from: '2027-03-03', to: '2027-03-04' })).toMatchObject([
    { result: { value: 15 }, previous: { value: 8 } },
  ]);
});

test('the result of a day is the best of its tries', () => {
  const recordSet = createRecordSet(
    ...[4.4, 4.1, 4.3].map((value) => record('testResult', { testId: 'sprint-20m', value })),
  );
  expect(getDayResult(recordSet, 'sam', findTest(recordSet, 'sprint-20m')!, TODAY)?.value).toBe(4.1);
});

test.each([
  ['2027-02-10', false],
  ['2026-12-10', true],
  [TODAY, true],
])('a round after a height on %s includes height: %s', (date, expected) => {
  const recordSet = createRecordSet(record('testResult', { testId: 'height', value: 1.4, date }));
  expect(listRoundTests(recordSet, 'sam', TODAY).some(({ id }) => id === 'height')).toBe(expected);
});

test.each([
  ['1.8 cm in three months', true, { '2026-12-10': 1.4, [TODAY]: 1.418 }],
  ['1.8 cm in three long months', true, { '2026-11-01': 1.4, '2027-02-01': 1.418 }],
  ['1.7 cm in three months', false, { '2026-12-10': 1.4, [TODAY]: 1.417 }],
  ['3 cm in two months', false, { '2027-01-10': 1.4, [TODAY]: 1.43 }],
  ['3 cm in six months', false, { '2026-09-10': 1.4, [TODAY]: 1.43 }],
  ['a spurt that has ended', false, { '2026-06-10': 1.3, '2026-12-10': 1.4, [TODAY]: 1.405 }],
  ['a spurt measured a year ago', false, { '2025-12-10': 1.3, '2026-03-10': 1.34 }],
])('%s is fast growth: %s', (_, expected, heights) => {
  const records = Object.entries(heights).map(([date, value]) =>
    record('testResult', { testId: 'height', date, value }),
  );
  expect(isGrowingFast(getHistory('height', records).results, TODAY)).toBe(expected);
});
