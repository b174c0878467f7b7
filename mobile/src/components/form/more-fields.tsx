import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { createContext, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/icon';
import { Press } from '@/components/press';
import { Text } from '@/components/text';
import { layout, size, space } from '@/theme/tokens';

/** Expands the enclosing `MoreFields`, if there is one. */
export const ExpandFieldsContext = createContext<(() => void) | undefined>(undefined);

interface Props {
  /** Names what is inside, as in "Sets, reps, distance". */
  summary?: string;
  /** True when a field inside has a value. It also expands the fields when it becomes true, as after a prefill. */
  isInitiallyOpen?: boolean;
  children: ReactNode;
}

/** Folds seldom-used fields away. They stay mounted, so that one with an error or another version can expand it. */
export function MoreFields({ summary, isInitiallyOpen = false, children }: Props): ReactNode {
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  const [hasAutoOpened, setHasAutoOpened] = useState(isInitiallyOpen);
  if (isInitiallyOpen && !hasAutoOpened) {
    setHasAutoOpened(true);
    setIsOpen(true);
  }
  return (
    <View style={layout.cards}>
      <Press
        label="More"
        accessibilityHint={summary}
        aria-expanded={isOpen}
        feedback="fade"
        onPress={() => setIsOpen(!isOpen)}
        style={styles.toggle}
      >
        <Text variant="strong">More</Text>
        <Text variant="detail" tone="muted" numberOfLines={1} style={styles.summary}>
          {isOpen ? '' : summary}
        </Text>
        <Icon glyph={isOpen ? ChevronUp : ChevronDown} tone="faint" />
      </Press>
      <View style={isOpen ? layout.cards : styles.hidden}>
        <ExpandFieldsContext value={() => setIsOpen(true)}>{children}</ExpandFieldsContext>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  toggle: { ...layout.surface, ...layout.inline, minHeight: size.row, paddingHorizontal: space.row },
  summary: { ...layout.fill, textAlign: 'right' },
  hidden: { display: 'none' },
});
