import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Services } from '../services';
import { device } from './device';
import { MomentPicker } from './MomentPicker';
import { sharing } from './sharing';
import { tokenStore } from './token-store';

export function phoneServices(serverUrl: string): Services {
  return { serverUrl, storage: AsyncStorage, tokenStore, device, sharing, MomentPicker };
}
