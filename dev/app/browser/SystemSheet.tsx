import { type Action, Button } from '@cleatbook/mobile/src/components/page/button';
import { Panel } from '@cleatbook/mobile/src/components/overlay/panel';
import { Text } from '@cleatbook/mobile/src/components/text';
import type { ReactNode } from 'react';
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

export function SystemSheetHost(): ReactNode {
  const { sheet } = useSheet();
  if (!sheet) return null;
  const { title, lines, action, close } = sheet;
  const act = (): void => {
    action?.onPress();
    close();
  };
  return (
    <Panel isUrgent title={title} onClose={close}>
      {lines.map((line, index) => (
        <Text key={index} selectable>
          {line}
        </Text>
      ))}
      {action && <Button kind="main" title={action.title} onPress={act} />}
      <Button title="Done" onPress={close} />
    </Panel>
  );
}
