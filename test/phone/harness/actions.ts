import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { router } from 'expo-router';
import { DeviceEventEmitter, Platform, StyleSheet } from 'react-native';
import type { ReactTestInstance, ReactTestRendererNode } from 'react-test-renderer';
import { setAppState } from '../mocks/app-state';
import { confirmPicker } from '../mocks/date-time-picker';
import { type NetworkType, setNetworkType } from '../mocks/network';
import { serverEvents } from './network';
import { getElement, getInput, getPressable, type Name, type QueryOptions } from './queries';
import { advanceTime, perform, SETTLE_MS } from './time';

interface ActionOptions extends QueryOptions {
  /** The fake time that passes afterwards. 0 makes the next press a double tap. */
  settleMs?: number;
}

const user = userEvent.setup();
const createTouchEvent = () => ({ nativeEvent: {}, persist() {}, currentTarget: { measure() {} } });

function receivesTouches(element: ReactTestInstance | null): boolean {
  if (!element) return true;
  const { pointerEvents, style } = typeof element.type === 'string' ? element.props : {};
  return (pointerEvents ?? StyleSheet.flatten(style)?.pointerEvents) !== 'none' && receivesTouches(element.parent);
}

/** Searches the host tree, which is several times smaller than the one that Testing Library's queries walk. */
function containsTouchBlocker(node: ReactTestRendererNode | ReactTestRendererNode[] | null): boolean {
  if (!node || typeof node === 'string') return false;
  if (Array.isArray(node)) return node.some(containsTouchBlocker);
  return node.props.testID === 'touch-blocker' || containsTouchBlocker(node.children);
}

/** Throws if the control is disabled. Unlike `userEvent.press`, it lets no time pass before the release. */
export async function press(name: Name, { settleMs = SETTLE_MS, ...query }: ActionOptions = {}) {
  const element = getPressable(name, query);
  const { value, onResponderGrant } = element.props;
  expect(element).toBeEnabled();
  if (!receivesTouches(element) || containsTouchBlocker(screen.toJSON())) return advanceTime(settleMs);
  if (element.type === 'RCTSwitch') return perform(() => fireEvent(element, 'valueChange', !value), settleMs);
  if (!onResponderGrant) return perform(() => fireEvent.press(element), settleMs);
  fireEvent(element, 'responderGrant', createTouchEvent());
  return perform(() => fireEvent(element, 'responderRelease', createTouchEvent()), settleMs);
}

export async function longPress(name: Name, { settleMs = SETTLE_MS, ...query }: ActionOptions = {}) {
  await user.longPress(getPressable(name, query), { duration: 1000 });
  await advanceTime(settleMs);
}

/** Focuses the text field named `name`, replaces its text and leaves it. */
export async function fill(name: Name, text: string, { settleMs = SETTLE_MS, ...query }: ActionOptions = {}) {
  await user.paste(getInput(name, query), text);
  await advanceTime(settleMs);
}

/** Performs a screen reader's action, such as `increment` or the `delete` that stands for a swipe. */
export function performAccessibilityAction(name: Name, actionName: string, query?: QueryOptions) {
  return perform(() => fireEvent(getElement(name, query), 'accessibilityAction', { nativeEvent: { actionName } }));
}

/** Opens the system's picker from the control named `name`, and confirms `value`: `YYYY-MM-DD` or `HH:MM`. */
export async function pickDateTime(name: Name, value: string, query?: QueryOptions) {
  await press(name, query);
  await perform(() => confirmPicker(value));
  if (Platform.OS === 'ios') await press('Done', { index: -1 });
}

export const navigate = (path: string) => perform(() => router.navigate(path));

/** Android's Back button. */
export function pressBack() {
  if (Platform.OS !== 'android') throw new Error('pressBack needs flow.android.');
  return perform(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

function changeNetwork(type: NetworkType) {
  return perform(() => {
    setNetworkType(type);
    serverEvents.emit('change');
  });
}

export const goOffline = () => changeNetwork('NONE');
export const goOnline = (type: NetworkType = 'WIFI') => changeNetwork(type);
export const sendToBackground = () => perform(() => setAppState('background'));
export const bringToForeground = () => perform(() => setAppState('active'));
