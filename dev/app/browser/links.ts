import type { Links } from '@cleatbook/mobile/src/services/links';
import { showSystemSheet } from './SystemSheet';

/** A new tab stands in for the platform's app. */
export const links: Links = {
  async open(url) {
    // With `noopener`, a tab that opened and one that was blocked would look the same.
    const tab = window.open(url, '_blank');
    if (!tab) throw new Error('The browser blocked the new tab.');
    tab.opener = null;
  },
  openMap: (location) => showSystemSheet({ title: 'Maps', lines: [location] }),
};
