import type { Day } from '../days';
import { findTest } from '../fitness-tests/catalogue';
import { compareText, memoize } from '../lists';
import type { RecordSet } from '../records/record-set';
import type { ActiveRecord } from '../records/registry';
import { getDailyRatings, getRecentRatings, getStarsOnDay, type Rating } from '../skills/ratings';
import { getFieldTimestamp } from '../sync/stamps';

type Goal = ActiveRecord<'goal'>;
type Step = ActiveRecord<'actionStep'>;

export type GoalStatus = Goal['status'];

interface Measurement {
  /** What moves the goal. Without its skill or test, a goal goes by its steps. */
  measure: 'skill' | 'test' | 'steps';
  /** The skill's stars, the best result since the start, or the number of steps done. */
  value: number | undefined;
  /** From 0 to 1. It follows a skill down again, even after the goal was achieved. */
  progress: number;
  achievedOn: Day | undefined;
}

export interface GoalProgress extends Measurement {
  goal: Goal;
  skill: ActiveRecord<'skill'> | undefined;
  steps: readonly Step[];
  status: GoalStatus;
}

/** The offset of the time zone that is furthest behind UTC. */
const MIN_UTC_OFFSET_MS = -12 * 60 * 60 * 1000;

/** Dates a write by release 1, which stored no day. The result is the same in every zone, and never too late. */
function estimateDay(timestamp: string): Day {
  return new Date(Date.parse(timestamp) + MIN_UTC_OFFSET_MS).toISOString().slice(0, 10);
}

function getFraction(value: number, baseline: number, target: number): number {
  return baseline === target ? 0 : Math.min(1, Math.max(0, (value - baseline) / (target - baseline)));
}

const sortSteps = memoize((steps: readonly Step[]) =>
  [...steps].sort((a, b) => a.order - b.order || compareText(a.id, b.id)),
);

export function getSteps(recordSet: RecordSet, goalId: string): readonly Step[] {
  return sortSteps(recordSet.list('actionStep', goalId));
}

const getDoneDay = memoize((step: Step): Day => step.doneOn ?? estimateDay(getFieldTimestamp(step, 'done')));

function measureSteps(steps: readonly Step[], day: Day): Measurement {
  const doneDays = steps.filter((step) => step.done && getDoneDay(step) <= day).map(getDoneDay);
  const progress = getFraction(doneDays.length, 0, steps.length);
  const achievedOn = progress === 1 ? doneDays.sort().at(-1) : undefined;
  return { measure: 'steps', value: doneDays.length, progress, achievedOn };
}

/** Returns the day on which the target of `goal` was chosen, if that is known. */
function getTargetSetDay(goal: Goal, history: readonly Rating[]): Day | undefined {
  if (goal.targetSetOn) return goal.targetSetOn;
  // A goal of release 1 that was written while its skill stood at its current level was set on that day.
  const writtenOn = estimateDay(getFieldTimestamp(goal, 'targetLevel'));
  const isBackdated = writtenOn > goal.startDate && getStarsOnDay(history, writtenOn) === goal.currentLevel;
  return isBackdated ? writtenOn : undefined;
}

const getTargetDayFinder = memoize((history: readonly Rating[]) =>
  memoize((goal: Goal): Day | undefined => {
    const firstDay = getTargetSetDay(goal, history) ?? goal.startDate;
    if ((getStarsOnDay(history, firstDay) ?? 0) >= goal.targetLevel) return firstDay;
    const dailyRatings = getDailyRatings(history);
    return dailyRatings.find(({ ratedAt, stars }) => ratedAt > firstDay && stars >= goal.targetLevel)?.ratedAt;
  }),
);

function measureSkill(goal: Goal, history: readonly Rating[], day: Day): Measurement {
  const rating = history.find(({ ratedAt }) => ratedAt <= day);
  const progress = getFraction(rating?.stars ?? 0, goal.currentLevel, goal.targetLevel);
  const measurement: Measurement = { measure: 'skill', value: rating?.stars, progress, achievedOn: undefined };
  const targetDay = getTargetDayFinder(history)(goal);
  if (targetDay && targetDay <= day) return { ...measurement, achievedOn: targetDay };
  if (progress < 1) return measurement;
  // A level from before the target was chosen is no progress toward it. One that only precedes the start date is.
  if (getTargetSetDay(goal, history)) return { ...measurement, progress: 0 };
  return { ...measurement, achievedOn: rating?.ratedAt };
}

