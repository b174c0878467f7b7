import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Glyph, Icon } from '@/components/icon';
import { useMetrics } from '@/theme/metrics';
import { Press } from '@/components/press';
import { Disc } from './round-button';
import { Text } from '@/components/text';
import { layout, size, space, type Tone } from '@/theme/tokens';

interface Props {
  title: string;
  detail?: string;
  detailTone?: Tone;
  /** A short answer at the far end, as in "4 ratings". */
  value?: string;
  icon?: Glyph;
  /** Takes the place of the chevron. It must hold no button when the row is one. */
  end?: ReactNode;
  onPress?(): void;
  label?: string;
  /** Draws its own card, for use outside a `RowGroup`. */
  isCard?: boolean;
}

export function Row({
  title,
  detail,
  detailTone = 'muted',
  value,
  icon,
  end,
  onPress,
  label,
  isCard,
}: Props): ReactNode {
  const { isLargeType } = useMetrics();
  const style = [styles.row, isCard && styles.card];
  const answer = value !== undefined && (
    <Text variant="detail" tone="muted" style={!isLargeType && styles.value}>
      {value}
    </Text>
  );
  const content = (
    <>
      {icon && !isLargeType && <Disc icon={icon} />}
      <View style={layout.fill}>
        <Text variant="strong">{title}</Text>
        {!!detail && (
          <Text variant="detail" tone={detailTone}>
            {detail}
          </Text>
        )}
        {isLargeType && answer}
      </View>
      {!isLargeType && answer}
      {end ?? (onPress && <Icon glyph={ChevronRight} tone="muted" />)}
    </>
  );
  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Press label={label} onPress={() => onPress()} style={style}>
      {content}
    </Press>
  );
}

const styles = StyleSheet.create({
  row: { ...layout.row, minHeight: size.field, paddingVertical: space.card },
  card: { ...layout.surface, paddingVertical: space.inset, paddingHorizontal: space.inset },
  value: { maxWidth: '55%', textAlign: 'right' },
});
