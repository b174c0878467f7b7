import { phoneServices } from '@cleatbook/mobile/src/services/phone/services';
import { createApp } from '@cleatbook/mobile/src/shell/create-app';
import Constants from 'expo-constants';

const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);

export const App = createApp(phoneServices(`http://${hostname}:${Constants.expoConfig?.extra?.serverPort}`));
