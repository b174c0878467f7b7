import type { Day } from '@cleatbook/domain/days';
import { formatDistance, type Unit } from '@cleatbook/domain/fitness/distance';
import type { ActiveRecord } from '@cleatbook/domain/records/registry';
import { pluralize } from '@cleatbook/domain/words';
import { type ReactNode } from 'react';
import { details, nearDate } from '@/components/format';
import { OtherVersionMark } from '@/components/page/other-version-mark';
import { SwipeToDelete } from '@/components/page/swipe-to-delete';
import { Row } from '@/components/page/row';
import { ValueChip } from '@/components/page/value-chip';

interface Props {
  workout: ActiveRecord<'workout'>;
  unit: Unit;
  today: Day;
  onOpen(id: string): void;
  onDelete(id: string): void;
}

function formatRepetitions({ sets, reps }: ActiveRecord<'workout'>): string | undefined {
  if (sets) return reps ? `${sets} × ${reps}` : pluralize(sets, 'set');
  return reps ? pluralize(reps, 'rep') : undefined;
}

export function WorkoutRow({ workout, unit, today, onOpen, onDelete }: Props): ReactNode {
  const { id, title, distanceKm } = workout;
  return (
    <SwipeToDelete id={id} label={`Delete ${title}`} onDelete={() => onDelete(id)}>
      <Row
        title={title}
        detail={details(
          nearDate(workout.date, today),
          workout.category,
          !!distanceKm && formatDistance(distanceKm, unit),
          formatRepetitions(workout),
          `intensity\u00A0${workout.intensity}`,
        )}
        end={<ValueChip value={`${workout.durationMin} min`} />}
        onPress={() => onOpen(id)}
      >
        <OtherVersionMark record={workout} />
      </Row>
    </SwipeToDelete>
  );
}
