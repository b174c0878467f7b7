import { createKannelChannel } from '@cleatbook/server/messages/kannel';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { startKannel } from './kannel';

const TEXT = { to: '+12015550123', text: 'Sam juggled 23' };
const EXPECTED_PART = 'Cleatbook +12015550123 text Sam juggled 23';

let kannel;
beforeEach(async () => {
  kannel = await startKannel();
});
afterEach(() => kannel.stop());

test('a text reaches the carrier with the documented settings', async () => {
  const carrier = await kannel.connectCarrier();
  await createKannelChannel(kannel.url).send(TEXT);
  await expect.poll(carrier.listParts).toEqual([EXPECTED_PART]);
});

test('the longest text arrives in four parts', async () => {
  const carrier = await kannel.connectCarrier();
  await createKannelChannel(kannel.url).send({ ...TEXT, text: 'ë'.repeat(268) });
  await expect.poll(carrier.listParts).toHaveLength(4);
});

test('a queued text survives a restart of the gateway', async () => {
  await createKannelChannel(kannel.url).send(TEXT);
  await kannel.restart();
  const carrier = await kannel.connectCarrier();
  await expect.poll(carrier.listParts).toEqual([EXPECTED_PART]);
});

test('a timeout at a paused gateway is unconfirmed', async () => {
  kannel.pause();
  await expect(createKannelChannel(kannel.url, 300).send(TEXT)).rejects.toMatchObject({ kind: 'unconfirmed' });
});

test('a gateway that is paused for 17 seconds delivers the text once', async () => {
  const carrier = await kannel.connectCarrier();
  kannel.pause();
  setTimeout(kannel.resume, 17_000);
  await createKannelChannel(kannel.url).send(TEXT);
  await expect.poll(carrier.listParts).toEqual([EXPECTED_PART]);
});

test('a number without a route is not reported as a refused login', async () => {
  const sending = createKannelChannel(kannel.url).send({ ...TEXT, to: '+4520123456' });
  await expect(sending).rejects.toThrow('The text gateway has no route to that number.');
});

test('a missing sender is named', async () => {
  const sending = createKannelChannel(kannel.url.replace('&from=Cleatbook', '')).send(TEXT);
  await expect(sending).rejects.toThrow('The text gateway has no sender set for this server.');
});

test('a wrong password is reported as a refused login', async () => {
  const sending = createKannelChannel(kannel.url.replace('password=p', 'password=wrong')).send(TEXT);
  await expect(sending).rejects.toThrow('The text gateway refused this server’s login.');
});
