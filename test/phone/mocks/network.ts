import { Platform } from 'react-native';
import { addNativeListener, createSystemState, nativeEvents } from '../harness/system';

export type NetworkType = 'WIFI' | 'CELLULAR' | 'NONE';

export const network = createSystemState(() => ({ type: 'WIFI' as NetworkType, latencyMs: 0 }));

function getNetworkState() {
  const isConnected = network.type !== 'NONE';
  return { type: network.type, isConnected, isInternetReachable: isConnected };
}

/** Android repeats the state at each change of capability, such as signal strength. */
export function emitNetworkState() {
  nativeEvents.emit('network', getNetworkState());
}

export function setNetworkType(type: NetworkType) {
  network.type = type;
  emitNetworkState();
  if (Platform.OS === 'android') emitNetworkState();
}

jest.doMock('expo-network', () => ({
  NetworkStateType: jest.requireActual('expo-network/build/Network.types').NetworkStateType,
  getNetworkStateAsync: jest.fn(async () => getNetworkState()),
  addNetworkStateListener: jest.fn((listener) => addNativeListener('network', listener)),
}));
