import { phoneServices } from '@cleatbook/mobile/src/services/phone/services';
import { createApp } from '@cleatbook/mobile/src/features/app/create-app';
import Constants from 'expo-constants';

const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);
const serverUrl = `http://${hostname}:${Constants.expoConfig?.extra?.serverPort}`;

// Expo Go has no compressor, so a clip goes as it is.
export const App = createApp(phoneServices(serverUrl, async (uri) => uri));
