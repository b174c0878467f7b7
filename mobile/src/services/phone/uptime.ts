import { requireNativeModule } from 'expo';
import type { Uptime } from '@/services/device';

/** The local module in `mobile/modules/uptime`. React Native's `performance.now` stops while the phone sleeps. */
export const uptime = requireNativeModule<Uptime>('Uptime');
