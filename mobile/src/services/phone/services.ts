import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Services } from '../services';
import { device } from './device';
import { MomentPicker } from './MomentPicker';
import { reminders } from './reminders';
import { lock } from './lock';
import { clips } from './clips';
import { links } from './links';
import { composers } from './composers';
import { pdf } from './pdf';
import { sharing } from './sharing';
import { tokenStore } from './token-store';

export function phoneServices(serverUrl: string): Services {
  return {
    serverUrl,
    storage: AsyncStorage,
    tokenStore,
    device,
    sharing,
    pdf,
    composers,
    links,
    clips,
    lock,
    reminders,
    MomentPicker,
  };
}
