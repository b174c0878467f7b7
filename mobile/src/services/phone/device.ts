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
      // iOS is `inactive` under Face ID and Control Center, with the app still in view.
      const subscription = AppState.addEventListener(
        'change',
        (state) => state !== 'inactive' && listener(state === 'active'),
      );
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
