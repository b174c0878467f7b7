import { type ReactNode, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { type Glyph, Icon } from '@/components/icon';
import { Press, type PressProps } from '@/components/press';
import { color, layout, radius, size, type Tone } from '@/theme/tokens';
import { IsOnCardContext } from './card';

interface Props extends PressProps {
  icon: Glyph;
  label: string;
  /** The icon alone, with no disc behind it. */
  isBare?: boolean;
  tone?: Tone;
}

export function RoundButton({ icon, isBare, tone = 'controlText', style, ...props }: Props): ReactNode {
  const backgroundColor = useContext(IsOnCardContext) ? color.controlOnCard : color.control;
  return (
    <Press {...props} style={[styles.target, !isBare && { backgroundColor }, style]}>
      <Icon glyph={icon} tone={tone} />
    </Press>
  );
}

const styles = StyleSheet.create({
  target: { ...layout.center, width: size.target, height: size.target, borderRadius: radius.round },
});
