import { z } from 'zod';
import { defineSetting } from '../local-settings';

const clockAnchor = z.object({ steadyTime: z.number(), phoneTime: z.number(), uptimeMs: z.number() });
export type ClockAnchor = z.infer<typeof clockAnchor>;

/** Simultaneous readings of the steady clock, the phone's clock and the uptime. */
export const CLOCK_ANCHOR = defineSetting('clockAnchor', clockAnchor);
