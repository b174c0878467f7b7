import { type Day, daysBetween, shiftDay } from '../days';
import { formatDistance } from '../fitness/distance';
import { formatOpponent, formatShootout, formatShortResult } from '../games/results';
import { listReviews } from '../games/seasons';
import { getTotals } from '../games/totals';
import { compareText, groupBy } from '../lists';
import { type ActiveRecord, getRecordKey } from '../records/registry';
import { createTeamResolver } from '../teams/teams';
import { listTimeOffDates } from '../time-off/time-off';
import { listHomeWorkouts } from '../training/history';
import { pluralize } from '../words';
import { type DayRange, formatMonthDay, formatRange, isWithin } from './range';
import {
  createLimitedRows,
  getEarliestDay,
  getFamilyUnit,
  isNewEntry,
  joinFacts,
  type ReportRow,
  type ReportScope,
} from './rows';
import { getPublicOpponent, isScheduleTitle } from './schedule-text';

type Workout = ActiveRecord<'workout'>;
type Review = ActiveRecord<'gameReview'>;

const MAX_FOCUS_SKILLS = 3;
const TIME_OFF_LOOKAHEAD_DAYS = 28;

function getFirstDay(entries: readonly { date: Day }[]): Day | undefined {
  return getEarliestDay(entries.map(({ date }) => date));
}

function sumMinutes(workouts: readonly Workout[]): number {
  return workouts.reduce((total, { durationMin }) => total + durationMin, 0);
}

function createWorkoutRow(
  { recordSet }: ReportScope,
  key: string,
  label: string,
  workouts: readonly Workout[],
): ReportRow {
  // Summed in whole meters, so that the total does not depend on the order of `workouts`.
  const meters = workouts.reduce((total, { distanceKm }) => total + Math.round((distanceKm ?? 0) * 1000), 0);
  return {
    key,
    label: joinFacts(label, meters && formatDistance(meters / 1000, getFamilyUnit(recordSet))),
    value: `${sumMinutes(workouts)} min`,
    firstDay: getFirstDay(workouts),
  };
}

export function createHomeRows(scope: ReportScope): ReportRow[] {
  const { recordSet, athleteId, range } = scope;
  const workouts = listHomeWorkouts(recordSet, athleteId, range.from, range.to).filter((workout) =>
    isNewEntry(scope, workout, workout.date),
  );
  if (workouts.length === 0) return [];
  const drillCount = workouts.filter(({ isSingleDrill }) => isSingleDrill).length;
  const sessionCount = workouts.length - drillCount;
  const label = joinFacts(
    sessionCount && pluralize(sessionCount, 'home session'),
    drillCount && pluralize(drillCount, 'drill'),
  );
  const homeRow = createWorkoutRow(scope, 'home', label, workouts);

  const practicedIds = workouts.flatMap(({ skillIds }) => skillIds ?? []);
  const skillNames = [...groupBy(practicedIds, (skillId) => skillId)]
    .sort(([idA, usesA], [idB, usesB]) => usesB.length - usesA.length || compareText(idA, idB))
    .flatMap(([skillId]) => recordSet.get('skill', skillId)?.name ?? [])
    .slice(0, MAX_FOCUS_SKILLS);
  return skillNames.length > 0 ? [homeRow, { key: 'focus', label: `Working on: ${skillNames.join(', ')}` }] : [homeRow];
}

function isFromSchedule({ recordSet, athleteId }: ReportScope, { eventId, title }: Workout): boolean {
  return !!eventId || isScheduleTitle(recordSet, athleteId, title);
}

/** Splits the new workouts, other than home sessions, by team. One that is no team's goes to every reader. */
function partitionWorkouts(scope: ReportScope): { included: Workout[]; otherTeams: Workout[] } {
  const { recordSet, athleteId, teamIds, range } = scope;
  const resolveTeam = createTeamResolver(recordSet, athleteId);
  const isOtherTeams = (workout: Workout): boolean =>
    teamIds !== undefined &&
    !teamIds.includes(resolveTeam(workout.teamId, workout.date).id) &&
    (!!workout.teamId || isFromSchedule(scope, workout));
  const workouts = recordSet
    .list('workout', athleteId)
    .filter(({ date }) => date >= range.from)
    .filter((workout) => !workout.drillIds && isNewEntry(scope, workout, workout.date));
  const groups = groupBy(workouts, isOtherTeams);
  return { included: groups.get(false) ?? [], otherTeams: groups.get(true) ?? [] };
}

