import { startGateway, UNACKNOWLEDGED_NUMBER } from '@cleatbook/test/support/gateway';
import { startServer } from '@cleatbook/test/support/server';
import { startSmtp, UNACKNOWLEDGED_ADDRESS } from '@cleatbook/test/support/smtp';
import { afterAll, expect, test } from 'vitest';
import { readSettings } from '../settings';
import { createChannels } from './create-channels';
import { createKannelChannel } from './kannel';
import { createOutgoing } from './outgoing';
import { createSmtpChannel } from './smtp';

const [server, smtp, gateway] = await Promise.all([startServer(), startSmtp(), startGateway()]);
afterAll(() => Promise.all([server.stop(), smtp.stop(), gateway.stop()]));

const ENVIRONMENT = {
  DATABASE_URL: server.database.url,
  PUBLIC_URL: 'https://cleatbook.test',
  SMTP_URL: smtp.url,
  MAIL_FROM: 'Cleatbook <hello@cleatbook.test>',
  SMS_GATEWAY_URL: gateway.url,
  SMS_COUNTRIES: 'us, dk',
};

function createTestOutgoing(environment = {}, { context } = server) {
  const settings = readSettings({ ...ENVIRONMENT, ...environment });
  return createOutgoing({ ...context, settings, channels: createChannels(settings) }, 'report');
}
const mailTo = (to: string) => ({ to, subject: 'Zoë\r\nBcc: x@example.com', text: '★ 4', html: '<b>★ 4</b>' });
const TEXT = { to: '+12015550123', text: 'Zoë: 4★ & 100% +1' };

test('a mail reaches one mailbox whole, with one-click unsubscribe', async () => {
  const unsubscribeUrl = `https://cleatbook.test/stop/${'x'.repeat(120)}`;
  await createTestOutgoing().mail('a', { ...mailTo('kim@example.com'), unsubscribeUrl });
  const { recipients, mail } = smtp.received.at(-1)!;
  expect(recipients).toEqual(['kim@example.com']);
  expect(mail).toMatchObject({ text: '★ 4', html: '<b>★ 4</b>', from: { value: [{ name: 'Cleatbook' }] } });
  expect(mail.headers.has('bcc')).toBe(false);
  expect(mail.headers.get('list')).toEqual({
    unsubscribe: { url: unsubscribeUrl },
    'unsubscribe-post': { name: 'List-Unsubscribe=One-Click' },
  });
});

test.each([TEXT.text, 'Søren: 4/5 é'])('the text "%s" arrives as written', async (text) => {
  await createTestOutgoing().text('a', { ...TEXT, text });
  expect(gateway.received.at(-1)).toEqual({ ...TEXT, text });
});

test.each([
  [{ SMTP_URL: '' }, 0, 'This server is not set up to send email.', 'permanent'],
  [{ SMTP_URL: smtp.url.replace('secret', 'x') }, 0, 'The mail server refused this server’s login.', 'permanent'],
  [{}, 550, 'The mail server refused that address.', 'permanent'],
  [{}, 451, 'The mail server is busy.', 'transient'],
])('mail failure %#', async (environment, code, message, kind) => {
  smtp.refusals.set('lee@example.com', code);
  await expect(createTestOutgoing(environment).mail('b', mailTo('lee@example.com'))).rejects.toMatchObject({
    message,
    kind,
  });
  expect(server.logs.join()).not.toContain('lee@');
});

test.each([
  [{ SMS_GATEWAY_URL: '' }, {}, 'This server is not set up to send texts.'],
  [{ SMS_COUNTRIES: '' }, {}, 'This server does not send texts to that country.'],
  [{}, { to: '+18765550123' }, 'This server does not send texts to that country.'],
  [{}, { text: 'a'.repeat(613) }, 'The message is too long for a text.'],
  [{ SMS_GATEWAY_URL: `${gateway.url}x` }, {}, 'The text gateway refused this server’s login.'],
])('text failure %#', async (environment, change, message) => {
  await expect(createTestOutgoing(environment).text('b', { ...TEXT, ...change })).rejects.toMatchObject({
    message,
    kind: 'permanent',
  });
});

test('a timeout after a mail was transmitted is unconfirmed', async () => {
  const channel = createSmtpChannel(smtp.url, ENVIRONMENT.MAIL_FROM, 2000);
  await expect(channel.send(mailTo(UNACKNOWLEDGED_ADDRESS))).rejects.toMatchObject({ kind: 'unconfirmed' });
});

test('a timeout after a text was transmitted is unconfirmed', async () => {
  const channel = createKannelChannel(gateway.url, 100);
  await expect(channel.send({ ...TEXT, to: UNACKNOWLEDGED_NUMBER })).rejects.toMatchObject({ kind: 'unconfirmed' });
});

test('a shutdown stops waiting for a silent mail server or gateway', async () => {
  const stoppingServer = await startServer({ database: server.database, limits: { shutdownTimeoutMs: 0 } });
  const outgoing = createTestOutgoing({}, stoppingServer);
  const countReceived = () => smtp.received.length + gateway.received.length;
  const expectedCount = countReceived() + 2;
  const results = Promise.allSettled([
    outgoing.mail('d', mailTo(UNACKNOWLEDGED_ADDRESS)),
    outgoing.text('d', { ...TEXT, to: UNACKNOWLEDGED_NUMBER }),
  ]);
  await expect.poll(countReceived).toBe(expectedCount);
  await stoppingServer.stop();
  expect(await results).toMatchObject([{ reason: { kind: 'unconfirmed' } }, { reason: { kind: 'unconfirmed' } }]);
});

test('a message that was aborted before it was transmitted can be retried', async () => {
  const { mail, sms } = createChannels(readSettings(ENVIRONMENT));
  const signal = AbortSignal.abort();
  const results = await Promise.allSettled([mail!.send(mailTo('pat@example.com'), signal), sms!.send(TEXT, signal)]);
  expect(results).toMatchObject([{ reason: { kind: 'transient' } }, { reason: { kind: 'transient' } }]);
});

test('an outage uses up no cap, and a tag or a capital does not get round one', async () => {
  const outgoing = createTestOutgoing();
  gateway.refusals.set(TEXT.to, 503);
  for (let tries = 0; tries < 15; tries++)
    await expect(outgoing.text('c', TEXT)).rejects.toMatchObject({ kind: 'transient' });
  const sends = Array.from({ length: 15 }, (_, tag) => outgoing.mail('c', mailTo(`Pat+${tag}@example.com`)));
  expect((await Promise.allSettled(sends)).filter(({ status }) => status === 'fulfilled')).toHaveLength(12);
});

test.each([
  [{ MAIL_FROM: '' }, 'MAIL_FROM must be set when SMTP_URL is.'],
  [{ PUBLIC_URL: '', SMTP_URL: '' }, 'PUBLIC_URL must be set when SMS_GATEWAY_URL is.'],
  [{ SMS_COUNTRIES: 'US,UK' }, 'SMS_COUNTRIES must be two-letter country codes, like US,CA,GB.'],
])('the settings %j are refused at start', (environment, message) => {
  expect(() => createTestOutgoing(environment)).toThrow(message);
});
