import type { Day } from '../days';
import { memoize, compareText, groupBy } from '../lists';
import type { RecordSet } from '../records/record-set';
import type { ActiveRecord } from '../records/registry';
import { type Result, resultOf } from './results';

type Review = ActiveRecord<'gameReview'>;

export interface Season {
  /** "2026–27" */
  name: string;
  /** Newest first. */
  games: readonly Review[];
  /** Wins, losses and draws: "7–3–2". */
  record: string;
  minutes: number;
  goals: number;
  assists: number;
}

/** A season runs from August 1 to July 31, as youth soccer's registration year does. */
function seasonName(day: Day): string {
  const firstYear = Number(day.slice(0, 4)) - (day.slice(5) < '08' ? 1 : 0);
  return `${firstYear}–${String(firstYear + 1).slice(2)}`;
}

function total(name: string, games: readonly Review[]): Season {
  const count = (result: Result): number => games.filter((game) => resultOf(game) === result).length;
  const sum = (field: 'minutesPlayed' | 'goals' | 'assists'): number =>
    games.reduce((all, game) => all + game[field], 0);
  const record = `${count('Won')}–${count('Lost')}–${count('Drew')}`;
  return { name, games, record, minutes: sum('minutesPlayed'), goals: sum('goals'), assists: sum('assists') };
}

const bySeason = memoize((reviews: readonly Review[]) => {
  const games = [...reviews].sort((a, b) => compareText(b.date, a.date) || compareText(b.id, a.id));
  return [...groupBy(games, (game) => seasonName(game.date))].map(([name, played]) => total(name, played));
});

/** The seasons that have a game, newest first. */
export function seasons(recordSet: RecordSet, athleteId: string): readonly Season[] {
  return bySeason(recordSet.list('gameReview', athleteId));
}

/** The season that a day falls in or, until that has a game, the last one that does. */
export function seasonOn(recordSet: RecordSet, athleteId: string, day: Day): Season {
  const name = seasonName(day);
  return seasons(recordSet, athleteId).find((season) => season.name <= name) ?? total(name, []);
}
