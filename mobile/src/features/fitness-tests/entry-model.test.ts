import { findTest } from '@cleatbook/domain/fitness-tests/catalogue';
import { createRecordSet } from '@cleatbook/test/support/records';
import { expect, test } from 'vitest';
import type { TestEntry } from '@/store/settings/fitness-tests';
import { listCurrentEntries, startEntryTimer, stepEntry, stopStopwatch } from './entry-model';

const getTest = (id: string) => findTest(createRecordSet(), id)!;
const EMPTY_ENTRY: TestEntry = { athleteId: 'sam', testId: 'any', day: '2027-03-10', isInRound: false };

function timeSprints(...durationsMs: number[]) {
  return durationsMs.reduce(
    (entry, durationMs) => stopStopwatch(getTest('sprint-20m'), startEntryTimer(entry, 1000), 1000 + durationMs),
    EMPTY_ENTRY,
  );
}

test('the stopwatch keeps the best of its tries', () => {
  expect(timeSprints(4230, 4480)).toMatchObject({ value: 4.2, tries: [4.2, 4.4] });
});

test('a false start is not a try', () => {
  expect(timeSprints(4230, 600)).toMatchObject({ value: 4.2, tries: [4.2] });
});

test('a stopwatch that was left running gives no value', () => {
  expect(timeSprints(3_600_000).value).toBeUndefined();
});

test.each([
  ['an empty count starts from 0', 'juggling', { step: 1, unit: 'km', lastValue: 14 }, 1],
  ['a count stops at 0', 'juggling', { step: -1, unit: 'km', lastValue: undefined }, 0],
  ['an empty length starts from the last', 'standing-jump', { step: 1, unit: 'mi', lastValue: 1.7272 }, 1.7526],
  ['a first height starts from the least', 'height', { step: 0.5, unit: 'km', lastValue: undefined }, 0.7],
] as const)('%s', (_, testId, options, expected) => {
  expect(stepEntry(getTest(testId), EMPTY_ENTRY, options).value).toBe(expected);
});

test('an entry lasts until the end of the next day', () => {
  expect(listCurrentEntries([EMPTY_ENTRY], '2027-03-11')).toHaveLength(1);
  expect(listCurrentEntries([EMPTY_ENTRY], '2027-03-12')).toHaveLength(0);
});
