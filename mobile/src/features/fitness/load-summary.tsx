import type { TrainingLoad } from '@cleatbook/domain/fitness/load';
import { pluralize } from '@cleatbook/domain/words';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { details } from '@/components/format';
import { Text } from '@/components/text';
import { layout, space } from '@/theme/tokens';

export function LoadSummary({ load: { hours, restDays, note } }: { load: TrainingLoad }): ReactNode {
  return (
    <View style={styles.load}>
      <View style={layout.spread}>
        <Text variant="strong">Training Load</Text>
        <Text variant="detail">{details(pluralize(hours, 'hour'), pluralize(restDays, 'rest day'))}</Text>
      </View>
      <Text variant="caption" tone="muted">
        This week’s practices, games and workouts
      </Text>
      {note !== undefined && <Text variant="detail">{note}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({ load: { ...layout.lines, ...layout.divided, paddingTop: space.card } });
