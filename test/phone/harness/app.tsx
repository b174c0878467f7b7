import type { Credentials } from '@cleatbook/domain/family/entry';
import type { Role } from '@cleatbook/domain/family/records';
import type { RecordType, SyncRecord } from '@cleatbook/domain/records/registry';
import { CATALOGUE } from '@cleatbook/domain/skills/catalogue';
import { createApp } from '@cleatbook/mobile/src/features/app/create-app';
import { compressor } from '@cleatbook/mobile/src/services/phone/compressor';
import { createPhoneServices } from '@cleatbook/mobile/src/services/phone/services';
import { tokenStore } from '@cleatbook/mobile/src/services/phone/token-store';
import { cleanupAsync, renderAsync } from '@testing-library/react-native';
import { type MemoryServer, startMemoryServer } from '../../support/memory-server';
import { MemoryStorage, TestPhone } from '../../support/phone';
import { record } from '../../support/records';
import { setAppState } from '../mocks/app-state';
import { setDisplay } from '../mocks/display';
import { network } from '../mocks/network';
import { disk } from '../mocks/storage';
import { uptime } from '../mocks/uptime';
import { navigate } from './actions';
import { APP_SERVER_URL, serverEvents, transport } from './network';
import { createSystemState, lifecycle } from './system';
import { advanceTime, perform, runToCompletion, SETTLE_MS } from './time';

const FAMILY_ID = 'family';

const state = createSystemState(() => ({
  server: undefined as MemoryServer | undefined,
  secondPhone: undefined as TestPhone | undefined,
}));

interface LaunchOptions {
  /** On the server and already synced, beside the family, the member and the skill catalogue. */
  records?: SyncRecord[];
  role?: Role;
  /** Further fields of this phone's member record. */
  member?: object;
  /** Local time, as in `2027-03-10T18:00`. */
  now?: string;
  fontScale?: number;
  width?: number;
  /** A route to open above Home. */
  path?: string;
  isOffline?: boolean;
  /** When false, the family is on the server only, and the returned credentials can answer a stubbed sign-in. */
  isSignedIn?: boolean;
  /** Changes this phone's store before the launch, for example a local setting. */
  prepare?(phone: TestPhone): unknown;
}

function addMember(role: Role, fields: object): Credentials {
  const credentials = state.server!.admit(role, FAMILY_ID);
  state.server!.seed(FAMILY_ID, [record('member', { id: credentials.memberId, role, ...fields })]);
  return credentials;
}

async function installFamily(credentials: Credentials, prepare: LaunchOptions['prepare']) {
  const phone = await TestPhone.start(state.server!, credentials);
  await phone.sync();
  await prepare?.(phone);
  await phone.stop();
  disk.storage = new MemoryStorage(phone.storage.items);
  await tokenStore.write(credentials);
}

/** Starts the app on whatever the phone has stored. */
export async function startApp() {
  const App = createApp(createPhoneServices(APP_SERVER_URL, compressor, uptime));
  await renderAsync(<App />);
  await advanceTime(SETTLE_MS);
}

/** Starts a server with one family, and launches the app on a phone of its member "Alex". */
export async function launchApp(options: LaunchOptions = {}) {
  const { records = [], role = 'parent', member = {}, isSignedIn = true, fontScale, width } = options;
  if (options.now) jest.setSystemTime(new Date(options.now));
  setDisplay({ fontScale, width });
  const server = await startMemoryServer();
  state.server = server;
  transport.serverUrl = server.url;
  const credentials = addMember(role, member);
  const skills = CATALOGUE.map(({ id, category, name, sortOrder }) =>
    record('skill', { id, category, name, sortOrder, isCustom: false }),
  );
  server.seed(FAMILY_ID, [record('family', { id: FAMILY_ID }), ...skills, ...records]);
  if (isSignedIn) await runToCompletion(installFamily(credentials, options.prepare));
  if (options.isOffline) network.type = 'NONE';
  await startApp();
  if (options.path) await navigate(options.path);
  return { server, credentials };
}

/** Ends the app's process: nothing that it had yet to write or send takes effect. */
export async function killApp() {
  const storage = new MemoryStorage(disk.storage.items);
  await cleanupAsync();
  lifecycle.emit('kill');
  await runToCompletion(Promise.resolve());
  const now = Date.now();
  // This also rewinds the fake clock.
  jest.clearAllTimers();
  jest.setSystemTime(now);
  disk.storage = storage;
}

/** Kills the app and starts it on the same storage, at the local time `now` if given. */
export async function relaunchApp({ now, path }: Pick<LaunchOptions, 'now' | 'path'> = {}) {
  await killApp();
  if (now) jest.setSystemTime(new Date(now));
  await startApp();
  if (path) await navigate(path);
}

/**
 * Kills the app and starts it as the system does for a background task: the entry point runs, and nothing mounts.
 * `openApp` then mounts it in that same process.
 */
export async function relaunchInBackground() {
  await killApp();
  setAppState('background');
  const App = createApp(createPhoneServices(APP_SERVER_URL, compressor, uptime));
  return {
    async openApp() {
      await renderAsync(<App />);
      await perform(() => setAppState('active'));
    },
  };
}

export async function reinstallApp() {
  await killApp();
  lifecycle.emit('uninstall');
  await startApp();
}

export async function resetPhone() {
  await killApp();
  await state.server?.stop();
  lifecycle.emit('reset');
}

async function readRecordSet() {
  const phone = await TestPhone.start(state.server!, await tokenStore.read());
  phone.storage = new MemoryStorage(disk.storage.items);
  await phone.restart();
  const { recordSet } = phone;
  await phone.stop();
  return recordSet;
}

/** Returns the records of `type` that a launch would read from this phone's storage. */
export async function readStoredRecords<Type extends RecordType>(type: Type) {
  return (await runToCompletion(readRecordSet())).list(type);
}

async function syncAroundAction<Result>(action: (phone: TestPhone) => Result) {
  state.secondPhone ??= await TestPhone.start(state.server!, addMember('parent', { displayName: 'Jo' }));
  await state.secondPhone.sync();
  const result = await action(state.secondPhone);
  await state.secondPhone.sync();
  return result;
}

/** Runs `action` on the phone of the parent "Jo", synced before and after. The app, if online, pulls the change. */
export async function runOnSecondPhone<Result>(action: (phone: TestPhone) => Result) {
  const result = await runToCompletion(syncAroundAction(action));
  await perform(() => serverEvents.emit('change'));
  return result;
}

/** Stores `records` as the server's own writes, such as a club's events. */
export function writeOnServer(records: SyncRecord[]) {
  state.server!.seed(FAMILY_ID, records);
  return perform(() => serverEvents.emit('change'));
}
