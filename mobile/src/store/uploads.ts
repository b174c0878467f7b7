import { CLIP_BYTE_LIMIT, CLIP_TOO_LARGE } from '@cleatbook/domain/videos/clips';
import { createStore } from 'zustand/vanilla';
import type { Clips, OnProgress } from '@/services/clips';
import type { Device } from '@/services/device';
import { ApiError } from './api';
import { UserFacingError } from '@/services/user-facing-error';
import type { Session } from './session';
import { assertUploaded, clipAddress, serverWantsClip } from './upload-api';
import { LocalClipStore } from './local-clip-store';
import { SYNC_ENABLED } from './settings/sync';
import { LOCAL_CLIPS, type LocalClip } from './settings/videos';

/** One wait for each of the three retries. */
const RETRY_WAITS_MS = [1000, 3000, 9000];
const UNREACHED_WAIT_MS = 5000;
/** A sent clip's key comes with the next pull. Should it not, the server is asked again. */
const KEY_WAIT_MS = 30_000;
/** A clip whose compression keeps ending the app goes as it is. */
const COMPRESSION_TRIES = 3;
/** Refusals that would only be repeated. */
const FINAL_CODES = ['tooLarge', 'notVideo', 'overQuota'];

export interface UploadServices {
  clips: Clips;
  device: Device;
}

/** The one worker that compresses and sends this phone's clips. Its queue is every held clip whose video has no key. */
export class Uploads {
  /** How far each clip in hand has come, in percent, by name. */
  readonly progress = createStore<Record<string, number | undefined>>(() => ({}));
  readonly localClips: LocalClipStore;
  private readonly session: Session;
  private readonly services: UploadServices;
  private readonly resting = new Map<string, ReturnType<typeof setTimeout>>();
  private subscriptions: (() => void)[] = [];
  private turn: { name: string; controller: AbortController; isExcused: boolean } | undefined;

  constructor(session: Session, services: UploadServices) {
    this.session = session;
    this.services = services;
    this.localClips = new LocalClipStore(session, services.clips, services.device);
    session.onClose(async (erase) => {
      this.stop();
      if (erase) await services.clips.remove(session.familyId);
    });
  }

  start(): void {
    const { recordStore, settings, sync } = this.session;
    const { device } = this.services;
    const excuse = (isOn: boolean): void => {
      if (this.turn && !isOn) this.turn.isExcused = true;
    };
    this.subscriptions = [
      ...[recordStore, sync].map(({ state }) => state.subscribe(() => this.review())),
      ...[LOCAL_CLIPS, SYNC_ENABLED].map((setting) => settings.subscribe(setting, () => this.review())),
      device.onConnection(excuse),
      device.onForeground(excuse),
    ];
    this.review();
  }

  stop(): void {
    for (const end of this.subscriptions.splice(0)) end();
    for (const name of this.resting.keys()) this.wake(name);
    this.turn?.controller.abort();
  }

  retry(name: string): void {
    this.localClips.change(name, { failure: undefined, failedTries: 0, compressionsBegun: 0 });
  }

  private review(): void {
    if (this.subscriptions.length === 0) return;
    this.localClips.removeOrphans();
    const due = this.localClips.saved.filter((clip) => this.isDue(clip));
    const isDue = (name: string): boolean => due.some((clip) => clip.name === name);
    for (const name of this.resting.keys()) if (!isDue(name)) this.wake(name);
    if (this.turn) return isDue(this.turn.name) ? undefined : this.turn.controller.abort();

    const isOffline = this.session.sync.state.getState().connection === 'offline';
    const next = due.find(({ name, isCompressed }) => !this.resting.has(name) && !(isCompressed && isOffline));
    if (next) void this.take(next);
  }

