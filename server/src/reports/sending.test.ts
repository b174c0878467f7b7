import { fitsInText } from '@cleatbook/domain/sms';
import { addMember, createFamily } from '@cleatbook/test/support/client';
import { at, record } from '@cleatbook/test/support/records';
import {
  CHEN,
  createScheduledFamily,
  gateway,
  listMailRecipients,
  listMailTexts,
  NEXT_SUNDAY,
  PHONE,
  RIVERA,
  runTick,
  SCHEDULE_PATH,
  server,
  setTime,
  setUpReportServer,
  smtp,
  startSecondServer,
  SUNDAY,
} from '@cleatbook/test/support/report-server';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { SendFailure } from '../messages/channels';

setUpReportServer();

describe('settings', () => {
  test('lose to a newer stamp, as in a push', async () => {
    const { putSettings, readSchedule } = await createScheduledFamily();
    await putSettings({ hour: 7, updatedAt: at(0) });
    expect(await readSchedule()).toMatchObject({ hour: 18, nextSendAt: SUNDAY });
  });

  test('without a stamp win over any other', async () => {
    const { putSettings, readSchedule } = await createScheduledFamily();
    await putSettings({ hour: 8, updatedAt: '2030-01-01T00:00:00Z' });
    await putSettings({ hour: 9 });
    expect(await readSchedule()).toMatchObject({ hour: 9 });
  });

  test('cannot set the server’s fields', async () => {
    const { putSettings, readSchedule } = await createScheduledFamily();
    await putSettings({ lastSentAt: SUNDAY, nextSendAt: at(0), replyTo: CHEN, confirmedReplyTo: CHEN });
    const { nextSendAt, lastSentAt, confirmedReplyTo } = await readSchedule();
    expect({ nextSendAt, lastSentAt, confirmedReplyTo }).toEqual({ nextSendAt: SUNDAY });
  });

  test('keep an optional value that a PUT omits', async () => {
    const { putSettings, readSchedule } = await createScheduledFamily();
    await putSettings({ signature: 'Alex Okafor' });
    await putSettings({ hour: 9 });
    expect(await readSchedule()).toMatchObject({ hour: 9, signature: 'Alex Okafor' });
  });

  test('are refused with a reason when they are wrong, or not a parent’s', async () => {
    const { family, putSettings } = await createScheduledFamily();
    const athlete = await addMember(server, family, 'athlete');
    const stranger = await createFamily(server);
    const replies = await Promise.all([
      putSettings({ hour: 24 }),
      putSettings({ recipientIds: Array(11).fill('coach') }),
      family.call('POST', `${SCHEDULE_PATH}/send`, { day: '2027-03-20' }),
      athlete.call('PUT', SCHEDULE_PATH, record('reportSchedule')),
      athlete.call('POST', `${SCHEDULE_PATH}/send`),
      stranger.call('PUT', SCHEDULE_PATH, record('reportSchedule')),
      stranger.call('POST', `${SCHEDULE_PATH}/send`),
    ]);
    expect(replies.map(({ status }) => status)).toEqual([400, 400, 400, 403, 403, 404, 404]);
    expect(replies[1]?.body.message).toBe('A report can go to up to 10 coaches.');
  });

  test('follow the family to another time zone', async () => {
    const { family, readSchedule } = await createScheduledFamily();
    await family.push(record('family', { id: family.familyId, timeZone: 'Europe/Copenhagen', updatedAt: SUNDAY }));
    expect(await readSchedule()).toMatchObject({ nextSendAt: '2027-03-14T17:00:00.000Z' });
  });
});

