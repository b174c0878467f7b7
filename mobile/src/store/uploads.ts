import { getOrCreate } from '@cleatbook/domain/lists';
import { CLIP_BYTE_LIMIT, CLIP_TOO_LARGE } from '@cleatbook/domain/videos/clips';
import { createStore } from 'zustand/vanilla';
import type { Clips, TransferOptions } from '@/services/clips';
import type { Device } from '@/services/device';
import { UserFacingError } from '@/services/user-facing-error';
import { ApiError } from './api';
import { listUnsentClips, LocalClipStore } from './local-clip-store';
import { runSliced } from './run-sliced';
import type { Session } from './session';
import { FOUND_DAMAGE } from './settings/storage';
import { LAST_SYNC_AT, SYNC_ENABLED } from './settings/sync';
import { LOCAL_CLIPS, type LocalClip, type PreparedClip } from './settings/videos';
import { isPrepared, needsWifi } from './upload-status';
import { UploadTransfer } from './upload-transfer';

/** One delay for each of the three retries. */
const RETRY_DELAYS_MS = [2000, 10_000, 30_000];
const MIN_OFFLINE_DELAY_MS = 1000;
const MAX_OFFLINE_DELAY_MS = 60_000;
/** A stored clip's key comes with the next pull. Should it not, the server is asked again. */
const STORAGE_KEY_TIMEOUT_MS = 30_000;
/** A clip whose compression keeps failing, or ending the app, is sent as it is. */
const MAX_COMPRESSION_ATTEMPTS = 3;
/** The server's refusals that the same file would get again. */
const PERMANENT_ERROR_CODES = ['tooLarge', 'notVideo'];

export interface UploadServices {
  clips: Clips;
  device: Device;
}

interface UploadsState {
  /** By clip name, for the clip that is being prepared or sent. */
  percents: Record<string, number | undefined>;
  /** Undefined until the system has answered. */
  isOnMobileData?: boolean;
}

/** What the queue remembers of a clip between attempts. The counts are of attempts in a row without progress. */
interface QueueEntry {
  failureCount: number;
  offlineCount: number;
  delayTimer?: ReturnType<typeof setTimeout>;
  transfer?: UploadTransfer;
}

interface Attempt {
  clip: LocalClip;
  entry: QueueEntry;
  controller: AbortController;
  /** The app went to the background, where the system may end the work. */
  isInterrupted: boolean;
}

/** The one worker that compresses and sends this phone's clips. Its queue is every local clip whose video has no key. */
export class Uploads {
  readonly state = createStore<UploadsState>(() => ({ percents: {} }));
  readonly localClips: LocalClipStore;
  private readonly session: Session;
  private readonly services: UploadServices;
  private readonly entries = new Map<string, QueueEntry>();
  private subscriptions: (() => void)[] = [];
  private attempt: Attempt | undefined;

  constructor(session: Session, services: UploadServices) {
    this.session = session;
    this.services = services;
    this.localClips = new LocalClipStore(session, services.clips, services.device);
    session.onClose(async (erase) => {
      this.stop();
      if (erase) await Promise.all([services.clips.remove(session.familyId), services.clips.removeTemporaryFiles()]);
    });
  }

  start(): void {
    const { recordStore, settings, sync } = this.session;
    const { clips, device } = this.services;
    // Deferred, because processing the queue can change the store that is notifying.
    const scheduleProcessing = (): void => void Promise.resolve().then(() => this.processQueue());
    this.subscriptions = [
      recordStore.state.subscribe(scheduleProcessing),
      settings.subscribe(LOCAL_CLIPS, scheduleProcessing),
      settings.subscribe(SYNC_ENABLED, scheduleProcessing),
      sync.state.subscribe(({ connection }) => connection === 'online' && void this.resumeQueue()),
      device.onConnection((isConnected) => isConnected && void this.resumeQueue()),
      device.onForeground((isInForeground) => {
        if (isInForeground) void this.resumeQueue();
        else if (this.attempt) this.attempt.isInterrupted = true;
      }),
      this.sweepAfterSync(),
    ];
    // What cannot be removed now is tried again at the next launch.
    clips.removeTemporaryFiles().catch(() => undefined);
    // At once, because the orphan worker is about to evict the videos that tie clips to a deleted athlete.
    this.localClips.removeOrphans();
    void this.resumeQueue();
  }

