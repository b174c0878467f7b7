import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RowGroup } from '@/components/page/card';
import { Section } from '@/components/page/section';
import { Text } from '@/components/text';
import { space } from '@/theme/tokens';

interface Props {
  title?: string;
  footer?: string;
  children: ReactNode;
}

/** A card of fields or rows, with a rule between them. */
export function FieldGroup({ title, footer, children }: Props): ReactNode {
  const content = (
    <View style={styles.content}>
      <RowGroup>{children}</RowGroup>
      {footer !== undefined && (
        <Text variant="detail" tone="muted" style={styles.footer}>
          {footer}
        </Text>
      )}
    </View>
  );
  return title === undefined ? content : <Section title={title}>{content}</Section>;
}

const styles = StyleSheet.create({ content: { gap: space.tight }, footer: { paddingHorizontal: space.tight } });
