import { type ReactNode, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { type Action, Button } from './button';
import { color, size, space } from '@/theme/tokens';

/** How far a list must scroll past its end to come clear of the action, or of the home bar. */
export function useClearance(hasAction: boolean): number {
  return useSafeAreaInsets().bottom + space.section + (hasAction ? size.action + size.fade : 0);
}

/** The screen's one main action, over a fade into the page. `children` sit just above it. */
export function FloatingAction({
  children,
  kind = 'main',
  ...action
}: Action & { kind?: 'main' | 'danger'; children?: ReactNode }): ReactNode {
  const fade = useId();
  return (
    <View style={styles.holder}>
      <View style={styles.fade}>
        <Svg aria-hidden width="100%" height={size.fade}>
          <Defs>
            <LinearGradient id={fade} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={color.page} stopOpacity={0} />
              <Stop offset="1" stopColor={color.page} stopOpacity={0.88} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${fade})`} />
        </Svg>
      </View>
      <View style={[styles.scrim, { paddingBottom: useClearance(false) }]}>
        {children}
        <Button kind={kind} shape="large" {...action} />
      </View>
    </View>
  );
}

export const floating = StyleSheet.create({
  foot: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'box-none' },
});

const styles = StyleSheet.create({
  holder: { pointerEvents: 'box-none' },
  fade: { pointerEvents: 'none' },
  scrim: { gap: space.card, paddingHorizontal: space.inset, backgroundColor: color.scrim },
});
