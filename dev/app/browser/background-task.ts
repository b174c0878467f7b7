import type { BackgroundTask } from '@cleatbook/mobile/src/services/background-task';

/** A closed tab runs nothing. */
export const backgroundTask: BackgroundTask = { define() {}, async register() {}, async unregister() {} };
