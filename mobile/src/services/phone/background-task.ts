import {
  BackgroundTaskResult,
  BackgroundTaskStatus,
  getStatusAsync,
  registerTaskAsync,
  unregisterTaskAsync,
} from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import type { BackgroundTask } from '@/services/background-task';

/** The system stores the name and the interval at registration, so a new interval needs a new name. */
const TASK_NAME = 'sync';
const MIN_INTERVAL_MINUTES = 30;

export const backgroundTask: BackgroundTask = {
  define(run) {
    defineTask(TASK_NAME, () =>
      run().then(
        () => BackgroundTaskResult.Success,
        () => BackgroundTaskResult.Failed,
      ),
    );
  },
  async register() {
    // The status is `Restricted` in Expo Go and in the iOS simulator.
    if ((await getStatusAsync()) !== BackgroundTaskStatus.Available) return;
    await registerTaskAsync(TASK_NAME, { minimumInterval: MIN_INTERVAL_MINUTES });
  },
  unregister: () => unregisterTaskAsync(TASK_NAME),
};
