import type { Reminders } from '@cleatbook/mobile/src/services/reminders';

export const reminders: Reminders = {};
