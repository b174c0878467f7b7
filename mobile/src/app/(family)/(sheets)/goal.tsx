import { asPlanned, type GoalOutput, newGoal, stepChanges } from '@cleatbook/domain/goals/planning';
import { goalStanding, stepsOf } from '@cleatbook/domain/goals/progress';
import { categoryLevels, levelOf } from '@cleatbook/domain/skills/levels';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useToday } from '../../../hooks/clock';
import { useServices, useSession } from '../../../hooks/context';
import { useEditor } from '../../../hooks/editor';
import { useBook } from '../../../hooks/records';
import { GoalForm } from '../../../screens/plan/GoalForm';
import { Gone } from '../../../ui/Gone';

export default function GoalRoute(): ReactNode {
  const { id, skillId, ...params } = useLocalSearchParams<{ id?: string; athleteId: string; skillId?: string }>();
  const { device } = useServices();
  const { records } = useSession();
  const book = useBook();
  const today = useToday();
  const [saved] = useState(() => book.get('goal', id));
  const [steps] = useState(() => (saved ? stepsOf(book, saved.id).map(asPlanned) : []));
  const { athleteId } = saved ?? params;
  const levels = categoryLevels(book, athleteId);
  const defaults = { athleteId, ...newGoal(today, levelOf(levels, skillId)) };
  const editor = useEditor('goal', { noun: 'Goal', id, defaults });
  if (!editor) return <Gone />;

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
      status={saved && goalStanding(book, { ...saved, status: 'active' }, today).status}
      newId={device.newId}
    />
  );
}
