import { setImmediate } from 'node:timers/promises';
import { Dice } from '@cleatbook/dev/sample/dice';
import type { Role } from '@cleatbook/domain/family/records';
import { UserFacingError } from '@cleatbook/mobile/src/services/user-facing-error';
import type { InternalAxiosRequestConfig } from 'axios';
import { addMember, createFamily } from '../support/client';
import { TestPhone } from '../support/phone';
import { record } from '../support/records';
import { startServer, type TestServer } from '../support/server';
import { type BackUp, familyBackups } from './backup';
import { badNetwork } from './network';
import { type Deed, judge } from './oracle';
import { Person } from './person';

const STEPS = 70;
const HOUR = 3_600_000;
const CLOCK_ERRORS = [0, 0, -HOUR, 365 * 24 * HOUR];
const ROLES: Role[] = ['parent', 'parent', 'athlete'];

const START = [
  record('athlete'),
  record('skill', { id: 'own' }),
  record('goal', { id: 'goal' }),
  record('calendarFeed', { id: 'feed' }),
  record('gameReview', { id: 'shared-game' }),
  record('workout', { id: 'shared-run' }),
];

async function runHistory(server: TestServer, backUp: BackUp, seed: number) {
  const dice = new Dice(seed);
  const family = await createFamily(server);
  await family.push(...START);
  const deeds: Deed[] = START.map((row) => ({ row, isSaved: true }));
  let time = Date.UTC(2027, 0, 1);
  let restore = await backUp(family.familyId);
  let wasRestored = false;

  async function serverEvent() {
    if (dice.chance(4)) restore = await backUp(family.familyId);
    if (dice.chance(2)) wasRestored = !!(await restore());
    if (dice.chance(2)) {
      const imported = record('feedEvent', { id: `imported-${dice.between(1, 2)}`, title: dice.id() });
      await server.context.write(family.familyId, (write) =>
        write.put([{ ...imported, deleted: dice.chance(30), updatedBy: 'server' }]),
      );
    }
  }

  const people: Person[] = [];
  for (const role of ROLES) {
    const phone = await TestPhone.start(server, await addMember(server, family, role));
    phone.clockError = dice.pick(CLOCK_ERRORS);
    phone.now = () => time;
    await phone.sync();
    people.push(new Person(phone, role, dice, deeds));
  }
  if (dice.chance(80)) restore = await backUp(family.familyId);
  const pushes: InternalAxiosRequestConfig[] = [];
  const [offline, full] = [new Set<Person>(), new Set<Person>()];

  /** One exchange. After a 401, the person joins again. */
  async function sync(person: Person) {
    const { phone } = person;
    const { localStore } = phone.session;
    await phone.sync().catch((error: unknown) => {
      if (!(error instanceof UserFacingError)) throw error;
    });
    await localStore.flush();
    while (phone.app.state.getState().phase === 'loading') await setImmediate();
    if (phone.app.state.getState().session) return;
    person.endToast('commit');
    const { familyId, memberId, token } = await addMember(server, family, person.role);
    phone.credentials = { familyId, memberId, token };
    await phone.app.load();
  }

  async function turn(person: Person) {
    const { phone } = person;
    for (const [trouble, percent] of [
      [offline, 12],
      [full, 5],
    ] as const) {
      if (dice.chance(trouble.has(person) ? 30 : percent) && !trouble.delete(person)) trouble.add(person);
    }
    let writesLeft = dice.chance(12) ? dice.between(0, 4) : Infinity;
    phone.storage.beforeWrite = () => {
      if (writesLeft-- <= 0 || full.has(person)) throw new Error('The write did not happen.');
    };
    phone.session.http.defaults.adapter = badNetwork(dice, pushes, {
      isDown: () => offline.has(person) || writesLeft < 0,
      async meanwhile() {
        if (writesLeft >= 0 && dice.chance(15)) person.act();
        if (dice.chance(30)) await serverEvent();
      },
    });
    if (dice.chance(70)) person.act();
    if (dice.chance(45)) await sync(person);
    await person.confirm();
    if (writesLeft === Infinity) return;
    person.forget();
    await phone.restart();
  }

  try {
    for (let step = 0; step < STEPS; step++) {
      time += dice.pick([0, 1, 1000, HOUR / 2]);
      await turn(dice.pick(people));
      await serverEvent();
    }
    for (const person of [...people, ...people, ...people]) {
      const { phone } = person;
      person.endToast();
      phone.storage.beforeWrite = undefined;
      phone.session.http.defaults.adapter = 'http';
      await sync(person);
      // A name changed before rejoining belongs to a member that this phone no longer is.
      for (const { record: mine, rejected } of phone.queue)
        if (rejected && mine.recordType === 'member') phone.session.recordStore.drop(mine);
    }
    for (const { phone } of people) {
      if (phone.queue.length > 0) throw new Error(`A queue never emptied: ${JSON.stringify(phone.queue)}`);
      await phone.session.localStore.flush();
    }
    for (const person of people) await person.confirm().then(() => person.phone.restart());
    judge(
      people.map((person) => person.view()),
      deeds,
      wasRestored,
    );
  } finally {
    await Promise.all(people.map(({ phone }) => phone.stop()));
  }
}

/** Runs a history for each seed on the real server, and answers with what went wrong in those that failed. */
export async function runHistories(seeds: number[], onProgress?: (done: number) => void): Promise<string[]> {
  const server = await startServer();
  const backUp = await familyBackups(server.context.pool);
  const failures: string[] = [];
  const waiting = seeds.values();
  let done = 0;
  const work = async () => {
    for (const seed of waiting) {
      // One address makes all these families.
      await server.context.pool.query('delete from rate_limits');
      await runHistory(server, backUp, seed).catch((error: Error) =>
        failures.push(`Seed ${seed}: ${error.message.replace(/\.{4,}/g, '…')}`),
      );
      onProgress?.(++done);
    }
  };
  await Promise.all([work(), work(), work()]);
  await server.stop();
  return failures;
}
