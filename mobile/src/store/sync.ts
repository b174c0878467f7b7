import { POLL_SECONDS } from '@cleatbook/domain/sync/protocol';
import { createStore } from 'zustand/vanilla';
import type { Device } from '@/services/device';
import { ApiError } from './api';
import { type LocalStore, CURSOR, type LocalValue } from './local-store';
import type { Exchange } from './exchange';
import type { RecordStore } from './record-store';

const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 60_000;
/** The last sync time is shown to the minute, so an idle poll need not write it more often. */
const SYNC_TIME_STEP_MS = 60_000;

export const SYNC_ENABLED: LocalValue<boolean> = { name: 'syncEnabled', fallback: true };
export const LAST_SYNC_AT: LocalValue<number | undefined> = { name: 'lastSyncAt', fallback: undefined };

/** `failing` is a server that answers with errors. */
export type Connection = 'online' | 'offline' | 'failing';

/** The one worker that decides when to talk to the server. A failure changes `connection` and nothing else. */
export class Sync {
  readonly state = createStore(() => ({ connection: 'online' as Connection }));
  private readonly exchange: Exchange;
  private readonly localStore: LocalStore;
  private readonly recordStore: RecordStore;
  private readonly device: Device;
  private subscriptions: (() => void)[] = [];
  private turn: { controller: AbortController; isHeld: boolean } | undefined;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failures = 0;
  private isInFront = true;

  constructor(exchange: Exchange, localStore: LocalStore, recordStore: RecordStore, device: Device) {
    this.exchange = exchange;
    this.localStore = localStore;
    this.recordStore = recordStore;
    this.device = device;
  }

  start(): void {
    this.subscriptions = [
      this.recordStore.state.subscribe(({ queue }, before) => {
        // An exchange that is at work takes the change along. Only one that is waiting is cut short.
        if (queue !== before.queue && this.turn?.isHeld !== false && this.recordStore.hasOutgoing()) this.restart();
      }),
      this.localStore.state.subscribe(({ values }, before) => {
        if (values[SYNC_ENABLED.name] !== before.values[SYNC_ENABLED.name]) this.restart();
      }),
      this.device.onConnection((isConnected) => {
        if (!isConnected) this.show('offline');
        if (this.state.getState().connection !== 'online') this.restart();
      }),
      this.device.onForeground((isInFront) => {
        this.isInFront = isInFront;
        void this.localStore.flush();
        // A push that is under way may finish in the background: a parent saves and pockets the phone.
        if (isInFront || this.turn?.isHeld !== false) this.restart();
      }),
    ];
    this.restart();
  }

  stop(): void {
    for (const end of this.subscriptions.splice(0)) end();
    this.restart();
  }

  private restart(): void {
    this.failures = 0;
    this.turn?.controller.abort();
    if (!this.turn) this.schedule(0, 0);
  }

  private schedule(delay: number, wait: number): void {
    clearTimeout(this.timer);
    const mayRun = this.subscriptions.length > 0 && this.isInFront && this.localStore.get(SYNC_ENABLED);
    if (mayRun) this.timer = setTimeout(() => void this.run(wait), delay);
  }

  private async run(wait: number): Promise<void> {
    const controller = new AbortController();
    const [startedAt, cursor] = [performance.now(), this.localStore.get(CURSOR)];
    this.turn = { controller, isHeld: wait > 0 && !this.recordStore.hasOutgoing() };
    const connection = await this.exchange(wait, controller.signal).then(
      (): Connection => 'online',
      (error: unknown) => (error instanceof ApiError && !error.status ? 'offline' : 'failing'),
    );
    this.turn = undefined;
    if (controller.signal.aborted) return this.schedule(0, 0);

    this.show(connection);
    if (connection !== 'online')
      return this.schedule(Math.min(FIRST_RETRY_MS * 2 ** this.failures++, LONGEST_RETRY_MS), 0);
    this.failures = 0;
    const now = this.device.now();
    if (Math.abs(now - (this.localStore.get(LAST_SYNC_AT) ?? 0)) >= SYNC_TIME_STEP_MS)
      this.localStore.set(LAST_SYNC_AT, now);
    // An empty pull that came back early waits out the rest of its time here.
    const rest = this.localStore.get(CURSOR) === cursor ? wait * 1000 - (performance.now() - startedAt) : 0;
    this.schedule(Math.max(0, rest), POLL_SECONDS);
  }

  private show(connection: Connection): void {
    if (connection !== this.state.getState().connection) this.state.setState({ connection });
  }
}
