import type { Pdf } from '../pdf';

export const pdf: Pdf = {};
