import { createApp } from '@cleatbook/mobile/src/features/app/create-app';
import type { Uptime } from '@cleatbook/mobile/src/services/device';
import type { Compressor } from '@cleatbook/mobile/src/services/phone/clips';
import { createPhoneServices } from '@cleatbook/mobile/src/services/phone/services';
import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import { uptimeStandIn } from './uptime';

const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);
const serverUrl = `http://${hostname}:${Constants.expoConfig?.extra?.serverPort}`;

/** The compressor throws on import in Expo Go, where a clip is uploaded uncompressed. */
function loadCompressor(): Compressor {
  if (isRunningInExpoGo()) return async (uri) => uri;
  return (require('@cleatbook/mobile/src/services/phone/compressor') as { compressor: Compressor }).compressor;
}

function loadUptime(): Uptime {
  if (isRunningInExpoGo()) return uptimeStandIn;
  return (require('@cleatbook/mobile/src/services/phone/uptime') as { uptime: Uptime }).uptime;
}

export const App = createApp(createPhoneServices(serverUrl, loadCompressor(), loadUptime()));
