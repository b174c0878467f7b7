import { type Day, shiftDay, weekStart } from '../days';
import { memoize, compareText } from '../lists';
import type { ActiveRecord } from '../records/registry';

type Workout = ActiveRecord<'workout'>;

export interface Week {
  start: Day;
  minutes: number;
  workouts: Workout[];
}

const WEEKS_CHARTED = 6;
const REPEATS_OFFERED = 4;

const newestFirst = memoize((workouts: readonly Workout[]) =>
  [...workouts].sort(
    (a, b) => compareText(b.date, a.date) || compareText(b.updatedAt, a.updatedAt) || compareText(b.id, a.id),
  ),
);

/** The weeks that have a workout. Weeks and workouts are newest first. */
export const workoutWeeks = memoize((workouts: readonly Workout[]): readonly Week[] => {
  const weeks: Week[] = [];
  let week: Week | undefined;
  for (const workout of newestFirst(workouts)) {
    if (!week || workout.date < week.start) {
      week = { start: weekStart(workout.date), minutes: 0, workouts: [] };
      weeks.push(week);
    }
    week.minutes += workout.durationMin;
    week.workouts.push(workout);
  }
  return weeks;
});

/** The six weeks that end with this one, oldest first, empty ones too. */
export function chartedWeeks(weeks: readonly Week[], today: Day): Week[] {
  const monday = weekStart(today);
  return Array.from({ length: WEEKS_CHARTED }, (_, index) => {
    const start = shiftDay(monday, 7 * (index + 1 - WEEKS_CHARTED));
    return weeks.find((week) => week.start === start) ?? { start, minutes: 0, workouts: [] };
  });
}

/** The latest workout under each of the last few titles. */
export function recentWorkouts(workouts: readonly Workout[]): Workout[] {
  const byTitle = new Map<string, Workout>();
  for (const workout of newestFirst(workouts)) {
    const title = workout.title.toLowerCase();
    if (!byTitle.has(title)) byTitle.set(title, workout);
    if (byTitle.size === REPEATS_OFFERED) break;
  }
  return [...byTitle.values()];
}
