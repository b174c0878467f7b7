import type { Fields } from '../records/registry';

type Review = Fields<'gameReview'>;
type Score = Pick<Review, 'teamScore' | 'oppScore'>;

export type Result = 'Won' | 'Lost' | 'Drew';

/** Undefined unless both scores are known. A game that a shoot-out decided is a draw. */
export function getResult({ teamScore, oppScore }: Score): Result | undefined {
  if (teamScore == null || oppScore == null) return undefined;
  if (teamScore === oppScore) return 'Drew';
  return teamScore > oppScore ? 'Won' : 'Lost';
}

/** "Won 3–1", with the athlete's team first. Undefined unless both scores are known. */
export function formatResult(score: Score): string | undefined {
  const result = getResult(score);
  return result && `${result} ${score.teamScore}–${score.oppScore}`;
}

/** "W 3–1" */
export function formatShortResult(score: Score): string | undefined {
  const result = getResult(score);
  return result && `${result.charAt(0)} ${score.teamScore}–${score.oppScore}`;
}

/** "won 4–3 on penalties" */
export function formatShootout(review: Pick<Review, 'teamShootoutScore' | 'oppShootoutScore'>): string | undefined {
  const result = formatResult({ teamScore: review.teamShootoutScore, oppScore: review.oppShootoutScore });
  return result && `${result.toLowerCase()} on penalties`;
}

/** "at Eastfield" away, otherwise "vs Eastfield". "Game" if the opponent is unknown. */
export function formatOpponent({ homeAway, opponent }: Pick<Review, 'homeAway' | 'opponent'>): string {
  if (!opponent) return 'Game';
  return `${homeAway === 'away' ? 'at' : 'vs'} ${opponent}`;
}
