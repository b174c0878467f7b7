import { z } from 'zod';
import { type Day, shiftDay } from '../days';
import { optionalTextField, recordId } from '../records/fields';
import type { Fields, ActiveRecord } from '../records/registry';
import type { SkillLevel } from '../skills/levels';
import { actionStep, goal, STEP_LIMIT } from './records';

const USUAL_GOAL_DAYS = 56;

/**
 * A step in the goal's form. It remembers how it was on opening, and a removed one stays in the list with a mark, so
 * that a save touches no step that another phone added or ticked meanwhile.
 */
const plannedStep = actionStep.fields.omit({ goalId: true }).extend({
  stepId: recordId,
  text: optionalTextField('Step', STEP_LIMIT),
  isRemoved: z.boolean().optional(),
  opened: z.object({ text: z.string(), done: z.boolean() }).optional(),
});
type PlannedStep = z.output<typeof plannedStep>;

export const goalWithSteps = goal.fields.safeExtend({ steps: z.array(plannedStep) });
export type GoalInput = z.input<typeof goalWithSteps>;
export type GoalOutput = z.output<typeof goalWithSteps>;

export function asPlanned({ id, text, done, order }: ActiveRecord<'actionStep'>): PlannedStep {
  return { stepId: id, text, done, order, opened: { text, done } };
}

/** What the user changed in a step that stays, or nothing if they left it alone. */
export function stepChanges({ text, done, opened }: PlannedStep): Partial<Fields<'actionStep'>> | undefined {
  const changes = { ...(text && text !== opened?.text && { text }), ...(done !== opened?.done && { done }) };
  return Object.keys(changes).length > 0 ? changes : undefined;
}

type Aim = Pick<Fields<'goal'>, 'skillId' | 'title' | 'currentLevel' | 'targetLevel'>;

/** One star more than the skill has now. */
export function aimFor({ skill, stars = 1 }: SkillLevel): Aim {
  return {
    skillId: skill.id,
    title: `Improve ${skill.name}`,
    currentLevel: stars,
    targetLevel: Math.min(5, stars + 1),
  };
}

export function newGoal(today: Day, level: SkillLevel | undefined): Partial<Fields<'goal'>> {
  const dates = { startDate: today, targetDate: shiftDay(today, USUAL_GOAL_DAYS) };
  return { ...dates, status: 'active', ...(level ? aimFor(level) : { currentLevel: 1, targetLevel: 2 }) };
}
