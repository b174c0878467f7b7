import { type GoalInput, type GoalOutput, proposeSkillGoal } from '@cleatbook/domain/goals/planning';
import { suggestSkillTitle } from '@cleatbook/domain/goals/titles';
import { getSkillLevel } from '@cleatbook/domain/skills/levels';
import { getStarMeaning, MAX_STARS } from '@cleatbook/domain/skills/star-meanings';
import { getVisibleSkills } from '@cleatbook/domain/skills/visibility';
import { pluralize } from '@cleatbook/domain/words';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { ScaleField, SelectField, type SheetForm, useField } from '@/components/form';
import { useRecordSet } from '@/features/records/use-records';
import { useTitleSuggestion } from './use-title-suggestion';

interface Props {
  form: SheetForm<GoalInput, GoalOutput>;
  athleteId: string;
}

export function SkillLinkField({ form, athleteId }: Props): ReactNode {
  const recordSet = useRecordSet();
  const setSuggestedTitle = useTitleSuggestion(form);
  const currentLevel = useField({ form, name: 'currentLevel' });
  const targetLevel = useField({ form, name: 'targetLevel' });
  const [hint, setHint] = useState<string>();
  // A goal keeps its skill when that is hidden later.
  const initialSkill = recordSet.get('skill', form.source.initial.skillId);
  const skills = new Set([...getVisibleSkills(recordSet, athleteId), ...(initialSkill ? [initialSkill] : [])]);
  const levels = [...skills].map((skill) => getSkillLevel(recordSet, athleteId, skill));

  const applyProposal = (skillId: string, previousSkillId: string | undefined): void => {
    const level = levels.find(({ skill }) => skill.id === skillId);
    if (!level || skillId === previousSkillId) return;
    const proposal = proposeSkillGoal(level);
    form.setValue('skillId', proposal.skillId);
    form.setValue('testId', null);
    if (proposal.currentLevel && proposal.targetLevel) {
      currentLevel.setValue(proposal.currentLevel);
      targetLevel.setValue(proposal.targetLevel);
    } else {
      currentLevel.clearValue();
      targetLevel.clearValue();
    }
    setSuggestedTitle(proposal.title);
    setHint(
      proposal.skillId ? undefined : `${level.skill.name} already has ${MAX_STARS} stars, so steps move this goal.`,
    );
  };
  const options = levels.map(({ skill, stars }) => ({
    value: skill.id,
    title: skill.name,
    detail: stars ? pluralize(stars, 'star') : undefined,
    group: skill.category,
  }));
  return (
    <SelectField
      form={form}
      name="skillId"
      label="Linked skill"
      emptyText="None"
      hint={hint}
      options={options}
      onChange={applyProposal}
    />
  );
}

/** The two levels of a goal that has a skill. */
export function SkillLevelFields({ form, athleteId }: Props): ReactNode {
  const recordSet = useRecordSet();
  const setSuggestedTitle = useTitleSuggestion(form);
  const [skillId, currentLevel, targetLevel] = useWatch({
    control: form.control,
    name: ['skillId', 'currentLevel', 'targetLevel'],
  });
  const skill = recordSet.get('skill', skillId);
  if (!skill) return null;

  const { stars } = getSkillLevel(recordSet, athleteId, skill);
  const currentMeaning = getStarMeaning(skill.category, currentLevel);
  const firstRatingHint = currentLevel ? `${currentMeaning}. This is saved as the first rating.` : 'Not rated yet';
  return (
    <>
      <ScaleField
        form={form}
        name="currentLevel"
        label="Current level"
        hint={stars ? currentMeaning : firstRatingHint}
        max={MAX_STARS}
      />
      <ScaleField
        form={form}
        name="targetLevel"
        label="Target level"
        hint={getStarMeaning(skill.category, targetLevel)}
        max={MAX_STARS}
        onChange={(level) => setSuggestedTitle(suggestSkillTitle(skill.name, level))}
      />
    </>
  );
}
