import { createSmtpChannel } from '@cleatbook/server/messages/smtp';
import { afterAll, expect, test } from 'vitest';
import { getFreePorts } from './daemon';
import { ACKNOWLEDGE_DELAY_SECONDS, startExim } from './exim';

const exim = await startExim();
afterAll(() => exim.stop());

function sendMail(url: string, { to = 'coach@club.example', subject = 'Report' } = {}) {
  return createSmtpChannel(url, 'reports@club.example').send({ to, subject, text: 'Zoë juggled 23.' });
}

test.each(['smtp', 'smtps'])('a loopback server that needs TLS before a login delivers over %s', async (protocol) => {
  await sendMail(exim.getUrl({ protocol }), { subject: protocol });
  await expect.poll(exim.listSubjects).toContain(protocol);
});

test('another machine with a trusted certificate delivers', async () => {
  const trust = new URLSearchParams({ 'tls.ca': exim.certificate, 'tls.servername': 'mail.club.example' });
  await sendMail(`${exim.getUrl({ host: '127.0.0.2' })}?${trust}`, { subject: 'Trusted' });
  await expect.poll(exim.listSubjects).toContain('Trusted');
});

test(`an acknowledgement after ${ACKNOWLEDGE_DELAY_SECONDS} seconds counts as sent`, async () => {
  await sendMail(exim.getUrl(), { to: 'slow@club.example', subject: 'Slow' });
  await expect.poll(exim.listSubjects).toContain('Slow');
});

test.each([
  ['The mail server needs a login from this server.', { password: '' }, 'coach@club.example'],
  ['The mail server refused this server’s login.', { password: 'wrong' }, 'coach@club.example'],
  ['The mail server refused that address.', {}, 'unknown@club.example'],
  ['The mail server does not pass on mail from this server.', {}, 'coach@other.example'],
])('a rejection reads "%s"', async (message, login, to) => {
  await expect(sendMail(exim.getUrl(login), { to })).rejects.toMatchObject({ message, kind: 'permanent' });
});

test('an unknown CA has its own log code', async () => {
  await expect(sendMail(exim.getUrl({ host: '127.0.0.2' }))).rejects.toMatchObject({
    kind: 'transient',
    cause: { code: 'DEPTH_ZERO_SELF_SIGNED_CERT' },
  });
});

test('a closed port has its own log code', async () => {
  const [closedPort] = await getFreePorts(1);
  await expect(sendMail(`smtp://127.0.0.1:${closedPort}`)).rejects.toMatchObject({
    kind: 'transient',
    cause: { code: 'ECONNREFUSED' },
  });
});
