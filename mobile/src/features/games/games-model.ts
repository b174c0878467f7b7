import type { Day } from '@cleatbook/domain/days';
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
  /** A season year's name, or an ended season's id. Without it, the latest year. */
  seasonKey?: string;
  /** Without it, every team. */
  teamId?: string;
}

export interface GamesModel {
  teams: Team[];
  years: SeasonYear[];
  endedSeasons: EndedSeason[];
  year: SeasonYear;
  /** If one is selected, it takes the place of `year`. */
  endedSeason: EndedSeason | undefined;
  teamId: string | undefined;
  /** Newest first. */
  reviews: Review[];
  totals: GameTotals;
  duplicatePairs: [Review, Review][];
}

export function buildGamesModel(recordSet: RecordSet, athleteId: string, filter: GamesFilter, today: Day): GamesModel {
  const teams = listTeams(recordSet, athleteId);
  const years = listSeasonYears(recordSet, athleteId);
  const endedSeasons = listEndedSeasons(recordSet, athleteId);
  const year = years.find(({ name }) => name === filter.seasonKey) ?? getLatestSeasonYear(recordSet, athleteId, today);
  const endedSeason = endedSeasons.find(({ id }) => id === filter.seasonKey);
  const teamId = (endedSeason?.team ?? teams.find(({ id }) => id === filter.teamId))?.id;
  const { from, to } = endedSeason ?? year;
  const reviews = sortWithinDays(recordSet, listReviews(recordSet, athleteId, { from, to, teamId }));
  const duplicatePairs = listDuplicatePairs(recordSet, reviews);
  return { teams, years, endedSeasons, year, endedSeason, teamId, reviews, totals: getTotals(reviews), duplicatePairs };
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
