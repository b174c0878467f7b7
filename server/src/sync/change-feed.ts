import { EventEmitter } from 'node:events';
import pg from 'pg';
import { getConnectionConfig } from '../db/database';
import { CHANGES_CHANNEL } from '../db/family-transaction';

const RECONNECT_DELAY_MS = 1000;
const MAX_RECENT_CHANGES = 10_000;

/** Notifies waiting pulls of writes by any server process, over one connection that they all share. */
export class ChangeFeed {
  private readonly families = new EventEmitter().setMaxListeners(0);
  /** A notification can arrive after a pull has read its cursor and before it waits. */
  private readonly lastChangeTimes = new Map<string, number>();
  private readonly connectionString: string;
  private readonly heartbeatMs: number;
  private client: pg.Client | undefined;
  /** The next heartbeat while connected, and otherwise the next attempt to connect. */
  private timer: NodeJS.Timeout | undefined;
  private isClosed = false;

  constructor(connectionString: string, heartbeatMs: number) {
    this.connectionString = connectionString;
    this.heartbeatMs = heartbeatMs;
  }

  async open(): Promise<void> {
    const client = new pg.Client({ ...getConnectionConfig(this.connectionString), query_timeout: this.heartbeatMs });
    this.client = client;
    client.on('error', () => this.reconnect(client));
    client.on('notification', ({ payload }) => this.emitChange(payload ?? ''));
    try {
      await client.connect();
      await this.listen(client);
      this.notifyAll();
    } catch {
      this.reconnect(client);
    }
  }

  async close(): Promise<void> {
    const { client } = this;
    this.isClosed = true;
    this.client = undefined;
    clearTimeout(this.timer);
    this.notifyAll();
    await client?.end();
  }

  /** Resolves true once the family may have changed after `readAt` (on the performance clock), or false after `timeoutMs`. */
  waitForChange(familyId: string, readAt: number, timeoutMs: number): Promise<boolean> {
    if (this.isClosed || (this.lastChangeTimes.get(familyId) ?? 0) >= readAt) return Promise.resolve(true);
    return new Promise((resolve) => {
      const stopWaiting = (hasChanged = true): void => {
        clearTimeout(timer);
        this.families.off(familyId, stopWaiting);
        resolve(hasChanged);
      };
      const timer = setTimeout(stopWaiting, timeoutMs, false);
      this.families.on(familyId, stopWaiting);
    });
  }

  /** LISTEN is idempotent, so repeating it is the heartbeat that detects a connection that died without closing. */
  private async listen(client: pg.Client): Promise<void> {
    await client.query(`listen ${CHANGES_CHANNEL}`);
    if (this.client !== client) return;
    this.timer = setTimeout(() => this.listen(client).catch(() => this.reconnect(client)), this.heartbeatMs);
  }

  private reconnect(failedClient: pg.Client): void {
    if (this.client !== failedClient) return;
    this.client = undefined;
    void failedClient.end();
    clearTimeout(this.timer);
    this.timer = setTimeout(() => void this.open(), RECONNECT_DELAY_MS);
  }

  private emitChange(familyId: string): void {
    this.lastChangeTimes.delete(familyId);
    this.lastChangeTimes.set(familyId, performance.now());
    const [oldest] = this.lastChangeTimes.keys();
    if (oldest && this.lastChangeTimes.size > MAX_RECENT_CHANGES) this.lastChangeTimes.delete(oldest);
    this.families.emit(familyId);
  }

  private notifyAll(): void {
    for (const familyId of this.families.eventNames()) this.families.emit(familyId);
  }
}
