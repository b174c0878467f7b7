import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { NotFoundScreen } from '@/components/page/not-found-screen';
import { useSession } from '@/features/app/context';
import { type Editor, useEditor } from '@/features/records/use-editor';
import { useServices } from '@/services/context';
import { useToday } from '@/services/use-clock';
import { saveWorkout } from './workout-actions';
import { WorkoutForm } from './workout-form';

export function WorkoutScreen(): ReactNode {
  const { id, athleteId } = useLocalSearchParams<{ id?: string; athleteId?: string }>();
  const { records, recordStore } = useSession();
  const { device } = useServices();
  const editor = useEditor('workout', {
    noun: 'Workout',
    id,
    defaults: { athleteId, date: useToday(), durationMin: 30 },
  });
  if (!editor?.initial.athleteId) return <NotFoundScreen />;
  const onSave: Editor<'workout'>['onSave'] = (values, changes) =>
    saveWorkout({ records, recordSet: recordStore.recordSet, editor, createId: device.newId }, values, changes);
  return <WorkoutForm editor={{ ...editor, onSave }} athleteId={editor.initial.athleteId} />;
}
