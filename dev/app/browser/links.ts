import type { Links } from '@cleatbook/mobile/src/services/links';

export const links: Links = {};
