import type { ReactNode } from 'react';
import { create } from 'zustand';
import { Button } from '@/components/page/button';
import { Text } from '@/components/text';
import { Panel } from './panel';
import { blockDoubleTap } from './touch-blocker';

interface Answer<Value> {
  value: Value;
  title: string;
  kind?: 'main' | 'neutral' | 'danger';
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

export function DialogQueue(): ReactNode {
  const dialog = useDialogs((state) => state.dialogs[0]);
  if (!dialog) return null;
  const closeDialog = (value?: unknown): void => {
    blockDoubleTap();
    useDialogs.setState(({ dialogs }) => ({ dialogs: dialogs.filter((other) => other !== dialog) }));
    dialog.resolve(value);
  };
  // Urgent, because an open panel may be waiting for the answer.
  return (
    <Panel key={dialog.title} isUrgent title={dialog.title} onClose={() => closeDialog()}>
      {!!dialog.message && (
        <Text tone="muted" centered>
          {dialog.message}
        </Text>
      )}
      {dialog.answers.map(({ value, title, kind }, index) => (
        <Button key={index} title={title} kind={kind} onPress={() => closeDialog(value)} />
      ))}
      <Button title={dialog.cancel ?? 'Cancel'} onPress={() => closeDialog()} />
    </Panel>
  );
}
