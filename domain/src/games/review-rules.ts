import type { Day } from '../days';
import type { Fields } from '../records/registry';
import { pluralize } from '../words';
import { gameReview } from './records';

type Review = Partial<Fields<'gameReview'>>;

/** The form's rules. Sync does not apply them: a phone's date may be wrong, and stored reviews must stay valid. */
export function createReviewFormSchema(today: Day): typeof gameReview.fields {
  const date = gameReview.fields.shape.date.refine((day) => day <= today, 'Date must be today or earlier.');
  return gameReview.fields.extend({ date });
}

function checkScoring({ teamScore, goals, assists }: Review): string | undefined {
  if (teamScore == null || (goals ?? 0) + (assists ?? 0) <= teamScore) return undefined;
  const scoring = [goals && pluralize(goals, 'goal'), assists && pluralize(assists, 'assist')].filter(Boolean);
  return `${scoring.join(' and ')}, but the team scored ${teamScore}.`;
}

function checkMinutes({ minutesPlayed, goals, assists, saves, goalsConceded }: Review): string | undefined {
  const hasPlayed = [goals, assists, saves, goalsConceded].some(Boolean);
  return minutesPlayed === 0 && hasPlayed ? 'Goals, assists or saves in 0 minutes played.' : undefined;
}

function checkGoalsConceded({ oppScore, goalsConceded }: Review): string | undefined {
  if (oppScore == null || goalsConceded == null || goalsConceded <= oppScore) return undefined;
  return `${pluralize(goalsConceded, 'goal')} conceded, but the other team scored ${oppScore}.`;
}

function checkShootout({ teamScore, oppScore, teamShootoutScore, oppShootoutScore }: Review): string | undefined {
  if (teamShootoutScore == null || oppShootoutScore == null) return undefined;
  if (teamShootoutScore === oppShootoutScore) return 'A shoot-out that nobody won.';
  const isDecided = teamScore != null && oppScore != null && teamScore !== oppScore;
  return isDecided ? 'A shoot-out after a game that was not a draw.' : undefined;
}

/** One sentence for each way in which the numbers of `review` contradict each other. */
export function listContradictions(review: Review): string[] {
  return [checkScoring, checkMinutes, checkGoalsConceded, checkShootout].flatMap((check) => check(review) ?? []);
}
