import { createRecordSet, record } from '@cleatbook/test/support/records';
import { expect, test } from 'vitest';
import { findOccurrence } from './occurrences';
import { formatShortLocation, formatShortTitle } from './short-text';

test.each([
  ['Lakeside U13 Practice', 'Practice'],
  ['LAKESIDE U13 - Team photo', 'Team photo'],
  ['Lakeside U13', 'Lakeside U13'],
  ['Lakeside U13s pizza night', 'Lakeside U13s pizza night'],
  ['Lakeside U13-14 camp', 'Lakeside U13-14 camp'],
  ['Keeper training', 'Keeper training'],
])('in the calendar "Lakeside U13", the short title of "%s" is "%s"', (title, expected) => {
  const recordSet = createRecordSet(
    record('calendarFeed', { id: 'feed', name: 'Lakeside U13' }),
    record('feedEvent', { id: 'club', type: 'practice', title }),
  );
  expect(formatShortTitle(recordSet, findOccurrence(recordSet, 'sam', 'club')!)).toBe(expected);
});

test.each([
  ['CANCELED: Lakeside U13 Practice', 'Practice'],
  ['Canceled', 'Canceled'],
])('the short title of the canceled event "%s" is "%s"', (title, expected) => {
  const recordSet = createRecordSet(
    record('calendarFeed', { id: 'feed', name: 'Lakeside U13' }),
    record('feedEvent', { id: 'club', type: 'practice', title, cancelled: true }),
  );
  expect(formatShortTitle(recordSet, findOccurrence(recordSet, 'sam', 'club')!)).toBe(expected);
});

test.each([
  ['home', 'vs Northside'],
  ['away', 'at Northside'],
] as const)('the short title of a game marked %s is "%s"', (homeAway, expected) => {
  const recordSet = createRecordSet(record('event', { id: 'game', opponent: 'Northside', homeAway }));
  expect(formatShortTitle(recordSet, findOccurrence(recordSet, 'sam', 'game')!)).toBe(expected);
});

test.each([
  ['Memorial Field, 120 Main Street, Springfield, NJ 07081', 'Memorial Field'],
  ['Field 3, Oak Park', 'Field 3, Oak Park'],
  ['Oak Park, 3', 'Oak Park, 3'],
  ['120 Main Street, Springfield', '120 Main Street, Springfield'],
])('the short location of "%s" is "%s"', (location, expected) => {
  expect(formatShortLocation({ location })).toBe(expected);
});
