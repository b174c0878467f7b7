import { EventEmitter } from 'node:events';

/** `reset`: the next flow gets a new phone. `kill`: the app's process has ended. `uninstall`: the app was deleted. */
export const lifecycle = new EventEmitter<{ reset: []; kill: []; uninstall: [] }>().setMaxListeners(0);

/** Events from native modules to the app. Its listeners end with the app's process. */
export const nativeEvents = new EventEmitter().setMaxListeners(0);
lifecycle.on('kill', () => nativeEvents.removeAllListeners());

export function addNativeListener(eventName: string, listener: (...values: any[]) => void) {
  nativeEvents.on(eventName, listener);
  return { remove: () => void nativeEvents.off(eventName, listener) };
}

/** State of the operating system for a mock. It outlives a kill, and is reset after each flow. */
export function createSystemState<State extends object>(createInitialState: () => State): State {
  const state = createInitialState();
  lifecycle.on('reset', () => Object.assign(state, createInitialState()));
  return state;
}
