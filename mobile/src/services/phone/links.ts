import type { Links } from '../links';

export const links: Links = {};
