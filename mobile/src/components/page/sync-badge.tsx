import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/icon';
import { Press } from '@/components/press';
import { Text } from '@/components/text';
import { useMetrics } from '@/theme/metrics';
import { color, radius, size } from '@/theme/tokens';
import { Light } from './light';

const APPEARANCES = {
  synced: { light: 'done', glyph: CloudCheck },
  pending: { light: 'current', glyph: CloudUpload },
  clipsWaiting: { light: 'current', glyph: CloudUpload },
  clipFailed: { light: 'error', glyph: CloudAlert },
  offline: { light: 'waiting', glyph: CloudOff },
  off: { light: 'waiting', glyph: CloudOff },
  failing: { light: 'error', glyph: CloudAlert },
  rejected: { light: 'error', glyph: CloudAlert },
} as const;

export type SyncStatus = keyof typeof APPEARANCES;

const LABELS = {
  synced: 'Synced',
  pending: 'Pending',
  offline: 'Offline',
  off: 'Sync off',
  failing: 'Can’t sync',
  rejected: 'Needs a fix',
  clipFailed: 'Clip failed',
};

export function getSyncLabel(status: SyncStatus, clipCount: number): string {
  return status === 'clipsWaiting' ? `${clipCount} to send` : LABELS[status];
}

interface Props {
  status: SyncStatus;
  /** The clips that only this phone has. */
  clipCount: number;
  /** With it the badge is a button for a page's header. Without it, it is dark text for a scoreboard key. */
  onPress?(): void;
}

/** Under large type an icon stands for the text, which would crowd out the name beside it. */
export function SyncBadge({ status, clipCount, onPress }: Props): ReactNode {
  const { light, glyph } = APPEARANCES[status];
  const text = getSyncLabel(status, clipCount);
  const { isLargeType } = useMetrics();
  const label = `Sync status: ${text}`;
  const tone = onPress ? 'controlText' : 'inkMuted';
  const content = isLargeType ? (
    <Icon glyph={glyph} tone={tone} size={22} />
  ) : (
    <>
      <Light state={light} />
      <Text variant={onPress ? 'label' : 'caption'} tone={tone} numberOfLines={1}>
        {text}
      </Text>
    </>
  );
  return onPress ? (
    <Press label={label} onPress={() => onPress()} style={[styles.badge, styles.pill, isLargeType && styles.round]}>
      {content}
    </Press>
  ) : (
    <View role="img" aria-label={label} style={[styles.badge, !isLargeType && styles.onKey]}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  // As wide as "Pending", so that a save does not wrap the name beside it and resize the key.
  onKey: { minWidth: 62, justifyContent: 'flex-end' },
  pill: { minHeight: size.target, paddingHorizontal: 14, borderRadius: radius.round, backgroundColor: color.control },
  round: { paddingHorizontal: 11 },
});
