import { stat, writeFile } from 'node:fs/promises';
import type { Readable } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';
import { getOrCreate } from '@cleatbook/domain/lists';
import type { UploadStatus } from '@cleatbook/domain/videos/clips';
import pLimit from 'p-limit';
import type { ClipContext, ClipStore } from './clip-store';
import { ClipRejectedError, createClipError } from './errors';
import { getUploadPrefix, getVideoPrefix, type UploadRef } from './keys';
import { getPieceKey, getRejectionKey, joinPieces, listPieceKeys, readUploadState, type UploadState } from './pieces';
import { splitBody } from './receive';

/** One clip is joined or stored while another is remuxed. This also bounds the scratch space. */
const CONCURRENT_CLIPS = 2;

/** Uploads that arrive in pieces, over any number of requests to any number of processes. */
export class ResumableUploads {
  private readonly context: ClipContext;
  private readonly clips: ClipStore;
  private readonly enqueue = pLimit(CONCURRENT_CLIPS);
  /** The complete uploads that this process is finishing, by their prefix. */
  private readonly finishing = new Map<string, Promise<UploadStatus>>();

  constructor(context: ClipContext, clips: ClipStore) {
    this.context = context;
    this.clips = clips;
  }

  /**
   * Also finishes an upload whose bytes have all arrived. If that takes longer than `limits.clipReplyTimeoutMs`, it
   * continues after the reply, and the client asks again.
   */
  async checkUpload(upload: UploadRef): Promise<UploadStatus> {
    const clip = await this.clips.findClip(upload);
    if (clip) return { storageKey: clip.storageKey };
    const { receivedBytes } = await this.readAcceptedState(upload);
    if (receivedBytes < upload.totalBytes) return { receivedBytes };
    const prefix = getUploadPrefix(upload);
    const finished = getOrCreate(this.finishing, prefix, () =>
      this.enqueue(() => this.finishUpload(upload)).finally(() => this.finishing.delete(prefix)),
    );
    return Promise.race([finished, sleep(this.context.limits.clipReplyTimeoutMs, { receivedBytes }, { ref: false })]);
  }

  /** Stores `body` as the bytes from `offset`, including whatever arrived before its connection broke. */
  async receivePieces(upload: UploadRef, offset: number, body: Readable): Promise<void> {
    const { scratch, storage } = this.context;
    if (await this.clips.findClip(upload)) return;
    const { receivedBytes } = await this.readAcceptedState(upload);
    if (offset !== receivedBytes) throw createClipError('wrongOffset');
    let start = offset;
    await splitBody(body, upload.totalBytes - offset, (chunks) =>
      scratch.withFile(async (path) => {
        await writeFile(path, chunks, { mode: 0o600 });
        const end = start + (await stat(path)).size;
        await storage.putFile(getPieceKey(upload, start, end), path);
        start = end;
      }),
    );
  }

  /** Throws if the upload was rejected or would not fit. */
  private async readAcceptedState(upload: UploadRef): Promise<UploadState> {
    const state = await readUploadState(this.context.storage, upload);
    if (state.rejection) throw new ClipRejectedError(state.rejection);
    await this.clips.assertRoom(upload.familyId, upload.totalBytes, getUploadPrefix(upload));
    return state;
  }

  private async finishUpload(upload: UploadRef): Promise<UploadStatus> {
    const { storage, log } = this.context;
    // Another process may have finished or rejected the upload while it was queued here.
    const clip = await this.clips.findClip(upload);
    if (clip) return { storageKey: clip.storageKey };
    const state = await this.readAcceptedState(upload);
    if (state.receivedBytes < upload.totalBytes) return { receivedBytes: state.receivedBytes };
    try {
      const storageKey = await this.clips.addClip({ ...upload, piecePrefix: getUploadPrefix(upload) }, (path) =>
        writeFile(path, joinPieces(storage, state), { mode: 0o600 }),
      );
      await storage.removeObjects(await listPieceKeys(storage, upload.familyId, getVideoPrefix(upload)));
      return { storageKey };
    } catch (error) {
      if (error instanceof ClipRejectedError) await this.rejectUpload(upload, error);
      // The request that started this may have been answered already, and would then log nothing.
      else log.warn({ err: error }, 'Could not finish an upload');
      throw error;
    }
  }

  private async rejectUpload(upload: UploadRef, { reason }: ClipRejectedError): Promise<void> {
    const { scratch, storage } = this.context;
    const rejectionKey = getRejectionKey(upload, reason);
    await scratch.withFile(async (path) => {
      await writeFile(path, '');
      await storage.putFile(rejectionKey, path);
    });
    const keys = await listPieceKeys(storage, upload.familyId, getUploadPrefix(upload));
    await storage.removeObjects(keys.filter((key) => key !== rejectionKey));
  }
}
