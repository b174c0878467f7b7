import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { type Glyph, Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { color, layout, space } from '@/theme/tokens';
import { DisplayPanel } from './display-panel';

interface Props {
  title: string;
  hint?: string;
  icon?: Glyph;
  isLoading?: boolean;
}

/** The first useful action is the page's main one. */
export function EmptyState({ title, hint, icon, isLoading }: Props): ReactNode {
  return (
    <View style={styles.state}>
      {isLoading && <ActivityIndicator aria-label="Loading" color={color.orange} />}
      {icon && !isLoading && (
        <DisplayPanel style={styles.icon}>
          <Icon glyph={icon} size={32} tone="orange" />
        </DisplayPanel>
      )}
      <Text role="heading" variant="title" centered>
        {title}
      </Text>
      {!!hint && (
        <Text tone="muted" centered style={styles.hint}>
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', gap: 6, paddingVertical: 32, paddingHorizontal: space.inset },
  icon: { ...layout.center, width: 76, height: 76, marginBottom: space.tight },
  hint: { maxWidth: 320 },
});
