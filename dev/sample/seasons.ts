import { type Day, shiftDay } from '@cleatbook/domain/days';
import type { SampleContext, SampleWeek } from './context';

/** The first and last day of spring and fall, as `MM-DD`. */
const LEAGUE_SEASONS = [
  { from: '03-01', to: '06-07' },
  { from: '08-22', to: '11-15' },
];
const INDOOR_MONTHS = ['11', '12', '01', '02'];
const FRIENDLY_INTERVAL_WEEKS = 4;

function findLeagueSeason(day: Day): (typeof LEAGUE_SEASONS)[number] | undefined {
  return LEAGUE_SEASONS.find(({ from, to }) => day.slice(5) >= from && day.slice(5) <= to);
}

export function isLeagueDay({ hasOffSeason }: SampleContext, day: Day): boolean {
  return !hasOffSeason || findLeagueSeason(day) !== undefined;
}

export function isIndoorSeason(day: Day): boolean {
  return INDOOR_MONTHS.includes(day.slice(5, 7));
}

/** Between seasons there is a friendly each month, and each week around today, so that there is always a game to try. */
export function hasSaturdayGame(week: SampleWeek): boolean {
  const { monday, weeksAgo } = week;
  return isLeagueDay(week, shiftDay(monday, 5)) || weeksAgo <= 0 || weeksAgo % FRIENDLY_INTERVAL_WEEKS === 1;
}

/** Ends a league season in the week of its last game. */
export function addSeasonEnd({ add, athlete, monday, weeksAgo, hasOffSeason }: SampleWeek): void {
  const endDate = shiftDay(monday, 5);
  const season = findLeagueSeason(endDate);
  if (!hasOffSeason || weeksAgo < 1 || !season || findLeagueSeason(shiftDay(endDate, 7))) return;
  add('season', endDate, { athleteId: athlete.id, startDate: `${endDate.slice(0, 4)}-${season.from}`, endDate });
}
