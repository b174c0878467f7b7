import { shiftDay, weekStart } from '@cleatbook/domain/days';
import { findNextWeekday, formatRecurrenceId } from '@cleatbook/domain/schedule/recurrence';
import type { SampleContext, SampleWeek } from './context';
import { isAway } from './time-off';

const TERM_WEEKS = 16;
const TITLE = 'Practice';
const ATTENDANCE_PERCENT = 94;

/** Adds the series of the term that ends with this week. The current term has no end, and moves in two weeks. */
function addSeries({ add, athlete, monday, weeksAgo, today }: SampleWeek, seriesId: string): void {
  const startDate = shiftDay(monday, -7 * (TERM_WEEKS - 1));
  const series = { ...athlete.practice, athleteId: athlete.id, type: 'practice' as const, title: TITLE, startDate };
  add('eventSeries', startDate, { ...series, endDate: weeksAgo > 0 ? shiftDay(monday, 6) : undefined }, seriesId);
  if (weeksAgo > 0) return;
  const changes = { location: 'Lincoln Turf', notes: 'Turf shoes' };
  const segment = { seriesId, startDate: shiftDay(monday, 14), overrides: Object.keys(changes) };
  add('eventSeries', today, { ...series, ...changes, ...segment });
}

/** Adds each term's repeating practice, and a workout or an absence for each practice that is over. */
export function addPractices(week: SampleWeek): void {
  const { add, getId, random, athlete, monday, weeksAgo, today } = week;
  const seriesId = getId('practice', athlete.id, Math.floor(weeksAgo / TERM_WEEKS));
  if (weeksAgo % TERM_WEEKS === 0) addSeries(week, seriesId);
  if (isAway(week)) return;
  const dates = athlete.practice.weekdays.map((weekday) => findNextWeekday(monday, weekday));
  for (const date of dates.filter((day) => day < today)) {
    const practice = { athleteId: athlete.id, date, eventId: formatRecurrenceId({ seriesId, date }) };
    const workout = { ...practice, title: TITLE, durationMin: athlete.practiceMinutes };
    if (random.chance(ATTENDANCE_PERCENT)) add('workout', date, workout, practice.eventId);
    else add('absence', date, practice, practice.eventId);
  }
}

/** Adds next week's rest day, and a training event with a reminder. */
export function addSingleEvents({ add, today }: SampleContext): void {
  const monday = shiftDay(weekStart(today), 7);
  const wednesday = shiftDay(monday, 2);
  const restTimes = { allDay: true, start: `${monday}T00:00`, end: `${monday}T23:59` };
  add('event', today, { ...restTimes, athleteId: 'sam', type: 'rest', title: 'Rest day' });
  add('event', today, {
    athleteId: 'sam',
    type: 'training',
    title: 'Speed session',
    start: `${wednesday}T16:30`,
    end: `${wednesday}T17:15`,
    location: 'Lincoln High track',
    notes: 'Running shoes, not cleats',
    reminderMinutes: 60,
  });
}
