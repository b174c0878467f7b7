import { createSampleFamily } from '@cleatbook/dev/sample/family';
import { sampleRecords, YEAR_RECORD_COUNT } from '@cleatbook/dev/sample/records';
import { afterAll, expect, test } from 'vitest';
import { startServer } from './support/server';

const server = await startServer();
afterAll(() => server.stop());

test.each(['2024-02-29', '2024-07-14', '2024-12-30'])('the server accepts the sample family of %s', async (today) => {
  const { records } = await createSampleFamily(server.url, { seed: today, today, count: YEAR_RECORD_COUNT });
  expect(records).toHaveLength(YEAR_RECORD_COUNT);
});

test('a long sample repeats no record id', () => {
  const records = sampleRecords({ seed: 1, today: '2027-03-11', count: 20_000, authorMemberId: 'parent' });
  expect(new Set(records.map(({ recordType, id }) => `${recordType}/${id}`)).size).toBe(records.length);
});
