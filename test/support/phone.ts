import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import type { Credentials } from '@cleatbook/domain/family/entry';
import type { CoreServices } from '@cleatbook/mobile/src/services/core-services';
import type { Storage } from '@cleatbook/mobile/src/services/storage';
import { SessionManager } from '@cleatbook/mobile/src/store/session-manager';
import type { Session } from '@cleatbook/mobile/src/store/session';

export class MemoryStorage implements Storage {
  /** Called before each write. What it throws, the write fails with. */
  beforeWrite: ((key: string, value?: string) => void) | undefined;
  readonly items: Map<string, string>;

  constructor(items: Iterable<[string, string]> = []) {
    this.items = new Map(items);
  }

  async getAllKeys(): Promise<string[]> {
    return [...this.items.keys()];
  }

  async multiGet(keys: readonly string[]): Promise<[string, string | null][]> {
    return keys.map((key): [string, string | null] => [key, this.items.get(key) ?? null]).reverse();
  }

  async setItem(key: string, value: string): Promise<void> {
    this.beforeWrite?.(key, value);
    this.items.set(key, value);
  }

  async multiRemove(keys: readonly string[]): Promise<void> {
    for (const key of keys) {
      this.beforeWrite?.(key);
      this.items.delete(key);
    }
  }
}

/** The app's real store and sync on a phone made of memory. Nothing syncs until `sync` or `session.sync.start`. */
export class TestPhone {
  storage = new MemoryStorage();
  credentials: Credentials | undefined;
  /** How far this phone's clock is ahead, in milliseconds. */
  clockError = 0;
  /** When the phone started, by its own clock. */
  bootTime = 0;
  isInForeground = true;
  isOnMobileData = false;
  now = (): number => Date.now();
  serverUrl: string;
  app!: SessionManager;
  device!: CoreServices['device'];
  readonly signals = new EventEmitter<{ foreground: [boolean]; connection: [boolean] }>();

  private constructor(serverUrl: string, credentials: Credentials | undefined) {
    this.serverUrl = serverUrl;
    this.credentials = credentials && {
      familyId: credentials.familyId,
      memberId: credentials.memberId,
      token: credentials.token,
    };
  }

  static async start({ url }: { url: string }, credentials?: Credentials): Promise<TestPhone> {
    const phone = new TestPhone(url, credentials);
    await phone.launch();
    return phone;
  }

  /** Launches on a stored sample from `test/samples`, with no server, at the time `now`. */
  static async startFromSample(sample: object, now: number): Promise<TestPhone> {
    const phone = new TestPhone('http://127.0.0.1:0', { familyId: 'family', memberId: 'member', token: 'token' });
    phone.storage = new MemoryStorage(Object.entries(sample).map(([key, value]) => [key, JSON.stringify(value)]));
    phone.now = () => now;
    await phone.launch();
    return phone;
  }

  get session(): Session {
    const { session, phase } = this.app.state.getState();
    if (!session) throw new Error(`The phone is ${phase}.`);
    return session;
  }

  get records(): Session['records'] {
    return this.session.records;
  }

  get recordSet(): Session['recordStore']['recordSet'] {
    return this.session.recordStore.recordSet;
  }

  get queue(): ReturnType<Session['recordStore']['state']['getState']>['queue'] {
    return this.session.recordStore.state.getState().queue;
  }

  /** Pushes all that is queued and pulls all that is new, once. */
  sync(): Promise<void> {
    return this.session.sync.runCycle();
  }

  /** Sets the clock with no time passing, so the uptime stays. */
  setClockForward(changeMs: number): void {
    this.clockError += changeMs;
    this.bootTime += changeMs;
  }

  /** Kills the app, so that nothing more reaches storage, and starts it again. */
  async restart(): Promise<void> {
    const remainingStorage = new MemoryStorage(this.storage.items);
    await this.stop();
    this.storage = remainingStorage;
    await this.launch();
  }

  async stop(): Promise<void> {
    this.storage.beforeWrite = undefined;
    await this.app.state.getState().session?.close(false);
  }

  private async launch(): Promise<void> {
    const listen = (signal: 'foreground' | 'connection') => (listener: (isOn: boolean) => void) => {
      this.signals.on(signal, listener);
      return () => void this.signals.off(signal, listener);
    };
    const services: CoreServices = {
      serverUrl: this.serverUrl,
      storage: this.storage,
      tokenStore: {
        read: async () => this.credentials,
        write: async (credentials) => void (this.credentials = credentials),
        clear: async () => (this.credentials = undefined),
      },
      device: {
        now: () => this.now() + this.clockError,
        getUptimeMs: () => this.device.now() - this.bootTime,
        newId: randomUUID,
        isInForeground: () => this.isInForeground,
        isOnMobileData: async () => this.isOnMobileData,
        onForeground: listen('foreground'),
        onConnection: listen('connection'),
      },
    };
    this.device = services.device;
    this.app = new SessionManager(services);
    await this.app.load();
  }
}