/** One row for each title, most minutes first. */
export function createWorkoutRows(scope: ReportScope): ReportRow[] {
  const getTitle = (workout: Workout): string => (isFromSchedule(scope, workout) ? 'Practice' : workout.title);
  const groups = [...groupBy(partitionWorkouts(scope).included, getTitle)]
    .map(([title, workouts]) => ({ title, workouts, minutes: sumMinutes(workouts) }))
    .sort((a, b) => b.minutes - a.minutes || compareText(a.title, b.title));
  return createLimitedRows(
    scope,
    groups,
    ({ title, workouts }) =>
      createWorkoutRow(
        scope,
        `workout/${title}`,
        joinFacts(title, workouts.length > 1 && `${workouts.length} times`),
        workouts,
      ),
    (remainingGroups) => {
      const workouts = remainingGroups.flatMap((group) => group.workouts);
      return createWorkoutRow(scope, 'more/workouts', `${workouts.length} other workouts`, workouts);
    },
  );
}

function formatGameTotals(reviews: readonly Review[]): string {
  const { minutes, goals, assists, saves } = getTotals(reviews);
  return joinFacts(
    minutes !== undefined && `${minutes} min`,
    goals && pluralize(goals, 'goal'),
    assists && pluralize(assists, 'assist'),
    saves && pluralize(saves, 'save'),
  );
}

function partitionReviews(scope: ReportScope): { included: Review[]; otherTeams: Review[] } {
  const { recordSet, athleteId, teamIds, range } = scope;
  const resolveTeam = createTeamResolver(recordSet, athleteId);
  const reviews = listReviews(recordSet, athleteId, range).filter((review) => isNewEntry(scope, review, review.date));
  const groups = groupBy(reviews, ({ teamId, date }) => teamIds?.includes(resolveTeam(teamId, date).id) ?? true);
  return { included: groups.get(true) ?? [], otherTeams: groups.get(false) ?? [] };
}

/** The new workouts and games that the reader does not get, because they are another team's. */
export function listOtherTeamEntries(scope: ReportScope): (Workout | Review)[] {
  return [...partitionWorkouts(scope).otherTeams, ...partitionReviews(scope).otherTeams];
}

/** Newest first. The games have their dates unless all are from the report's last seven days. */
export function createGameRows(scope: ReportScope): ReportRow[] {
  const reviews = partitionReviews(scope).included;
  const hasDates = daysBetween(getFirstDay(reviews) ?? scope.range.to, scope.range.to) >= 7;
  return createLimitedRows(
    scope,
    reviews,
    (review) => ({
      key: getRecordKey(review),
      label: joinFacts(
        hasDates && formatMonthDay(review.date),
        formatOpponent({ homeAway: review.homeAway, opponent: getPublicOpponent(review) }),
        formatGameTotals([review]),
        formatShootout(review),
      ),
      value: formatShortResult(review),
      firstDay: review.date,
    }),
    (earlierReviews) => ({
      key: 'more/games',
      label: joinFacts(`${earlierReviews.length} earlier games`, formatGameTotals(earlierReviews)),
      firstDay: getFirstDay(earlierReviews),
    }),
  );
}

/** The dates of time off from `firstDay` until four weeks after the report, if a parent shares them. */
export function listSharedTimeOff(
  { recordSet, athleteId, range, sharesTimeOff }: ReportScope,
  firstDay: Day,
): DayRange[] {
  const lastDay = shiftDay(range.to, TIME_OFF_LOOKAHEAD_DAYS);
  return sharesTimeOff ? listTimeOffDates(recordSet, athleteId, { from: firstDay, to: lastDay }) : [];
}

/** A period that reached the end of the last report's lookahead was sent without an end date, so it covers any end. */
function isTimeOffReported({ reportedTimeOff = [] }: ReportScope, period: DayRange, firstDay: Day): boolean {
  const previousLastDay = shiftDay(firstDay, TIME_OFF_LOOKAHEAD_DAYS - 1);
  return reportedTimeOff
    .filter((reported) => isWithin(reported, period.from))
    .some(({ to }) => to >= period.to || to >= previousLastDay);
}

function createTimeOffRows(scope: ReportScope, firstDay: Day): ReportRow[] {
  const lastDay = shiftDay(scope.range.to, TIME_OFF_LOOKAHEAD_DAYS);
  return listSharedTimeOff(scope, firstDay).map((period) => ({
    key: `timeOff/${period.from}`,
    label: 'Time off',
    // A period that was clipped at `lastDay` does not end there.
    value: period.to === lastDay ? `from ${formatMonthDay(period.from)}` : formatRange(period),
    firstDay: isTimeOffReported(scope, period, firstDay) ? undefined : firstDay,
  }));
}

function createOtherTeamRows(scope: ReportScope): ReportRow[] {
  const gameMinutes = getTotals(partitionReviews(scope).otherTeams).minutes ?? 0;
  const minutes = sumMinutes(partitionWorkouts(scope).otherTeams) + gameMinutes;
  const hours = Math.round(minutes / 6) / 10;
  return hours > 0 ? [{ key: 'otherTeams', label: 'With other teams', value: pluralize(hours, 'hour') }] : [];
}

export function createAvailabilityRows(scope: ReportScope, firstDay: Day): ReportRow[] {
  return [...createTimeOffRows(scope, firstDay), ...(scope.sharesOtherTeams ? createOtherTeamRows(scope) : [])];
}
