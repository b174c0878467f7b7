import { trainingLoad } from '@cleatbook/domain/fitness/load';
import { workoutWeeks } from '@cleatbook/domain/fitness/weeks';
import type { ReactNode } from 'react';
import { useToday } from '../../../../hooks/clock';
import { useDashboard } from '../../../../hooks/dashboard';
import { open } from '../../../../hooks/navigation';
import { useBook, useRemove } from '../../../../hooks/records';
import { useUnit } from '../../../../hooks/unit';
import { FitnessScreen } from '../../../../screens/fitness/FitnessScreen';

const openWorkout = (id: string): void => open('/workout', { id });

export default function FitnessRoute(): ReactNode {
  const { athlete, summary } = useDashboard();
  const book = useBook();
  const today = useToday();
  return (
    <FitnessScreen
      summary={summary}
      weeks={workoutWeeks(book.list('workout', athlete.id))}
      load={trainingLoad(book, athlete, today)}
      unit={useUnit()}
      today={today}
      onAdd={() => open('/workout', { athleteId: athlete.id })}
      onOpen={openWorkout}
      onDelete={useRemove('workout', 'Workout')}
    />
  );
}
