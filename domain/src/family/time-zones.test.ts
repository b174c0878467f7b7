import { expect, test } from 'vitest';
import { family } from './records';
import { suggestZones } from './time-zones';

test.each([
  [' new york ', 'America/New_York'],
  ['america / los angeles', 'America/Los_Angeles'],
  ['europe/vienna', 'Europe/Vienna'],
  ['Asia/Kolkata', 'Asia/Kolkata'],
  ['utc', 'UTC'],
])('the time zone "%s" is %s', (typed, zone) => {
  expect(family.fields.shape.timeZone.parse(typed)).toBe(zone);
});

test('the phone’s own zone is offered before those that begin like what was typed', () => {
  expect(suggestZones('lo', 'Asia/Tokyo')).toEqual(['Asia/Tokyo', 'America/Los_Angeles', 'Europe/London']);
});
