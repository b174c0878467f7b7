import type { ReactNode } from 'react';
import { create } from 'zustand';
import { Button } from '@/components/page/button';
import { Panel } from './panel';
import { Text } from '@/components/text';

interface Answer<Value> {
  value: Value;
  title: string;
  kind?: 'main' | 'neutral' | 'danger';
}

export interface Question {
  title: string;
  message?: string;
  cancel?: string;
}

type Open = Question & { answers: readonly Answer<unknown>[]; settle(value: unknown): void };

const useOpen = create<{ open?: Open }>(() => ({}));

/** Resolves with the chosen answer's value, or with nothing when the user backs out. */
export function ask<Value>(question: Question, answers: readonly Answer<Value>[]): Promise<Value | undefined> {
  useOpen.getState().open?.settle(undefined);
  return new Promise((resolve) => {
    const settle = (value: unknown): void => {
      useOpen.setState({ open: undefined });
      resolve(value as Value | undefined);
    };
    useOpen.setState({ open: { ...question, answers, settle } });
  });
}

/** Asks before something that cannot be undone. */
export async function confirm({ action, ...question }: Question & { action: string }): Promise<boolean> {
  return (await ask(question, [{ value: true, title: action, kind: 'danger' }])) ?? false;
}

export function DialogHost(): ReactNode {
  const { open } = useOpen();
  if (!open) return null;
  const cancel = (): void => open.settle(undefined);
  return (
    <Panel title={open.title} onClose={cancel}>
      {!!open.message && <Text tone="muted">{open.message}</Text>}
      {open.answers.map(({ value, title, kind }) => (
        <Button key={title} title={title} kind={kind} onPress={() => open.settle(value)} />
      ))}
      <Button title={open.cancel ?? 'Cancel'} onPress={cancel} />
    </Panel>
  );
}
