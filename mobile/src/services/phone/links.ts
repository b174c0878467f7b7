import { openBrowserAsync } from 'expo-web-browser';
import { Linking, Platform } from 'react-native';
import type { Links } from '@/services/links';

/** Schemes that the system resolves itself, so that no web host receives a location. */
const MAP_SEARCH_URL = Platform.OS === 'ios' ? 'maps://?q=' : 'geo:0,0?q=';

export const links: Links = {
  // The system opens the platform's own app. The browser inside ours is for a phone that refuses to.
  async open(url) {
    await Linking.openURL(url).catch(() => openBrowserAsync(url));
  },
  async openMap(location) {
    await Linking.openURL(MAP_SEARCH_URL + encodeURIComponent(location));
  },
};
