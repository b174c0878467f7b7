import { type Day, daysBetween, weekStart } from '@cleatbook/domain/days';
import { formatDistance } from '@cleatbook/domain/fitness/distance';
import { formatOpponent } from '@cleatbook/domain/games/results';
import type { ActiveRecord } from '@cleatbook/domain/records/registry';
import { removeTeamPrefix } from '@cleatbook/domain/schedule/short-text';
import { pluralize } from '@cleatbook/domain/words';
import type { ReactNode } from 'react';
import { details, longWeekday, nearDate } from '@/components/format';
import { OtherVersionMark } from '@/components/page/other-version-mark';
import { Row } from '@/components/page/row';
import { SwipeToDelete } from '@/components/page/swipe-to-delete';
import { ValueChip } from '@/components/page/value-chip';
import { open } from '@/features/app/navigation';
import { useRecordStore, useRemove } from '@/features/records/use-records';
import { useUnit } from './use-unit';

/** An earlier day of this week goes by its name. */
function formatLogDay(day: Day, today: Day): string {
  return day >= weekStart(today) && daysBetween(day, today) > 1 ? longWeekday(day) : nearDate(day, today);
}

function formatRepetitions({ sets, reps }: ActiveRecord<'workout'>): string | undefined {
  if (sets) return reps ? `${sets} × ${reps}` : pluralize(sets, 'set');
  return reps ? pluralize(reps, 'rep') : undefined;
}

export function WorkoutRow({ workout, today }: { workout: ActiveRecord<'workout'>; today: Day }): ReactNode {
  const { id, distanceKm, intensity, drillIds } = workout;
  const title = useRecordStore(({ recordSet }) => removeTeamPrefix(recordSet, workout));
  const unit = useUnit();
  const removeWorkout = useRemove('workout', 'Workout');
  return (
    <SwipeToDelete id={id} label={`Delete ${title}`} onDelete={() => removeWorkout(id)}>
      <Row
        title={title}
        detail={details(
          formatLogDay(workout.date, today),
          !!drillIds?.length && pluralize(drillIds.length, 'drill'),
          workout.category,
          !!distanceKm && formatDistance(distanceKm, unit),
          formatRepetitions(workout),
          !!intensity && `intensity\u00A0${intensity}`,
        )}
        end={<ValueChip value={`${workout.durationMin} min`} />}
        onPress={() => open('/workout', { id })}
      >
        <OtherVersionMark record={workout} />
      </Row>
    </SwipeToDelete>
  );
}

interface PlayedGameRowProps {
  review: ActiveRecord<'gameReview'>;
  minutes: number | undefined;
  today: Day;
}

/** A reviewed game stands among the workouts, so that a week's rows add up to its figure. */
export function PlayedGameRow({ review, minutes, today }: PlayedGameRowProps): ReactNode {
  const isScheduledLength = review.minutesPlayed == null && minutes !== undefined;
  return (
    <Row
      title={formatOpponent(review)}
      detail={details(formatLogDay(review.date, today), isScheduledLength ? 'length of the game' : 'game')}
      end={minutes !== undefined && <ValueChip value={`${minutes} min`} />}
      onPress={() => open('/review', { id: review.id })}
    />
  );
}
