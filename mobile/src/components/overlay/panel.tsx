import { createContext, type ReactNode, useContext } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '@/components/text';
import { layout, radius, space } from '@/theme/tokens';

/** A panel is drawn above every view, the app lock included, unless this hides it. */
export const PanelsHidden = createContext(false);

interface Props {
  title: string;
  onClose(): void;
  children: ReactNode;
}

/** A question over the page, at the bottom, where a thumb is. */
export function Panel({ title, onClose, children }: Props): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  if (useContext(PanelsHidden)) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <View style={[styles.backdrop, { paddingTop: top + space.section, paddingBottom: bottom + space.card }]}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <ScrollView bounces={false} style={styles.panel} contentContainerStyle={styles.content}>
          <Text role="heading" variant="section">
            {title}
          </Text>
          {children}
        </ScrollView>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    justifyContent: 'flex-end',
    alignItems: 'center',
    paddingHorizontal: space.card,
    backgroundColor: 'rgba(0, 0, 0, 0.7)',
  },
  panel: { ...layout.surface, flexGrow: 0, width: '100%', maxWidth: 440, borderRadius: radius.panel },
  content: { gap: space.card, padding: 20 },
});
