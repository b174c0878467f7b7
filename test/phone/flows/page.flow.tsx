import { RowGroup } from '@cleatbook/mobile/src/components/page/card';
import { GroupedList } from '@cleatbook/mobile/src/components/page/grouped-list';
import { Row } from '@cleatbook/mobile/src/components/page/row';
import { useWindowSize } from '@cleatbook/mobile/src/theme/window-size';
import { renderAsync, renderHookAsync, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { record } from '../../support/records';
import { expectAbsent, expectVisible, flow, launchApp, perform, press, runOnSecondPhone } from '../harness';
import { ignoreLoggedErrors } from '../harness/logged-errors';
import { motion } from '../mocks/animation';

const FALLBACK_TEXT = 'Can’t show this one. It is still saved.';

/** Throws for a null title. */
function renderRow(title: string | null) {
  return <Row title={title!.trim()} />;
}

function TestRow({ title }: { title: string | null }) {
  return renderRow(title);
}

function TestGroup({ title }: { title: string | null }) {
  return (
    <RowGroup>
      <TestRow title={title} />
      <TestRow title="Sprints" />
    </RowGroup>
  );
}

function listStackAnimations() {
  const screens = screen.UNSAFE_root.findAll((node) => typeof node.type === 'string' && !!node.props.stackAnimation);
  return [...new Set(screens.map((node) => node.props.stackAnimation))];
}

flow('a list row that throws costs only itself', async () => {
  const groups = [{ key: 'week', items: ['Stretching', null, 'Sprints'] }];
  await ignoreLoggedErrors(() => renderAsync(<GroupedList groups={groups} getKey={String} renderRow={renderRow} />));
  expectVisible('Stretching');
  expectVisible(FALLBACK_TEXT);
  expectVisible('Sprints');
});

flow('a row that threw is drawn once its data is valid', async () => {
  await ignoreLoggedErrors(() => renderAsync(<TestGroup title={null} />));
  expectVisible(FALLBACK_TEXT);
  await screen.rerenderAsync(<TestGroup title="Stretching" />);
  expectVisible('Stretching');
  expectAbsent(FALLBACK_TEXT);
});

flow('an inactive tab shows what changed meanwhile', async () => {
  await launchApp({ records: [record('athlete'), record('workout', { id: 'run' })], path: '/athletes/sam/fitness' });
  await press('Plan', { role: 'tab' });
  await runOnSecondPhone((phone) => phone.records.save('workout', 'run', { title: 'Hill sprints' }));
  await press('Fitness', { role: 'tab' });
  expectVisible('Hill sprints');
});

flow('a form slides up', async () => {
  await launchApp({ records: [record('athlete')], path: '/athletes/sam/fitness' });
  await press('Add workout');
  expect(listStackAnimations()).toContain('slide_from_bottom');
});

flow('with Reduce Motion every screen fades', async () => {
  motion.isReduced = true;
  await launchApp({ records: [record('athlete')], path: '/athletes/sam/fitness' });
  await press('Add workout');
  expect(listStackAnimations()).toEqual(['fade']);
});

flow.ios('the window size follows a resize that React Native does not report', async () => {
  await launchApp();
  const layout = { width: 700, height: 600 };
  await perform(() => screen.UNSAFE_getByType(GestureHandlerRootView).props.onLayout({ nativeEvent: { layout } }));
  expect((await renderHookAsync(useWindowSize)).result.current).toMatchObject(layout);
});
