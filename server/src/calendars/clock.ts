import type { Day } from '@cleatbook/domain/days';
import { toLocalTime } from '../lib/time-zones';
import { formatIso } from './times';

/** The current time in a family's zone. */
export interface FamilyClock {
  now: number;
  today: Day;
  getDay(event: { start: string }): Day;
  hasStarted(event: { start: string }): boolean;
}

export function createFamilyClock(now: number, timeZone: string): FamilyClock {
  const [instant, localTime] = [formatIso(now), formatIso(toLocalTime(timeZone, now))];
  return {
    now,
    today: localTime.slice(0, 10),
    getDay: ({ start }) =>
      (start.endsWith('Z') ? formatIso(toLocalTime(timeZone, Date.parse(start))) : start).slice(0, 10),
    hasStarted: ({ start }) => start <= (start.endsWith('Z') ? instant : localTime),
  };
}
