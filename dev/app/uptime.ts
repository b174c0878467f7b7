import type { Uptime } from '@cleatbook/mobile/src/services/device';

/** Neither a browser nor Expo Go has the app's own native module. */
export const uptimeStandIn: Uptime = { getUptimeMs: () => Date.now() };
