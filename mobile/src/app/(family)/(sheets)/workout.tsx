import { recentWorkouts } from '@cleatbook/domain/fitness/weeks';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useToday } from '../../../hooks/clock';
import { useEditor } from '../../../hooks/editor';
import { useList } from '../../../hooks/records';
import { useUnit } from '../../../hooks/unit';
import { WorkoutForm } from '../../../screens/fitness/WorkoutForm';
import { Gone } from '../../../ui/Gone';

export default function WorkoutRoute(): ReactNode {
  const { id, athleteId } = useLocalSearchParams<{ id?: string; athleteId?: string }>();
  const unit = useUnit();
  const editor = useEditor('workout', {
    noun: 'Workout',
    id,
    defaults: { athleteId, category: 'cardio', date: useToday(), durationMin: 30, intensity: 5 },
  });
  const workouts = useList('workout', editor?.initial.athleteId);
  return editor ? <WorkoutForm editor={editor} unit={unit} recent={recentWorkouts(workouts)} /> : <Gone />;
}
