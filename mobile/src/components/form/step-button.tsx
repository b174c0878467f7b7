import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/icon';
import { Press } from '@/components/press';
import { color, layout, radius, size } from '@/theme/tokens';

const REPEAT_DELAY_MS = 350;
const REPEAT_INTERVAL_MS = 90;

interface Props {
  label: string;
  direction: 1 | -1;
  /** Called on a tap, and repeatedly during a long press. */
  onStep(isRepeat: boolean): void;
}

export function StepButton({ label, direction, onStep }: Props): ReactNode {
  const [isRepeating, setIsRepeating] = useState(false);
  const repeatStep = useEffectEvent(() => onStep(true));
  useEffect(() => {
    if (!isRepeating) return undefined;
    const timer = setInterval(() => repeatStep(), REPEAT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isRepeating]);
  return (
    <Press
      label={label}
      delayLongPress={REPEAT_DELAY_MS}
      onPress={() => onStep(false)}
      onLongPress={() => setIsRepeating(true)}
      onPressOut={() => setIsRepeating(false)}
      style={styles.button}
    >
      <Icon glyph={direction < 0 ? Minus : Plus} tone="controlText" />
    </Press>
  );
}

const styles = StyleSheet.create({
  button: {
    ...layout.center,
    width: size.target,
    height: size.target,
    marginVertical: 3,
    borderRadius: radius.round,
    backgroundColor: color.controlOnCard,
  },
});
