import { getStepChanges, type GoalOutput, type PlannedStep } from '@cleatbook/domain/goals/planning';
import type { Fields } from '@cleatbook/domain/records/registry';
import { getRatingHistory } from '@cleatbook/domain/skills/ratings';
import { addRating, type RatingContext } from '@/features/skills/rating-actions';

const TARGET_FIELDS = ['skillId', 'currentLevel', 'targetLevel', 'testId', 'baselineValue', 'targetValue'] as const;

interface GoalEditor {
  id: string;
  isNew: boolean;
  onSave(values: Fields<'goal'>, changes: Partial<Fields<'goal'>>): unknown;
}

function saveStep({ session: { records }, today }: RatingContext, goalId: string, step: PlannedStep): void {
  const { stepId, text, done, order, opened } = step;
  const changes = getStepChanges(step, today);
  if (!text && opened) records.remove('actionStep', stepId);
  if (!text || !changes) return;
  const values = { goalId, text, done, order };
  records.save('actionStep', stepId, opened ? changes : { ...values, ...changes }, { defaults: values });
}

/** Saves a goal with its steps. The current level of an unrated skill becomes that skill's first rating. */
export function saveGoal(
  context: RatingContext,
  editor: GoalEditor,
  { steps, ...values }: GoalOutput,
  { steps: _changedSteps, ...changes }: Partial<GoalOutput>,
): void {
  const { session, device, athleteId, today } = context;
  const { recordSet } = session.recordStore;
  const isTargetNew = editor.isNew || TARGET_FIELDS.some((field) => field in changes);
  const target = isTargetNew && {
    ...Object.fromEntries(TARGET_FIELDS.map((field) => [field, values[field] ?? null])),
    targetSetOn: today,
    achievedOn: null,
  };
  const skill = recordSet.get('skill', values.skillId);
  session.records.transact(() => {
    if (isTargetNew && skill && getRatingHistory(recordSet, athleteId, skill.id).length === 0) {
      addRating(context, { id: device.newId(), skillId: skill.id, stars: values.currentLevel });
    }
    editor.onSave({ ...values, ...target }, { ...changes, ...target });
    for (const step of steps) saveStep(context, editor.id, step);
  });
}
