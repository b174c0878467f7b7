import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { layout, space } from '@/theme/tokens';

interface Props {
  /** Its sign selects the arrow. Zero has none. */
  delta: number;
  /** After the arrow, as in "2 since September". */
  text?: string;
  /** A personal best has a yellow star instead of the arrow. */
  isBest?: boolean;
}

function describeDirection(delta: number): string {
  if (delta === 0) return 'No change';
  return delta > 0 ? 'Up' : 'Down';
}

/** A change as plain text with an arrow. Down has the same colour as up. */
export function Change({ delta, text, isBest }: Props): ReactNode {
  if (delta === 0 && !text && !isBest) return null;
  const tone = isBest ? 'yellow' : 'text';
  const label = `${isBest ? 'Personal best' : describeDirection(delta)} ${text ?? ''}`.trim();
  return (
    <View accessible role="img" aria-label={label} style={styles.change}>
      {isBest && <Icon glyph={Star} size={13} tone={tone} filled />}
      {!isBest && delta !== 0 && <Icon glyph={delta > 0 ? ArrowUp : ArrowDown} size={15} />}
      {!!text && (
        <Text variant="label" tone={tone} tabular style={layout.shrink}>
          {text}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ change: { flexDirection: 'row', alignItems: 'center', gap: space.hair } });
