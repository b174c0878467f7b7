import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { feel } from '../../ui/haptics';
import { Icon } from '../../ui/Icon';
import { Press } from '../../ui/Press';
import { layout, size, space } from '../../ui/theme';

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
