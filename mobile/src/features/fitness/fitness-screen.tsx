import type { Day } from '@cleatbook/domain/days';
import type { Unit } from '@cleatbook/domain/fitness/distance';
import type { TrainingLoad } from '@cleatbook/domain/fitness/load';
import { chartedWeeks, type Week } from '@cleatbook/domain/fitness/weeks';
import { memoize } from '@cleatbook/domain/lists';
import type { ReactNode } from 'react';
import { ListBody } from '@/components/page/body';
import { Card } from '@/components/page/card';
import { EmptyState } from '@/components/page/empty-state';
import { shortDate } from '@/components/format';
import { GroupHeading } from '@/components/page/group-heading';
import { layout } from '@/theme/tokens';
import { LoadSummary } from './load-summary';
import { WeekBars } from './week-bars';
import { WorkoutRow } from './workout-row';

interface Props {
  summary: ReactNode;
  weeks: readonly Week[];
  load: TrainingLoad;
  unit: Unit;
  today: Day;
  onAdd(): void;
  onOpen(id: string): void;
  onDelete(id: string): void;
}

const rowsOf = memoize((weeks: readonly Week[]) => weeks.flatMap((week) => [week, ...week.workouts]));

export function FitnessScreen({ summary, weeks, load, unit, today, onAdd, onOpen, onDelete }: Props): ReactNode {
  const charted = chartedWeeks(weeks, today);
  const titleOf = ({ start }: Week): string => {
    if (start === charted.at(-1)?.start) return 'This Week';
    return start === charted.at(-2)?.start ? 'Last Week' : `Week of ${shortDate(start, today)}`;
  };
  return (
    <ListBody
      items={rowsOf(weeks)}
      keyOf={(row) => ('id' in row ? row.id : row.start)}
      getItemType={(row) => ('id' in row ? 'workout' : 'week')}
      render={(row) =>
        'id' in row ? (
          <WorkoutRow workout={row} unit={unit} today={today} onOpen={onOpen} onDelete={onDelete} />
        ) : (
          <GroupHeading title={titleOf(row)} total={`${row.minutes} min`} />
        )
      }
      empty={<EmptyState title="No Workouts Yet" hint="Add a run, a stretch or a practice to see the weeks add up." />}
      action={{ title: 'Add Workout', onPress: onAdd }}
    >
      {summary}
      {(weeks.length > 0 || load.hours > 0) && (
        <Card style={layout.cards}>
          <WeekBars weeks={charted} />
          <LoadSummary load={load} />
        </Card>
      )}
    </ListBody>
  );
}
