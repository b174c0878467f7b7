import { shiftDay } from '@cleatbook/domain/days';
import type { SampleWeek } from './context';

const INTERVAL_WEEKS = 26;

/** The family is away from Monday to Friday every half year, next in two weeks. */
export function isAway({ weeksAgo }: SampleWeek): boolean {
  return (weeksAgo + 2) % INTERVAL_WEEKS === 0;
}

export function addTimeOff(week: SampleWeek): void {
  const { add, athlete, monday } = week;
  if (!isAway(week)) return;
  const dates = { startDate: monday, endDate: shiftDay(monday, 4) };
  add('timeOff', monday, { ...dates, athleteId: athlete.id, reason: 'away', notes: 'Visiting Grandma' });
}
