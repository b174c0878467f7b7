import { type Action, Button } from '@cleatbook/mobile/src/components/page/button';
import { Text } from '@cleatbook/mobile/src/components/text';
import { color, layout, radius, space } from '@cleatbook/mobile/src/theme/tokens';
import type { ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { create } from 'zustand';

interface Sheet {
  title: string;
  lines: readonly string[];
  action?: Action;
}

const useSheet = create<{ sheet?: Sheet & { close(): void } }>(() => ({}));

/** Shows what the phone's own interface would: a share sheet, a composer, a notification. Resolves when it closes. */
export function showSystemSheet(sheet: Sheet): Promise<void> {
  useSheet.getState().sheet?.close();
  return new Promise((resolve) => {
    const close = (): void => {
      useSheet.setState({ sheet: undefined });
      resolve();
    };
    useSheet.setState({ sheet: { ...sheet, close } });
  });
}

/** Like the system's own sheets it is outside the app's overlay host, so that it also covers the lock screen. */
export function SystemSheetHost(): ReactNode {
  const { sheet } = useSheet();
  if (!sheet) return null;
  const { title, lines, action, close } = sheet;
  const act = (): void => {
    action?.onPress();
    close();
  };
  return (
    <Modal transparent aria-label={title} onRequestClose={close}>
      <View style={styles.backdrop}>
        <ScrollView style={styles.sheet} contentContainerStyle={styles.content}>
          <Text role="heading" variant="title" centered>
            {title}
          </Text>
          {lines.map((line, index) => (
            <Text key={index} selectable>
              {line}
            </Text>
          ))}
          {action && <Button kind="main" title={action.title} onPress={act} />}
          <Button title="Done" onPress={close} />
        </ScrollView>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'flex-end', padding: space.tight, backgroundColor: color.scrim },
  sheet: {
    flexGrow: 0,
    borderRadius: radius.panel,
    borderWidth: 1,
    borderColor: color.divider,
    backgroundColor: color.page,
  },
  content: { ...layout.cards, padding: space.row },
});
