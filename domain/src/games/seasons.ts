import type { Day } from '../days';
import { compareText, groupBy, memoize } from '../lists';
import { getSeasonStartYear } from '../periods';
import type { RecordSet } from '../records/record-set';
import type { ActiveRecord } from '../records/registry';
import { createTeamResolver, listTeams, type Team } from '../teams/teams';
import { type GameTotals, getTotals } from './totals';

type Review = ActiveRecord<'gameReview'>;

/** Both days are included. */
interface DayRange {
  from: Day;
  to: Day;
}

export interface SeasonYear extends DayRange {
  /** "2026–27" */
  name: string;
}

export interface ReviewFilter extends DayRange {
  /** Without it, the games of every team pass. */
  teamId?: string;
}

function createSeasonYear(firstYear: number): SeasonYear {
  const name = `${firstYear}–${String(firstYear + 1).slice(2)}`;
  return { name, from: `${firstYear}-08-01`, to: `${firstYear + 1}-07-31` };
}

/** A season year runs from August 1 to July 31, as youth soccer's registration year does. */
export function getSeasonYear(day: Day): SeasonYear {
  return createSeasonYear(getSeasonStartYear(day));
}

const groupByFirstYear = memoize((reviews: readonly Review[]) =>
  groupBy(reviews, ({ date }) => getSeasonStartYear(date)),
);

/** The season years that have a review, newest first. */
export function listSeasonYears(recordSet: RecordSet, athleteId: string): SeasonYear[] {
  return [...groupByFirstYear(recordSet.list('gameReview', athleteId)).keys()]
    .sort((a, b) => b - a)
    .map(createSeasonYear);
}

/** The season year of `day` or, until that has a review, the last one that does. */
export function getLatestSeasonYear(recordSet: RecordSet, athleteId: string, day: Day): SeasonYear {
  return listSeasonYears(recordSet, athleteId).find(({ from }) => from <= day) ?? getSeasonYear(day);
}

/** The reviews that pass `filter`, newest date first. */
export function listReviews(recordSet: RecordSet, athleteId: string, { from, to, teamId }: ReviewFilter): Review[] {
  const resolveTeam = createTeamResolver(recordSet, athleteId);
  return recordSet
    .listRecent('gameReview', athleteId, from)
    .filter(({ date }) => date >= from && date <= to)
    .filter((review) => teamId === undefined || resolveTeam(review.teamId, review.date).id === teamId)
    .sort((a, b) => compareText(b.date, a.date) || compareText(b.id, a.id));
}

/** The totals of each team that has a review in `range`. */
export function listTeamTotals(
  recordSet: RecordSet,
  athleteId: string,
  { from, to }: DayRange,
): { team: Team; totals: GameTotals }[] {
  return listTeams(recordSet, athleteId)
    .map((team) => ({ team, totals: getTotals(listReviews(recordSet, athleteId, { from, to, teamId: team.id })) }))
    .filter(({ totals }) => totals.gameCount > 0);
}
