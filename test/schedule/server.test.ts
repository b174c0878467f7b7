import { expect, onTestFinished, test } from 'vitest';
import { createFamily } from '../support/client';
import { startServer } from '../support/server';
import { startPhone, toMarchDay } from './offline-phone';

test('an edited series shows the same after a round trip through the server', async () => {
  const server = await startServer();
  onTestFinished(() => server.stop());
  const family = await createFamily(server);
  const phone = await startPhone();
  phone.edit(30, 'thisOne', { date: toMarchDay(6), startTime: '09:00', endTime: '10:00' });
  phone.edit(4, 'thisOne', { date: toMarchDay(27), allDay: true });
  phone.edit(9, 'thisOne', { location: 'Gym' });
  phone.edit(9, 'allFuture', { date: toMarchDay(10), location: 'North field' });
  phone.edit(11, 'allFuture', { date: toMarchDay(18) });
  phone.remove(25, 'thisOne');

  await family.push(...phone.recordStore.recordSet.listStored());
  const otherPhone = await startPhone((await family.pull()).records);
  expect(otherPhone.listSchedule()).toEqual(phone.listSchedule());
});
