import { Children, createContext, type ReactNode, useContext, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMetrics } from '@/theme/metrics';
import { Text } from '@/components/text';
import { layout, space } from '@/theme/tokens';

/** Counts the saves that were refused. After each, a field with an error asks to be scrolled to. */
export const FieldErrorsContext = createContext<{ refusals: number; reveal?(field: View): void }>({ refusals: 0 });

interface Props {
  label?: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

/** A control under its label, with its error or hint beneath. */
export function Field({ label, hint, error, children }: Props): ReactNode {
  const frame = useRef<View>(null);
  const revealed = useRef(0);
  const { refusals, reveal } = useContext(FieldErrorsContext);
  useEffect(() => {
    if (!error || !frame.current || revealed.current === refusals) return;
    revealed.current = refusals;
    reveal?.(frame.current);
  }, [error, refusals, reveal]);
  const note = error ?? hint;
  return (
    <View ref={frame} collapsable={false} style={styles.field}>
      {label !== undefined && (
        <Text variant="detail" tone="muted">
          {label}
        </Text>
      )}
      {children}
      {note !== undefined && (
        <Text role={error ? 'alert' : undefined} aria-live="polite" variant="detail" tone={error ? 'red' : 'muted'}>
          {note}
        </Text>
      )}
    </View>
  );
}

/** Two fields side by side, or one over the other under large type. */
export function FieldPair({ children }: { children: ReactNode }): ReactNode {
  const { isLargeType, isNarrow } = useMetrics();
  if (isLargeType) return children;
  return (
    <View style={[styles.pair, isNarrow && styles.tight]}>
      {Children.map(children, (child) => (
        <View style={layout.fill}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.tight },
  pair: { flexDirection: 'row', gap: space.section },
  tight: { gap: space.card },
});
