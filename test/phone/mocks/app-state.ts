import { AppState, Platform } from 'react-native';
import { addNativeListener, lifecycle, nativeEvents } from '../harness/system';

AppState.currentState = 'active';
lifecycle.on('kill', () => {
  AppState.currentState = 'active';
});

jest
  .mocked(AppState.addEventListener)
  .mockImplementation((eventName, listener) => addNativeListener(`appState.${eventName}`, listener));

export function setAppState(state: 'active' | 'inactive' | 'background') {
  if (Platform.OS === 'ios' && state === 'background') setAppState('inactive');
  AppState.currentState = state;
  nativeEvents.emit('appState.change', state);
}
