import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { feel } from '@/components/haptics';
import { type Glyph, Icon } from '@/components/icon';
import { Press } from '@/components/press';
import { Text } from '@/components/text';
import { color, layout, radius, size, space } from '@/theme/tokens';

interface ChipProps {
  title: string;
  onPress(): void;
  /** A `button` acts, a `radio` is one of a set, and a `checkbox` is on or off. */
  role?: 'button' | 'radio' | 'checkbox';
  isOn?: boolean;
  /** Removes the horizontal padding, for a chip whose parent sets its width. */
  isCompact?: boolean;
  icon?: Glyph;
  label?: string;
}

export function Chip({ title, onPress, role = 'button', isOn = false, isCompact, icon, label }: ChipProps): ReactNode {
  const tone = isOn ? 'page' : 'text';
  const press = (): void => {
    feel('selection');
    onPress();
  };
  return (
    <Press
      role={role}
      label={label}
      aria-checked={role === 'button' ? undefined : isOn}
      onPress={press}
      style={styles.target}
    >
      <View style={[styles.chip, isCompact && styles.compact, isOn && styles.on]}>
        {icon && <Icon glyph={icon} size={14} tone={tone} />}
        <Text variant="detail" tone={tone} numberOfLines={1} style={layout.shrink}>
          {title}
        </Text>
      </View>
    </Press>
  );
}

export function ChipRow({
  label,
  role = 'group',
  children,
}: {
  label: string;
  role?: 'group' | 'radiogroup';
  children: ReactNode;
}): ReactNode {
  return (
    <View role={role} aria-label={label} style={styles.row}>
      {children}
    </View>
  );
}

export interface Option<Value> {
  value: Value;
  title: string;
  label?: string;
}

interface ChoicesProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
}

/** Chips of which one is chosen. */
export function Choices<Value>({ label, options, value: chosen, onChange }: ChoicesProps<Value>): ReactNode {
  return (
    <ChipRow role="radiogroup" label={label}>
      {options.map(({ value, ...words }) => (
        <Chip
          key={String(value)}
          {...words}
          role="radio"
          isOn={(value ?? null) === (chosen ?? null)}
          onPress={() => onChange(value)}
        />
      ))}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.tight },
  target: { paddingVertical: space.hair, minWidth: size.target, maxWidth: '100%' },
  chip: {
    ...layout.surface,
    ...layout.inline,
    justifyContent: 'center',
    gap: 6,
    minHeight: 36,
    paddingHorizontal: 14,
    borderRadius: radius.round,
  },
  compact: { paddingHorizontal: 0 },
  on: { backgroundColor: color.green, borderColor: color.green },
});
