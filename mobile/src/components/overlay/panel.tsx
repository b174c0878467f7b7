import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '@/components/text';
import { duration } from '@/theme/motion';
import { color, layout, radius, space } from '@/theme/tokens';
import { Overlay, type OverlayProps } from './overlay';

// Keyframes, not `entering`: that can hide a view at first, and a hidden input does not take the focus.
const SLIDE_IN = { from: { opacity: 0, transform: [{ translateY: 96 }] } };
const FADE_IN = { from: { opacity: 0 } };

interface Props extends Omit<OverlayProps, 'label'> {
  title: string;
  /** Pinned under the title. A panel with a search box takes the full height, so that filtering does not resize it. */
  searchBox?: ReactNode;
  /** Pinned under the scrolling content. */
  footer?: ReactNode;
}

/** A titled overlay at the bottom of the screen. Its content scrolls, and stays above the keyboard. */
export function Panel({ title, searchBox, footer, children, ...overlayProps }: Props): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  const insets = { marginTop: top + space.section, paddingBottom: bottom + space.inset };
  const entrance = { animationName: useReducedMotion() ? FADE_IN : SLIDE_IN, animationDuration: duration.change };
  return (
    <Overlay label={title} {...overlayProps}>
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={styles.container}>
        <Animated.View style={[styles.panel, insets, entrance, !!searchBox && styles.fullHeight]}>
          <Text role="heading" variant="title" centered numberOfLines={3} style={styles.title}>
            {title}
          </Text>
          {searchBox}
          <ScrollView
            bounces={false}
            keyboardShouldPersistTaps="handled"
            style={!!searchBox && styles.results}
            contentContainerStyle={layout.cards}
          >
            {children}
          </ScrollView>
          {!!footer && <View style={layout.cards}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  container: { ...layout.fill, justifyContent: 'flex-end', alignItems: 'center', pointerEvents: 'box-none' },
  panel: {
    flexShrink: 1,
    gap: space.card,
    width: '100%',
    maxWidth: 480,
    paddingHorizontal: space.inset,
    borderTopLeftRadius: radius.panel,
    borderTopRightRadius: radius.panel,
    backgroundColor: color.page,
  },
  results: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  fullHeight: { flexGrow: 1 },
  title: { flexShrink: 0, paddingTop: space.section, paddingBottom: space.hair },
});
