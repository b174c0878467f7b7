import { type Day, shiftDay } from '@cleatbook/domain/days';
import type { FieldsInput } from '@cleatbook/domain/records/registry';

const INTERVAL_WEEKS = 26;

/** A family trip every half year, the latest of them two weeks ahead. */
export function createSampleTimeOff(athleteId: string, monday: Day, weeksAgo: number): FieldsInput<'timeOff'>[] {
  if ((weeksAgo + 2) % INTERVAL_WEEKS !== 0) return [];
  return [{ athleteId, reason: 'away', startDate: monday, endDate: shiftDay(monday, 3), notes: 'Visiting Grandma' }];
}