  /** Compressing needs no server. Sending needs the video to have reached it. */
  private isDue({ videoId, isCompressed, failure }: LocalClip): boolean {
    const { recordStore, settings } = this.session;
    const video = recordStore.recordSet.get('video', videoId);
    if (failure || video?.source !== 'upload' || video.storageKey) return false;
    const entry = recordStore.getEntry(video);
    const isOnServer = !entry?.unsent || entry.server?.deleted === false;
    return !isCompressed || (isOnServer && settings.get(SYNC_ENABLED));
  }

  private async take(clip: LocalClip): Promise<void> {
    const { name } = clip;
    const turn = (this.turn = { name, controller: new AbortController(), isExcused: false });
    const { signal } = turn.controller;
    const onProgress: OnProgress = (share) => this.show(name, Math.min(100, Math.floor(share * 100)));
    try {
      await (clip.isCompressed ? this.send(clip, onProgress, signal) : this.compress(clip, onProgress));
    } catch (error) {
      this.show(name, undefined);
      if (!signal.aborted) this.fail(clip, error, turn.isExcused);
    }
    this.turn = undefined;
    this.review();
  }

  private async compress({ name, compressionsBegun = 0 }: LocalClip, onProgress: OnProgress): Promise<void> {
    if (compressionsBegun < COMPRESSION_TRIES) {
      onProgress(0);
      this.localClips.change(name, { compressionsBegun: compressionsBegun + 1 });
      await this.session.localStore.flush();
      // A clip that cannot be compressed may be small enough as it is.
      await this.services.clips.compress(name, onProgress).catch(() => {});
    }
    if ((await this.bytesOf(name)) > CLIP_BYTE_LIMIT) throw new UserFacingError(CLIP_TOO_LARGE);
    this.show(name, undefined);
    this.localClips.change(name, { isCompressed: true });
  }

  private async send({ name, videoId }: LocalClip, onProgress: OnProgress, signal: AbortSignal): Promise<void> {
    const bytes = await this.bytesOf(name);
    const isWanted = (): Promise<boolean> => serverWantsClip(this.session, videoId, bytes, signal);
    if (await isWanted()) {
      onProgress(0);
      try {
        assertUploaded(
          await this.services.clips.upload(name, clipAddress(this.session, videoId, 'upload'), onProgress, signal),
        );
      } catch (error) {
        // Asking again tells a failure from a lost reply, and throws "offline" if it was the signal that went.
        if (await isWanted())
          throw error instanceof ApiError && error.status ? error : new Error('The upload broke off.');
      }
    }
    onProgress(1);
    this.rest(name, KEY_WAIT_MS);
  }

  private async bytesOf(name: string): Promise<number> {
    const bytes = await this.services.clips.bytes(name);
    if (bytes === undefined) throw new UserFacingError('This clip is no longer on this phone. Choose it again.');
    return bytes;
  }

  private fail({ name, failedTries = 0 }: LocalClip, error: unknown, isExcused: boolean): void {
    const code = error instanceof ApiError ? error.code : undefined;
    const failure = error instanceof UserFacingError ? error.message : 'The upload did not get through.';
    if (code ? FINAL_CODES.includes(code) : error instanceof UserFacingError)
      return this.localClips.change(name, { failure });
    // A restored server does not know the video until sync has sent it again.
    if (isExcused || code === 'offline' || code === 'notFound') return this.rest(name, UNREACHED_WAIT_MS);
    const wait = RETRY_WAITS_MS[failedTries];
    this.localClips.change(name, wait ? { failedTries: failedTries + 1 } : { failure });
    if (wait) this.rest(name, wait);
  }

  private rest(name: string, wait: number): void {
    const resume = (): void => {
      this.wake(name);
      this.review();
    };
    this.resting.set(name, setTimeout(resume, wait));
  }

  private wake(name: string): void {
    clearTimeout(this.resting.get(name));
    this.resting.delete(name);
    this.show(name, undefined);
  }

  private show(name: string, percent: number | undefined): void {
    if (this.progress.getState()[name] !== percent) this.progress.setState({ [name]: percent });
  }
}
