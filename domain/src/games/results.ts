import type { Fields } from '../records/registry';

type Review = Fields<'gameReview'>;
type Score = Pick<Review, 'teamScore' | 'oppScore'>;

export type Result = 'Won' | 'Lost' | 'Drew';

export function resultOf({ teamScore, oppScore }: Score): Result {
  return teamScore > oppScore ? 'Won' : teamScore < oppScore ? 'Lost' : 'Drew';
}

/** "3–1", with the athlete's team first. */
export function scoreLine({ teamScore, oppScore }: Score): string {
  return `${teamScore}–${oppScore}`;
}

/** "Won 3–1" */
export function resultLine(score: Score): string {
  return `${resultOf(score)} ${scoreLine(score)}`;
}

/** "vs Eastfield" at home, "at Eastfield" away. */
export function opponentLine({ homeAway, opponent }: Pick<Review, 'homeAway' | 'opponent'>): string {
  return `${homeAway === 'away' ? 'at' : 'vs'} ${opponent}`;
}
