import type { Pdf } from '@cleatbook/mobile/src/services/pdf';

export const pdf: Pdf = {};
