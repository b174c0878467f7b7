import type { BrowserPhone } from '../support/browser-phone';
import { addMember } from '../support/client';
import { record } from '../support/records';
import { expect, test } from './fixtures';

/** A Monday morning in New York, two weeks before the clocks change. */
const MONDAY = { path: '/athletes/sam/schedule', time: '2027-03-01T14:00Z' };
const PRACTICES = record('eventSeries', { startDate: '2027-03-01' });
const getRows = (phone: BrowserPhone) => phone.button(/^Practice .*17:00 – 18:30/);

test('acceptance 3: a practice on Tuesdays and Thursdays shows twice a week for 12 weeks', async ({
  family,
  openPhone,
}) => {
  const phone = await openPhone({ as: family, ...MONDAY, locale: 'en-GB' });
  await expect(phone.text('No events this week')).toBeVisible();
  await phone.tap('Add event');
  await phone.pickDateTime('Start time', '17:00');
  await phone.pickDateTime('End time', '16:00');
  await phone.tap('Repeat');
  await phone.tap('Save event');
  await expect(phone.role('alert')).toHaveText(['End time must be after start time.', 'Pick at least one day.']);
  await phone.pickDateTime('End time', '18:30');
  await phone.tap('Tuesday');
  await phone.tap('Thursday');
  await phone.tap('Save event');

  await expect(phone.button('Next event: Practice, Tomorrow, 17:00')).toBeVisible();
  for (let week = 1; week <= 12; week++) {
    await expect(getRows(phone)).toHaveText([/^Tue17:00/, /^Thu17:00/]);
    await phone.tap('Next week');
  }
  await expect(phone.text('Repeating events show 12 weeks ahead.')).toBeVisible();
  await expect(getRows(phone)).toHaveCount(0);
});

test('acceptance 4: deleting "this one" takes only that date, also when two parents do so offline', async ({
  server,
  family,
  openPhone,
}) => {
  await family.push(PRACTICES);
  const first = await openPhone({ as: family, ...MONDAY });
  const second = await openPhone({ as: await addMember(server, family, 'parent', 'Dana'), ...MONDAY });
  for (const phone of [first, second]) {
    await phone.setOffline(true);
    await phone.tap('List');
  }
  await first.tap(/^Practice Tue, Mar 2, /);
  await first.tap('Edit event');
  await first.tap('Delete event');
  await first.tap('This one');
  await expect(first.button(/^Practice Tue, Mar 9, /)).toBeVisible();
  await expect(first.button(/^Practice Thu, Mar 4, /)).toBeVisible();
  await expect(first.button(/^Practice Tue, Mar 2, /)).toHaveCount(0);

  await second.swipeLeft(second.button(/^Practice Thu, Mar 4, /));
  await second.tap('Delete Practice');
  await second.tap('This one');
  for (const phone of [first, second]) {
    await phone.page.clock.fastForward(7000);
    await phone.setOffline(false);
  }
  for (const phone of [first, second])
    await expect(phone.button(/^Next event: Practice, Tue, Mar 9, 5:00\sPM/)).toBeVisible();
});

test('acceptance 11: with notifications denied, a reminder says that reminders are off and links to Settings', async ({
  family,
  openPhone,
}) => {
  const phone = await openPhone({ as: family, ...MONDAY, permissions: [] });
  await phone.tap('Add event');
  await phone.tap('1 hour');
  await expect(phone.text('Reminders are off on this phone.')).toBeVisible();
  await phone.tap('Settings');
  await expect(phone.role('heading', 'Phone Settings')).toBeVisible();
});
