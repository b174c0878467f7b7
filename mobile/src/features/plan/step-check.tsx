import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { feel } from '@/components/haptics';
import { Icon } from '@/components/icon';
import { Press } from '@/components/press';
import { layout, size, space } from '@/theme/tokens';

interface Props {
  label: string;
  isDone: boolean;
  onChange(isDone: boolean): void;
  children?: ReactNode;
}

export function StepCheck({ label, isDone, onChange, children }: Props): ReactNode {
  const tick = (): void => {
    feel('selection');
    onChange(!isDone);
  };
  return (
    <Press role="checkbox" label={label} aria-checked={isDone} onPress={tick} style={styles.check}>
      <Icon glyph={isDone ? CircleCheck : Circle} tone={isDone ? 'green' : 'muted'} size={22} />
      {children}
    </Press>
  );
}

const styles = StyleSheet.create({
  check: {
    ...layout.inline,
    justifyContent: 'center',
    minWidth: size.target,
    minHeight: size.target,
    paddingVertical: space.hair,
  },
});
