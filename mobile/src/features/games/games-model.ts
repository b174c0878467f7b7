import { type Day, shiftDay } from '@cleatbook/domain/days';
import { listDuplicatePairs } from '@cleatbook/domain/games/duplicates';
import { sortWithinDays } from '@cleatbook/domain/games/order';
import { getLatestSeasonYear, listReviews, listSeasonYears, type SeasonYear } from '@cleatbook/domain/games/seasons';
import { type GameTotals, getTotals } from '@cleatbook/domain/games/totals';
import type { RecordSet } from '@cleatbook/domain/records/record-set';
import type { ActiveRecord } from '@cleatbook/domain/records/registry';
import { type EndedSeason, listEndedSeasons } from '@cleatbook/domain/teams/seasons';
import { listTeams, type Team } from '@cleatbook/domain/teams/teams';

type Review = ActiveRecord<'gameReview'>;

export interface GamesFilter {
  /** A season year's name, or the id of one of `seasons`. Without it, the latest year. */
  seasonKey?: string;
  /** Without it, every team. */
  teamId?: string;
}

/** An ended season, or the one that follows it up to today. */
export type Season = EndedSeason & { isCurrent?: boolean };

export interface GamesModel {
  teams: Team[];
  years: SeasonYear[];
  seasons: Season[];
  year: SeasonYear;
  /** If one is selected, it takes the place of `year`. */
  season: Season | undefined;
  teamId: string | undefined;
  /** Newest first. */
  reviews: Review[];
  totals: GameTotals;
  duplicatePairs: [Review, Review][];
}

/** The ended seasons, after the current season of each team that has played since its last one. */
function listSeasons(recordSet: RecordSet, athleteId: string, today: Day): Season[] {
  const endedSeasons = listEndedSeasons(recordSet, athleteId);
  const currentSeasons = endedSeasons
    .filter((season) => season === endedSeasons.find(({ team }) => team.id === season.team.id))
    .map((last) => ({ ...last, id: `after:${last.id}`, from: shiftDay(last.to, 1), to: today, isCurrent: true }))
    .filter(({ from, to, team }) => listReviews(recordSet, athleteId, { from, to, teamId: team.id }).length > 0);
  return [...currentSeasons, ...endedSeasons];
}

export function buildGamesModel(recordSet: RecordSet, athleteId: string, filter: GamesFilter, today: Day): GamesModel {
  const teams = listTeams(recordSet, athleteId);
  const years = listSeasonYears(recordSet, athleteId);
  const seasons = listSeasons(recordSet, athleteId, today);
  const year = years.find(({ name }) => name === filter.seasonKey) ?? getLatestSeasonYear(recordSet, athleteId, today);
  const season = seasons.find(({ id }) => id === filter.seasonKey);
  const teamId = (season?.team ?? teams.find(({ id }) => id === filter.teamId))?.id;
  const { from, to } = season ?? year;
  const reviews = sortWithinDays(recordSet, listReviews(recordSet, athleteId, { from, to, teamId }));
  const duplicatePairs = listDuplicatePairs(recordSet, reviews);
  return { teams, years, seasons, year, season, teamId, reviews, totals: getTotals(reviews), duplicatePairs };
}

/** A total that no game knows is a dash. A keeper's goals and assists are shown only once there are any. */
export function getFigures(totals: GameTotals, isKeeper: boolean): { title: string; value: string | number }[] {
  return [
    { title: 'W–L–D', value: totals.record, isVisible: true },
    { title: 'Minutes', value: totals.minutes, isVisible: true },
    { title: 'Saves', value: totals.saves, isVisible: isKeeper || !!totals.saves },
    { title: 'Clean sheets', value: totals.cleanSheets, isVisible: isKeeper },
    { title: 'Goals', value: totals.goals, isVisible: !isKeeper || !!totals.goals },
    { title: 'Assists', value: totals.assists, isVisible: !isKeeper || !!totals.assists },
  ]
    .filter(({ isVisible }) => isVisible)
    .map(({ title, value }) => ({ title, value: value ?? '—' }));
}
