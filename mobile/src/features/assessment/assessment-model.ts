import { type Day, daysBetween } from '@cleatbook/domain/days';
import type { RecordSet } from '@cleatbook/domain/records/record-set';
import type { ActiveRecord } from '@cleatbook/domain/records/registry';
import { getRatingHistory, type Rating } from '@cleatbook/domain/skills/ratings';
import type { Assessment } from '@/store/settings/assessment';

/** After this many days without a rating, an assessment counts as finished. */
const MAX_PAUSE_DAYS = 14;

export interface AssessmentStep {
  /** In `Assessment.steps`. */
  index: number;
  skill: ActiveRecord<'skill'>;
  ratingId: string;
  /** The rating that this assessment saved. */
  rating: Rating | undefined;
}

export function createAssessment(skills: readonly { id: string }[], today: Day, newId: () => string): Assessment {
  const steps = skills.map(({ id }) => ({ skillId: id, ratingId: newId() }));
  return { id: newId(), steps, index: 0, isFinished: false, updatedOn: today };
}

/** Returns the steps whose skill still exists. */
export function getAssessmentSteps(recordSet: RecordSet, { steps }: Assessment): AssessmentStep[] {
  return steps.flatMap(({ skillId, ratingId }, index) => {
    const skill = recordSet.get('skill', skillId);
    return skill ? { index, skill, ratingId, rating: recordSet.get('skillRating', ratingId) } : [];
  });
}

/** Counts the steps whose rating is higher than the skill's rating before it. */
export function countImprovedSkills(recordSet: RecordSet, steps: readonly AssessmentStep[]): number {
  return steps.filter(({ rating }) => {
    if (!rating) return false;
    const history = getRatingHistory(recordSet, rating.athleteId, rating.skillId);
    const previousRating = history[history.findIndex(({ id }) => id === rating.id) + 1];
    return !!previousRating && rating.stars > previousRating.stars;
  }).length;
}

export interface AssessmentStatus {
  ratedCount: number;
  stepCount: number;
  isFinished: boolean;
  updatedOn: Day;
}

/** Returns `undefined` if nothing of `assessment` is rated, which leaves nothing to resume or reopen. */
export function getAssessmentStatus(
  recordSet: RecordSet,
  assessment: Assessment | undefined,
  today: Day,
): AssessmentStatus | undefined {
  if (!assessment) return undefined;
  const { updatedOn } = assessment;
  const steps = getAssessmentSteps(recordSet, assessment);
  const ratedCount = steps.filter(({ rating }) => rating).length;
  const hasStepsLeft = steps.some(({ index }) => index >= assessment.index);
  const isFinished = assessment.isFinished || !hasStepsLeft || daysBetween(updatedOn, today) > MAX_PAUSE_DAYS;
  return ratedCount > 0 ? { ratedCount, stepCount: steps.length, isFinished, updatedOn } : undefined;
}
