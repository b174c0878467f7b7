import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { triggerHaptic } from '@/components/haptics';
import { Icon } from '@/components/icon';
import { Press } from '@/components/press';
import { color, layout, radius, size, space } from '@/theme/tokens';

interface Props {
  label: string;
  isDone: boolean;
  onChange(isDone: boolean): void;
  children?: ReactNode;
}

export function StepCheck({ label, isDone, onChange, children }: Props): ReactNode {
  const toggleStep = (): void => {
    triggerHaptic('selection');
    onChange(!isDone);
  };
  return (
    <Press
      role="checkbox"
      label={label}
      aria-checked={isDone}
      feedback="fade"
      onPress={toggleStep}
      style={styles.target}
    >
      <View style={[styles.circle, isDone && styles.done]}>
        {isDone && <Icon glyph={Check} tone="page" size={15} />}
      </View>
      {children}
    </Press>
  );
}

const styles = StyleSheet.create({
  target: { ...layout.row, minWidth: size.target, minHeight: size.target, paddingVertical: space.hair },
  circle: {
    ...layout.center,
    width: 24,
    height: 24,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: color.faint,
  },
  done: { borderColor: color.green, backgroundColor: color.green },
});
