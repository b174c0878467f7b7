import type { Composers } from '../composers';

export const composers: Composers = {};
