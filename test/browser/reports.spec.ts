import { createProfileDocument } from '@cleatbook/domain/profile/profile-html';
import { createLongestProfile, createProfile } from '../support/profiles';
import { record } from '../support/records';
import { countEffort } from '../support/taps';
import { expect, test } from './fixtures';

const path = '/athletes/sam/reports';
const time = '2027-03-11T02:00Z';

test('acceptance 10: Share opens the share sheet with a report that has this week’s workout', async ({
  family,
  openPhone,
}) => {
  await family.push(record('workout', { notes: 'A private note' }));
  const phone = await openPhone({ as: family, path, time });
  await expect(phone.text('Easy Run')).toBeVisible();
  await phone.tap('Share');
  await expect(phone.role('dialog', 'Share')).toContainText('Easy Run, 30 min');
  await expect(phone.role('dialog', 'Share')).not.toContainText('A private note');
});

test('taps: coach: a report is in the mail composer, addressed to the coach, in 3', async ({ family, openPhone }) => {
  await family.push(record('athlete', { id: 'mia', name: 'Mia' }), record('workout'), record('coachContact'));
  const phone = await openPhone({ as: family, time });
  const effort = await countEffort(phone);
  for (const name of [/^Sam, Age/, 'Reports', 'Email Coach Rivera']) await phone.tap(name);
  await expect(phone.role('dialog', 'New Email')).toContainText(
    /To: rivera@club\.example.*Sam’s soccer report.*Easy Run/s,
  );
  expect(await effort()).toEqual({ taps: 3, typed: 0 });
});

test('a profile prints on one page whatever it holds', async ({ family, openPhone }) => {
  const phone = await openPhone({ as: family, path: '/player-profile?athleteId=sam', time });
  await phone.tap('Share as PDF');
  const [page] = await Promise.all([phone.page.waitForEvent('popup'), phone.tap('Open to Print')]);
  await expect(page.getByRole('main')).toContainText('Born 2013');
  const fontRules = (await page.locator('style').last().textContent())!;

  const profiles = [
    createProfile(),
    ...[0.15, 0.4, 1].map((share) => createLongestProfile('Lakeside Soccer Club summer showcase ', share)),
    createLongestProfile('MEMORIAL WOMEN '),
    createLongestProfile('東京サッカー'),
  ];
  for (const [index, profile] of profiles.entries()) {
    for (const paperSize of ['letter', 'a4'] as const) {
      await page.setContent(createProfileDocument(profile, paperSize).html);
      await page.addStyleTag({ content: fontRules });
      await page.evaluate('Promise.all([...document.fonts].map((font) => font.load()))');
      const file = await page.pdf({ preferCSSPageSize: true });
      expect(file.toString('latin1').match(/\/Type \/Page\b/g), `profile ${index} on ${paperSize}`).toHaveLength(1);
    }
  }
});