/** The target lies on the better side of the baseline, so their order says which result is the best. */
function measureTest(goal: Goal, results: readonly ActiveRecord<'testResult'>[], day: Day): Measurement {
  const baseline = goal.baselineValue ?? 0;
  const target = goal.targetValue ?? baseline;
  const pickBest = target < baseline ? Math.min : Math.max;
  let value: number | undefined;
  let achievedOn: Day | undefined;
  for (const result of results) {
    if (result.athleteId !== goal.athleteId || result.date < goal.startDate || result.date > day) continue;
    value = pickBest(value ?? result.value, result.value);
    const isEarliest = !achievedOn || result.date < achievedOn;
    if (isEarliest && getFraction(result.value, baseline, target) === 1) achievedOn = result.date;
  }
  return { measure: 'test', value, progress: getFraction(value ?? baseline, baseline, target), achievedOn };
}

function measureGoal(recordSet: RecordSet, goal: Goal, day: Day): Measurement {
  const skill = recordSet.get('skill', goal.skillId);
  if (skill) {
    const [from = day] = [goal.startDate, goal.targetSetOn ?? day, day].sort();
    return measureSkill(goal, getRecentRatings(recordSet, goal.athleteId, skill.id, from), day);
  }
  if (goal.testId) {
    const testMeasurement = measureTest(goal, recordSet.listBy('testResult', 'testId', goal.testId), day);
    if (testMeasurement.achievedOn || findTest(recordSet, goal.testId)) return testMeasurement;
  }
  const measurement = measureSteps(getSteps(recordSet, goal.id), day);
  const { achievedOn } = goal;
  return achievedOn && achievedOn <= day ? { ...measurement, progress: 1, achievedOn } : measurement;
}

function getStatus(goal: Goal, { achievedOn }: Measurement, day: Day): GoalStatus {
  if (goal.status === 'abandoned') return 'abandoned';
  if (achievedOn) return 'achieved';
  return day > goal.targetDate ? 'overdue' : 'active';
}

/** Returns how `goal` stood at the end of `day`. Later ratings, results and ticks do not count. */
export function getGoalProgress(recordSet: RecordSet, goal: Goal, day: Day): GoalProgress {
  const measurement = measureGoal(recordSet, goal, day);
  const { measure, value, progress, achievedOn } = measurement;
  return {
    measure,
    value,
    progress,
    achievedOn,
    goal,
    skill: recordSet.get('skill', goal.skillId),
    steps: getSteps(recordSet, goal.id),
    status: getStatus(goal, measurement, day),
  };
}

/** False for a `day` before the goal's start date, or before its target was set. */
export function hasGoalStarted({ startDate, targetSetOn }: Goal, day: Day): boolean {
  return day >= startDate && day >= (targetSetOn ?? startDate);
}

const sortByTargetDate = memoize((goals: readonly Goal[]) =>
  [...goals].sort((a, b) => compareText(a.targetDate, b.targetDate) || compareText(a.id, b.id)),
);

/** Returns the progress of each of an athlete's goals at the end of `day`, soonest target date first. */
export function listGoalProgress(recordSet: RecordSet, athleteId: string, day: Day): GoalProgress[] {
  return sortByTargetDate(recordSet.list('goal', athleteId)).map((goal) => getGoalProgress(recordSet, goal, day));
}

/** Still being worked on. */
export function isOpen({ status }: GoalProgress): boolean {
  return status === 'active' || status === 'overdue';
}

/** Returns the athlete's open goal on a skill or a test. Of several, the one that is due first. */
export function findOpenGoal(
  recordSet: RecordSet,
  athleteId: string,
  link: { skillId: string } | { testId: string },
  day: Day,
): Goal | undefined {
  return sortByTargetDate(recordSet.list('goal', athleteId))
    .filter((goal) => ('skillId' in link ? goal.skillId === link.skillId : goal.testId === link.testId))
    .find((goal) => isOpen(getGoalProgress(recordSet, goal, day)));
}

/** "50%". Only a progress of 1 reads "100%". */
export function formatProgress(progress: number): string {
  return `${progress < 1 ? Math.min(99, Math.round(progress * 100)) : 100}%`;
}
