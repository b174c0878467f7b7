const MIN_BYTES = 8_000;
const MAX_BYTES = 512_000;
const INITIAL_BYTES = 128_000;
/** A transfer that takes longer shows that a larger one would risk a cut or the timeout. */
const FAST_TRANSFER_MS = 4000;

/** How many bytes of JSON one request or reply should carry, so that it gets through on the current connection. */
export class TransferLimit {
  private limitBytes = INITIAL_BYTES;

  /** Quarters the limit when `transfer` fails. Doubles it when `transfer` was fast and `isFull` says that it was used up. */
  async run<Result>(
    transfer: (maxBytes: number) => Promise<Result>,
    isFull: (result: Result) => boolean,
    signal: AbortSignal,
  ): Promise<Result> {
    const startedAt = performance.now();
    try {
      const result = await transfer(this.limitBytes);
      const isFast = performance.now() - startedAt < FAST_TRANSFER_MS;
      if (isFast && isFull(result)) this.limitBytes = Math.min(this.limitBytes * 2, MAX_BYTES);
      return result;
    } catch (error) {
      if (!signal.aborted) this.limitBytes = Math.max(this.limitBytes / 4, MIN_BYTES);
      throw error;
    }
  }
}
