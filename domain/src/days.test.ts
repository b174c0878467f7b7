import { expect, test, vi } from 'vitest';
import { daysBetween, shiftDay, weekStart } from './days';

const TIME_ZONES = ['America/Los_Angeles', 'Pacific/Kiritimati'];

test.each(TIME_ZONES)('shiftDay crosses a leap day and a clock change in %s', (timeZone) => {
  vi.stubEnv('TZ', timeZone);
  expect(shiftDay('2028-02-28', 14)).toBe('2028-03-13');
});

test.each(TIME_ZONES)('daysBetween counts whole days across a clock change in %s', (timeZone) => {
  vi.stubEnv('TZ', timeZone);
  expect(daysBetween('2027-11-08', '2027-11-06')).toBe(-2);
});

test.each(TIME_ZONES)('a week runs from Monday to Sunday in %s', (timeZone) => {
  vi.stubEnv('TZ', timeZone);
  expect(['2026-12-28', '2027-01-03', '2027-01-04'].map(weekStart)).toEqual(['2026-12-28', '2026-12-28', '2027-01-04']);
});
