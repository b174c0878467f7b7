import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/icon';
import { useMetrics } from '@/theme/metrics';
import { Press } from '@/components/press';
import { Text } from '@/components/text';
import { layout, radius, size, space } from '@/theme/tokens';

const LOOKS = {
  synced: { word: 'Synced', glyph: CloudCheck, tone: 'green' },
  pending: { word: 'Pending', glyph: CloudUpload, tone: 'muted' },
  offline: { word: 'Offline', glyph: CloudOff, tone: 'muted' },
  off: { word: 'Sync Off', glyph: CloudOff, tone: 'muted' },
  rejected: { word: 'Needs a Fix', glyph: CloudAlert, tone: 'red' },
} as const;

export type SyncStatus = keyof typeof LOOKS;

export function SyncBadge({ status, onPress }: { status: SyncStatus; onPress?(): void }): ReactNode {
  const { word, glyph, tone } = LOOKS[status];
  const { isLargeType } = useMetrics();
  const label = `Sync status: ${word}`;
  const content = (
    <>
      <Icon glyph={glyph} tone={tone} size={isLargeType ? 22 : 16} />
      {!isLargeType && (
        <Text variant={onPress ? 'detail' : 'caption'} tone={onPress ? 'text' : 'muted'}>
          {word}
        </Text>
      )}
    </>
  );
  return onPress ? (
    <Press label={label} onPress={() => onPress()} style={styles.pill}>
      {content}
    </Press>
  ) : (
    <View role="img" aria-label={label} style={layout.inline}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    ...layout.inline,
    ...layout.surface,
    minHeight: size.target,
    paddingHorizontal: space.card,
    borderRadius: radius.round,
  },
});
