export type TaskRequest<Input> = { input: Input } | 'ping';

/** Structured cloning drops an error's own properties, so `code` and `syscall` travel beside it. */
export type TaskResult<Output> = { output: Output } | { error: Error; code?: string; syscall?: string };

/** Wraps `task` as the default export of a file that `createWorkerPool` runs. */
export function defineWorkerTask<Input, Output>(
  task: (input: Input) => Output | Promise<Output>,
): (request: TaskRequest<Input>) => Promise<TaskResult<Output> | undefined> {
  return async (request) => {
    if (request === 'ping') return undefined;
    try {
      return { output: await task(request.input) };
    } catch (thrown) {
      const error = thrown as NodeJS.ErrnoException;
      return { error, code: error.code, syscall: error.syscall };
    }
  };
}