describe('the weekly report', () => {
  test('goes at its hour, once to each address that there is', async () => {
    const { readSchedule } = await createScheduledFamily({
      coaches: [{ phone: '+1 (201) 555-0123' }, { email: null }, { email: ' Rivera@Club.example' }],
    });
    await runTick('2027-03-14T21:59Z');
    expect(listMailRecipients()).toEqual([]);
    for (const time of [SUNDAY, '2027-03-14T21:30Z', SUNDAY, '2027-03-14T23:00Z']) await runTick(time);

    expect(listMailRecipients()).toEqual([RIVERA]);
    expect(gateway.received).toEqual([{ to: PHONE, text: expect.toSatisfy(fitsInText) }]);
    const { text, html } = smtp.received[0]!.mail;
    for (const part of [text, html, gateway.received[0]!.text])
      expect(part).toMatch(/Easy Run[^]+From Alex[^]+cleatbook\.test\/stop\//);
    expect(await readSchedule()).toMatchObject({ lastSentAt: SUNDAY, nextSendAt: NEXT_SUNDAY });
    expect(await readSchedule()).not.toHaveProperty('lastError');
  });

  test('Sundays at 01:00 in New York goes once on 7 November 2027', async () => {
    setTime('2027-11-03T12:00Z');
    const { logWorkout } = await createScheduledFamily({ hour: 1 });
    for (const time of ['05:00', '05:59', '06:00', '07:00']) {
      await logWorkout('2027-11-03');
      await runTick(`2027-11-07T${time}Z`);
      expect(listMailRecipients()).toEqual([RIVERA]);
    }
  });

  test('goes once when four servers tick together', async () => {
    const servers = [server, ...(await Promise.all([1, 2, 3].map(() => startSecondServer())))];
    const emails = Array.from({ length: 8 }, (_, index) => `coach${index}@club.example`);
    for (const email of emails) await createScheduledFamily({ coaches: [{ email }] });
    await runTick(SUNDAY, servers);
    await runTick('2027-03-14T22:01Z', servers);
    expect(listMailRecipients()).toEqual(emails);
  });

  test('does not go again when its hour is moved after the send', async () => {
    const { putSettings, logWorkout } = await createScheduledFamily();
    await runTick(SUNDAY);
    await logWorkout('2027-03-14');
    await putSettings({ hour: 20 });
    await runTick('2027-03-15T00:00Z');
    expect(listMailRecipients()).toEqual([RIVERA]);
  });

  test('after downtime is one report that covers the missed weeks', async () => {
    await createScheduledFamily();
    smtp.refusals.set(RIVERA, 451);
    await runTick(SUNDAY);
    smtp.refusals.clear();
    const restarted = await startSecondServer();
    for (const time of ['2027-03-30T09:00Z', '2027-03-30T09:01Z']) await runTick(time, [restarted]);
    expect(smtp.received.map(({ mail }) => mail.subject)).toEqual(['Sam’s soccer report, Mar 8 to 28, 2027']);
  });

  test('is not retried once it has been turned off', async () => {
    const { putSettings, readSchedule } = await createScheduledFamily();
    smtp.refusals.set(RIVERA, 451);
    await runTick(SUNDAY);
    await putSettings({ enabled: false });
    smtp.refusals.clear();
    await runTick('2027-03-21T22:10Z');
    await putSettings();
    await runTick('2027-03-21T22:11Z');
    expect(listMailRecipients()).toEqual([]);
    expect(await readSchedule()).toMatchObject({ lastError: 'Email to Coach Rivera: The mail server is busy.' });
  });

  test.each(['America/New_York', 'Europe/Copenhagen', 'Pacific/Kiritimati'])(
    'ends on Sunday in %s',
    async (timeZone) => {
      await createScheduledFamily({ timeZone, hour: 0 });
      await runTick(SUNDAY);
      expect(listMailTexts()[0]).toMatch(/Mar 8 to 14, 2027[^]+Easy Run, 30 min/);
    },
  );
});

describe('a failure', () => {
  const REFUSED = 'Email to Coach Rivera: The mail server refused that address.';
  const coaches = [{}, { name: 'Coach Chen', email: CHEN, phone: PHONE }];

  test('is retried only if it is transient', async () => {
    const { readSchedule } = await createScheduledFamily({ coaches });
    smtp.refusals.set(RIVERA, 550);
    gateway.refusals.set(PHONE, 503);
    await runTick(SUNDAY);
    expect((await readSchedule()).lastError).toBe(
      `${REFUSED}\nText to Coach Chen: The text gateway is busy. Cleatbook will try again.`,
    );

    for (const { refusals } of [smtp, gateway]) refusals.clear();
    await runTick('2027-03-14T22:01Z');
    expect([listMailRecipients(), gateway.received.length]).toEqual([[CHEN], 1]);
    expect((await readSchedule()).lastError).toBe(REFUSED);
    expect(server.logs.join()).not.toMatch(/rivera|chen|5550123/i);
  });

  async function correctRefusedAddress() {
    const scheduled = await createScheduledFamily({ coaches });
    smtp.refusals.set(RIVERA, 550);
    await runTick(SUNDAY);
    await scheduled.family.push({ ...scheduled.contacts[0], email: 'right@club.example', updatedAt: SUNDAY });
    return scheduled;
  }

  test('is cleared when the address is corrected', async () => {
    const { readSchedule } = await correctRefusedAddress();
    expect(await readSchedule()).not.toHaveProperty('lastError');
  });

  test('is made good by Send now, with no second copy for the others', async () => {
    const { sendNow } = await correctRefusedAddress();
    expect(await sendNow()).toEqual({ queued: 1 });
    expect(listMailRecipients()).toEqual([CHEN, 'right@club.example']);
  });

  test('that the mail server never reported is made good at the corrected address', async () => {
    const { family, contacts, sendNow } = await createScheduledFamily({ coaches });
    await runTick(SUNDAY);
    setTime('2027-03-18T12:00Z');
    await family.push({ ...contacts[0], email: 'right@club.example', updatedAt: SUNDAY });
    await sendNow();
    expect(listMailRecipients()).toEqual([CHEN, 'right@club.example', RIVERA]);
  });

  test('that lasts is given up after eight tries', async () => {
    const { readSchedule } = await createScheduledFamily();
    smtp.refusals.set(RIVERA, 451);
    for (let attempt = 0; attempt < 8; attempt++)
      await runTick(new Date(Date.parse(SUNDAY) + attempt * 43_200_000).toISOString());
    expect((await readSchedule()).lastError).toBe('Email to Coach Rivera: The mail server is busy.');
  });

  test('that may have delivered the report is never retried', async () => {
    await createScheduledFamily();
    const send = vi.fn(() => Promise.reject(new SendFailure('It may not have arrived.', 'unconfirmed')));
    const other = await startSecondServer({ channels: { mail: { send } } });
    for (const time of [SUNDAY, '2027-03-14T22:01Z', '2027-03-15T22:00Z', NEXT_SUNDAY]) await runTick(time, [other]);
    expect(send).toHaveBeenCalledOnce();
  });

  test('names a country that is not allowed', async () => {
    const { readSchedule, sendNow } = await createScheduledFamily({ coaches: [{ phone: '+4520123456' }] });
    await sendNow();
    expect((await readSchedule()).lastError).toMatch(/does not send texts to that country/);
  });

  test('names the day’s cap', async () => {
    const { readSchedule, sendNow, logWorkout } = await createScheduledFamily();
    for (let sendCount = 0; sendCount < 13; sendCount++) await logWorkout().then(() => sendNow());
    expect(listMailRecipients()).toHaveLength(12);
    expect((await readSchedule()).lastError).toMatch(/Too many reports/);
  });
});

test('a mail server that stalls every sender delays no other job', async () => {
  const coaches = Array.from({ length: 10 }, (_, index) => ({ email: `coach${index}@club.example` }));
  const { family } = await createScheduledFamily({ coaches });
  let release = () => {};
  const stall = new Promise<void>((resolve) => (release = resolve));
  const send = vi.fn(() => stall);
  const { jobs, context } = await startSecondServer({ channels: { mail: { send } } });
  onTestFinished(() => release());
  await jobs.start();
  await family.call('POST', `${SCHEDULE_PATH}/send`);
  await expect.poll(() => send.mock.calls.length).toBe(4);

  const { rows } = await context.pool.query(`select id from graphile_worker.add_job('refreshCalendars', $1)`, [
    { familyId: family.familyId },
  ]);
  const countWaiting = async () =>
    (await context.pool.query('select from graphile_worker.jobs where id = $1', [rows[0].id])).rowCount;
  await expect.poll(countWaiting).toBe(0);
});
