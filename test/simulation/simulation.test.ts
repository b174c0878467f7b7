import { RECORD_TYPES } from '@cleatbook/domain/records/registry';
import { expect, test } from 'vitest';
import { runHistories } from './history';
import { KINDS } from './kinds';

test('the simulation knows every record type', () => {
  expect(Object.keys(KINDS)).toEqual(RECORD_TYPES);
});

test('three phones lose nothing, whatever goes wrong', { timeout: 240_000 }, async () => {
  expect(await runHistories(Array.from({ length: 40 }, (_, index) => index + 1))).toEqual([]);
});
