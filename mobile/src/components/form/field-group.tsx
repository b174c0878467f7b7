import { Children, createContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/text';
import { layout, space } from '@/theme/tokens';

export const IsGroupedContext = createContext(false);

/** Draws a rule over the last point of the view above. A group clips the first, and nested ones coincide. */
export const dividerStyle = { ...layout.divided, marginTop: -1 };

/** The label above a group, or above a field that stands alone. */
export function FieldHeading({ title, end }: { title: string; end?: ReactNode }): ReactNode {
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="displayLabel" tone="muted" style={layout.fill}>
        {title}
      </Text>
      {end}
    </View>
  );
}

interface Props {
  title?: string;
  footer?: string;
  children: ReactNode;
}

/** A card of fields or rows, with a rule between them. */
export function FieldGroup({ title, footer, children }: Props): ReactNode {
  return (
    <View style={styles.group}>
      {title !== undefined && <FieldHeading title={title} />}
      <View style={styles.card}>
        <IsGroupedContext value>
          {Children.map(children, (child) => child && <View style={dividerStyle}>{child}</View>)}
        </IsGroupedContext>
      </View>
      {footer !== undefined && (
        <Text variant="detail" tone="muted" style={styles.footer}>
          {footer}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.tight },
  heading: { ...layout.inline, paddingHorizontal: space.tight, paddingTop: space.tight, paddingBottom: 2 },
  card: { ...layout.surface, overflow: 'hidden' },
  footer: { paddingHorizontal: space.tight },
});
