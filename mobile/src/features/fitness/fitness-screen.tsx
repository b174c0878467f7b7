import type { ReactNode } from 'react';
import { useDashboard } from '@/features/dashboard/use-dashboard';
import { WorkoutList } from './workout-list';

export function FitnessScreen(): ReactNode {
  const { athlete, summary } = useDashboard();
  return <WorkoutList athlete={athlete}>{summary}</WorkoutList>;
}
