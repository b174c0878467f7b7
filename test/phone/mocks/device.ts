import { randomUUID } from 'node:crypto';
import { Platform } from 'react-native';

Object.defineProperty(Platform, 'Version', { value: Platform.select<string | number>({ ios: '27.0', android: 36 }) });

jest.doMock('expo-crypto', () => ({ ...jest.requireActual('expo-crypto'), randomUUID }));

jest.doMock('expo-device', () => ({
  isDevice: true,
  ...Platform.select({
    ios: { modelName: 'iPhone 17', osName: 'iOS', osVersion: '27.0' },
    android: { modelName: 'Pixel 9', osName: 'Android', osVersion: '16' },
  }),
}));
