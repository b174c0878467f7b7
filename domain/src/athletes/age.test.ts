import { expect, test } from 'vitest';
import { canSuggestHeading, formatAge, formatAgeGroup, getAge, getAgeWarning } from './age';

const today = '2027-01-09';

test('a child born in November 2016 is ten in January 2027', () => {
  expect(formatAge({ birthYear: 2016, birthMonth: 11 }, today)).toBe('10');
});

test('the age goes up in the birth month', () => {
  const birthDate = { birthYear: 2016, birthMonth: 11 };
  expect([getAge(birthDate, '2027-10-31'), getAge(birthDate, '2027-11-01')]).toEqual([10, 11]);
});

test('without a birth month, advice assumes the younger age all year', () => {
  expect([getAge({ birthYear: 2016 }, today), getAge({ birthYear: 2016 }, '2027-12-30')]).toEqual([10, 10]);
});

test('without a birth month, both possible ages are shown', () => {
  expect(formatAge({ birthYear: 2016 }, today)).toBe('10 or 11');
});

test.each([
  [2016, 8, '2027-07-31', 'U10'],
  [2016, 7, '2027-07-31', 'U11'],
  [2016, 8, '2027-08-01', 'U11'],
  [2016, null, today, 'U10/11'],
  [1985, 5, today, undefined],
  [2030, null, today, undefined],
])('the age group for year %s and month %s on %s is %s', (birthYear, birthMonth, day, expected) => {
  expect(formatAgeGroup({ birthYear, birthMonth }, day)).toBe(expected);
});

test.each([
  [2016, 11, false],
  [2015, 8, false],
  [2015, null, false],
  [2015, 7, true],
  [2014, null, true],
])('heading for year %s and month %s may be suggested: %s', (birthYear, birthMonth, expected) => {
  expect(canSuggestHeading({ birthYear, birthMonth }, today)).toBe(expected);
});

test('an age of 6 to 18 gives no warning', () => {
  expect(getAgeWarning({ birthYear: 2008, birthMonth: 11 }, today)).toBeUndefined();
  expect(getAgeWarning({ birthYear: 2021 }, today)).toBeUndefined();
});

test('the warning names the age', () => {
  expect(getAgeWarning({ birthYear: 2021, birthMonth: 11 }, today)).toMatch(/^That is age 5\./);
  expect(getAgeWarning({ birthYear: 2030 }, today)).toMatch(/^That year is in the future\./);
});
