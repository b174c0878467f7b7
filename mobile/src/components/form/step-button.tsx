import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet } from 'react-native';
import { RoundButton } from '@/components/page/round-button';
import { space } from '@/theme/tokens';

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
    <RoundButton
      icon={direction < 0 ? Minus : Plus}
      label={label}
      delayLongPress={REPEAT_DELAY_MS}
      onPress={() => onStep(false)}
      onLongPress={() => setIsRepeating(true)}
      onPressOut={() => setIsRepeating(false)}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { marginVertical: space.hair } });
