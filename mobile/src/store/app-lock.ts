import { createStore } from 'zustand/vanilla';
import type { Device } from '@/services/device';
import type { Lock } from '@/services/lock';
import type { Session } from './session';
import type { SessionManager } from './session-manager';
import { UserFacingError } from '@/services/user-facing-error';
import { LOCK_ENABLED } from './settings/lock';

/** Android answers a call for its share sheet before the sheet covers the app. */
const HANDOVER_MS = 1500;
/** A phone that is left on a picker for longer has been put down. */
const LONGEST_ERRAND_MS = 5 * 60_000;

/** Locks at launch and on going to the background, unless the app itself sent the user there. */
export class AppLock {
  readonly state = createStore(() => ({ isEnabled: false, isLocked: false }));
  private readonly phone: SessionManager;
  private readonly lock: Lock;
  private readonly device: Device;
  private errands = 0;
  private errandBeganAt = -Infinity;
  private isAsking = false;
  private onReturn: (() => void) | undefined;

  constructor(phone: SessionManager, { lock, device }: { lock: Lock; device: Device }) {
    this.phone = phone;
    this.lock = lock;
    this.device = device;
    phone.state.subscribe(({ session }, before) => {
      if (session !== before.session) this.attachSession(session);
    });
    device.onForeground((isInFront) => (isInFront ? this.comeBack() : this.goAway()));
  }

  async unlock(): Promise<void> {
    if (await this.ask()) this.state.setState({ isLocked: false });
  }

  /** Asks first, so that nobody turns on a lock that they cannot open, or turns off someone else's. */
  async setEnabled(isEnabled: boolean): Promise<void> {
    if (isEnabled && !(await this.lock.isSetUp()))
      throw new UserFacingError('Set a passcode in this phone’s settings first.');
    const { session } = this.phone.state.getState();
    if (!session || !(await this.ask())) return;
    await this.lock.writeLockedMemberId(isEnabled ? session.memberId : undefined);
    session.settings.set(LOCK_ENABLED, isEnabled);
    this.state.setState({ isEnabled });
  }

  /** The service, with those of its calls that open the system's own screens excused from locking. */
  excusing<Name extends string, Service extends Record<Name, (...args: never[]) => Promise<unknown>>>(
    service: Service,
    ...names: Name[]
  ): Service {
    const excused = names.map((name) => [name, (...args: never[]) => this.runErrand(() => service[name](...args))]);
    return { ...service, ...Object.fromEntries(excused) };
  }

  private runErrand(errand: () => Promise<unknown>): Promise<unknown> {
    const running = errand();
    this.errands++;
    this.errandBeganAt = performance.now();
    return running.finally(() => this.errands--);
  }

  private attachSession(session: Session | undefined): void {
    if (session) this.reconcileSetting(session);
    this.state.setState({ isEnabled: session?.settings.get(LOCK_ENABLED) ?? false });
    if (this.device.isInForeground()) return this.challenge();
    this.engage();
    this.onReturn = () => this.challenge();
  }

  /** The lock is on if either copy says so: a reinstall loses the setting, and release 1.0 stored only the setting. */
  private reconcileSetting({ settings, memberId }: Session): void {
    if (this.lock.readLockedMemberId() === memberId) settings.set(LOCK_ENABLED, true);
    // A failed write is repeated at the next launch.
    else if (settings.get(LOCK_ENABLED)) this.lock.writeLockedMemberId(memberId).catch(() => undefined);
  }

  private engage(): boolean {
    const isLocked = this.state.getState().isEnabled;
    this.state.setState({ isLocked });
    return isLocked;
  }

  private challenge(): void {
    if (this.engage()) void this.unlock();
  }

  private goAway(): void {
    // Android's passcode screen is another app's, and asking again after it would never end.
    if (this.isAsking) return;
    const leftAt = this.device.now();
    const isErrand = this.errands > 0 || performance.now() - this.errandBeganAt < HANDOVER_MS;
    if (!isErrand) this.engage();
    this.onReturn = () => {
      if (!isErrand || Math.abs(this.device.now() - leftAt) > LONGEST_ERRAND_MS) this.challenge();
    };
  }

  private comeBack(): void {
    this.errandBeganAt = -Infinity;
    this.onReturn?.();
    this.onReturn = undefined;
  }

  /** A phone whose passcode has been taken off lets its owner in. */
  private async ask(): Promise<boolean> {
    if (this.isAsking) return false;
    this.isAsking = true;
    try {
      return !(await this.lock.isSetUp()) || (await this.lock.verify());
    } catch {
      return false;
    } finally {
      this.isAsking = false;
    }
  }
}
