import type { DeviceKind } from '@cleatbook/domain/family/devices';
import { Platform } from 'react-native';

export function getDeviceKind(): DeviceKind {
  if (Platform.OS === 'ios') return Platform.isPad ? 'ipad' : 'iphone';
  return Platform.OS === 'android' ? 'android' : 'other';
}
