import { expect, test } from 'vitest';
import { getPeriodStart } from './periods';

test.each([
  ['3m', '2027-05-31', '2027-02-28'],
  ['6m', '2027-01-09', '2026-07-09'],
  ['1y', '2027-01-09', '2026-01-09'],
  ['season', '2027-07-31', '2026-08-01'],
  ['season', '2027-08-01', '2027-08-01'],
] as const)('the period %s that ends on %s starts on %s', (period, today, expected) => {
  expect(getPeriodStart(period, today)).toBe(expected);
});
