import { startOutbox } from '@cleatbook/dev/outbox';
import { expect, test } from 'vitest';

test('the dev outbox shows every message on a loopback page, as text', async () => {
  const { url, channels } = await startOutbox();
  await channels.mail?.send({ to: 'kim@example.com', subject: '<b>Zoë</b>', text: 'By mail', html: '"><script>' });
  await channels.sms?.send({ to: '+12015550123', text: 'By text' });
  const page = await (await fetch(url)).text();
  expect(new URL(url).hostname).toBe('127.0.0.1');
  expect(page).toMatch(/By text.*Zoë.*By mail/s);
  expect(page).not.toMatch(/<b>|<script>/);
});
