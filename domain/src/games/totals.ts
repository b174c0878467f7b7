import type { Fields } from '../records/registry';
import { getResult } from './results';

type Review = Fields<'gameReview'>;
type CountField = 'minutesPlayed' | 'goals' | 'assists' | 'saves' | 'goalsConceded';

/** Each total covers the games for which its value is known, and is undefined if there is no such game. */
export interface GameTotals {
  gameCount: number;
  /** Wins, losses and draws: "7–3–2". */
  record: string | undefined;
  minutes: number | undefined;
  goals: number | undefined;
  assists: number | undefined;
  saves: number | undefined;
  goalsConceded: number | undefined;
  /** Meaningful only for a keeper. */
  cleanSheets: number | undefined;
}

function sumKnown(reviews: readonly Review[], field: CountField): number | undefined {
  let total: number | undefined;
  for (const review of reviews) {
    const value = review[field];
    if (value != null) total = (total ?? 0) + value;
  }
  return total;
}

function formatRecord(reviews: readonly Review[]): string | undefined {
  const counts = { Won: 0, Lost: 0, Drew: 0 };
  for (const review of reviews) {
    const result = getResult(review);
    if (result) counts[result] += 1;
  }
  return counts.Won + counts.Lost + counts.Drew > 0 ? `${counts.Won}–${counts.Lost}–${counts.Drew}` : undefined;
}

function countCleanSheets(reviews: readonly Review[]): number | undefined {
  const concededCounts = reviews
    .filter(({ minutesPlayed }) => minutesPlayed !== 0)
    .map(({ goalsConceded, oppScore }) => goalsConceded ?? oppScore)
    .filter((count) => count != null);
  return concededCounts.length > 0 ? concededCounts.filter((count) => count === 0).length : undefined;
}

export function getTotals(reviews: readonly Review[]): GameTotals {
  return {
    gameCount: reviews.length,
    record: formatRecord(reviews),
    minutes: sumKnown(reviews, 'minutesPlayed'),
    goals: sumKnown(reviews, 'goals'),
    assists: sumKnown(reviews, 'assists'),
    saves: sumKnown(reviews, 'saves'),
    goalsConceded: sumKnown(reviews, 'goalsConceded'),
    cleanSheets: countCleanSheets(reviews),
  };
}
