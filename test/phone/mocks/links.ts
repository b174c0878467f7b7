import { Linking } from 'react-native';
import { createSystemState } from '../harness/system';

/** Set `initialUrl` before a launch to open the app by a link. */
export const linking = createSystemState(() => ({ initialUrl: null as string | null }));

// The router asks Expo on iOS, and React Native on Android.
jest.doMock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), getLinkingURL: () => linking.initialUrl }));
jest.mocked(Linking.getInitialURL).mockImplementation(async () => linking.initialUrl);

jest.mocked(Linking.openURL).mockResolvedValue(true);
jest.mocked(Linking.openSettings).mockResolvedValue();
jest.doMock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => ({ type: 'opened' })) }));

jest.doMock('expo-intent-launcher', () => ({
  ActivityAction: {
    APP_NOTIFICATION_SETTINGS: 'android.settings.APP_NOTIFICATION_SETTINGS',
    CHANNEL_NOTIFICATION_SETTINGS: 'android.settings.CHANNEL_NOTIFICATION_SETTINGS',
    REQUEST_SCHEDULE_EXACT_ALARM: 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM',
  },
  ResultCode: { Success: -1, Canceled: 0 },
  startActivityAsync: jest.fn(async () => ({ resultCode: 0 })),
}));
