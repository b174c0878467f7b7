import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Section } from './section';
import { Text } from '@/components/text';
import { space } from '@/theme/tokens';

interface Props {
  title: string;
  total: string;
  children?: ReactNode;
}

/** A list's row that heads those under it, with what they add up to. */
export function GroupHeading({ title, total, children }: Props): ReactNode {
  const end = (
    <Text variant="detail" tone="muted" tabular>
      {total}
    </Text>
  );
  return (
    <View style={styles.heading}>
      <Section isMinor title={title} end={end}>
        {children}
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: space.card } });
