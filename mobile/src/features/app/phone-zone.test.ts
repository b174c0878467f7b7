import { family } from '@cleatbook/domain/family/records';
import { afterAll, expect, test, vi } from 'vitest';
import { getPhoneTimeZone } from './phone-zone';

const system = vi.hoisted(() => ({ timeZone: '' }));
vi.mock('expo-localization', () => ({ getCalendars: () => [system] }));

const REFUSED_BY_HERMES_ON_IOS = ['US/Pacific', 'Asia/Kolkata'];
const { DateTimeFormat } = Intl;
vi.spyOn(Intl, 'DateTimeFormat').mockImplementation(function createFormat(locale, options) {
  if (REFUSED_BY_HERMES_ON_IOS.includes(options?.timeZone ?? '')) throw new RangeError('Incorrect timeZone');
  return new DateTimeFormat(locale, options);
});
afterAll(() => vi.restoreAllMocks());

test.each([
  ['America/Chicago', 'America/Chicago'],
  ['US/Pacific', 'America/Los_Angeles'],
  ['Asia/Kolkata', 'Asia/Kolkata'],
  ['Nowhere/Unknown', 'UTC'],
])('an iPhone in %s gives its family the time zone %s', (systemName, expected) => {
  system.timeZone = systemName;
  expect(family.fields.shape.timeZone.parse(getPhoneTimeZone())).toBe(expected);
});
