import type { Composers } from '@cleatbook/mobile/src/services/composers';

export const composers: Composers = {};
