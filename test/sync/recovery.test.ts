import { administer } from '@cleatbook/dev/database';
import { afterAll, expect, test } from 'vitest';
import { addMember, createFamily } from '../support/client';
import { TestPhone } from '../support/phone';
import { record, VALID_FIELDS } from '../support/records';
import { startServer } from '../support/server';
import { FOUND_DAMAGE } from '@cleatbook/mobile/src/store/settings/storage';

const server = await startServer();
await server.jobs.start();
afterAll(() => server.stop());

const { name, url } = server.database;

/** Takes the database away from the running server for as long as these statements take. */
async function whileDown(...statements: string[]) {
  const disconnect = `select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = '${name}' and usename = current_user`;
  const allow = (isAllowed: boolean) => `alter database ${name} allow_connections ${isAllowed}`;
  for (const statement of [allow(false), disconnect, ...statements, allow(true)]) await administer(url, statement);
}

test('when Monday’s backup is restored on Wednesday, the phones resend Tuesday’s work', async () => {
  const family = await createFamily(server);
  await family.push(
    record('athlete'),
    record('gameReview', { id: 'game', reflection: 'Monday' }),
    record('goal', { id: 'goal' }),
  );
  const phones = [
    await TestPhone.start(server, family),
    await TestPhone.start(server, await addMember(server, family, 'athlete')),
  ] as const;
  const syncAll = async () => {
    for (const phone of [...phones, ...phones]) await phone.sync();
  };
  await syncAll();
  await whileDown(`create database ${name}_monday template ${name}`);

  phones[0].records.save('coachContact', 'coach', VALID_FIELDS.coachContact);
  phones[0].records.remove('goal', 'goal');
  phones[1].records.save('gameReview', 'game', { reflection: 'Tuesday' });
  await syncAll();
  await whileDown(`drop database ${name}`, `alter database ${name}_monday rename to ${name}`);
  expect(await family.find('gameReview', 'game')).toMatchObject({ reflection: 'Monday' });

  await syncAll();
  expect(await family.find('coachContact', 'coach')).toMatchObject({ name: 'Coach Rivera' });
  expect(await family.find('goal', 'goal')).toMatchObject({ deleted: true });
  expect(await family.find('gameReview', 'game')).toMatchObject({ reflection: 'Tuesday' });
  expect(JSON.stringify(await family.find('gameReview', 'game'))).not.toContain('Monday');
});

test('after a database restart, held pulls hear of changes and jobs run again', async () => {
  const family = await createFamily(server);
  await whileDown('select pg_sleep(1.2)');
  const count = async (rows: string) =>
    Number((await server.context.pool.query(`select count(*) from ${rows}`)).rows[0].count);
  await expect
    .poll(() => count(`pg_stat_activity where datname = '${name}' and query = 'listen family_changed'`))
    .toBe(1);

  const held = family.pull((await family.pull()).cursor, 25);
  await server.context.pool.query(`select graphile_worker.add_job('forgetExpired', job_key => 'probe')`);
  await expect.poll(() => count(`graphile_worker.jobs where key = 'probe'`)).toBe(0);
  await family.push(record('athlete'));
  expect((await held).records).toMatchObject([{ name: 'Sam' }]);
});

test('an unreadable chunk is set aside and never overwritten, the rest loads, and the server fills the gap', async () => {
  const family = await createFamily(server);
  await family.push(record('athlete'));
  await family.push(...Array.from({ length: 400 }, () => record('workout')));
  const phone = await TestPhone.start(server, family);
  await phone.sync();
  await phone.session.localStore.flush();
  const [key, text] = [...phone.storage.items]
    .filter(([stored]) => stored.includes('chunk'))
    .sort()
    .at(-1)!;
  phone.storage.items.set(key, text.slice(0, 100));

  await phone.restart();
  expect(phone.session.settings.get(FOUND_DAMAGE)).toBe(true);
  expect(phone.recordSet.list('workout')).toHaveLength(400 - text.match(/"updatedAt"/g)!.length);
  phone.session.settings.set(FOUND_DAMAGE, false);
  phone.records.save('workout', 'new', VALID_FIELDS.workout);
  await phone.sync();
  await phone.session.localStore.flush();

  await phone.restart();
  expect(phone.recordSet.list('workout')).toHaveLength(401);
  expect(phone.storage.items.get(key)).toBe(text.slice(0, 100));
  expect(phone.session.settings.get(FOUND_DAMAGE)).toBe(false);
});
