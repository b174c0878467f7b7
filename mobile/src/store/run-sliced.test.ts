import { mapInSteps, scaleProgress } from '@cleatbook/domain/tasks';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { runSliced } from './run-sliced';

const ITEMS = Array.from({ length: 100 }, (_, index) => index);
let processedCount: number;

beforeEach(() => {
  processedCount = 0;
  // Each item takes one millisecond.
  vi.spyOn(performance, 'now').mockImplementation(() => processedCount);
});
afterEach(() => void vi.restoreAllMocks());

const createTask = () => mapInSteps(ITEMS, () => processedCount++);

test('a sliced task resolves with its result', async () => {
  expect(await runSliced(createTask())).toEqual(ITEMS);
});

test('other work runs between two slices', async () => {
  const countAtTimer = new Promise((resolve) => setTimeout(() => resolve(processedCount)));
  await runSliced(createTask());
  expect(await countAtTimer).toBe(25);
});

test('a phase reports its progress within its range', async () => {
  const onProgress = vi.fn();
  await runSliced(scaleProgress(createTask(), 0.5, 1), { onProgress });
  expect(onProgress.mock.calls.flat()).toEqual([0.625, 0.75, 0.875, 1]);
});

test('an aborted task is not resumed', async () => {
  const controller = new AbortController();
  const result = runSliced(createTask(), { signal: controller.signal });
  controller.abort();
  await expect(result).rejects.toThrow('aborted');
  expect(processedCount).toBe(25);
});
