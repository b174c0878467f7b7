import { REVOCATION_MESSAGES, isRevocationReason } from '@cleatbook/domain/errors';
import {
  createdFamily,
  type Credentials,
  credentials as credentialsSchema,
  type JoinRequest,
  type NewFamily,
  type ParentList,
  parentList,
  type RecoveryRequest,
} from '@cleatbook/domain/family/entry';
import type { AxiosInstance } from 'axios';
import type { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { CoreServices } from '@/services/core-services';
import { UserFacingError } from '@/services/user-facing-error';
import { eraseFamily, removeMember } from './access';
import { type ApiError, createHttp, parseResponse } from './api';
import { evictSentRecords, listUnsentRecords } from './backup';
import { type KeptFamily, copyKeptFamily } from './kept-family';
import { countUnsentClips } from './local-clip-store';
import { LocalStore } from './local-store';
import { runSliced, type SliceOptions } from './run-sliced';
import { openSession, type Session } from './session';
import { HAS_RECOVERED, KNOWN_INVITES, REVOCATION_MESSAGE } from './settings/access';
import { IS_RECOVERY_KEY_UNSAVED } from './settings/home';
import { SYNC_ENABLED } from './settings/sync';

/** Holds the `Idempotency-Key` of every sign-in request, across restarts, until one has succeeded. */
const IDEMPOTENCY_STORAGE_KEY = 'cleatbook.idempotencyKey';

export interface SessionState {
  /** While `revoked`, the session is open only so that its unsent work can be exported. */
  phase: 'loading' | 'unreadable' | 'signedOut' | 'signedIn' | 'revoked';
  session?: Session;
  /** Why the data could not be read, or why the phone is out of its family. */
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
    await this.reloadIfUnreadable();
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

  /** iOS can launch the app before the phone's first unlock, when neither the keychain nor a file can be read. */
  async reloadIfUnreadable(): Promise<void> {
    await this.loading;
    await (this.state.getState().phase === 'unreadable' ? this.load() : this.loading);
  }

  /** With `keptFamily`, the new family starts with its data. */
  async createFamily(family: NewFamily, keptFamily?: KeptFamily, options?: SliceOptions): Promise<void> {
    const { storage, device } = this.services;
    const reply = await this.requestSignIn('/families', family, createdFamily);
    if (keptFamily) {
      const target = await LocalStore.open(storage, reply.familyId, device.now());
      await copyKeptFamily(keptFamily, target, device.now(), options).finally(() => target.close());
    }
    const session = await this.signIn(credentialsSchema.parse(reply), reply.recoveryKey);
    session?.settings.set(IS_RECOVERY_KEY_UNSAVED, true);
    session?.settings.set(KNOWN_INVITES, [
      { id: reply.inviteId, code: reply.inviteCode, role: 'athlete', expiresAt: reply.expiresAt },
    ]);
    // Only now, because a kill before the token is stored would leave the copy out of reach.
    await keptFamily?.localStore.erase();
  }

  async joinFamily(request: JoinRequest): Promise<void> {
    await this.signIn(await this.requestSignIn('/families/join', request, credentialsSchema));
  }

  /** The parents as whom `recoveryKey` can sign this phone in. */
  async listParents(recoveryKey: string): Promise<ParentList['parents']> {
    return parseResponse(parentList, await this.http.post('/families/recover/parents', { recoveryKey })).parents;
  }

  async recover(request: RecoveryRequest): Promise<void> {
    const session = await this.signIn(await this.requestSignIn('/families/recover', request, credentialsSchema));
    session?.settings.set(HAS_RECOVERED, true);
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

  /** If the reply is lost, the same request gets the same credentials. */
  private async requestSignIn<Reply>(url: string, body: object, schema: z.ZodType<Reply>): Promise<Reply> {
    const { storage, device } = this.services;
    const [storedItem] = await storage.multiGet([IDEMPOTENCY_STORAGE_KEY]);
    const idempotencyKey = storedItem?.[1] ?? device.newId();
    await storage.setItem(IDEMPOTENCY_STORAGE_KEY, idempotencyKey);
    return parseResponse(schema, await this.http.post(url, body, { headers: { 'Idempotency-Key': idempotencyKey } }));
  }

  private async signIn(credentials: Credentials, initialRecoveryKey?: string): Promise<Session | undefined> {
    await this.services.tokenStore.write(credentials);
    await this.services.storage.multiRemove([IDEMPOTENCY_STORAGE_KEY]);
    await this.open(() => Promise.resolve(credentials), { initialRecoveryKey });
    return this.state.getState().session;
  }

  private handleUnauthorized(session: Session, { code, message }: ApiError): void {
    const state = this.state.getState();
    if (session !== state.session || state.phase === 'revoked') return;
    const { recordStore } = session;
    const erase = isRevocationReason(code);
    const hasUnsentWork = listUnsentRecords(recordStore.state.getState()).length + countUnsentClips(session) > 0;
    if (erase && hasUnsentWork) this.keepUnsentWork(session, message);
    else void this.signOut({ erase, reason: message });
  }

  /** A phone that was offline or had sync off may have the only copy of its user's work. */
  private keepUnsentWork(session: Session, reason: string): void {
    session.settings.set(REVOCATION_MESSAGE, reason);
    session.settings.set(SYNC_ENABLED, false);
    this.state.setState({ phase: 'revoked', session, reason }, true);
    void runSliced(evictSentRecords(session));
  }

  private async open(
    readCredentials: () => Promise<Credentials | undefined>,
    details: Pick<SessionState, 'reason' | 'initialRecoveryKey'> = {},
  ): Promise<void> {
    try {
      const credentials = await readCredentials();
      const session =
        credentials &&
        (await openSession(this.services, credentials, (refused, error) => this.handleUnauthorized(refused, error)));
      const revocationMessage = session?.settings.get(REVOCATION_MESSAGE);
      if (session && revocationMessage) this.keepUnsentWork(session, revocationMessage);
      else this.state.setState({ phase: session ? 'signedIn' : 'signedOut', session, ...details }, true);
    } catch (error) {
      const reason =
        error instanceof UserFacingError ? error.message : 'This phone’s storage did not answer. Nothing was lost.';
      this.state.setState({ phase: 'unreadable', reason }, true);
    }
  }
}
