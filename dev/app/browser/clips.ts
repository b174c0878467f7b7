import type { Clips } from '@cleatbook/mobile/src/services/clips';

export const clips: Clips = {};
