import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Uptime } from '@/services/device';
import type { Services } from '@/services/services';
import { backgroundTask } from './background-task';
import { beeper } from './beeper';
import { wakeLock } from './wake-lock';
import { createDevice } from './device';
import { dateTimePicker } from './date-time-picker';
import { reminders } from './reminders';
import { lock } from './lock';
import { type Compressor, createClips } from './clips';
import { links } from './links';
import { composers } from './composers';
import { pdf } from './pdf';
import { sharing } from './sharing';
import { tokenStore } from './token-store';

/** `compressor` and `uptime` are handed in because Expo Go cannot load them. */
export function createPhoneServices(serverUrl: string, compressor: Compressor, uptime: Uptime): Services {
  return {
    serverUrl,
    storage: AsyncStorage,
    tokenStore,
    device: createDevice(uptime),
    sharing,
    pdf,
    beeper,
    wakeLock,
    composers,
    links,
    clips: createClips(compressor),
    lock,
    reminders,
    backgroundTask,
    dateTimePicker,
  };
}
