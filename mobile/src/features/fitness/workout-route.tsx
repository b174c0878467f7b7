import { recentWorkouts } from '@cleatbook/domain/fitness/weeks';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useToday } from '@/features/app/use-clock';
import { useEditor } from '@/features/records/use-editor';
import { useList } from '@/features/records/use-records';
import { useUnit } from './use-unit';
import { WorkoutForm } from './workout-form';
import { NotFoundScreen } from '@/components/page/not-found-screen';

export function WorkoutRoute(): ReactNode {
  const { id, athleteId } = useLocalSearchParams<{ id?: string; athleteId?: string }>();
  const unit = useUnit();
  const editor = useEditor('workout', {
    noun: 'Workout',
    id,
    defaults: { athleteId, category: 'cardio', date: useToday(), durationMin: 30, intensity: 5 },
  });
  const workouts = useList('workout', editor?.initial.athleteId);
  return editor ? <WorkoutForm editor={editor} unit={unit} recent={recentWorkouts(workouts)} /> : <NotFoundScreen />;
}
