import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/text';
import { layout } from '@/theme/tokens';

interface Props {
  title: string;
  /** Sits across from the title. */
  end?: ReactNode;
  /** For a part of a tab or a form, where a full section title would shout. */
  isMinor?: boolean;
  children?: ReactNode;
}

export function Section({ title, end, isMinor, children }: Props): ReactNode {
  return (
    <View style={layout.cards}>
      <View style={layout.spread}>
        <Text role="heading" variant={isMinor ? 'heading' : 'section'} style={layout.shrink}>
          {title}
        </Text>
        {end}
      </View>
      {children}
    </View>
  );
}
