import type { BrowserPhone } from '../support/browser-phone';
import { addMember } from '../support/client';
import { expect, test } from './fixtures';

async function expectCleared(phone: BrowserPhone, reason: string) {
  await expect(phone.text(reason)).toBeVisible();
  await expect(phone.button('Join family')).toBeVisible();
  expect(await phone.storage()).toBe('');
}

test('a second parent is invited by email and joins as a parent', async ({ server, family, openPhone }) => {
  const first = await openPhone({ as: family, path: '/settings' });
  await first.tap('Invite someone');
  await first.tap('Invite a parent');
  await expect(first.text('Invite code for a parent')).toBeVisible();
  await first.tap('Send by email or text');
  await first.fill({ 'Email or phone number': '(201) 555-0123' });
  await first.tap('Send invite');
  await expect(first.role('alert')).toContainText('does not send texts to that country');
  await first.fill({ 'Email or phone number': ' Jo@Example.com' });
  await first.tap('Send invite');
  await expect(first.text('The invite is on its way')).toBeVisible();

  const second = await openPhone({ path: '/join' });
  await second
    .field('Invite code')
    .first()
    .fill(server.mails.findLast(({ to }) => to === 'jo@example.com')!.text);
  await second.fill({ 'Your name': 'Jo' });
  await second.tap('Join family');
  await second.tap('Settings');
  await expect(second.button('Jo Parent, this phone')).toBeVisible();
  await expect(first.page.getByTestId('invite-code')).toBeHidden();

  await first.tap('Close');
  await first.tap(/^Jo Parent/);
  await first.tap('Make an athlete');
  await first.tap('Change role');
  await expect(second.button('Jo Athlete, this phone')).toBeVisible();
  await expect(second.button(/^(Invite|Restore|Recovery|Time zone)|delete all/)).toHaveCount(0);
  await first.page.goto('/');
  await expect(first.text('The old key stopped working')).toBeVisible();
});

test('a removed member’s phone is out at once', async ({ server, family, openPhone }) => {
  const athlete = await openPhone({ as: await addMember(server, family, 'athlete') });
  const parent = await openPhone({ as: family, path: '/settings' });
  await parent.tap(/^Sam Athlete/);
  await parent.tap('Remove from family');
  await parent.tap('Remove member');
  await expectCleared(athlete, 'This phone is no longer in the family.');
  await expect(parent.button('Invite someone')).toBeVisible();
  await expect(parent.button(/^Sam Athlete/)).toBeHidden();
});

test('the recovery key brings a parent back, who removes the lost phone and makes a new key', async ({
  family,
  openPhone,
}) => {
  const lost = await openPhone({ as: family, path: '/recovery-key' });
  await lost.tap('Make new key');
  await lost.tap(/^Save key/);
  const note = await lost.text(/^Cleatbook recovery key/).innerText();
  await lost.tap('Done');
  await lost.tap('I saved it');

  const found = await openPhone();
  await found.tap('Lost phone');
  await found.fill({ 'Recovery key': note });
  await found.tap('Get back in');
  await found.tap('Alex');
  await found.tap('Open Remove lost phone');
  await found.tap(/^Remove Phone, synced/);
  await found.tap('Remove phone');
  await found.tap('Back');
  await expectCleared(lost, 'This phone is no longer in the family.');
  await found.tap(/^Save recovery key, The old key stopped working/);
  await found.tap('Open Save recovery key');
  await found.tap('Make new key');
  expect(note).not.toContain(await found.page.getByTestId('recovery-key').innerText());
  await found.tap('I saved it');
  await expect(found.text('Save recovery key')).toBeHidden();
});

test('deleting the family by its name clears every phone', async ({ server, family, openPhone }) => {
  const athlete = await openPhone({ as: await addMember(server, family, 'athlete') });
  const parent = await openPhone({ as: family, path: '/settings' });
  await parent.tap('Leave family / delete all data');
  await parent.tap('Delete all data');
  await parent.fill({ 'Family name': 'Oka' });
  await parent.tap('Delete forever');
  await expect(parent.role('alert')).toHaveText('Type “Okafor” to show that you mean it.');
  await parent.fill({ 'Family name': 'okafor ' });
  await parent.tap('Delete forever');
  for (const phone of [parent, athlete]) await expectCleared(phone, 'This family has been deleted.');
});
