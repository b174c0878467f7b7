import { aimFor, type GoalInput, type GoalOutput, goalWithSteps } from '@cleatbook/domain/goals/planning';
import type { GoalStatus } from '@cleatbook/domain/goals/progress';
import { STAR_MEANINGS } from '@cleatbook/domain/skills/catalogue';
import { type CategoryLevel, levelOf, type SkillLevel } from '@cleatbook/domain/skills/levels';
import { capitalized } from '@cleatbook/domain/words';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import {
  ChoiceField,
  DateField,
  FormSheet,
  type FormSource,
  ScaleField,
  TextField,
  useSheetForm,
} from '@/components/form';
import { SkillLinkField } from './skill-link-field';
import { StepsField } from './steps-field';

interface Props {
  source: FormSource<GoalInput, GoalOutput>;
  levels: readonly CategoryLevel[];
  /** How a saved goal stands unless it is abandoned. */
  status: GoalStatus | undefined;
  newId(): string;
}

export function GoalForm({ source, levels, status, newId }: Props): ReactNode {
  const form = useSheetForm(goalWithSteps, source);
  const [skillId, current, target, startDate, targetDate] = useWatch({
    control: form.control,
    name: ['skillId', 'currentLevel', 'targetLevel', 'startDate', 'targetDate'],
  });
  const linked = levelOf(levels, skillId);
  const link = (level: SkillLevel): void => {
    const aim = aimFor(level);
    const title = form.getValues('title');
    const isTitleTyped = !!title && title !== (linked && aimFor(linked).title);
    form.setValue('skillId', aim.skillId);
    form.setValue('currentLevel', aim.currentLevel);
    form.setValue('targetLevel', Math.max(target, aim.targetLevel), { shouldValidate: true });
    if (!isTitleTyped) form.setValue('title', aim.title, { shouldValidate: true });
  };
  return (
    <FormSheet form={form} title={status ? 'Edit Goal' : 'New Goal'} action="Save Goal">
      {status && (
        <ChoiceField
          form={form}
          name="status"
          label="Status"
          options={[
            { value: 'active', title: capitalized(status) },
            { value: 'abandoned', title: 'Abandoned' },
          ]}
        />
      )}
      <SkillLinkField
        levels={levels}
        linked={linked}
        onLink={(level) => level.skill.id === skillId || link(level)}
        onUnlink={() => form.setValue('skillId', null)}
      />
      <TextField form={form} name="title" label="Title" placeholder="What do you want to get better at?" />
      <ScaleField form={form} name="currentLevel" label="Current level" hint={STAR_MEANINGS[current - 1]} max={5} />
      <ScaleField form={form} name="targetLevel" label="Target level" hint={STAR_MEANINGS[target - 1]} max={5} />
      <DateField form={form} name="startDate" label="Start date" />
      <DateField
        form={form}
        name="targetDate"
        label="Target date"
        hint={targetDate < startDate ? 'That is before the start date, but you can still save.' : undefined}
      />
      <StepsField form={form} newId={newId} />
    </FormSheet>
  );
}
