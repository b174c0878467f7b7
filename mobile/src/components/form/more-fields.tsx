import { createContext, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '@/components/page/row';
import { layout } from '@/theme/tokens';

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
      <Row title="More" label="More" detail={summary} isExpanded={isOpen} onPress={() => setIsOpen(!isOpen)} />
      <View style={isOpen ? layout.cards : styles.hidden}>
        <ExpandFieldsContext value={() => setIsOpen(true)}>{children}</ExpandFieldsContext>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hidden: { display: 'none' },
});
