import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Text } from '@/components/text';
import { color, space } from '@/theme/tokens';

interface Props {
  title: string;
  hint: string;
  isLoading?: boolean;
}

/** The first useful action is the page's main one. */
export function EmptyState({ title, hint, isLoading }: Props): ReactNode {
  return (
    <View style={styles.state}>
      {isLoading && <ActivityIndicator aria-label="Loading" color={color.muted} />}
      <Text role="heading" variant="heading" centered>
        {title}
      </Text>
      <Text tone="muted" centered>
        {hint}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ state: { gap: space.tight, paddingVertical: 36, paddingHorizontal: space.inset } });
