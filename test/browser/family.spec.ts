import type { BrowserPhone } from '../support/browser-phone';
import { addMember } from '../support/client';
import { expect, test } from './fixtures';

async function expectCleared(phone: BrowserPhone, reason: string) {
  await expect(phone.text(reason)).toBeVisible();
  await expect(phone.button('Join Family')).toBeVisible();
  expect(await phone.storage()).toBe('');
}

test('a second parent is invited by email and joins as a parent', async ({ server, family, openPhone }) => {
  const first = await openPhone({ as: family, path: '/settings' });
  await first.tap('Invite a Parent');
  await expect(first.text('Invite code for a parent')).toBeVisible();
  await first.tap('Send by Email or Text');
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
  await second.tap('Join Family');
  await second.tap('Settings');
  await expect(second.button('Jo Parent · This phone')).toBeVisible();
  await expect(first.page.getByTestId('invite-code')).toBeHidden();

  await first.tap('Jo Parent');
  await first.tap('Make an Athlete');
  await expect(second.button('Jo Athlete · This phone')).toBeVisible();
  await expect(second.button(/^(Invite|Restore|Recovery|Delete|Alex)/)).toHaveCount(0);
  await expect(first.text('Your family needs a new recovery key.')).toBeVisible();
});

test('a removed member’s phone is out at once', async ({ server, family, openPhone }) => {
  const athlete = await openPhone({ as: await addMember(server, family, 'athlete') });
  const parent = await openPhone({ as: family, path: '/settings' });
  await parent.tap('Sam Athlete');
  await parent.tap('Remove from Family');
  await parent.tap('Remove');
  await expectCleared(athlete, 'This phone is no longer in the family.');
  await expect(parent.button('Sam Athlete')).toBeHidden();
});

test('the recovery key brings a parent back, who removes the lost phone and makes a new key', async ({ openPhone }) => {
  const lost = await openPhone({ path: '/create' });
  await lost.fill({ 'Family name': 'Okafor', 'Your name': 'Alex' });
  await lost.tap('Create Family');
  await lost.tap('Save Key');
  const note = await lost.text(/^Cleatbook recovery key/).innerText();
  await lost.tap('Done');

  const found = await openPhone();
  await found.tap('Lost your phone?');
  await found.fill({ 'Recovery key': note, 'Your name': 'Alex' });
  await found.tap('Get Back In');
  await found.tap('Remove Alex’s Phone');
  await found.tap('Remove');
  await expectCleared(lost, 'This phone is no longer in the family.');
  await found.tap('Make One');
  await found.tap('Make New Key');
  expect(note).not.toContain(await found.page.getByTestId('recovery-key').innerText());
  await found.tap('I Saved It');
  await expect(found.button('Make One')).toBeHidden();
});

test('sync off keeps the queue, and leaving warns of it and needs the server', async ({
  server,
  family,
  openPhone,
}) => {
  const phone = await openPhone({ as: await addMember(server, family, 'athlete'), path: '/settings' });
  await phone.tap('Cloud Sync');
  await phone.tap('mi');
  await phone.tap(/^Time Zone/);
  await phone.tap(/^Time zone: /);
  await phone.fill({ Search: 'cope' });
  await phone.tap(/^Copenhagen/);
  await phone.tap('Save family');
  expect(await family.find('family', family.familyId)).toMatchObject({ unit: 'km' });

  await phone.setOffline(true);
  await phone.tap('Leave Family');
  await expect(phone.text(/^1 change has not synced and will be lost/)).toBeVisible();
  await phone.tap('Leave');
  await expect(phone.text(/^Can’t reach the server/)).toBeVisible();
  await phone.setOffline(false);
  await phone.tap('Cloud Sync');
  await expect
    .poll(() => family.find('family', family.familyId))
    .toMatchObject({ unit: 'mi', timeZone: 'Europe/Copenhagen' });
  await phone.tap('Leave Family');
  await phone.tap('Leave');
  await expectCleared(phone, 'This phone is no longer in the family.');
});

test('the only parent cannot leave, and deleting by name clears every phone', async ({ server, family, openPhone }) => {
  const athlete = await openPhone({ as: await addMember(server, family, 'athlete') });
  const parent = await openPhone({ as: family, path: '/settings' });
  await parent.tap('Leave Family');
  await expect(parent.text('You’re the Only Parent')).toBeVisible();
  await parent.tap('OK');
  await parent.tap('Delete All Data');
  await parent.fill({ 'Family name': 'Oka' });
  await parent.tap('Delete forever');
  await expect(parent.role('alert')).toHaveText('Type “Okafor” to show that you mean it.');
  await parent.fill({ 'Family name': 'okafor ' });
  await parent.tap('Delete forever');
  for (const phone of [parent, athlete]) await expectCleared(phone, 'This family has been deleted.');
});
