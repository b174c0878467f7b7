import { expect, test } from 'vitest';
import { filterOptions } from '@/components/form/select-model';
import { listTimeZoneOptions } from './time-zone-options';

test.each([
  ['BST', 'Europe/London'],
  ['EST', 'America/New_York'],
  ['vienna', 'Europe/Vienna'],
  ['Houston', 'America/Chicago'],
  ['denmark', 'Europe/Copenhagen'],
])('a search for %s finds %s first', (query, expected) => {
  expect(filterOptions(listTimeZoneOptions(), query)[0]?.value).toBe(expected);
});

test('a preferred zone is listed only once, at the top', () => {
  expect(
    listTimeZoneOptions('Asia/Tokyo')
      .map(({ value }) => value)
      .lastIndexOf('Asia/Tokyo'),
  ).toBe(0);
});
