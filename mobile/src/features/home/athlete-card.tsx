import { formatAge, getAge } from '@cleatbook/domain/athletes/age';
import type { Day } from '@cleatbook/domain/days';
import type { ActiveRecord } from '@cleatbook/domain/records/registry';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getSyncLabel, SyncBadge, type SyncStatus } from '@/components/page/sync-badge';
import { PressableKey } from '@/components/scoreboard/key-surface';
import { Text } from '@/components/text';
import { open } from '@/features/app/navigation';
import { keyType, scoreboardRadius } from '@/theme/scoreboard';
import { layout, space } from '@/theme/tokens';

interface Props {
  athlete: ActiveRecord<'athlete'>;
  /** The first name where the card is narrow. */
  displayName: string;
  lastActivity: string;
  syncStatus: SyncStatus;
  unsentClipCount: number;
  today: Day;
  width: number;
}

export const AthleteCard = memo(function AthleteCard({
  athlete,
  displayName,
  lastActivity,
  syncStatus,
  unsentClipCount,
  today,
  width,
}: Props): ReactNode {
  const { id, name, position, birthYear } = athlete;
  const age = formatAge(athlete, today);
  const hasAge = getAge(athlete, today) > 0;
  const ageText = hasAge ? `Age ${age}` : `Born ${birthYear}`;
  const shortAgeText = hasAge ? age.replace(' or ', '/') : ageText;
  return (
    <PressableKey
      aria-label={[name, ageText, position, lastActivity, getSyncLabel(syncStatus, unsentClipCount)]
        .filter(Boolean)
        .join(', ')}
      onPress={() => open(`/athletes/${id}/skills`)}
      borderRadius={scoreboardRadius.key}
      style={{ width }}
      faceStyle={styles.face}
    >
      <View style={styles.heading}>
        <Text variant={keyType.name} tone="ink" numberOfLines={displayName.includes(' ') ? 2 : 1} style={styles.name}>
          {displayName}
        </Text>
        <SyncBadge status={syncStatus} clipCount={unsentClipCount} />
      </View>
      <View style={styles.profile}>
        {!!position && (
          <Text variant="detail" tone="inkMuted" numberOfLines={1} style={layout.shrink}>
            {position}
          </Text>
        )}
        <Text variant="detail" tone="inkMuted" style={styles.age}>
          {position ? `, ${shortAgeText}` : ageText}
        </Text>
      </View>
      <Text variant="detail" tone="inkMuted" numberOfLines={2}>
        {lastActivity}
      </Text>
    </PressableKey>
  );
});

const styles = StyleSheet.create({
  face: { paddingHorizontal: 14, paddingTop: 9, paddingBottom: space.card },
  heading: { ...layout.spread, columnGap: space.hair, marginBottom: 1 },
  name: { maxWidth: '100%' },
  profile: { flexDirection: 'row' },
  age: { flexShrink: 0 },
});
