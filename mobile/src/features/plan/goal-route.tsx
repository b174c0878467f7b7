import { asPlanned, type GoalOutput, newGoal, stepChanges } from '@cleatbook/domain/goals/planning';
import { goalStanding, stepsOf } from '@cleatbook/domain/goals/progress';
import { categoryLevels, levelOf } from '@cleatbook/domain/skills/levels';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useToday } from '@/features/app/use-clock';
import { useServices, useSession } from '@/features/app/context';
import { useEditor } from '@/features/records/use-editor';
import { useRecordSet } from '@/features/records/use-records';
import { GoalForm } from './goal-form';
import { NotFoundScreen } from '@/components/page/not-found-screen';

export function GoalRoute(): ReactNode {
  const { id, skillId, ...params } = useLocalSearchParams<{ id?: string; athleteId: string; skillId?: string }>();
  const { device } = useServices();
  const { records } = useSession();
  const recordSet = useRecordSet();
  const today = useToday();
  const [saved] = useState(() => recordSet.get('goal', id));
  const [steps] = useState(() => (saved ? stepsOf(recordSet, saved.id).map(asPlanned) : []));
  const { athleteId } = saved ?? params;
  const levels = categoryLevels(recordSet, athleteId);
  const defaults = { athleteId, ...newGoal(today, levelOf(levels, skillId)) };
  const editor = useEditor('goal', { noun: 'Goal', id, defaults });
  if (!editor) return <NotFoundScreen />;

  const onSave = ({ steps: planned, ...values }: GoalOutput, { steps: _, ...changes }: Partial<GoalOutput>): void => {
    void editor.onSave(values, changes);
    for (const step of planned) {
      const { stepId, text, done, order, opened } = step;
      const changed = stepChanges(step);
      if (!text && opened) records.remove('actionStep', stepId);
      if (text && changed)
        records.save('actionStep', stepId, changed, { defaults: { goalId: editor.id, text, done, order } });
    }
  };
  return (
    <GoalForm
      source={{ ...editor, initial: { ...editor.initial, steps }, onSave }}
      levels={levels}
      status={saved && goalStanding(recordSet, { ...saved, status: 'active' }, today).status}
      newId={device.newId}
    />
  );
}
