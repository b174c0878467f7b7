import { Children, isValidElement, type ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Press } from '@/components/press';
import { layout, space } from '@/theme/tokens';

interface Props {
  onPress?(): void;
  label?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ onPress, label, style, children }: Props): ReactNode {
  if (!onPress) return <View style={[styles.card, style]}>{children}</View>;
  return (
    <Press label={label} onPress={() => onPress()} style={[styles.card, style]}>
      {children}
    </Press>
  );
}

/** One card of rows, with a line between each two. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card style={styles.group}>
      {Children.toArray(children).map((child, index) => (
        <View key={isValidElement(child) ? child.key : index} style={index > 0 && layout.divided}>
          {child}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { ...layout.surface, padding: space.inset }, group: { paddingVertical: 0 } });
