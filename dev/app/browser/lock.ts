import type { Lock } from '@cleatbook/mobile/src/services/lock';

export const lock: Lock = {};
