import { trainingLoad } from '@cleatbook/domain/fitness/load';
import { workoutWeeks } from '@cleatbook/domain/fitness/weeks';
import type { ReactNode } from 'react';
import { useToday } from '@/features/app/use-clock';
import { useDashboard } from '@/features/dashboard/use-dashboard';
import { open } from '@/features/app/navigation';
import { useRecordSet, useRemove } from '@/features/records/use-records';
import { useUnit } from './use-unit';
import { FitnessScreen } from './fitness-screen';

const openWorkout = (id: string): void => open('/workout', { id });

export function FitnessRoute(): ReactNode {
  const { athlete, summary } = useDashboard();
  const recordSet = useRecordSet();
  const today = useToday();
  return (
    <FitnessScreen
      summary={summary}
      weeks={workoutWeeks(recordSet.list('workout', athlete.id))}
      load={trainingLoad(recordSet, athlete, today)}
      unit={useUnit()}
      today={today}
      onAdd={() => open('/workout', { athleteId: athlete.id })}
      onOpen={openWorkout}
      onDelete={useRemove('workout', 'Workout')}
    />
  );
}
