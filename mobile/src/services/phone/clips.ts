import type { Clips } from '../clips';

export const clips: Clips = {};