  retryUpload(name: string): void {
    this.localClips.updateClip(name, { failure: undefined, isFailurePermanent: undefined, compressionsBegun: 0 });
  }

  allowMobileData(name: string): void {
    this.localClips.updateClip(name, { mayUseMobileData: true });
  }

  private get isStarted(): boolean {
    return this.subscriptions.length > 0;
  }

  private stop(): void {
    for (const unsubscribe of this.subscriptions.splice(0)) unsubscribe();
    for (const name of this.entries.keys()) this.removeEntry(name);
    this.attempt?.controller.abort();
  }

  /** Only after a clean load and a full sync is every video known that might wait for an unlisted file. */
  private sweepAfterSync(): () => void {
    const { recordStore, settings } = this.session;
    const sweepFiles = async (): Promise<void> => {
      // Damage in the records that launch deferred shows only once they are loaded.
      await runSliced(recordStore.loadHistory());
      if (!settings.get(FOUND_DAMAGE)) await this.localClips.sweepUnlistedFiles();
    };
    let isSweepDue = !settings.get(FOUND_DAMAGE);
    return settings.subscribe(LAST_SYNC_AT, () => {
      if (isSweepDue) sweepFiles().catch(() => undefined);
      isSweepDue = false;
    });
  }

  /** At a launch, a return to the app or a reconnection, whatever stopped an upload may have passed. */
  private async resumeQueue(): Promise<void> {
    const isOnMobileData = await this.services.device.isOnMobileData().catch(() => true);
    if (!this.isStarted) return;
    this.state.setState({ isOnMobileData });
    for (const entry of this.entries.values()) if (entry.offlineCount > 0) this.delayEntry(entry, 0);
    for (const { name, failure, isFailurePermanent } of this.localClips.saved)
      if (failure && !isFailurePermanent) this.retryUpload(name);
    this.processQueue();
  }

  private processQueue(): void {
    if (!this.isStarted) return;
    const { recordStore, sync } = this.session;
    this.localClips.removeOrphans();
    this.localClips.resolveConflicts();
    const dueClips = listUnsentClips(recordStore.recordSet, this.localClips.saved).filter((clip) => this.isDue(clip));
    const dueNames = new Set(dueClips.map(({ name }) => name));
    for (const name of this.entries.keys()) if (!dueNames.has(name)) this.removeEntry(name);
    if (this.attempt && !dueNames.has(this.attempt.clip.name)) this.attempt.controller.abort();
    if (this.attempt || !this.services.device.isInForeground()) return;

    const canSend =
      sync.state.getState().connection !== 'offline' && this.state.getState().isOnMobileData !== undefined;
    const nextClip = dueClips.find(
      (clip) => !this.entries.get(clip.name)?.delayTimer && (canSend || !isPrepared(clip)),
    );
    if (nextClip) void this.runAttempt(nextClip);
  }

  /** Preparing needs no server. Sending needs the video to have reached it. */
  private isDue(clip: LocalClip): boolean {
    const { recordStore, settings } = this.session;
    if (clip.failure) return false;
    if (!isPrepared(clip)) return true;
    if (this.state.getState().isOnMobileData && needsWifi(clip)) return false;
    const videoEntry = recordStore.getEntry({ recordType: 'video', id: clip.videoId });
    const isOnServer = !videoEntry?.unsent || videoEntry.server?.deleted === false;
    return isOnServer && settings.get(SYNC_ENABLED);
  }

  private async runAttempt(clip: LocalClip): Promise<void> {
    const entry = getOrCreate(this.entries, clip.name, (): QueueEntry => ({ failureCount: 0, offlineCount: 0 }));
    const attempt = { clip, entry, controller: new AbortController(), isInterrupted: false };
    const options: TransferOptions = {
      signal: attempt.controller.signal,
      onProgress: (fraction) => this.setPercent(clip.name, Math.min(100, Math.floor(fraction * 100))),
    };
    this.attempt = attempt;
    try {
      await (isPrepared(clip) ? this.sendClip(clip, entry, options) : this.prepareClip(attempt, options));
    } catch (error) {
      this.setPercent(clip.name, undefined);
      if (!options.signal.aborted) this.handleFailure(attempt, error);
    }
    this.attempt = undefined;
    this.processQueue();
  }

