import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/icon';
import type { NoticeViewProps } from '@/components/page/notice';
import { Text } from '@/components/text';
import { layout } from '@/theme/tokens';
import { DisplayButton } from './display-button';
import { DisplayRow } from './display-row';

/** How a `Notice` looks on the display. */
export function DisplayNotice({ text, isError, icon, action }: NoticeViewProps): ReactNode {
  const tone = isError ? 'red' : 'text';
  return (
    <DisplayRow role={isError ? 'alert' : 'status'} aria-live="polite" style={action && styles.aboveButton}>
      <View style={layout.inline}>
        <Icon glyph={icon} size={18} tone={tone} />
        <Text variant="mono" tone={tone} style={layout.fill}>
          {text}
        </Text>
      </View>
      {action && <DisplayButton title={action.title} onPress={action.onPress} />}
    </DisplayRow>
  );
}

const styles = StyleSheet.create({ aboveButton: { paddingBottom: 38 } });
