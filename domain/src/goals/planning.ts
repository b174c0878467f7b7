import { z } from 'zod';
import { type Day, shiftDay } from '../days';
import { optionalTextField, recordId } from '../records/fields';
import type { ActiveRecord, Fields } from '../records/registry';
import type { SkillLevel } from '../skills/levels';
import { MAX_STARS, STAR_LEVELS } from '../skills/star-meanings';
import { pluralize } from '../words';
import { actionStep, goal, STEP_LIMIT } from './records';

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

/** The goal form's rules. The fields that it hides never block a save. */
export const goalFormSchema = z
  .custom<GoalInput>()
  .transform((input): GoalInput => (input.skillId ? input : { ...input, ...UNUSED_LEVELS }))
  .pipe(goalWithSteps);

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

export function suggestSkillTitle(skillName: string, targetLevel: number | undefined): string {
  return targetLevel ? `${skillName} to ${pluralize(targetLevel, 'star')}` : skillName;
}

/** True if the user has not written `title`, so that the form may replace it. */
export function isSuggestedSkillTitle(title: string, skillName: string): boolean {
  const titles = [undefined, ...STAR_LEVELS].map((level) => suggestSkillTitle(skillName, level));
  return [...titles, suggestUpkeepTitle(skillName)].includes(title);
}

function suggestUpkeepTitle(skillName: string): string {
  return `${skillName}: stay at ${MAX_STARS} stars`;
}

export interface SkillProposal {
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

export function getGoalDefaults(today: Day, level: SkillLevel | undefined): Partial<Fields<'goal'>> {
  const dates = { startDate: today, targetDate: shiftDay(today, DEFAULT_GOAL_DAYS) };
  return { ...dates, status: 'active', ...UNUSED_LEVELS, ...(level && proposeSkillGoal(level)) };
}
