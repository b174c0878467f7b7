import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useId, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { type CSSAnimationProperties, useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Defs, Path, Pattern, Rect, Svg } from 'react-native-svg';
import { Gradient } from '@/components/gradient';
import { triggerHaptic } from '@/components/haptics';
import { Overlay } from '@/components/overlay/overlay';
import { blockDoubleTap } from '@/components/overlay/touch-blocker';
import { Button } from '@/components/page/button';
import { IsOnCardContext } from '@/components/page/card';
import { floating } from '@/components/page/floating-action';
import { useBusy } from '@/components/use-busy';
import { useMetrics } from '@/theme/metrics';
import { duration } from '@/theme/motion';
import { TICKET_ENTRANCE_MS, TICKET_TILT, ticketColor, ticketSize } from '@/theme/ticket';
import { color, layout, size, space } from '@/theme/tokens';
import { Ticket, type TicketContent } from './ticket';

const FILE_NAME = 'Cleatbook ticket.png';

/** The ticket feeds up from the bottom edge, as from a printer, and then drops into its tilt. */
const PRINT_ANIMATION = {
  animationName: {
    '0%': { transform: [{ translateY: 720 }, { rotate: '0deg' }] },
    '30%': { transform: [{ translateY: 380 }, { rotate: '0deg' }] },
    '75%': { transform: [{ translateY: -14 }, { rotate: '1deg' }] },
    '100%': { transform: [{ translateY: 0 }, { rotate: TICKET_TILT }] },
  },
  animationDuration: TICKET_ENTRANCE_MS,
  animationTimingFunction: 'ease-out',
} satisfies CSSAnimationProperties;
const FADE_ANIMATION = {
  animationName: { from: { opacity: 0 } },
  animationDuration: duration.change,
} satisfies CSSAnimationProperties;

interface Props {
  content: TicketContent;
  /** Shares a picture of `view`, as `Sharing.shareView` does. */
  onShare(view: View, fileName: string): Promise<void>;
  onClose(): void;
}

function BackdropGrid(): ReactNode {
  const patternId = useId();
  const { gridPitch } = ticketSize;
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern id={patternId} width={gridPitch} height={gridPitch} patternUnits="userSpaceOnUse">
            <Path d={`M3.5 0V${gridPitch}M0 0.5H${gridPitch}`} stroke={ticketColor.gridLine} />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
      </Svg>
    </View>
  );
}

function TicketScene({ content, onShare, onClose }: Props): ReactNode {
  const { width, margin } = useMetrics();
  const insets = useSafeAreaInsets();
  const entrance = useReducedMotion() ? FADE_ANIMATION : PRINT_ANIMATION;
  const [isEntering, setIsEntering] = useState(true);
  const [isSharing, runShare] = useBusy();
  const pictureRef = useRef<View>(null);
  useEffect(() => {
    triggerHaptic('success');
    // The buttons appear under the finger that earned the ticket.
    blockDoubleTap();
    const timer = setTimeout(() => setIsEntering(false), TICKET_ENTRANCE_MS);
    return () => clearTimeout(timer);
  }, []);

  /** Returns `false`, so that the touch still reaches a button. */
  const skipEntrance = (): boolean => {
    setIsEntering(false);
    return false;
  };
  const sharePicture = (): void => {
    const view = pictureRef.current;
    if (view) runShare(() => onShare(view, FILE_NAME));
  };
  const closeTicket = (): void => {
    blockDoubleTap();
    onClose();
  };
  const bottomInset = Math.max(insets.bottom, space.card);
  const padding = { paddingTop: insets.top + space.inset, paddingBottom: bottomInset + size.action + size.fade };
  return (
    <View onStartShouldSetResponderCapture={skipEntrance} style={styles.scene}>
      <StatusBar style="light" />
      <ScrollView bounces={false} contentContainerStyle={styles.scrollContent}>
        <View ref={pictureRef} collapsable={false} style={[styles.picture, padding]}>
          <BackdropGrid />
          <Animated.View style={[styles.ticket, isEntering && entrance]}>
            <Ticket content={content} width={Math.min(ticketSize.width, width - space.tight)} />
          </Animated.View>
        </View>
      </ScrollView>
      <View style={[floating.foot, styles.footer, { paddingHorizontal: margin, paddingBottom: bottomInset }]}>
        <Gradient colors={[color.pageClear, color.page]} locations={[0, 0.5]} />
        <IsOnCardContext value>
          <View style={styles.buttons}>
            <View style={layout.fill}>
              <Button shape="large" title="Share" isBusy={isSharing} onPress={sharePicture} />
            </View>
            <View style={layout.fill}>
              <Button shape="large" kind="main" title="Done" onPress={closeTicket} />
            </View>
          </View>
        </IsOnCardContext>
      </View>
    </View>
  );
}

/** While mounted, prints a ticket over the whole screen, after any overlay that is already open. */
export function TicketOverlay(props: Props): ReactNode {
  return (
    <Overlay label={props.content.occasion} onClose={props.onClose}>
      <TicketScene {...props} />
    </Overlay>
  );
}

const styles = StyleSheet.create({
  scene: { flex: 1, backgroundColor: ticketColor.backdrop },
  scrollContent: { flexGrow: 1 },
  picture: { ...layout.center, flexGrow: 1, backgroundColor: ticketColor.backdrop, overflow: 'hidden' },
  ticket: { transform: [{ translateY: 0 }, { rotate: TICKET_TILT }] },
  footer: { alignItems: 'center', paddingTop: space.section },
  buttons: { flexDirection: 'row', gap: 10, width: '100%', maxWidth: size.actionWidth },
});
