import type { BrowserPhone } from '../support/browser-phone';
import { addMember } from '../support/client';
import { at, record } from '../support/records';
import { expect, test } from './fixtures';

/** A Monday morning in New York, two weeks before the clocks change. */
const MONDAY = { path: '/athletes/sam/schedule', time: '2027-03-01T14:00Z' };
const practices = () => record('eventSeries', { startDate: '2027-03-01' });
const rows = (phone: BrowserPhone) => phone.button(/^(Practice|Keepers) /);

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
    await expect(rows(phone)).toHaveText([/Tue, 17:00 – 18:30/, /Thu, 17:00 – 18:30/]);
    await phone.tap('Next week');
  }
  await expect(phone.text('Repeating events show 12 weeks ahead.')).toBeVisible();
});

test('acceptance 4: deleting "this one" takes only that date, also when two parents do so offline', async ({
  server,
  family,
  openPhone,
}) => {
  await family.push(practices());
  const first = await openPhone({ as: family, ...MONDAY });
  const second = await openPhone({ as: await addMember(server, family, 'parent', 'Dana'), ...MONDAY });
  for (const phone of [first, second]) {
    await phone.setOffline(true);
    await phone.tap('List');
  }
  await first.tap(/^Practice Tue, Mar 2, /);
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

test('"all future" changes and deletes from that date on, and a delete can be undone', async ({
  family,
  openPhone,
}) => {
  await family.push(practices());
  const phone = await openPhone({ as: family, ...MONDAY });
  await phone.tap(/^Practice Thu/);
  await phone.fill({ Title: 'Keepers' });
  await phone.pickDateTime('Start time', '18:00');
  await phone.tap('Save event');
  await phone.tap('All future');
  await expect(phone.button(/^Practice Tue, 5:00/)).toBeVisible();
  await phone.tap('Next week');
  await phone.tap(/^Keepers Tue, 6:00\sPM – 7:30\sPM/);
  await phone.tap('Delete event');
  await phone.tap('All future');
  await expect(phone.text('No events this week')).toBeVisible();
  await phone.tap('Undo');
  await expect(rows(phone)).toHaveCount(2);
});

test('notes that another phone’s "all future" covered can be kept', async ({ family, openPhone }) => {
  const series = practices();
  const segment = (notes: string, stamp: number) =>
    record('eventSeries', { seriesId: series.id, startDate: '2027-03-04', notes, updatedAt: at(stamp) });
  await family.push(series, segment('Dana drives', 1), segment('Red kit', 2));
  const phone = await openPhone({ as: family, ...MONDAY });
  await phone.tap(/^Practice Thu.*Has another version/);
  await phone.tap('Keep both');
  await phone.tap('Save event');
  await phone.tap('All future');
  await expect(phone.button(/^Practice Thu.*Red kit Dana drives Repeats$/)).toBeVisible();
});

test('a game takes its opponent, a rest day needs no times, and the view turns to what was saved', async ({
  family,
  openPhone,
}) => {
  const phone = await openPhone({ as: family, ...MONDAY });
  await phone.tap('Add event');
  await phone.tap('Game');
  await phone.fill({ Opponent: 'Northside' });
  await phone.pickDateTime('Date', '2027-03-20');
  await phone.tap('Away');
  await phone.tap('Save event');
  await expect(phone.button(/^Game vs Northside Sat.*Away/)).toBeVisible();

  await phone.tap('Sunday, Mar 21: 0 events');
  await phone.tap('Add event');
  await phone.tap('Rest Day');
  await expect(phone.button(/^Start time/)).toHaveCount(0);
  await phone.tap('Save event');
  await expect(phone.button('Rest Day Sun, All day')).toBeVisible();

  await phone.tap('Back to today');
  await phone.tap('Skills');
  await phone.tap(/^Next event: Game vs Northside/);
  await expect(phone.role('heading', 'Mar 15 to 21')).toBeVisible();
  await phone.tap('Next week');
  await expect(phone.role('heading', 'Mar 22 to 28')).toBeVisible();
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
  await expect(phone.text(/^Reminders are off\. In your phone’s settings/)).toBeVisible();
  await phone.tap('Back');
  await expect(phone.role('radio', '1 hour')).toBeChecked();
});

test('a reminder set on another phone appears on time, and a tap opens its event', async ({ family, openPhone }) => {
  const phone = await openPhone({ as: family, ...MONDAY, permissions: ['notifications'] });
  const times = { start: '2027-03-01T17:00', end: '2027-03-01T18:00' };
  await family.push(record('event', { ...times, opponent: 'Northside', location: 'Field 3', reminderMinutes: 60 }));
  await expect.poll(() => phone.page.evaluate(() => localStorage.getItem('reminders') ?? '')).toContain('Northside');
  await phone.page.clock.fastForward('07:00:00');
  await expect(phone.role('heading', 'Sam: Game vs Northside')).toBeVisible();
  await expect(phone.text(/^Today at 5:00\sPM, Field 3/)).toBeVisible();
  await phone.tap('Open');
  await expect(phone.field('Opponent')).toHaveValue('Northside');
});
