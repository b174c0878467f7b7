import type { Day } from '@cleatbook/domain/days';
import type { Unit } from '@cleatbook/domain/fitness/distance';
import type { TrainingLoad } from '@cleatbook/domain/fitness/load';
import { chartedWeeks, type Week } from '@cleatbook/domain/fitness/weeks';
import type { ReactNode } from 'react';
import Activity from 'lucide-react-native/icons/activity';
import { pluralize } from '@cleatbook/domain/words';
import { EmptyState } from '@/components/page/empty-state';
import { shortDate } from '@/components/format';
import { GroupedList } from '@/components/page/grouped-list';
import { LargeNumber } from '@/components/page/large-number';
import { Notice } from '@/components/page/notice';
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

export function FitnessScreen({ summary, weeks, load, unit, today, onAdd, onOpen, onDelete }: Props): ReactNode {
  const charted = chartedWeeks(weeks, today);
  const hasChart = weeks.length > 0 || load.hours > 0;
  const getWeekTitle = ({ start }: Week): string => {
    if (start === charted.at(-1)?.start) return 'This week';
    return start === charted.at(-2)?.start ? 'Last week' : `Week of ${shortDate(start, today)}`;
  };
  return (
    <GroupedList
      groups={weeks.map((week) => ({
        key: week.start,
        title: getWeekTitle(week),
        end: `${week.minutes} min`,
        items: week.workouts,
      }))}
      getKey={(workout) => workout.id}
      renderRow={(workout) => (
        <WorkoutRow workout={workout} unit={unit} today={today} onOpen={onOpen} onDelete={onDelete} />
      )}
      empty={
        <EmptyState
          icon={Activity}
          title="No workouts yet"
          hint="Add a run, a stretch or a practice to see the weeks add up."
        />
      }
      action={{ title: 'Add workout', onPress: onAdd }}
    >
      {summary}
      {hasChart && (
        <LargeNumber
          value={charted.at(-1)?.minutes ?? 0}
          unit="min"
          facts={[`${pluralize(load.hours, 'hour')} of training`, `${pluralize(load.restDays, 'rest day')} this week`]}
        />
      )}
      {hasChart && <WeekBars weeks={charted} />}
      {load.note !== undefined && <Notice text={load.note} />}
    </GroupedList>
  );
}
