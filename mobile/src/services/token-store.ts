import type { Credentials } from '@cleatbook/domain/family/entry';

export interface TokenStore {
  /** Rejects while the phone is locked, which is not the same as having no token. */
  read(): Promise<Credentials | undefined>;
  write(credentials: Credentials): Promise<void>;
  clear(): Promise<void>;
}
