import type { Task } from '@cleatbook/domain/tasks';

const SLICE_MS = 10;

export interface SliceOptions {
  /** Called at most once a slice, with the last progress that the task yielded. */
  onProgress?(progress: number): void;
  /** Once aborted, the task is not resumed and the promise rejects. */
  signal?: AbortSignal;
}

/**
 * Resolves after pending input and rendering. On Android a timer waits for the next frame and stops in the background,
 * while an idle callback does neither. Node has no idle callbacks.
 */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => {
    if (typeof requestIdleCallback === 'function') requestIdleCallback(() => resolve(), { timeout: SLICE_MS });
    else setTimeout(resolve);
  });
}

/** Runs `task` in slices of about `SLICE_MS`. The first slice runs synchronously. */
export async function runSliced<Result>(
  task: Task<Result>,
  { onProgress, signal }: SliceOptions = {},
): Promise<Result> {
  let progress = 0;
  while (!signal?.aborted) {
    const deadline = performance.now() + SLICE_MS;
    do {
      const step = task.next();
      if (step.done) return step.value;
      progress = step.value ?? progress;
    } while (performance.now() < deadline);
    onProgress?.(progress);
    await yieldToEventLoop();
  }
  throw new Error('The task was aborted through its signal.');
}