  /** Each call either makes one attempt at compression or marks the clip as prepared. */
  private async prepareClip(attempt: Attempt, { onProgress }: TransferOptions): Promise<void> {
    const { clips, device } = this.services;
    const { name, isCompressed, compressionsBegun = 0, uploadId = device.newId() } = attempt.clip;
    const byteCount = await this.readSize(name);
    if (isCompressed || compressionsBegun >= MAX_COMPRESSION_ATTEMPTS) {
      if (byteCount > CLIP_BYTE_LIMIT) throw new UserFacingError(CLIP_TOO_LARGE);
      return this.localClips.updateClip(name, { byteCount, uploadId });
    }
    onProgress(0);
    this.localClips.updateClip(name, { compressionsBegun: compressionsBegun + 1 });
    await this.session.localStore.flush();
    try {
      await clips.compress(name, onProgress);
      this.localClips.updateClip(name, { isCompressed: true });
    } catch {
      if (attempt.isInterrupted) this.localClips.updateClip(name, { compressionsBegun });
    }
    this.setPercent(name, undefined);
  }

  private async sendClip(clip: PreparedClip, entry: QueueEntry, options: TransferOptions): Promise<void> {
    await this.readSize(clip.name);
    const { isOnMobileData = true } = this.state.getState();
    entry.transfer ??= new UploadTransfer(this.session, this.services.clips, clip, isOnMobileData);
    const initialBytes = entry.transfer.receivedBytes;
    try {
      await entry.transfer.sendRemainder(options);
    } finally {
      if (entry.transfer.receivedBytes > initialBytes) Object.assign(entry, { failureCount: 0, offlineCount: 0 });
    }
    if (options.signal.aborted) return;
    options.onProgress(1);
    this.delayEntry(entry, STORAGE_KEY_TIMEOUT_MS);
  }

  private async readSize(name: string): Promise<number> {
    const byteCount = await this.services.clips.getSize(name);
    if (!byteCount) throw new UserFacingError('This clip is no longer on this phone. Choose it again.');
    return byteCount;
  }

  private handleFailure({ clip, entry, isInterrupted }: Attempt, error: unknown): void {
    const code = error instanceof ApiError ? error.code : undefined;
    const failure = error instanceof UserFacingError ? error.message : 'The upload did not get through.';
    const isFailurePermanent = code ? PERMANENT_ERROR_CODES.includes(code) : error instanceof UserFacingError;
    if (isFailurePermanent || code === 'overQuota')
      return this.localClips.updateClip(clip.name, { failure, isFailurePermanent });
    // A restored server does not know the video until sync has sent it again.
    if (isInterrupted || code === 'offline' || code === 'notFound') {
      this.delayEntry(entry, Math.min(MIN_OFFLINE_DELAY_MS * 2 ** entry.offlineCount, MAX_OFFLINE_DELAY_MS));
      entry.offlineCount++;
      return;
    }
    const delayMs = RETRY_DELAYS_MS[entry.failureCount];
    entry.failureCount++;
    if (delayMs === undefined) this.localClips.updateClip(clip.name, { failure });
    else this.delayEntry(entry, delayMs);
  }

  private delayEntry(entry: QueueEntry, delayMs: number): void {
    clearTimeout(entry.delayTimer);
    entry.delayTimer = setTimeout(() => {
      entry.delayTimer = undefined;
      this.processQueue();
    }, delayMs);
  }

  private removeEntry(name: string): void {
    clearTimeout(this.entries.get(name)?.delayTimer);
    this.entries.delete(name);
    this.setPercent(name, undefined);
  }

  private setPercent(name: string, percent: number | undefined): void {
    const { percents } = this.state.getState();
    if (percents[name] !== percent) this.state.setState({ percents: { ...percents, [name]: percent } });
  }
}
