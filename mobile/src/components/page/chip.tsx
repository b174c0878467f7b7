import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { triggerHaptic } from '@/components/haptics';
import { type Glyph, Icon } from '@/components/icon';
import { Press } from '@/components/press';
import { Text } from '@/components/text';
import { useMetrics } from '@/theme/metrics';
import { color, layout, radius, size, space } from '@/theme/tokens';

interface ChipProps {
  title: string;
  onPress(): void;
  /** A `button` acts, a `radio` is one of a set, and a `checkbox` is on or off. */
  role?: 'button' | 'radio' | 'checkbox';
  isOn?: boolean;
  /** Orange text, for a chip that adds something. */
  tone?: 'text' | 'orange';
  /** Removes the horizontal padding, for a chip whose parent sets its width. */
  isCompact?: boolean;
  icon?: Glyph;
  endIcon?: Glyph;
  label?: string;
}

export function Chip(props: ChipProps): ReactNode {
  const { title, onPress, role = 'button', isOn = false, isCompact, icon, endIcon, label } = props;
  const { width: maxWidth } = useMetrics();
  const tone = isOn ? 'page' : props.tone;
  const handlePress = (): void => {
    triggerHaptic('selection');
    onPress();
  };
  return (
    <Press
      role={role}
      label={label}
      aria-checked={role === 'button' ? undefined : isOn}
      onPress={handlePress}
      style={[styles.target, { maxWidth }]}
    >
      <View style={[styles.chip, isCompact && styles.compact, isOn && styles.on]}>
        {icon && <Icon glyph={icon} size={15} tone={tone} />}
        <Text variant="label" tone={tone} numberOfLines={1} style={layout.shrink}>
          {title}
        </Text>
        {endIcon && <Icon glyph={endIcon} size={15} tone={tone} />}
      </View>
    </Press>
  );
}

interface ChipRowProps {
  label: string;
  role?: 'group' | 'radiogroup';
  /** One line that scrolls sideways across the page's margins, for filters. Otherwise the chips wrap. */
  isScrollable?: boolean;
  children: ReactNode;
}

export function ChipRow({ label, role = 'group', isScrollable, children }: ChipRowProps): ReactNode {
  const { margin } = useMetrics();
  const chips = (
    <View role={role} aria-label={label} style={[styles.row, !isScrollable && styles.wrapping]}>
      {children}
    </View>
  );
  if (!isScrollable) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scroller, { marginHorizontal: -margin }]}
      contentContainerStyle={{ paddingHorizontal: margin }}
    >
      {chips}
    </ScrollView>
  );
}

export interface Option<Value> {
  value: Value;
  title: string;
  label?: string;
}

export interface ChoicesProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
}

/** Chips of which one is selected, for options that are many or long. A few short ones are `Segments`. */
export function Choices<Value>(props: ChoicesProps<Value> & Pick<ChipRowProps, 'isScrollable'>): ReactNode {
  const { options, value: selectedValue, onChange, ...row } = props;
  return (
    <ChipRow {...row} role="radiogroup">
      {options.map(({ value, ...texts }) => (
        <Chip
          key={String(value)}
          {...texts}
          role="radio"
          isOn={(value ?? null) === (selectedValue ?? null)}
          onPress={() => onChange(value)}
        />
      ))}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', columnGap: space.tight },
  // A chip's target is taller than its fill. The negative margins space a row by what is seen.
  wrapping: { flexWrap: 'wrap', marginVertical: -space.hair },
  scroller: { flexGrow: 0, marginVertical: -space.hair },
  target: { paddingVertical: space.hair, minWidth: size.target, flexShrink: 1 },
  chip: {
    ...layout.inline,
    justifyContent: 'center',
    gap: 6,
    minHeight: 36,
    paddingHorizontal: 14,
    borderRadius: radius.round,
    backgroundColor: color.controlOnCard,
  },
  compact: { paddingHorizontal: 0 },
  on: { backgroundColor: color.orange },
});
