import { addNativeListener, createSystemState } from '../harness/system';

const executors = new Map<string, (body: object) => Promise<unknown>>();
const scheduler = createSystemState(() => ({ taskNames: new Set<string>() }));

jest.doMock('expo-task-manager', () => ({
  defineTask: jest.fn((name, executor) => void executors.set(name, executor)),
  isTaskDefined: (name: string) => executors.has(name),
  isTaskRegisteredAsync: async (name: string) => scheduler.taskNames.has(name),
}));

jest.doMock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  BackgroundTaskStatus: { Restricted: 1, Available: 2 },
  getStatusAsync: jest.fn(async () => 2),
  registerTaskAsync: jest.fn(async (name) => {
    if (!executors.has(name)) throw new Error(`Task '${name}' is not defined.`);
    scheduler.taskNames.add(name);
  }),
  unregisterTaskAsync: jest.fn(async (name) => void scheduler.taskNames.delete(name)),
  addExpirationListener: jest.fn((listener) => addNativeListener('backgroundTaskExpiration', listener)),
  /** Starts every registered task, as the system would, without waiting for it. */
  async triggerTaskWorkerForTestingAsync() {
    for (const taskName of scheduler.taskNames) void executors.get(taskName)!({ executionInfo: { taskName } });
    return true;
  },
}));
