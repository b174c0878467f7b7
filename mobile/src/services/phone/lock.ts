import type { Lock } from '../lock';

export const lock: Lock = {};
