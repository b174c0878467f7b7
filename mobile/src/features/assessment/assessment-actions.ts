import { addRating, type RatingContext } from '@/features/skills/rating-actions';
import type { LocalSettings } from '@/store/local-settings';
import { type Assessment, ASSESSMENTS } from '@/store/settings/assessment';
import type { AssessmentStep } from './assessment-model';

function storeAssessment({ session, athleteId }: RatingContext, assessment: Assessment): Assessment {
  session.settings.update(ASSESSMENTS, (assessments) => ({ ...assessments, [athleteId]: assessment }));
  return assessment;
}

function setIndex(assessment: Assessment, index: number): Assessment {
  return { ...assessment, index, isFinished: assessment.isFinished || index >= assessment.steps.length };
}

/** An assessment is stored from its first rating on, so that one that was only opened replaces no findings. */
export function moveToStep(context: RatingContext, assessment: Assessment, index: number): Assessment {
  const moved = setIndex(assessment, index);
  const isStored = context.session.settings.get(ASSESSMENTS)[context.athleteId]?.id === assessment.id;
  return isStored ? storeAssessment(context, moved) : moved;
}

/** Saves or corrects the rating of `step`, and moves to the next step. */
export function rateStep(
  context: RatingContext,
  assessment: Assessment,
  step: AssessmentStep,
  stars: number,
): Assessment {
  if (step.rating) context.session.records.save('skillRating', step.ratingId, { stars });
  else addRating(context, { id: step.ratingId, skillId: step.skill.id, stars });
  return storeAssessment(context, { ...setIndex(assessment, step.index + 1), updatedOn: context.today });
}

/** Deletes the rating of `step`, and returns to that step. */
export function undoStep(context: RatingContext, assessment: Assessment, step: AssessmentStep): Assessment {
  context.session.records.remove('skillRating', step.ratingId);
  const steps = assessment.steps.map((other, index) =>
    index === step.index ? { ...other, ratingId: context.device.newId() } : other,
  );
  return storeAssessment(context, setIndex({ ...assessment, steps }, step.index));
}

/** Ends an athlete's stored assessment with the ratings that it has. */
export function finishAssessment(settings: LocalSettings, athleteId: string): void {
  settings.update(ASSESSMENTS, (assessments) => {
    const assessment = assessments[athleteId];
    return assessment ? { ...assessments, [athleteId]: setIndex(assessment, assessment.steps.length) } : assessments;
  });
}
