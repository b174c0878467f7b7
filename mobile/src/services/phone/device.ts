import { randomUUID } from 'expo-crypto';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState, NetworkStateType } from 'expo-network';
import { AppState } from 'react-native';
import type { Device, Uptime } from '@/services/device';

export function createDevice(uptime: Uptime): Device {
  return {
    now: () => Date.now(),
    getUptimeMs: () => uptime.getUptimeMs(),
    newId: () => randomUUID(),
    isInForeground: () => AppState.currentState !== 'background',
    isOnMobileData: async () => (await getNetworkStateAsync()).type === NetworkStateType.CELLULAR,
    onForeground(listener) {
      let previous = AppState.currentState;
      const subscription = AppState.addEventListener('change', (state) => {
        // When an app that was launched in the background is opened, iOS first repeats `background`.
        const isRepeat = state === 'background' && previous === 'background';
        previous = state;
        // iOS is `inactive` under Face ID and Control Center, with the app still in view.
        if (state !== 'inactive' && !isRepeat) listener(state === 'active');
      });
      return () => subscription.remove();
    },
    onConnection(listener) {
      let previous: NetworkState | undefined;
      const subscription = addNetworkStateListener((current) => {
        // Android repeats the state at each change of capability, such as signal strength.
        if (previous && current.type === previous.type && current.isConnected === previous.isConnected) return;
        previous = current;
        listener(current.isConnected !== false);
      });
      return () => subscription.remove();
    },
  };
}
