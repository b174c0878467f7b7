import { type Day, shiftDay, weekStart } from '../days';
import { compareText, groupBy, memoize } from '../lists';
import type { RecordSet } from '../records/record-set';
import type { ActiveRecord } from '../records/registry';
import type { Log } from '../today/logging';
import { sumLogMinutes } from './load';

type Workout = ActiveRecord<'workout'>;

export interface LogWeek {
  start: Day;
  logs: Log[];
}

export interface WeekTotal {
  start: Day;
  minutes: number;
}

const CHARTED_WEEK_COUNT = 6;
const MAX_RECENT_WORKOUT_COUNT = 4;

/** Sorts the distinct dates without a comparator, which costs far less than comparing thousands of logs. */
function sortNewestFirst<Item extends Log>(logs: readonly Item[]): Item[] {
  const logsByDate = groupBy(logs, ({ date }) => date);
  const compareWithinDay = (a: Log, b: Log): number => compareText(b.updatedAt, a.updatedAt) || compareText(b.id, a.id);
  const sortedLogs: Item[] = [];
  for (const date of [...logsByDate.keys()].sort().reverse()) {
    const dayLogs = logsByDate.get(date) ?? [];
    if (dayLogs.length > 1) dayLogs.sort(compareWithinDay);
    sortedLogs.push(...dayLogs);
  }
  return sortedLogs;
}

const sortWorkouts = memoize(sortNewestFirst<Workout>);

const getWeekGrouper = memoize((workouts: readonly Workout[]) =>
  memoize((reviews: readonly Log[]): readonly LogWeek[] => {
    const weeks: LogWeek[] = [];
    let week: LogWeek | undefined;
    for (const log of sortNewestFirst([...workouts, ...reviews])) {
      if (!week || log.date < week.start) {
        week = { start: weekStart(log.date), logs: [] };
        weeks.push(week);
      }
      week.logs.push(log);
    }
    return weeks;
  }),
);

/** Returns the weeks that have a workout or a reviewed game. Weeks and logs are newest first. */
export function listLogWeeks(recordSet: RecordSet, athleteId: string): readonly LogWeek[] {
  return getWeekGrouper(recordSet.list('workout', athleteId))(recordSet.list('gameReview', athleteId));
}

/** Returns the minutes done in the six weeks that end with this one, oldest first, empty weeks too. */
export function getWeekTotals(recordSet: RecordSet, athleteId: string, today: Day): WeekTotal[] {
  const weeks = listLogWeeks(recordSet, athleteId);
  return Array.from({ length: CHARTED_WEEK_COUNT }, (_, index) => {
    const start = shiftDay(weekStart(today), 7 * (index + 1 - CHARTED_WEEK_COUNT));
    const logs = weeks.find((week) => week.start === start)?.logs.filter(({ date }) => date <= today);
    return { start, minutes: sumLogMinutes(recordSet, logs ?? []) };
  });
}

/** Returns the latest workout under each of the last few titles. A home session is started, not typed, and is left out. */
export function listRecentWorkouts(workouts: readonly Workout[]): Workout[] {
  const byTitle = new Map<string, Workout>();
  for (const workout of sortWorkouts(workouts)) {
    const title = workout.title.toLowerCase();
    if (!workout.drillIds && !byTitle.has(title)) byTitle.set(title, workout);
    if (byTitle.size === MAX_RECENT_WORKOUT_COUNT) break;
  }
  return [...byTitle.values()];
}
