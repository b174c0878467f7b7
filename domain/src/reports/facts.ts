import { shiftDay } from '../days';
import { getGoalProgress, type GoalProgress, listGoalProgress } from '../goals/progress';
import { compareText } from '../lists';
import type { RecordSet } from '../records/record-set';
import type { ActiveRecord } from '../records/registry';
import { getSkillChanges } from '../skills/changes';
import { getLatestTimestamp } from '../sync/timestamps';
import { type DayRange, isWithin } from './range';
import type { Almanac } from './summary';

export interface SkillChange {
  name: string;
  /** None for a first rating. */
  before: number | undefined;
  after: number;
  change: number;
}

export interface GoalChange extends GoalProgress {
  /** An open goal's progress before the range. Steps have no history, so for them it is the same as now. */
  before: number;
  hasMoved: boolean;
}

/** What happened in a range. Each list has its most telling entries first. */
export interface Facts {
  skills: SkillChange[];
  games: ActiveRecord<'gameReview'>[];
  workouts: ActiveRecord<'workout'>[];
  goals: GoalChange[];
}

function skillChanges(recordSet: RecordSet, athleteId: string, range: DayRange): SkillChange[] {
  const changes = getSkillChanges(recordSet, athleteId, range)
    .filter(({ ratings }) => ratings.length > 0)
    .map(({ skill, before, after, change, isFirstRating }) => ({
      name: skill.name,
      before: isFirstRating ? undefined : before,
      after,
      change,
    }));
  // Gains, then drops, then first ratings.
  const weight = ({ change }: SkillChange): number => (change > 0 ? 10 + change : -change);
  return changes.sort((a, b) => weight(b) - weight(a) || b.after - a.after || compareText(a.name, b.name));
}

function goalChanges(recordSet: RecordSet, athleteId: string, range: DayRange, { toDay }: Almanac): GoalChange[] {
  const eve = shiftDay(range.from, -1);
  const changes = listGoalProgress(recordSet, athleteId, range.to).flatMap((standing) => {
    const { goal, skill, steps, status, progress } = standing;
    if (status === 'abandoned' || goal.startDate > range.to) return [];
    // A tick has no date of its own, so its step's last change stands in for one.
    const lastTick = !skill && getLatestTimestamp(steps.map(({ done, updatedAt }) => (done ? updatedAt : undefined)));
    const movedOn = lastTick ? toDay(Date.parse(lastTick)) : standing.achievedOn;
    if (status === 'achieved' && movedOn && movedOn < range.from) return [];
    const before = status === 'achieved' ? progress : getGoalProgress(recordSet, goal, eve).progress;
    return [{ ...standing, before, hasMoved: before !== progress || (!!movedOn && isWithin(range, movedOn)) }];
  });
  const weight = ({ hasMoved, status }: GoalChange): number => (hasMoved ? (status === 'achieved' ? 2 : 1) : 0);
  return changes.sort((a, b) => weight(b) - weight(a));
}

export function factsIn(recordSet: RecordSet, athleteId: string, range: DayRange, almanac: Almanac): Facts {
  const within = <Entry extends { id: string; date: string }>(entries: readonly Entry[]): Entry[] =>
    entries
      .filter(({ date }) => isWithin(range, date))
      .sort((a, b) => compareText(b.date, a.date) || compareText(a.id, b.id));
  return {
    skills: skillChanges(recordSet, athleteId, range),
    games: within(recordSet.list('gameReview', athleteId)),
    workouts: within(recordSet.list('workout', athleteId)),
    goals: goalChanges(recordSet, athleteId, range, almanac),
  };
}
