import { expect, test } from 'vitest';
import { SendFailure } from './channels';
import { waitForDelivery } from './delivery';

test('a send that outlasts the wait is unconfirmed', async () => {
  expect(await waitForDelivery(new Promise(() => undefined), 1)).toBe(false);
});

test('a refused send rejects', async () => {
  const sending = Promise.reject(new SendFailure('Refused.', 'permanent'));
  await expect(waitForDelivery(sending)).rejects.toThrow('Refused.');
});
