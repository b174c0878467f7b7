import { getAge } from '../athletes/age';
import type { Day } from '../days';
import { getWeekLoad } from '../fitness/load';
import type { RecordSet } from '../records/record-set';
import type { ActiveRecord } from '../records/registry';
import { listOverlappingOccurrences } from '../schedule/occurrences';
import { isExcused } from '../time-off/attendance';
import { isOnTimeOff } from '../time-off/time-off';
import { listDayLogs } from '../today/logging';
import { listWeekSessions } from './history';
import { getHomePlan } from './home-plan';

const MIN_FREE_DAY_COUNT = 2;

export type NoOfferReason =
  'turnedOff' | 'timeOff' | 'doneToday' | 'restDay' | 'gameDay' | 'weekDone' | 'tooManyHours' | 'tooFewFreeDays';

/** Returns why no home session is offered on `today`, or `undefined` if one is. The session's own minutes count. */
export function getNoOfferReason(
  recordSet: RecordSet,
  athlete: ActiveRecord<'athlete'>,
  today: Day,
): NoOfferReason | undefined {
  const { sessionsPerWeek, durationMin } = getHomePlan(recordSet, athlete.id);
  if (sessionsPerWeek === 0) return 'turnedOff';
  if (isOnTimeOff(recordSet, athlete.id, today)) return 'timeOff';

  const sessions = listWeekSessions(recordSet, athlete.id, today);
  if (sessions.some(({ date }) => date === today)) return 'doneToday';

  const events = listOverlappingOccurrences(recordSet, athlete.id, today, today, today).filter(
    ({ cancelled }) => !cancelled,
  );
  if (events.some(({ type }) => type === 'rest')) return 'restDay';
  const hasGame =
    events.some((event) => event.type === 'game' && !isExcused(recordSet, event, today)) ||
    listDayLogs(recordSet, athlete.id, today).some(({ recordType }) => recordType === 'gameReview');
  if (hasGame) return 'gameDay';
  if (sessions.length >= sessionsPerWeek) return 'weekDone';

  const { doneMinutes, plannedMinutes, restDays } = getWeekLoad(recordSet, athlete.id, today);
  if (doneMinutes + plannedMinutes + durationMin > 60 * getAge(athlete, today)) return 'tooManyHours';
  if (restDays.filter((day) => day !== today).length < MIN_FREE_DAY_COUNT) return 'tooFewFreeDays';
  return undefined;
}
