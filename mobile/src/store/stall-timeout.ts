import type { TransferOptions } from '@/services/clips';

const STALL_TIMEOUT_MS = 30_000;

/** Runs `transfer` with no deadline, and aborts it when its progress has not advanced for `STALL_TIMEOUT_MS`. */
export async function withStallTimeout<Result>(
  { onProgress, signal }: TransferOptions,
  transfer: (options: TransferOptions) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const abortTransfer = (): void => controller.abort();
  let timer = setTimeout(abortTransfer, STALL_TIMEOUT_MS);
  let maxFraction = 0;

  function handleProgress(fraction: number): void {
    // iOS may restart a request by itself, which is no progress.
    if (fraction <= maxFraction) return;
    maxFraction = fraction;
    clearTimeout(timer);
    timer = setTimeout(abortTransfer, STALL_TIMEOUT_MS);
    onProgress(fraction);
  }

  if (signal.aborted) abortTransfer();
  signal.addEventListener('abort', abortTransfer);
  try {
    return await transfer({ onProgress: handleProgress, signal: controller.signal });
  } finally {
    clearTimeout(timer);
    signal.removeEventListener('abort', abortTransfer);
  }
}
