import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/icon';
import { Press } from '@/components/press';
import { Text } from '@/components/text';
import { layout, size, space } from '@/theme/tokens';

interface Props {
  title: string;
  /** What it holds, as in "3 goals". */
  tally: string;
  isOpen: boolean;
  onToggle(): void;
}

/** A heading that shows or hides the rows under it. */
export function Disclosure({ title, tally, isOpen, onToggle }: Props): ReactNode {
  return (
    <Press label={`${title}, ${tally}`} aria-expanded={isOpen} onPress={() => onToggle()} style={styles.head}>
      <View style={[layout.fill, layout.spread]}>
        <Text variant="heading">{title}</Text>
        <Text variant="detail" tone="muted">
          {tally}
        </Text>
      </View>
      <Icon glyph={isOpen ? ChevronDown : ChevronRight} tone="muted" />
    </Press>
  );
}

const styles = StyleSheet.create({ head: { ...layout.inline, minHeight: size.action, paddingVertical: space.tight } });
