import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactNode, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { triggerHaptic } from '@/components/haptics';
import { Icon } from '@/components/icon';
import { layout, space } from '@/theme/tokens';
import { KeySurface } from './key-surface';
import { type LightState, LightStrip } from './lights';
import { useScoreboardLayout } from './use-scoreboard-layout';

interface StepAction {
  accessibilityLabel: string;
  disabled?: boolean;
  onPress(): void;
}

interface Props {
  lights: readonly LightState[];
  previous: StepAction;
  next: StepAction;
}

/** The wide key in the middle of a header. Its left half goes back a step, and its right half goes forward. */
export function StepKey({ lights, previous, next }: Props): ReactNode {
  const { roundKey: height } = useScoreboardLayout();
  const [isPressed, setIsPressed] = useState(false);
  const handlePressIn = (): void => {
    setIsPressed(true);
    triggerHaptic('key');
  };
  return (
    <View style={[layout.fill, { height }]}>
      <KeySurface borderRadius={height / 2} isPressed={isPressed} faceStyle={styles.face}>
        <Icon glyph={ChevronLeft} tone={previous.disabled ? 'faint' : 'ink'} />
        <LightStrip lights={lights} />
        <Icon glyph={ChevronRight} tone={next.disabled ? 'faint' : 'ink'} />
      </KeySurface>
      <View style={styles.halves}>
        {[previous, next].map((action, index) => (
          <Pressable
            key={index}
            role="button"
            aria-label={action.accessibilityLabel}
            disabled={action.disabled}
            onPressIn={handlePressIn}
            onPressOut={() => setIsPressed(false)}
            onPress={() => action.onPress()}
            style={layout.fill}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  face: { ...layout.inline, justifyContent: 'space-evenly', gap: space.hair, paddingHorizontal: space.card },
  halves: { ...StyleSheet.absoluteFill, flexDirection: 'row' },
});
