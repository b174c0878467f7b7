import Constants from 'expo-constants';

export const APP_VERSION = `Cleatbook ${Constants.expoConfig?.version}`;
