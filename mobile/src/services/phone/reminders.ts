import type { Reminders } from '../reminders';

export const reminders: Reminders = {};
