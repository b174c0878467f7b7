import type { TrainingLoad } from '@cleatbook/domain/fitness/load';
import { counted } from '@cleatbook/domain/words';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { details } from '../../ui/format';
import { Text } from '../../ui/Text';
import { layout, space } from '../../ui/theme';

export function LoadSummary({ load: { hours, restDays, note } }: { load: TrainingLoad }): ReactNode {
  return (
    <View style={styles.load}>
      <View style={layout.spread}>
        <Text variant="strong">Training Load</Text>
        <Text variant="detail">{details(counted(hours, 'hour'), counted(restDays, 'rest day'))}</Text>
      </View>
      <Text variant="caption" tone="muted">
        This week’s practices, games and workouts
      </Text>
      {note !== undefined && <Text variant="detail">{note}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({ load: { ...layout.lines, ...layout.divided, paddingTop: space.card } });
