import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { Panel } from '@/components/overlay/panel';
import { showFailure } from '@/components/overlay/toast';
import { blockDoubleTap } from '@/components/overlay/touch-blocker';
import { Button } from '@/components/page/button';

interface Props {
  title: string;
  /** The main button's title. */
  action: string;
  cancel?: string;
  onSubmit(): Promise<void>;
  onClose(): void;
  children: ReactNode;
}

/** A short form over the scoreboard. */
export function FormPanel({ title, action, cancel = 'Cancel', onSubmit, onClose, children }: Props): ReactNode {
  // The scoreboard's keys lie under these buttons, so a second tap must not reach them.
  const closePanel = (): void => {
    Keyboard.dismiss();
    blockDoubleTap();
    onClose();
  };
  const submitForm = (): void => {
    Keyboard.dismiss();
    blockDoubleTap();
    onSubmit().catch(showFailure);
  };
  const footer = (
    <>
      <Button kind="main" title={action} onPress={submitForm} />
      <Button title={cancel} onPress={closePanel} />
    </>
  );
  return (
    <Panel title={title} footer={footer} onClose={closePanel}>
      {children}
    </Panel>
  );
}
