import type { Device } from './device';
import type { Storage } from './storage';
import type { TokenStore } from './token-store';

/** What the store needs. Each has a stand-in that runs in Node. */
export interface CoreServices {
  serverUrl: string;
  storage: Storage;
  tokenStore: TokenStore;
  device: Device;
}
