import Constants from 'expo-constants';

export const APP_VERSION = `Cleatbook ${Constants.expoConfig?.version}`;
export const PRIVACY_URL = String(Constants.expoConfig?.extra?.privacyUrl ?? '');
