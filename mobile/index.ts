import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { compressor } from './src/services/phone/compressor';
import { createPhoneServices } from './src/services/phone/services';
import { uptime } from './src/services/phone/uptime';
import { createApp } from './src/features/app/create-app';

const { serverUrl } = Constants.expoConfig?.extra as { serverUrl: string };

registerRootComponent(createApp(createPhoneServices(serverUrl, compressor, uptime)));
