import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { SlideInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '@/components/text';
import { color, layout, MOTION_MS, radius, space } from '@/theme/tokens';
import { Overlay, type OverlayProps } from './overlay';

interface Props extends Omit<OverlayProps, 'label'> {
  title: string;
}

/** A titled overlay at the bottom of the screen. Its content scrolls, and stays above the keyboard. */
export function Panel({ title, children, ...overlayProps }: Props): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Overlay label={title} {...overlayProps}>
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <Animated.View
          entering={SlideInDown.duration(MOTION_MS)}
          style={[styles.panel, { marginTop: top + space.section }]}
        >
          <View style={styles.header}>
            <Text role="heading" variant="heading" centered>
              {title}
            </Text>
          </View>
          <ScrollView
            bounces={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: bottom + space.inset }]}
          >
            {children}
          </ScrollView>
        </Animated.View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  container: { ...layout.fill, justifyContent: 'flex-end', alignItems: 'center', pointerEvents: 'box-none' },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 480,
    borderTopLeftRadius: radius.panel,
    borderTopRightRadius: radius.panel,
    backgroundColor: color.page,
  },
  header: { padding: space.inset },
  content: { gap: space.card, paddingHorizontal: space.inset },
});
