import { team } from '@cleatbook/domain/teams/records';
import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';
import { Input } from '@/components/form';
import { Panel } from '@/components/overlay/panel';
import { blockDoubleTap } from '@/components/overlay/touch-blocker';
import { Button } from '@/components/page/button';
import { ErrorNotice } from '@/components/page/error-notice';

interface Props {
  title: string;
  initialName?: string;
  /** Receives the validated and normalized name. */
  onSave(name: string): void;
  onClose(): void;
}

export function TeamNamePanel({ title, initialName = '', onSave, onClose }: Props): ReactNode {
  const [input, setInput] = useState(initialName);
  const [error, setError] = useState<{ message: string }>();
  const closePanel = (): void => {
    Keyboard.dismiss();
    blockDoubleTap();
    onClose();
  };
  const saveName = (): void => {
    const result = team.fields.shape.name.safeParse(input);
    setError(result.error?.issues[0]);
    if (!result.success) return;
    onSave(result.data);
    closePanel();
  };
  return (
    <Panel title={title} onClose={closePanel}>
      <Input
        autoFocus
        label="Team name"
        placeholder="Team name"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        value={input}
        onChangeText={setInput}
        onSubmitEditing={saveName}
      />
      {error && <ErrorNotice error={error} />}
      <Button kind="main" title="Save team" onPress={saveName} />
      <Button title="Cancel" onPress={closePanel} />
    </Panel>
  );
}
