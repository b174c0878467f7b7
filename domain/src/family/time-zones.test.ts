import { expect, test } from 'vitest';
import { family } from './records';

const { timeZone } = family.fields.shape;

test.each([
  [' new york ', 'America/New_York'],
  ['america / los angeles', 'America/Los_Angeles'],
  ['europe/vienna', 'Europe/Vienna'],
  ['Vienna', 'Europe/Vienna'],
  ['Asia/Kolkata', 'Asia/Kolkata'],
  ['utc', 'UTC'],
])('the time zone "%s" is %s', (input, expected) => {
  expect(timeZone.parse(input)).toBe(expected);
});

test.each(['BST', 'est', 'IST'])('the ambiguous abbreviation %s is refused', (input) => {
  expect(() => timeZone.parse(input)).toThrow('a name like America/Chicago');
});

test('a stored abbreviation is repaired to the zone that it was read as', () => {
  expect(family.repair({ timeZone: 'BST' })).toEqual({ timeZone: 'Asia/Dhaka' });
});
