import { openBrowserAsync } from 'expo-web-browser';
import { Linking } from 'react-native';
import type { Links } from '@/services/links';

export const links: Links = {
  // The system opens the platform's own app. The browser inside ours is for a phone that refuses to.
  async open(url) {
    await Linking.openURL(url).catch(() => openBrowserAsync(url));
  },
};
