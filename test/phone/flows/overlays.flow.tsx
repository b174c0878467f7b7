import { confirm } from '@cleatbook/mobile/src/components/overlay/dialog';
import { AreOverlaysHiddenContext, OverlayHost } from '@cleatbook/mobile/src/components/overlay/overlay-host';
import { Panel } from '@cleatbook/mobile/src/components/overlay/panel';
import { showToast, TOAST_DURATION_MS } from '@cleatbook/mobile/src/components/overlay/toast';
import { renderAsync, screen } from '@testing-library/react-native';
import { type ReactNode, useState } from 'react';
import { StyleSheet, Text } from 'react-native';
import { advanceTime, expectAbsent, expectVisible, flow, perform, press, pressBack } from '../harness';

function TestPanel({ title, children }: { title: string; children?: ReactNode }) {
  const [isOpen, setIsOpen] = useState(true);
  const closePanel = () => setIsOpen(false);
  if (!isOpen) return null;
  return (
    <Panel title={title} onClose={closePanel}>
      <Text onPress={closePanel}>Close</Text>
      {children}
    </Panel>
  );
}

function TestApp({ isLocked = false, children }: { isLocked?: boolean; children?: ReactNode }) {
  return (
    <AreOverlaysHiddenContext value={isLocked}>
      <OverlayHost>
        <Text>Page</Text>
        {children}
      </OverlayHost>
    </AreOverlaysHiddenContext>
  );
}

const firstPanel = <TestPanel title="First" />;
const openDialog = (title: string, onAnswer = jest.fn()) =>
  perform(() => void confirm({ title, action: 'Yes' }).then(onAnswer));

flow('a second panel waits until the first has closed', async () => {
  await renderAsync(
    <TestApp>
      {firstPanel}
      <TestPanel title="Second" />
    </TestApp>,
  );
  expectAbsent('Second');
  await press('Close');
  expectVisible('Second');
});

flow('a panel inside a panel does not wait for it', async () => {
  await renderAsync(
    <TestApp>
      <TestPanel title="Outer">
        <TestPanel title="Inner" />
      </TestPanel>
    </TestApp>,
  );
  expectVisible('Inner');
});

flow('a panel returns after the dialog that covered it', async () => {
  await renderAsync(<TestApp>{firstPanel}</TestApp>);
  await openDialog('Delete?');
  expectAbsent('First');
  await press('Yes');
  expectVisible('First');
});

flow('a double tap on an answer does not answer the next dialog', async () => {
  const onSecondAnswer = jest.fn();
  await renderAsync(<TestApp />);
  await openDialog('Remove?');
  await openDialog('Delete?', onSecondAnswer);
  await press('Yes', { settleMs: 150 });
  await press('Yes');
  expect(onSecondAnswer).not.toHaveBeenCalled();
});

flow('a dialog that is requested twice is shown once', async () => {
  await renderAsync(<TestApp />);
  await openDialog('Delete?');
  await openDialog('Delete?');
  await press('Yes');
  expectAbsent('Delete?');
});

flow('an overlay hides the page from screen readers', async () => {
  await renderAsync(<TestApp>{firstPanel}</TestApp>);
  expectAbsent('Page');
});

flow('the app lock hides an overlay', async () => {
  await renderAsync(<TestApp isLocked>{firstPanel}</TestApp>);
  expectAbsent('First');
});

flow.android('Back does not close an overlay behind the app lock', async () => {
  await renderAsync(<TestApp isLocked>{firstPanel}</TestApp>);
  await pressBack();
  await screen.rerenderAsync(<TestApp>{firstPanel}</TestApp>);
  expectVisible('First');
});

flow('a toast expires without running its action', async () => {
  const onPress = jest.fn();
  await renderAsync(<TestApp />);
  await perform(() => showToast('Deleted', { title: 'Undo', onPress }));
  await advanceTime(TOAST_DURATION_MS);
  expectAbsent('Deleted');
  expect(onPress).not.toHaveBeenCalled();
});

flow('a toast moves to the top while a panel is open', async () => {
  await renderAsync(<TestApp>{firstPanel}</TestApp>);
  await perform(() => showToast('Note deleted'));
  const [toast] = screen.UNSAFE_getAllByProps({ role: 'status' });
  expect(StyleSheet.flatten(toast!.props.style)).toHaveProperty('top');
});
