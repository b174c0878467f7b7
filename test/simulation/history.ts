import { setImmediate } from 'node:timers/promises';
import { Dice } from '@cleatbook/dev/sample/dice';
import type { Role } from '@cleatbook/domain/family/records';
import { UserFacingError } from '@cleatbook/mobile/src/services/user-facing-error';
import type { InternalAxiosRequestConfig } from 'axios';
import { addMember, createFamily } from '../support/client';
import { TestPhone } from '../support/phone';
import { record } from '../support/records';
import { startServer, type TestServer } from '../support/server';
import { type CreateBackup, prepareFamilyBackups } from './database-backup';
import { createFaultyAdapter } from './network';
import { type Operation, checkHistory } from './oracle';
import { SimulatedUser } from './user';

const STEP_COUNT = 70;
const HOUR_MS = 3_600_000;
const CLOCK_ERRORS = [0, 0, -HOUR_MS, 365 * 24 * HOUR_MS];
const ROLES: Role[] = ['parent', 'parent', 'athlete'];

const INITIAL_RECORDS = [
  record('athlete'),
  record('skill', { id: 'own' }),
  record('goal', { id: 'goal' }),
  record('calendarFeed', { id: 'feed' }),
  record('gameReview', { id: 'shared-game' }),
  record('workout', { id: 'shared-run' }),
];

async function runHistory(server: TestServer, createBackup: CreateBackup, seed: number) {
  const random = new Dice(seed);
  const family = await createFamily(server);
  await family.push(...INITIAL_RECORDS);
  const operations: Operation[] = INITIAL_RECORDS.map((row) => ({ row, isSaved: true }));
  let time = Date.now();
  let restoreDatabase = await createBackup(family.familyId);
  let wasDatabaseRestored = false;

  async function runServerEvent() {
    if (random.chance(4)) restoreDatabase = await createBackup(family.familyId);
    if (random.chance(2)) {
      await restoreDatabase();
      wasDatabaseRestored = true;
    }
    if (random.chance(2)) {
      const imported = record('feedEvent', { id: `imported-${random.between(1, 2)}`, title: random.id() });
      await server.context.write(family.familyId, (write) =>
        write.put([{ ...imported, deleted: random.chance(30), updatedBy: 'server' }]),
      );
    }
  }

  const users: SimulatedUser[] = [];
  for (const role of ROLES) {
    const phone = await TestPhone.start(server, await addMember(server, family, role));
    // A clock that is a year fast expires Recently deleted at once, so the phone that restores it has a correct one.
    phone.clockError = users.length === 0 ? 0 : random.pick(CLOCK_ERRORS);
    phone.now = () => time;
    await phone.sync();
    users.push(new SimulatedUser(phone, role, random, operations));
  }
  if (random.chance(80)) restoreDatabase = await createBackup(family.familyId);
  const sentPushes: InternalAxiosRequestConfig[] = [];
  const [offlineUsers, fullDiskUsers] = [new Set<SimulatedUser>(), new Set<SimulatedUser>()];

  /** One sync cycle. After a 401, the user joins again. */
  async function sync(user: SimulatedUser) {
    const { phone } = user;
    const { localStore } = phone.session;
    await phone.sync().catch((error: unknown) => {
      if (!(error instanceof UserFacingError)) throw error;
    });
    await localStore.flush();
    while (phone.app.state.getState().phase === 'loading') await setImmediate();
    if (phone.app.state.getState().session) return;
    user.closeUndoToast(0);
    const { familyId, memberId, token } = await addMember(server, family, user.role);
    phone.credentials = { familyId, memberId, token };
    await phone.app.load();
  }

  function toggleFault(affectedUsers: Set<SimulatedUser>, user: SimulatedUser, startPercent: number) {
    if (!affectedUsers.has(user)) {
      if (random.chance(startPercent)) affectedUsers.add(user);
    } else if (random.chance(30)) affectedUsers.delete(user);
  }

  async function runStep(user: SimulatedUser) {
    const { phone } = user;
    toggleFault(offlineUsers, user, 12);
    toggleFault(fullDiskUsers, user, 5);
    let writesLeft = random.chance(12) ? random.between(0, 4) : Infinity;
    phone.storage.beforeWrite = () => {
      writesLeft -= 1;
      if (writesLeft < 0 || fullDiskUsers.has(user)) throw new Error('The write did not happen.');
    };
    phone.session.http.defaults.adapter = createFaultyAdapter(random, sentPushes, {
      isDown: () => offlineUsers.has(user) || writesLeft < 0,
      async onInFlight() {
        if (writesLeft >= 0 && random.chance(15)) user.performAction();
        if (random.chance(30)) await runServerEvent();
      },
    });
    if (random.chance(70)) user.performAction();
    if (random.chance(45)) await sync(user);
    await user.confirmStored();
    if (writesLeft !== Infinity) await user.killApp();
  }

  try {
    for (let step = 0; step < STEP_COUNT; step++) {
      time += random.pick([0, 1, 1000, HOUR_MS / 2]);
      await runStep(random.pick(users));
      await runServerEvent();
    }
    for (const user of [...users, ...users, ...users]) {
      const { phone } = user;
      user.closeUndoToast();
      phone.storage.beforeWrite = undefined;
      phone.session.http.defaults.adapter = 'http';
      await sync(user);
      // A name changed before rejoining belongs to a member that this phone no longer is.
      for (const { record: unsent, rejected } of phone.queue)
        if (rejected && unsent.recordType === 'member') phone.session.recordStore.drop(unsent);
    }
    for (const { phone } of users) {
      if (phone.queue.length > 0) throw new Error(`A queue never emptied: ${JSON.stringify(phone.queue)}`);
      await phone.session.localStore.flush();
    }
    for (const user of users) await user.confirmStored().then(() => user.phone.restart());
    const snapshots = users.map((user) => user.takeSnapshot());
    users[0]!.restoreAll();
    for (const user of users) await sync(user);
    const restoredSnapshots = users.map((user) => user.takeSnapshot());
    checkHistory({ operations, snapshots, restoredSnapshots, wasDatabaseRestored });
  } finally {
    await Promise.all(users.map(({ phone }) => phone.stop()));
  }
}

/** Runs a history for each seed on the real server, and answers with what went wrong in those that failed. */
export async function runHistories(seeds: number[], onProgress?: (finishedCount: number) => void): Promise<string[]> {
  const server = await startServer();
  const createBackup = await prepareFamilyBackups(server.context.pool);
  const failures: string[] = [];
  const pendingSeeds = seeds.values();
  let finishedCount = 0;
  const runWorker = async () => {
    for (const seed of pendingSeeds) {
      // One address makes all these families.
      await server.context.pool.query('delete from rate_limits');
      await runHistory(server, createBackup, seed).catch((error: Error) =>
        failures.push(`Seed ${seed}: ${error.message.replace(/\.{4,}/g, '…')}`),
      );
      finishedCount += 1;
      onProgress?.(finishedCount);
    }
  };
  await Promise.all([runWorker(), runWorker(), runWorker()]);
  await server.stop();
  return failures;
}
