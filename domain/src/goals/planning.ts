import { z } from 'zod';
import { type Day, shiftDay } from '../days';
import type { FitnessTest } from '../fitness-tests/catalogue';
import { getTestHistory } from '../fitness-tests/results';
import { optionalTextField, recordId } from '../records/fields';
import type { RecordSet } from '../records/record-set';
import type { ActiveRecord, Fields } from '../records/registry';
import type { SkillLevel } from '../skills/levels';
import { MAX_STARS } from '../skills/star-meanings';
import { actionStep, goal, STEP_LIMIT } from './records';
import { suggestSkillTitle, suggestTitle, suggestUpkeepTitle } from './titles';

const DEFAULT_GOAL_DAYS = 56;
/** Every goal stores two levels, but only one with a skill shows them. */
const UNUSED_LEVELS = { currentLevel: 1, targetLevel: 2 };

/**
 * A step in the goal's form. It remembers how it was on opening, and a removed one stays in the list with a mark, so
 * that a save touches no step that another phone added or ticked meanwhile.
 */
const plannedStep = actionStep.fields.pick({ done: true, order: true }).extend({
  stepId: recordId,
  text: optionalTextField('Step', STEP_LIMIT),
  isRemoved: z.boolean().optional(),
  opened: z.object({ text: z.string(), done: z.boolean() }).optional(),
});
export type PlannedStep = z.output<typeof plannedStep>;

const goalWithSteps = goal.fields.safeExtend({ steps: z.array(plannedStep) });
export type GoalInput = z.input<typeof goalWithSteps>;
export type GoalOutput = z.output<typeof goalWithSteps>;

function getTargetError({ better }: FitnessTest, { baselineValue, targetValue }: GoalOutput): string | undefined {
  if (targetValue == null) return 'Target is required.';
  if (baselineValue == null) return undefined;
  const isBetter = better === 'lower' ? targetValue < baselineValue : targetValue > baselineValue;
  return isBetter ? undefined : `Target must be ${better === 'lower' ? 'lower' : 'higher'} than the starting result.`;
}

function resetHiddenFields(input: GoalInput): GoalInput {
  return {
    ...input,
    ...(!input.skillId && UNUSED_LEVELS),
    ...(!input.testId && { baselineValue: null, targetValue: null }),
  };
}

/** Returns the goal form's rules. The fields that the form hides never block a save. */
export function createGoalFormSchema(tests: readonly FitnessTest[]): z.ZodType<GoalOutput, GoalInput> {
  const schema = goalWithSteps.superRefine((values, context) => {
    const test = tests.find(({ id }) => id === values.testId);
    if (!test) return;
    const errors = {
      baselineValue: values.baselineValue == null && 'Starting result is required.',
      targetValue: getTargetError(test, values),
    };
    for (const [field, message] of Object.entries(errors)) {
      if (message) context.addIssue({ code: 'custom', path: [field], message });
    }
  });
  return z.custom<GoalInput>().transform(resetHiddenFields).pipe(schema);
}

export function toPlannedStep({ id, text, done, order }: ActiveRecord<'actionStep'>): PlannedStep {
  return { stepId: id, text, done, order, opened: { text, done } };
}

export function getTickFields(done: boolean, today: Day): Pick<Fields<'actionStep'>, 'done' | 'doneOn'> {
  return { done, doneOn: done ? today : null };
}

/** Returns what the user changed in a step that stays, or `undefined` if they left it alone. */
export function getStepChanges(
  { text, done, opened }: PlannedStep,
  today: Day,
): Partial<Fields<'actionStep'>> | undefined {
  const changes = {
    ...(text && text !== opened?.text && { text }),
    ...(done !== opened?.done && getTickFields(done, today)),
  };
  return Object.keys(changes).length > 0 ? changes : undefined;
}

/** Applies what the user changed in a draft's steps to the goal's steps as they are now. */
export function rebaseSteps(currentSteps: readonly PlannedStep[], draftSteps: readonly PlannedStep[]): PlannedStep[] {
  const isTextEdited = ({ text, opened }: PlannedStep): boolean => text !== opened?.text;
  const rebasedSteps = currentSteps.map((step) => {
    const draftStep = draftSteps.find(({ stepId }) => stepId === step.stepId);
    if (!draftStep) return step;
    const { text, done, isRemoved, opened } = draftStep;
    return { ...step, ...(isTextEdited(draftStep) && { text, isRemoved }), ...(done !== opened?.done && { done }) };
  });
  const addedSteps = draftSteps
    .filter((step) => step.text && isTextEdited(step) && !currentSteps.some(({ stepId }) => stepId === step.stepId))
    .map((step) => ({ ...step, opened: undefined }));
  return [...rebasedSteps, ...addedSteps];
}

interface SkillProposal {
  skillId: string | null;
  title: string;
  currentLevel: number | undefined;
  targetLevel: number | undefined;
}

/**
 * Proposes one star more than the skill has. An unrated skill gets no levels, since nobody knows them yet. A skill at
 * five stars cannot rise, so it gets a goal made of steps.
 */
export function proposeSkillGoal({ skill, stars }: SkillLevel): SkillProposal {
  if (stars === MAX_STARS) return { skillId: null, title: suggestUpkeepTitle(skill.name), ...UNUSED_LEVELS };
  const targetLevel = stars && stars + 1;
  return { skillId: skill.id, title: suggestSkillTitle(skill.name, targetLevel), currentLevel: stars, targetLevel };
}

export function getGoalDefaults(today: Day): Partial<Fields<'goal'>> {
  return { startDate: today, targetDate: shiftDay(today, DEFAULT_GOAL_DAYS), status: 'active', ...UNUSED_LEVELS };
}

/** Proposes the athlete's best result as the start. The target is the user's to choose. */
export function proposeTestGoal(
  recordSet: RecordSet,
  athleteId: string,
  test: FitnessTest,
): Pick<Fields<'goal'>, 'testId' | 'title' | 'baselineValue'> {
  const baselineValue = getTestHistory(recordSet, athleteId, test).best?.value ?? null;
  return { testId: test.id, title: suggestTitle(test.name), baselineValue };
}
