import { randomUUID } from 'node:crypto';
import { Platform } from 'react-native';

Object.defineProperty(Platform, 'Version', { value: Platform.select<string | number>({ ios: '27.0', android: 36 }) });

jest.doMock('expo-crypto', () => ({ ...jest.requireActual('expo-crypto'), randomUUID }));
