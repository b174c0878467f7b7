import type { Credentials } from '@cleatbook/domain/family/entry';
import { POLL_SECONDS } from '@cleatbook/domain/sync/protocol';
import { createStore } from 'zustand/vanilla';
import type { Device } from '@/services/device';
import { UserFacingError } from '@/services/user-facing-error';
import { ApiError, type SyncApi } from '../api';
import type { LocalStore } from '../local-store';
import { LAST_SYNC_AT, SYNC_ENABLED } from '../settings/sync';
import { runPullCycle, runSyncCycle, type SyncContext } from './sync-cycle';
import { TransferLimit } from './transfer-limit';

const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;
/** The last sync time is shown to the minute, so an idle poll need not write it more often. */
const SYNC_TIME_STEP_MS = 60_000;

export interface SyncState {
  /** `failing` means that the server can be reached and sync fails all the same. */
  connection: 'online' | 'offline' | 'failing';
  /** While `failing`: the cause, as a sentence for the user. */
  failureReason?: string;
}

interface ActiveCycle {
  controller: AbortController;
  /** The cycle started with nothing to push, so the server may be holding its pull. */
  isLongPoll: boolean;
  /** Resolves, and never rejects, when the cycle has ended. */
  ended: Promise<unknown>;
}

function getFailureState(error: unknown): SyncState {
  if (!(error instanceof ApiError)) {
    const failureReason = error instanceof UserFacingError ? error.message : 'Something went wrong on this phone.';
    return { connection: 'failing', failureReason };
  }
  if (!error.status) return { connection: 'offline' };
  const failureReason = error.status >= 500 ? `The server has a problem (error ${error.status}).` : error.message;
  return { connection: 'failing', failureReason };
}

/** Decides when to run a sync cycle, and runs one at a time. A failure changes `state` and nothing else. */
export class SyncEngine {
  readonly state = createStore<SyncState>(() => ({ connection: 'online' }));
  private readonly context: Omit<SyncContext, 'signal'>;
  private readonly localStore: LocalStore;
  private readonly device: Device;
  private subscriptions: (() => void)[] = [];
  private activeCycle: ActiveCycle | undefined;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;
  private isInForeground = true;

  constructor(api: SyncApi, localStore: LocalStore, credentials: Credentials, device: Device) {
    const { recordStore } = localStore;
    this.context = { api, recordStore, credentials, pullLimit: new TransferLimit(), pushLimit: new TransferLimit() };
    this.localStore = localStore;
    this.device = device;
  }

  /** Syncs continuously while the app is in the foreground and sync is enabled. */
  start(): void {
    const { recordStore, settings } = this.localStore;
    this.isInForeground = this.device.isInForeground();
    this.subscriptions = [
      recordStore.state.subscribe(({ queue }, previous) => {
        // A cycle that is transferring takes the change along. Only a long poll is aborted for it.
        if (queue !== previous.queue && !this.isTransferring && recordStore.hasOutgoing()) this.pushChanges();
      }),
      settings.subscribe(SYNC_ENABLED, () => this.restart()),
      this.device.onConnection((isConnected) => this.handleConnection(isConnected)),
      this.device.onForeground((isInForeground) => {
        this.isInForeground = isInForeground;
        void this.localStore.flush();
        // A push in progress may finish in the background: a parent saves and pockets the phone.
        if (isInForeground || !this.isTransferring) this.restart();
      }),
    ];
    this.restart();
  }

  stop(): void {
    for (const unsubscribe of this.subscriptions.splice(0)) unsubscribe();
    this.restart();
  }

  /**
   * Runs one whole cycle after any that is in progress, whether or not the engine is started or sync is enabled.
   * With `isPullOnly` it sends no record. Rejects with the cycle's error.
   */
  async runCycle({ isPullOnly = false } = {}): Promise<void> {
    while (this.activeCycle) {
      if (this.activeCycle.isLongPoll) this.activeCycle.controller.abort();
      await this.activeCycle.ended;
    }
    await this.startCycle(0, isPullOnly ? runPullCycle : runSyncCycle);
  }

  private get isTransferring(): boolean {
    return this.activeCycle?.isLongPoll === false;
  }

  /** Never aborts the active cycle: Android reports changes that leave the connection working. */
  private handleConnection(isConnected: boolean): void {
    this.failureCount = 0;
    if (!isConnected) this.setState({ connection: 'offline' });
    if (!this.activeCycle && this.state.getState().connection !== 'online') this.scheduleCycle(0, 0);
  }

  /** In the background it runs one cycle without a timer, since Android suspends timers there. */
  private pushChanges(): void {
    if (this.isInForeground) this.restart();
    else if (this.localStore.settings.get(SYNC_ENABLED)) this.runCycle().catch(() => undefined);
  }

  private restart(): void {
    this.failureCount = 0;
    if (this.activeCycle) this.activeCycle.controller.abort();
    else this.scheduleCycle(0, 0);
  }

  private scheduleCycle(delayMs: number, waitSeconds: number): void {
    clearTimeout(this.timer);
    const isRunning =
      this.subscriptions.length > 0 && this.isInForeground && this.localStore.settings.get(SYNC_ENABLED);
    if (isRunning) this.timer = setTimeout(() => void this.startCycle(waitSeconds), delayMs);
  }

  private startCycle(waitSeconds: number, runCycle = runSyncCycle): Promise<void> {
    clearTimeout(this.timer);
    const { recordStore } = this.localStore;
    const controller = new AbortController();
    const pollEndsAt = performance.now() + waitSeconds * 1000;
    const { cursor: initialCursor, after: initialAfter } = recordStore.checkpoint;
    const isLongPoll = waitSeconds > 0 && !recordStore.hasOutgoing();
    // Deferred, so that `activeCycle` is set before the cycle can notify a subscriber.
    const cycle = Promise.resolve().then(() => runCycle({ ...this.context, signal: controller.signal }, waitSeconds));
    const ended = cycle.then(
      () => {
        this.activeCycle = undefined;
        // An empty pull that came back early waits out the rest of its interval here.
        const isEmpty = recordStore.checkpoint.cursor === initialCursor && !recordStore.hasOutgoing();
        this.scheduleCycle(isEmpty ? Math.max(0, pollEndsAt - performance.now()) : 0, POLL_SECONDS);
        this.recordSuccess();
      },
      (error: unknown) => {
        this.activeCycle = undefined;
        const { cursor, after } = recordStore.checkpoint;
        const hasStoredPage = cursor > initialCursor || (!!after && after !== initialAfter);
        if (hasStoredPage) this.failureCount = 0;
        if (controller.signal.aborted) this.scheduleCycle(0, 0);
        else this.retryAfterFailure(error);
      },
    );
    this.activeCycle = { controller, isLongPoll, ended };
    return cycle;
  }

  private recordSuccess(): void {
    const { settings } = this.localStore;
    const now = this.device.now();
    this.failureCount = 0;
    this.setState({ connection: 'online' });
    if (Math.abs(now - (settings.get(LAST_SYNC_AT) ?? 0)) >= SYNC_TIME_STEP_MS) settings.set(LAST_SYNC_AT, now);
  }

  private retryAfterFailure(error: unknown): void {
    this.scheduleCycle(Math.min(MIN_RETRY_DELAY_MS * 2 ** this.failureCount, MAX_RETRY_DELAY_MS), 0);
    this.failureCount++;
    this.setState(getFailureState(error));
  }

  private setState(state: SyncState): void {
    const { connection, failureReason } = this.state.getState();
    if (state.connection !== connection || state.failureReason !== failureReason) this.state.setState(state, true);
  }
}
