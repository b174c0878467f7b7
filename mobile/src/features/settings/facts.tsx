import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/text';
import { layout } from '@/theme/tokens';

/** Labels and values, close enough together to be taken in at a glance. */
export function Facts({ facts }: { facts: readonly { label: string; text: string }[] }): ReactNode {
  return (
    <View style={layout.lines}>
      {facts.map(({ label, text }, index) => (
        <View key={index} style={layout.spread}>
          <Text tone="muted">{label}</Text>
          <Text selectable tabular style={layout.shrink}>
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}
