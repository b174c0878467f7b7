import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/icon';
import { Press } from '@/components/press';
import { layout, size, space } from '@/theme/tokens';
import { FieldRow, LabelLine } from './field';

interface Props {
  label: string;
  /** The value, as a screen reader says it. */
  valueText: string;
  hint?: string;
  error?: string;
  onPress(): void;
  onClear?(): void;
  /** The value, as it is drawn. */
  children: ReactNode;
}

/** A row that shows a value and opens a picker for it. */
export function PickerRow({ label, valueText, hint, error, onPress, onClear, children }: Props): ReactNode {
  return (
    <FieldRow hint={hint} error={error}>
      <View style={layout.inline}>
        <Press label={`${label}: ${valueText}`} feedback="fade" onPress={onPress} style={layout.fill}>
          <LabelLine label={label}>{children}</LabelLine>
        </Press>
        {onClear && (
          <Press label={`Clear ${label.toLowerCase()}`} onPress={() => onClear()} style={styles.clear}>
            <Icon glyph={X} tone="muted" />
          </Press>
        )}
      </View>
    </FieldRow>
  );
}

const styles = StyleSheet.create({
  clear: { ...layout.center, width: size.target, height: size.target, marginRight: -space.card },
});
