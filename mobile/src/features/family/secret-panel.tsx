import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { DisplayPanel } from '@/components/page/display-panel';
import { Text } from '@/components/text';
import { codeType } from '@/theme/code';
import { space } from '@/theme/tokens';

interface Props {
  label: string;
  secret: string;
  size: keyof typeof codeType;
  footnote: string;
  testID: string;
}

/** Shows an invite code or a recovery key. */
export function SecretPanel({ label, secret, size, footnote, testID }: Props): ReactNode {
  return (
    <DisplayPanel style={styles.panel}>
      <Text variant="monoCaps" tone="orangeDim" centered>
        {label}
      </Text>
      <Text testID={testID} selectable variant={codeType[size]} tone="orange" centered>
        {secret}
      </Text>
      <Text variant="monoCaps" tone="orangeDim" centered>
        {footnote}
      </Text>
    </DisplayPanel>
  );
}

const styles = StyleSheet.create({ panel: { gap: space.card, padding: space.section } });
