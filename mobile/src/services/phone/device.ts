import { randomUUID } from 'expo-crypto';
import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';
import type { Device } from '@/services/device';

export const device: Device = {
  now: () => Date.now(),
  newId: () => randomUUID(),
  onForeground(listener) {
    // iOS is `inactive` under Face ID and Control Center, with the app still in view.
    const subscription = AppState.addEventListener(
      'change',
      (state) => state !== 'inactive' && listener(state === 'active'),
    );
    return () => subscription.remove();
  },
  onConnection(listener) {
    const subscription = addNetworkStateListener(({ isConnected }) => listener(isConnected !== false));
    return () => subscription.remove();
  },
};
