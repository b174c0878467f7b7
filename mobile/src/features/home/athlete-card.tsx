import { ageOn } from '@cleatbook/domain/athletes/age';
import type { Day } from '@cleatbook/domain/days';
import type { ActiveRecord } from '@cleatbook/domain/records/registry';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SyncBadge, type SyncStatus } from '@/components/page/sync-badge';
import { PressableKey } from '@/components/scoreboard/key-surface';
import { Text } from '@/components/text';
import { keyType, scoreboardRadius } from '@/theme/scoreboard';
import { layout, space } from '@/theme/tokens';

interface Props {
  athlete: ActiveRecord<'athlete'>;
  lastActivity: string;
  syncStatus: SyncStatus;
  today: Day;
  width: number;
  onPress(): void;
}

export function AthleteCard({ athlete, lastActivity, syncStatus, today, width, onPress }: Props): ReactNode {
  const { name, position, birthYear } = athlete;
  const age = ageOn(today, birthYear);
  const ageText = age < 0 ? `Born ${birthYear}` : `Age ${age}`;
  const shortAgeText = age < 0 ? ageText : age;
  return (
    <PressableKey onPress={onPress} borderRadius={scoreboardRadius.key} style={{ width }} faceStyle={styles.face}>
      <View style={styles.heading}>
        <Text variant={keyType.name} tone="ink" numberOfLines={1} style={styles.name}>
          {name}
        </Text>
        <SyncBadge status={syncStatus} />
      </View>
      <Text variant="detail" tone="inkMuted" numberOfLines={1} ellipsizeMode="middle">
        {position ? `${position}, ${shortAgeText}` : ageText}
      </Text>
      <Text variant="detail" tone="inkMuted" numberOfLines={2}>
        {lastActivity}
      </Text>
    </PressableKey>
  );
}

const styles = StyleSheet.create({
  face: { paddingHorizontal: 14, paddingTop: 9, paddingBottom: space.card },
  heading: { ...layout.spread, columnGap: space.hair, marginBottom: 1 },
  name: { maxWidth: '100%' },
});
