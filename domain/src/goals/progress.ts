import type { Day } from '../days';
import { memoize, compareText } from '../lists';
import type { RecordSet } from '../records/record-set';
import type { ActiveRecord } from '../records/registry';
import { closingRatings, ratingHistory, starsOn } from '../skills/levels';

type Goal = ActiveRecord<'goal'>;
type Step = ActiveRecord<'actionStep'>;

export type GoalStatus = Goal['status'];

export interface GoalStanding {
  goal: Goal;
  /** None when the goal has no link, or its skill was deleted. Then the steps measure it. */
  skill: ActiveRecord<'skill'> | undefined;
  steps: readonly Step[];
  /** From 0 to 1. It follows the skill down again, even after the goal was achieved. */
  progress: number;
  status: GoalStatus;
  /** The first day that a linked goal ended at its target. */
  achievedOn: Day | undefined;
}

const inOrder = memoize((steps: readonly Step[]) =>
  [...steps].sort((a, b) => a.order - b.order || compareText(a.id, b.id)),
);

export function stepsOf(recordSet: RecordSet, goalId: string): readonly Step[] {
  return inOrder(recordSet.list('actionStep', goalId));
}

const dayReachedIn = memoize((history: readonly ActiveRecord<'skillRating'>[]) =>
  memoize(({ startDate, targetLevel }: Goal): Day | undefined => {
    if ((starsOn(history, startDate) ?? 0) >= targetLevel) return startDate;
    return closingRatings(history).find(({ ratedAt, stars }) => ratedAt > startDate && stars >= targetLevel)?.ratedAt;
  }),
);

/** How a goal stands at the end of a day. A tick has no date, so steps count as they are now. */
export function goalStanding(recordSet: RecordSet, goal: Goal, day: Day): GoalStanding {
  const { currentLevel, targetLevel } = goal;
  const skill = recordSet.get('skill', goal.skillId);
  const steps = stepsOf(recordSet, goal.id);
  const history = skill && ratingHistory(recordSet, goal.athleteId, skill.id);
  const share = history
    ? ((starsOn(history, day) ?? 0) - currentLevel) / (targetLevel - currentLevel)
    : steps.filter((step) => step.done).length / Math.max(1, steps.length);
  const reached = history && dayReachedIn(history)(goal);
  const achievedOn = reached && reached <= day ? reached : undefined;

  let status: GoalStatus = day > goal.targetDate ? 'overdue' : 'active';
  if (share >= 1 || achievedOn) status = 'achieved';
  if (goal.status === 'abandoned') status = 'abandoned';
  return { goal, skill, steps, progress: Math.min(1, Math.max(0, share)), status, achievedOn };
}

const soonestFirst = memoize((goals: readonly Goal[]) =>
  [...goals].sort((a, b) => compareText(a.targetDate, b.targetDate) || compareText(a.id, b.id)),
);

/** An athlete's goals, with the soonest target date first. */
export function goalStandings(recordSet: RecordSet, athleteId: string, day: Day): GoalStanding[] {
  return soonestFirst(recordSet.list('goal', athleteId)).map((goal) => goalStanding(recordSet, goal, day));
}

/** Still being worked on. */
export function isOpen({ status }: GoalStanding): boolean {
  return status === 'active' || status === 'overdue';
}

/** "50%" */
export function formatProgress(progress: number): string {
  return `${Math.round(progress * 100)}%`;
}
