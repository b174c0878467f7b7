import { findTest } from '@cleatbook/domain/fitness-tests/catalogue';
import {
  getGoalDefaults,
  type GoalOutput,
  proposeSkillGoal,
  proposeTestGoal,
  rebaseSteps,
  toPlannedStep,
} from '@cleatbook/domain/goals/planning';
import { getGoalProgress, getSteps } from '@cleatbook/domain/goals/progress';
import { getSkillLevel } from '@cleatbook/domain/skills/levels';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { NotFoundScreen } from '@/components/page/not-found-screen';
import { useSession } from '@/features/app/context';
import { useEditor } from '@/features/records/use-editor';
import { useRecordSet } from '@/features/records/use-records';
import { useServices } from '@/services/context';
import { useToday } from '@/services/use-clock';
import { saveGoal } from './goal-actions';
import { GoalForm } from './goal-form';

export function GoalScreen(): ReactNode {
  const params = useLocalSearchParams<{ id?: string; athleteId: string; skillId?: string; testId?: string }>();
  const { device } = useServices();
  const session = useSession();
  const recordSet = useRecordSet();
  const today = useToday();
  const [stored] = useState(() => recordSet.get('goal', params.id));
  const [steps] = useState(() => (stored ? getSteps(recordSet, stored.id).map(toPlannedStep) : []));
  const skill = recordSet.get('skill', params.skillId);
  const test = findTest(recordSet, params.testId);
  const defaults = {
    athleteId: params.athleteId,
    ...getGoalDefaults(today),
    ...(skill && proposeSkillGoal(getSkillLevel(recordSet, params.athleteId, skill))),
    ...(test && proposeTestGoal(recordSet, params.athleteId, test)),
  };
  const editor = useEditor('goal', { noun: 'Goal', id: params.id, defaults });
  const athleteId = editor?.initial.athleteId;
  if (!editor || !athleteId) return <NotFoundScreen />;

  const draft: Partial<GoalOutput> | undefined = editor.draft;
  return (
    <GoalForm
      source={{
        ...editor,
        initial: { ...editor.initial, steps },
        draft: draft?.steps ? { ...draft, steps: rebaseSteps(steps, draft.steps) } : draft,
        onSave: (values, changes) => saveGoal({ session, device, athleteId, today }, editor, values, changes),
      }}
      athleteId={athleteId}
      progress={stored && getGoalProgress(recordSet, { ...stored, status: 'active' }, today)}
    />
  );
}
