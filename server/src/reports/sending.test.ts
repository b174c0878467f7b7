import { fitsInText } from '@cleatbook/domain/sms';
import { addMember, call, createFamily } from '@cleatbook/test/support/client';
import { startGateway, type TestGateway } from '@cleatbook/test/support/gateway';
import { at, deletionOf, record } from '@cleatbook/test/support/records';
import { startServer, type TestServer, type TestServerOptions } from '@cleatbook/test/support/server';
import { startSmtp, type TestSmtp } from '@cleatbook/test/support/smtp';
import { afterAll, beforeAll, beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { createKannelChannel } from '../messages/kannel';
import { createSmtpChannel } from '../messages/smtp';

const RIVERA = 'rivera@club.example';
const CHEN = 'chen@club.example';
const PHONE = '+12015550123';
const PATH = '/report-schedules/sam';
/** 18:00 in New York. */
const SUNDAY = '2027-03-14T22:00:00.000Z';

let [now, smtp, gateway, server] = [0, {} as TestSmtp, {} as TestGateway, {} as TestServer];

const options = (): TestServerOptions => ({
  now: () => now,
  channels: { mail: createSmtpChannel(smtp.url, 'reports@cleatbook.test'), sms: createKannelChannel(gateway.url) },
  environment: { SMS_COUNTRIES: 'US' },
});

beforeAll(async () => {
  [smtp, gateway] = await Promise.all([startSmtp(), startGateway()]);
  server = await startServer(options());
});
afterAll(() => Promise.all([server.stop(), smtp.stop(), gateway.stop()]));
beforeEach(async () => {
  now = Date.parse('2027-03-10T12:00Z');
  for (const { received, refusals } of [smtp, gateway]) {
    received.length = 0;
    refusals.clear();
  }
  await server.context.pool.query('delete from spaces');
});

async function anotherProcess(others: TestServerOptions = {}) {
  const other = await startServer({ ...options(), database: server.database, ...others });
  onTestFinished(() => other.stop());
  return other;
}

/** What the queue's timetable does every minute. */
async function tick(time: string, servers = [server]) {
  now = Date.parse(time);
  await Promise.all(
    servers.map(async ({ context, jobs }) => {
      await context.pool.query(`select graphile_worker.add_job('findDueReports')`);
      await jobs.runDue();
    }),
  );
}

async function scheduled({ coaches = [{}] as object[], timeZone = 'America/New_York', ...changes } = {}) {
  const family = await createFamily(server, { timeZone });
  const contacts = coaches.map((fields) => record('coachContact', fields));
  await family.push(record('athlete'), record('workout'), ...contacts);
  const settings = { enabled: true, weekday: 0, hour: 18, recipientIds: contacts.map(({ id }) => id), ...changes };
  const put = (fields = {}) => family.call('PUT', PATH, { ...settings, ...fields });
  await put();
  const sendNow = async () => {
    const reply = await family.call('POST', `${PATH}/send`);
    await server.jobs.runDue();
    return reply.body;
  };
  return { family, contacts, put, sendNow, schedule: async () => (await family.find('reportSchedule', 'sam'))! };
}

const mailed = () => smtp.received.flatMap(({ recipients }) => recipients).sort();
const subjects = () => smtp.received.map(({ mail }) => mail.subject);
const stopPath = (text: string) => /https:\/\/cleatbook\.test(\/stop\/\w+)/.exec(text)![1]!;

test('a family that is too large to load gets an error in place of a report', async () => {
  const { sendNow, schedule } = await scheduled();
  await server.context.pool.query('update workouts set json_bytes = 500e6');
  await sendNow();
  expect([mailed(), (await schedule()).lastError]).toEqual([[], expect.stringContaining('more stored than a report')]);
});

describe('settings', () => {
  test('are saved like a push: an older stamp loses, and the server’s fields cannot be set', async () => {
    const { put, schedule } = await scheduled();
    await put({ hour: 7, updatedAt: at(0) });
    expect(await schedule()).toMatchObject({ hour: 18, nextSendAt: SUNDAY });
    await put({ hour: 8, updatedAt: '2030-01-01T00:00:00Z', lastSentAt: SUNDAY, nextSendAt: at(0) });
    expect(await schedule()).toMatchObject({
      updatedAt: '2030-01-01T00:00:00.000Z',
      nextSendAt: '2027-03-14T12:00:00.000Z',
    });
    await put({ hour: 9 });
    expect(await schedule()).toMatchObject({ hour: 9 });
    expect(await schedule()).not.toHaveProperty('lastSentAt');
  });

  test('are refused with a reason when they are wrong, or not a parent’s', async () => {
    const { family, put } = await scheduled();
    const athlete = await addMember(server, family, 'athlete');
    const stranger = await createFamily(server);
    const replies = await Promise.all([
      put({ hour: 24 }),
      put({ recipientIds: Array(11).fill('coach') }),
      athlete.call('PUT', PATH, record('reportSchedule')),
      athlete.call('POST', `${PATH}/send`),
      stranger.call('PUT', PATH, record('reportSchedule')),
      stranger.call('POST', `${PATH}/send`),
    ]);
    expect(replies.map(({ status }) => status)).toEqual([400, 400, 403, 403, 404, 404]);
    expect(replies[1]?.body.message).toBe('A report can go to up to 10 coaches.');
  });

  test('follow the family to another time zone', async () => {
    const { family, schedule } = await scheduled();
    await family.push(record('family', { id: family.familyId, timeZone: 'Europe/Copenhagen', updatedAt: SUNDAY }));
    expect(await schedule()).toMatchObject({ nextSendAt: '2027-03-14T17:00:00.000Z' });
  });
});

describe('the weekly report', () => {
  test('goes at its hour, once to each address, and skips a contact with none', async () => {
    const { schedule } = await scheduled({
      coaches: [{ phone: '+1 (201) 555-0123' }, { email: null }, { email: ' Rivera@Club.example' }],
    });
    await tick('2027-03-14T21:59Z');
    expect(mailed()).toEqual([]);
    for (const time of [SUNDAY, '2027-03-14T21:30Z', SUNDAY, '2027-03-14T23:00Z']) await tick(time);

    expect(mailed()).toEqual([RIVERA]);
    expect(gateway.received).toEqual([{ to: PHONE, text: expect.toSatisfy(fitsInText) }]);
    const { text, html } = smtp.received[0]!.mail;
    for (const part of [text, html, gateway.received[0]!.text])
      expect(part).toMatch(/Easy Run[^]+cleatbook\.test\/stop\//);
    expect(await schedule()).toMatchObject({ lastSentAt: SUNDAY, nextSendAt: '2027-03-21T22:00:00.000Z' });
    expect(await schedule()).not.toHaveProperty('lastError');
  });

  test('Sundays at 01:00 in New York goes once on 7 November 2027', async () => {
    now = Date.parse('2027-11-03T12:00Z');
    await scheduled({ hour: 1 });
    for (const time of ['05:00', '05:59', '06:00', '07:00']) {
      await tick(`2027-11-07T${time}Z`);
      expect(mailed()).toEqual([RIVERA]);
    }
  });

  test('goes once when four servers tick together', async () => {
    const servers = [server, ...(await Promise.all([1, 2, 3].map(() => anotherProcess())))];
    const emails = Array.from({ length: 8 }, (_, index) => `coach${index}@club.example`);
    for (const email of emails) await scheduled({ coaches: [{ email }] });
    await tick(SUNDAY, servers);
    await tick('2027-03-14T22:01Z', servers);
    expect(mailed()).toEqual(emails);
  });

  test('after downtime is only the latest, even with an older one waiting for a retry', async () => {
    await scheduled();
    smtp.refusals.set(RIVERA, 451);
    await tick(SUNDAY);
    smtp.refusals.clear();
    const restarted = await anotherProcess();
    for (const time of ['2027-04-06T09:00Z', '2027-04-06T09:01Z']) await tick(time, [restarted]);
    expect(subjects()).toEqual(['Sam’s soccer report, Mar 29 – Apr 4, 2027']);
  });

  test('is never one that was due before it was turned on, and turning it off ends the retries', async () => {
    const { put, schedule } = await scheduled();
    smtp.refusals.set(RIVERA, 451);
    await tick(SUNDAY);
    await put({ enabled: false });
    smtp.refusals.clear();
    await tick('2027-03-21T22:10Z');
    await put();
    await tick('2027-03-21T22:11Z');
    expect(mailed()).toEqual([]);
    expect(await schedule()).toMatchObject({ lastError: 'Email to Coach Rivera: The mail server is busy.' });
  });

  test('brings along a game that was logged after last week’s went out', async () => {
    const { family } = await scheduled();
    await tick(SUNDAY);
    await family.push(record('gameReview', { date: '2027-03-14', updatedAt: '2027-03-15T00:30:00Z' }));
    await tick('2027-03-21T22:00Z');
    expect(smtp.received[1]?.mail.text).toMatch(/Mar 14 – Mar 21[^]+vs Northside/);
  });

  test.each(['America/New_York', 'Europe/Copenhagen', 'Pacific/Kiritimati'])(
    'keeps 10 March in %s',
    async (timeZone) => {
      await scheduled({ timeZone, hour: 0 });
      await tick(SUNDAY);
      expect(smtp.received[0]?.mail.text).toMatch(/Mar 8 – Mar 14, 2027[^]+Easy Run: 30 min \(Mar 10,/);
    },
  );
});

describe('a failure', () => {
  test('stops nobody else, is retried if it may pass, and shows until that send succeeds', async () => {
    const { schedule, sendNow } = await scheduled({ coaches: [{}, { name: 'Coach Chen', email: CHEN, phone: PHONE }] });
    const refused = 'Email to Coach Rivera: The mail server refused that address.';
    smtp.refusals.set(RIVERA, 550);
    gateway.refusals.set(PHONE, 503);
    await tick(SUNDAY);
    expect((await schedule()).lastError).toBe(
      `${refused}\nText to Coach Chen: The text gateway is busy. Cleatbook will try again.`,
    );

    for (const { refusals } of [smtp, gateway]) refusals.clear();
    await tick('2027-03-14T22:01Z');
    expect([mailed(), gateway.received.length]).toEqual([[CHEN], 1]);
    expect((await schedule()).lastError).toBe(refused);

    expect(await sendNow()).toEqual({ queued: 3 });
    expect(await schedule()).not.toHaveProperty('lastError');
    expect(server.logs.join()).not.toMatch(/rivera|chen|5550123/i);
  });

  test('that does not pass is given up after eight tries', async () => {
    const { schedule } = await scheduled();
    smtp.refusals.set(RIVERA, 451);
    for (let tries = 0; tries < 8; tries++) await tick(new Date(Date.parse(SUNDAY) + tries * 43_200_000).toISOString());
    expect((await schedule()).lastError).toBe('Email to Coach Rivera: The mail server is busy.');
  });

  test('of a server in the middle of a send is reported, and not sent twice', async () => {
    const { schedule } = await scheduled();
    let release: (() => void) | undefined;
    const frozen = await anotherProcess({
      channels: { mail: { send: () => new Promise((resolve) => (release = resolve)) } },
    });
    const ticking = tick(SUNDAY, [frozen]);
    await expect.poll(() => release).toBeDefined();
    for (const time of ['2027-03-14T22:01Z', '2027-03-14T22:11Z']) await tick(time);
    const { lastError } = await schedule();
    release?.();
    await ticking;
    expect(lastError).toMatch(/may not have arrived\.$/);
    expect(mailed()).toEqual([]);
  });

  test('names a country that is not allowed, and the day’s cap', async () => {
    const { schedule, sendNow } = await scheduled({ coaches: [{ phone: '+4520123456' }] });
    for (let sends = 0; sends < 13; sends++) await sendNow();
    expect([mailed().length, gateway.received]).toEqual([12, []]);
    expect((await schedule()).lastError).toMatch(/Too many reports.+\n.+does not send texts to that country/);
  });
});

describe('a coach’s link', () => {
  test('asks on GET and acts on POST, for that family and address alone, and for good', async () => {
    const { family, contacts, put, sendNow } = await scheduled({ coaches: [{ phone: PHONE }] });
    await sendNow();
    const path = stopPath(smtp.received[0]!.mail.text);
    expect((await call(server.url, undefined, 'GET', path)).body).toContain('Stop These Reports?');
    expect(await sendNow()).toEqual({ queued: 2 });

    await call(server.url, undefined, 'POST', path);
    expect(await family.find('coachContact', contacts[0]!.id)).toMatchObject({
      emailStopped: true,
      phoneStopped: false,
    });
    expect(await sendNow()).toEqual({ queued: 1 });

    const again = record('coachContact', { email: 'RIVERA+again@club.example', emailStopped: false });
    await family.push(deletionOf(contacts[0]!, SUNDAY), again);
    await put({ recipientIds: [again.id] });
    expect(await sendNow()).toEqual({ queued: 0 });
    expect(await (await scheduled()).sendNow()).toEqual({ queued: 1 });
  });

  test.each([new URLSearchParams(), new FormData()])('takes a mail program’s one click (%#)', async (body) => {
    const { sendNow } = await scheduled();
    await sendNow();
    const headers = smtp.received[0]!.mail.headerLines.map(({ line }: { line: string }) => line).join('\n');
    expect(headers).toContain('List-Unsubscribe-Post: List-Unsubscribe=One-Click');
    body.set('List-Unsubscribe', 'One-Click');
    expect((await fetch(server.url + stopPath(headers), { method: 'POST', body })).status).toBe(200);
    await tick(SUNDAY);
    expect(mailed()).toEqual([RIVERA]);
  });

  test('that was cut short says so', async () => {
    expect(await call(server.url, undefined, 'POST', '/stop/abc')).toMatchObject({
      status: 404,
      body: expect.stringContaining('This Link Does Not Work'),
    });
  });
});
