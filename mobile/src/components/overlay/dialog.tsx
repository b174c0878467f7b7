import type { ReactNode } from 'react';
import { create } from 'zustand';
import type { Glyph } from '@/components/icon';
import { Button } from '@/components/page/button';
import { RowGroup } from '@/components/page/card';
import { Row } from '@/components/page/row';
import { Text } from '@/components/text';
import { MenuTiles } from './menu-tiles';
import { Panel } from './panel';
import { blockDoubleTap } from './touch-blocker';

interface Answer<Value> {
  value: Value;
  title: string;
  /** What choosing it does. Only a menu shows it. */
  detail?: string;
  kind?: 'main' | 'neutral' | 'danger';
  /** Answers with icons are drawn as tiles. */
  icon?: Glyph;
}

export interface Question {
  title: string;
  message?: string;
  /** The title of the button that cancels. */
  cancel?: string;
}

interface PendingDialog extends Question {
  answers: readonly Answer<unknown>[];
  resolve(value: unknown): void;
}

const useDialogs = create<{ dialogs: readonly PendingDialog[] }>(() => ({ dialogs: [] }));

/**
 * Shows a question or a menu, after those that are already pending. Resolves with the chosen answer's `value`, or with
 * `undefined` if the user cancels or a double tap has already opened a dialog with this `title`.
 */
export function ask<Value>(question: Question, answers: readonly Answer<Value>[]): Promise<Value | undefined> {
  const { dialogs } = useDialogs.getState();
  if (dialogs.some(({ title }) => title === question.title)) return Promise.resolve(undefined);
  return new Promise((resolve) => useDialogs.setState({ dialogs: [...dialogs, { ...question, answers, resolve }] }));
}

/** Asks before something that cannot be undone. */
export async function confirm({ action, ...question }: Question & { action: string }): Promise<boolean> {
  return (await ask(question, [{ value: true, title: action, kind: 'danger' }])) ?? false;
}

/** Cancels every pending dialog. */
export function cancelDialogs(): void {
  const { dialogs } = useDialogs.getState();
  useDialogs.setState({ dialogs: [] });
  for (const dialog of dialogs) dialog.resolve(undefined);
}

/** A menu is a list of equal choices, drawn as rows. Any other dialog has buttons. */
function isMenu({ message, answers }: PendingDialog): boolean {
  return !message && answers.length > 1 && answers.every(({ kind }) => kind !== 'main');
}

export function DialogQueue(): ReactNode {
  const dialog = useDialogs((state) => state.dialogs[0]);
  if (!dialog) return null;
  const closeDialog = (value?: unknown): void => {
    blockDoubleTap();
    useDialogs.setState(({ dialogs }) => ({ dialogs: dialogs.filter((other) => other !== dialog) }));
    dialog.resolve(value);
  };
  // Urgent, because an open panel may be waiting for the answer.
  const panelProps = { isUrgent: true, title: dialog.title, onClose: () => closeDialog() };
  const cancelButton = <Button title={dialog.cancel ?? 'Cancel'} onPress={panelProps.onClose} />;
  if (dialog.answers.some(({ icon }) => icon)) {
    return (
      <Panel key={dialog.title} {...panelProps} footer={cancelButton}>
        <MenuTiles items={dialog.answers} onSelect={closeDialog} />
      </Panel>
    );
  }
  if (isMenu(dialog)) {
    return (
      <Panel key={dialog.title} {...panelProps} footer={cancelButton}>
        <RowGroup>
          {dialog.answers.map(({ value, title, detail, kind }, index) => (
            <Row
              key={index}
              title={title}
              detail={detail}
              tone={kind === 'danger' ? 'red' : 'text'}
              accessory="none"
              onPress={() => closeDialog(value)}
            />
          ))}
        </RowGroup>
      </Panel>
    );
  }
  return (
    <Panel key={dialog.title} {...panelProps}>
      {!!dialog.message && (
        <Text tone="muted" centered>
          {dialog.message}
        </Text>
      )}
      {dialog.answers.map(({ value, title, kind }, index) => (
        <Button key={index} title={title} kind={kind} onPress={() => closeDialog(value)} />
      ))}
      {cancelButton}
    </Panel>
  );
}
