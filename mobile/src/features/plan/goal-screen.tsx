import { getGoalDefaults, toPlannedStep } from '@cleatbook/domain/goals/planning';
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
  const params = useLocalSearchParams<{ id?: string; athleteId: string; skillId?: string }>();
  const { device } = useServices();
  const session = useSession();
  const recordSet = useRecordSet();
  const today = useToday();
  const [stored] = useState(() => recordSet.get('goal', params.id));
  const [steps] = useState(() => (stored ? getSteps(recordSet, stored.id).map(toPlannedStep) : []));
  const { athleteId } = stored ?? params;
  const skill = recordSet.get('skill', params.skillId);
  const defaults = { athleteId, ...getGoalDefaults(today, skill && getSkillLevel(recordSet, athleteId, skill)) };
  const editor = useEditor('goal', { noun: 'Goal', id: params.id, defaults });
  if (!editor) return <NotFoundScreen />;

  return (
    <GoalForm
      source={{
        ...editor,
        initial: { ...editor.initial, steps },
        onSave: (values, changes) => saveGoal({ session, device, athleteId, today }, editor, values, changes),
      }}
      athleteId={athleteId}
      progress={stored && getGoalProgress(recordSet, { ...stored, status: 'active' }, today)}
    />
  );
}
