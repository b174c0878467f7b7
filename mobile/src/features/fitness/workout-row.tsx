import type { Day } from '@cleatbook/domain/days';
import { formatDistance, type Unit } from '@cleatbook/domain/fitness/distance';
import type { ActiveRecord } from '@cleatbook/domain/records/registry';
import { pluralize } from '@cleatbook/domain/words';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/page/card';
import { details, nearDate } from '@/components/format';
import { useMetrics } from '@/theme/metrics';
import { OtherVersionMark } from '@/components/page/other-version-mark';
import { Disc } from '@/components/page/round-button';
import { SwipeToDelete } from '@/components/page/swipe-to-delete';
import { Text } from '@/components/text';
import { layout } from '@/theme/tokens';
import { WORKOUT_ICONS } from './categories';

interface Props {
  workout: ActiveRecord<'workout'>;
  unit: Unit;
  today: Day;
  onOpen(id: string): void;
  onDelete(id: string): void;
}

function repetitions({ sets, reps }: ActiveRecord<'workout'>): string | undefined {
  if (sets) return reps ? `${sets} × ${reps}` : pluralize(sets, 'set');
  return reps ? pluralize(reps, 'rep') : undefined;
}

export const WorkoutRow = memo(function WorkoutRow({ workout, unit, today, onOpen, onDelete }: Props): ReactNode {
  const { isLargeType } = useMetrics();
  const { id, title, distanceKm } = workout;
  return (
    <SwipeToDelete id={id} label={`Delete ${title}`} onDelete={() => onDelete(id)}>
      <Card onPress={() => onOpen(id)} style={layout.row}>
        {!isLargeType && <Disc icon={WORKOUT_ICONS[workout.category]} />}
        <View style={layout.fill}>
          <View style={layout.spread}>
            <Text variant="strong" numberOfLines={2} style={layout.shrink}>
              {title}
            </Text>
            <Text variant="detail" tone="muted">
              {nearDate(workout.date, today)}
            </Text>
          </View>
          <Text variant="detail" tone="muted">
            {details(
              `${workout.durationMin} min`,
              !!distanceKm && formatDistance(distanceKm, unit),
              repetitions(workout),
              `Intensity\u00A0${workout.intensity}`,
            )}
          </Text>
          <OtherVersionMark record={workout} />
        </View>
      </Card>
    </SwipeToDelete>
  );
});
