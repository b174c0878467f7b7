import { EventEmitter } from 'node:events';
import pg from 'pg';

export const CHANGES_CHANNEL = 'family_changed';
const RECONNECT_MS = 1000;
const REMEMBERED_CHANGES = 10_000;

/** Tells held pulls of writes by any server process, over one connection that they all share. */
export class ChangeFeed {
  private readonly families = new EventEmitter().setMaxListeners(0);
  /** A change can be announced after a pull has read its cursor and before it waits. */
  private readonly lastChange = new Map<string, number>();
  private readonly connectionString: string;
  private client: pg.Client | undefined;
  private retry: NodeJS.Timeout | undefined;
  private isClosed = false;

  constructor(connectionString: string) {
    this.connectionString = connectionString;
  }

  async open(): Promise<void> {
    const client = (this.client = new pg.Client({ connectionString: this.connectionString, keepAlive: true }));
    const reconnect = (): void => {
      if (this.client !== client) return;
      this.client = undefined;
      void client.end();
      this.retry = setTimeout(() => void this.open(), RECONNECT_MS);
    };
    client.on('error', reconnect);
    client.on('notification', ({ payload }) => this.announce(payload ?? ''));
    try {
      await client.connect();
      await client.query(`listen ${CHANGES_CHANNEL}`);
      this.wakeAll();
    } catch {
      reconnect();
    }
  }

  async close(): Promise<void> {
    const { client } = this;
    this.isClosed = true;
    this.client = undefined;
    clearTimeout(this.retry);
    this.wakeAll();
    await client?.end();
  }

  /** True once the family may have changed after `readAt` (on the performance clock), false when the time is up first. */
  wait(familyId: string, readAt: number, milliseconds: number): Promise<boolean> {
    if (this.isClosed || (this.lastChange.get(familyId) ?? 0) >= readAt) return Promise.resolve(true);
    return new Promise((resolve) => {
      const settle = (changed = true): void => {
        clearTimeout(timer);
        this.families.off(familyId, settle);
        resolve(changed);
      };
      const timer = setTimeout(settle, milliseconds, false);
      this.families.on(familyId, settle);
    });
  }

  private announce(familyId: string): void {
    this.lastChange.delete(familyId);
    this.lastChange.set(familyId, performance.now());
    const [oldest] = this.lastChange.keys();
    if (oldest && this.lastChange.size > REMEMBERED_CHANGES) this.lastChange.delete(oldest);
    this.families.emit(familyId);
  }

  private wakeAll(): void {
    for (const familyId of this.families.eventNames()) this.families.emit(familyId);
  }
}
