import { type Day, daysBetween, shiftDay } from '@cleatbook/domain/days';
import { getGoalProgress, type GoalProgress } from '@cleatbook/domain/goals/progress';
import type { RecordSet } from '@cleatbook/domain/records/record-set';
import { getRatingHistory } from '@cleatbook/domain/skills/ratings';

/** An older achievement is not news, as when a restore or a long-delayed sync brings it. */
const MAX_AGE_DAYS = 30;
/** Bounds the work after each save: an achieved goal that was due longer ago than this is not evaluated again. */
const SETTLED_AFTER_DAYS = 365;

/** For each goal that this phone has seen: `false` while it can still earn a ticket, and `true` after that. */
export type CelebrationState = Record<string, boolean>;

export interface Celebrations {
  /** The goals whose tickets are due, in the order to print them. */
  due: GoalProgress[];
  /** The same object as the given state, unless something in it has changed. */
  nextState: CelebrationState;
}

function isNewAchievement(recordSet: RecordSet, { goal, skill, achievedOn }: GoalProgress, today: Day): boolean {
  if (!achievedOn || daysBetween(achievedOn, today) > MAX_AGE_DAYS) return false;
  // A first rating at the target shows where the child already stood, and no gain.
  return !skill || getRatingHistory(recordSet, goal.athleteId, skill.id).some(({ stars }) => stars < goal.targetLevel);
}

/**
 * A ticket is due when a goal that this phone saw unachieved becomes achieved. A goal that stops being achieved, as
 * when a mistaken rating is corrected, can earn its ticket again.
 */
export function getCelebrations(recordSet: RecordSet, state: CelebrationState, today: Day): Celebrations {
  const due: GoalProgress[] = [];
  const updates: CelebrationState = {};
  const settledBefore = shiftDay(today, -SETTLED_AFTER_DAYS);
  for (const goal of recordSet.list('goal')) {
    if (state[goal.id] && goal.targetDate < settledBefore) continue;
    const progress = getGoalProgress(recordSet, goal, today);
    const isAchieved = progress.achievedOn !== undefined;
    const wasPending = state[goal.id] === false;
    if (progress.status === 'achieved' && wasPending && isNewAchievement(recordSet, progress, today))
      due.push(progress);
    else if (state[goal.id] !== isAchieved) updates[goal.id] = isAchieved;
  }
  return { due, nextState: Object.keys(updates).length > 0 ? { ...state, ...updates } : state };
}
