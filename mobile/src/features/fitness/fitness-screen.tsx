import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { Segments } from '@/components/page/segments';
import { useDashboard } from '@/features/dashboard/use-dashboard';
import { TestList } from '@/features/fitness-tests/test-list';
import { WorkoutList } from './workout-list';

const VIEW_OPTIONS = [
  { value: 'workouts', title: 'Workouts' },
  { value: 'tests', title: 'Tests' },
];

export function FitnessScreen(): ReactNode {
  const { athlete, summary } = useDashboard();
  const params = useLocalSearchParams<{ view?: string }>();
  const [view, setView] = useState(params.view === 'tests' ? 'tests' : 'workouts');
  const List = view === 'tests' ? TestList : WorkoutList;
  return (
    <List athlete={athlete}>
      {summary}
      <Segments label="View" options={VIEW_OPTIONS} value={view} onChange={setView} />
    </List>
  );
}
