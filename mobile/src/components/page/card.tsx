import { Children, createContext, isValidElement, type ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Press } from '@/components/press';
import { color, layout, space } from '@/theme/tokens';
import { RowBoundary } from './row-boundary';

/** True inside a card, where a row draws no card of its own and a control takes a lighter colour. */
export const IsOnCardContext = createContext(false);

interface CardProps {
  onPress?(): void;
  label?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A padded card for content that is not rows. */
export function Card({ onPress, label, style, children }: CardProps): ReactNode {
  const content = <IsOnCardContext value>{children}</IsOnCardContext>;
  if (!onPress) return <View style={[styles.card, style]}>{content}</View>;
  return (
    <Press label={label} feedback="fade" onPress={() => onPress()} style={[styles.card, style]}>
      {content}
    </Press>
  );
}

/** A line along its parent's top edge. It takes no space, so those of a row and of its container coincide. */
export function Divider(): ReactNode {
  return <View style={styles.divider} />;
}

/** One card of rows, with a line between each two. A child may render several rows, or none. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  return (
    <IsOnCardContext value>
      <View style={styles.group}>
        <View style={styles.rows}>
          {Children.toArray(children).map((child, index) => (
            <View key={isValidElement(child) ? child.key : index}>
              <RowBoundary>{child}</RowBoundary>
              <Divider />
            </View>
          ))}
        </View>
      </View>
    </IsOnCardContext>
  );
}

const styles = StyleSheet.create({
  card: { ...layout.surface, paddingHorizontal: space.row, paddingVertical: space.inset },
  group: { ...layout.surface, overflow: 'hidden' },
  // Clips the first row's divider.
  rows: { marginTop: -1 },
  divider: { position: 'absolute', top: 0, left: 0, right: 0, height: 1, backgroundColor: color.divider },
});
