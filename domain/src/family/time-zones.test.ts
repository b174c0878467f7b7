import { expect, test } from 'vitest';
import { family } from './records';
import { listTimeZones } from './time-zones';

test.each([
  [' new york ', 'America/New_York'],
  ['america / los angeles', 'America/Los_Angeles'],
  ['europe/vienna', 'Europe/Vienna'],
  ['Asia/Kolkata', 'Asia/Kolkata'],
  ['utc', 'UTC'],
])('the time zone "%s" is %s', (typed, zone) => {
  expect(family.fields.shape.timeZone.parse(typed)).toBe(zone);
});

test('a preferred zone is listed only once, before the common ones', () => {
  expect(listTimeZones('Asia/Tokyo').lastIndexOf('Asia/Tokyo')).toBe(0);
});
