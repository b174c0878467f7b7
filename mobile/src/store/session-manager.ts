import { REVOCATION_MESSAGES, isRevocationReason } from '@cleatbook/domain/errors';
import {
  createdFamily,
  type Credentials,
  credentials,
  type JoinRequest,
  type NewFamily,
  type RecoveryRequest,
} from '@cleatbook/domain/family/entry';
import type { AxiosInstance } from 'axios';
import { createStore } from 'zustand/vanilla';
import type { CoreServices } from '@/services/core-services';
import { eraseFamily, getLocalInviteExpiry, lineupOf, removeMember, understood } from './access';
import { createHttp } from './api';
import { IS_RECOVERY_KEY_UNSAVED } from './settings/home';
import { UserFacingError } from '@/services/user-facing-error';
import { openSession, type Session } from './session';
import { HAS_RECOVERED, LAST_INVITE } from './settings/access';
import { SYNC_ENABLED } from './settings/sync';

export interface SessionState {
  phase: 'loading' | 'unreadable' | 'signedOut' | 'signedIn';
  session?: Session;
  /** Why the data could not be read, or why the phone was signed out. */
  reason?: string;
  /** The recovery key of a family that was created just now, until its user has saved it. It is stored nowhere. */
  initialRecoveryKey?: string;
}

/** Whether this phone is in a family, and the ways in and out. */
export class SessionManager {
  readonly state = createStore<SessionState>(() => ({ phase: 'loading' }));
  private readonly services: CoreServices;
  private readonly http: AxiosInstance;
  private loading: Promise<void> | undefined;

  constructor(services: CoreServices) {
    this.services = services;
    this.http = createHttp(services.serverUrl);
  }

  /** Calls `listener` with each new session, at launch as well as on joining. */
  onSignIn(listener: (session: Session) => void): void {
    this.state.subscribe(({ session }, previous) => {
      if (session && session !== previous.session) listener(session);
    });
  }

  /** The entry point for a background task: waits for the launch, runs one sync cycle if sync is on, and stores it. */
  async syncInBackground(): Promise<Session | undefined> {
    await this.loading;
    const { session } = this.state.getState();
    if (session?.settings.get(SYNC_ENABLED)) await session.sync.runCycle().finally(() => session.localStore.flush());
    return session;
  }

  /** Waits on no network. */
  async load(): Promise<void> {
    this.state.setState({ phase: 'loading' }, true);
    this.loading = this.open(() => this.services.tokenStore.read());
    await this.loading;
  }

  async createFamily(family: NewFamily): Promise<void> {
    const response = understood(createdFamily, await this.http.post('/families', family));
    const { inviteCode, memberId, recoveryKey } = response;
    await this.enter(credentials.parse(response), recoveryKey);
    const expiresAt = getLocalInviteExpiry(this.services.device.now());
    const lineup = lineupOf([{ id: memberId, role: 'parent' }]);
    const settings = this.state.getState().session?.settings;
    settings?.set(IS_RECOVERY_KEY_UNSAVED, true);
    settings?.set(LAST_INVITE, { inviteCode, expiresAt, role: 'athlete', lineup });
  }

  async joinFamily(request: JoinRequest): Promise<void> {
    await this.enter(understood(credentials, await this.http.post('/families/join', request)));
  }

  async recover(request: RecoveryRequest): Promise<void> {
    await this.enter(understood(credentials, await this.http.post('/families/recover', request)));
    this.state.getState().session?.settings.set(HAS_RECOVERED, true);
  }

  /** Nothing is erased here until the server has agreed. */
  async leave(session: Session): Promise<void> {
    await removeMember(session, session.memberId);
    await this.signOut({ erase: true, reason: REVOCATION_MESSAGES.removed });
  }

  async deleteFamily(session: Session): Promise<void> {
    await eraseFamily(session);
    await this.signOut({ erase: true, reason: REVOCATION_MESSAGES.familyDeleted });
  }

  /** Unless erased, the records and the queue stay under their family's id, for when this phone rejoins it. */
  async signOut({ erase, reason }: { erase: boolean; reason?: string }): Promise<void> {
    const { session } = this.state.getState();
    if (!session) return;
    this.state.setState({ phase: 'loading' }, true);
    await this.open(
      async () => {
        await session.close(erase);
        // Last, so that after a kill the server's answer to this token starts the erasing again.
        await this.services.tokenStore.clear();
        return undefined;
      },
      { reason },
    );
  }

  private async enter(granted: Credentials, initialRecoveryKey?: string): Promise<void> {
    await this.services.tokenStore.write(granted);
    await this.open(() => Promise.resolve(granted), { initialRecoveryKey });
  }

  private async open(
    read: () => Promise<Credentials | undefined>,
    details: Pick<SessionState, 'reason' | 'initialRecoveryKey'> = {},
  ): Promise<void> {
    try {
      const granted = await read();
      const session =
        granted &&
        (await openSession(this.services, granted, (refused, { code, message }) => {
          if (refused === this.state.getState().session)
            void this.signOut({ erase: isRevocationReason(code), reason: message });
        }));
      this.state.setState({ phase: session ? 'signedIn' : 'signedOut', session, ...details }, true);
    } catch (error) {
      const reason =
        error instanceof UserFacingError ? error.message : 'This phone’s storage did not answer. Nothing was lost.';
      this.state.setState({ phase: 'unreadable', reason }, true);
    }
  }
}
