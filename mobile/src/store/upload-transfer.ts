import type { UploadStatus } from '@cleatbook/domain/videos/clips';
import type { Clips, TransferOptions } from '@/services/clips';
import { ApiError } from './api';
import type { Session } from './session';
import type { PreparedClip } from './settings/videos';
import { withStallTimeout } from './stall-timeout';
import { fetchUploadStatus, getPieceAddress, parseUploadStatus } from './upload-api';

const MIN_PIECE_BYTES = 16 * 1024;
const INITIAL_PIECE_BYTES = 128 * 1024;
/** A piece is copied to a file in one synchronous step. */
const MAX_PIECE_BYTES = 4 * 1024 * 1024;
const MAX_GROWTH_FACTOR = 4;
/** A cut loses at most the piece in flight, so each is sized to take about this long. */
const PIECE_DURATION_MS = 4000;

function clampPieceBytes(byteCount: number): number {
  return Math.round(Math.min(Math.max(byteCount, MIN_PIECE_BYTES), MAX_PIECE_BYTES));
}

/** Sends one clip from wherever the server says that it stopped. It outlives an attempt, to remember the link's speed. */
export class UploadTransfer {
  /** As the server last reported. */
  receivedBytes = 0;
  private readonly session: Session;
  private readonly clips: Clips;
  private readonly clip: PreparedClip;
  private pieceBytes: number;
  private isStored = false;

  /** On Wi-Fi the first request takes the whole clip, which iOS continues in the background. */
  constructor(session: Session, clips: Clips, clip: PreparedClip, isOnMobileData: boolean) {
    this.session = session;
    this.clips = clips;
    this.clip = clip;
    this.pieceBytes = isOnMobileData ? INITIAL_PIECE_BYTES : clip.byteCount;
  }

  /** Resolves once the video has a clip on the server. */
  async sendRemainder(options: TransferOptions): Promise<void> {
    await this.refreshStatus(options);
    while (!this.isStored) {
      options.onProgress(this.receivedBytes / this.clip.byteCount);
      if (this.receivedBytes < this.clip.byteCount) await this.sendNextPiece(options);
      // The server holds each of these requests for some seconds while it remuxes the clip.
      else await this.refreshStatus(options);
    }
  }

  private async refreshStatus({ signal }: TransferOptions): Promise<void> {
    this.applyStatus(await fetchUploadStatus(this.session, this.clip, signal));
  }

  private applyStatus({ storageKey, receivedBytes = this.clip.byteCount }: UploadStatus): void {
    this.isStored = storageKey !== undefined;
    this.receivedBytes = receivedBytes;
  }

  /** Throws unless the server has more of the clip afterwards. */
  private async sendNextPiece(options: TransferOptions): Promise<void> {
    const offset = this.receivedBytes;
    const maxBytes = offset === 0 ? this.pieceBytes : clampPieceBytes(this.pieceBytes);
    const byteCount = Math.min(maxBytes, this.clip.byteCount - offset);
    const startedAt = performance.now();
    let serverError: ApiError | undefined;
    try {
      this.applyStatus(await this.postPiece(offset, byteCount, options));
      const speedFactor = PIECE_DURATION_MS / (performance.now() - startedAt);
      this.pieceBytes = clampPieceBytes(byteCount * Math.min(speedFactor, MAX_GROWTH_FACTOR));
    } catch (error) {
      if (error instanceof ApiError && error.status) serverError = error;
      this.pieceBytes = clampPieceBytes(Math.min(byteCount / 2, INITIAL_PIECE_BYTES));
      // Asking again tells a failure from a lost reply, and throws "offline" if the signal has gone.
      await this.refreshStatus(options);
    }
    if (this.receivedBytes <= offset) throw serverError ?? new Error(`No byte after offset ${offset} arrived.`);
  }

  private async postPiece(offset: number, byteCount: number, options: TransferOptions): Promise<UploadStatus> {
    const { session, clips, clip } = this;
    const onProgress = (fraction: number): void => options.onProgress((offset + fraction * byteCount) / clip.byteCount);
    const reply = await withStallTimeout({ ...options, onProgress }, (pieceOptions) =>
      clips.uploadPiece({ name: clip.name, offset, byteCount }, getPieceAddress(session, clip, offset), pieceOptions),
    );
    return parseUploadStatus(reply.status, JSON.parse(reply.body));
  }
}
