import { SendFailure } from '@cleatbook/server/messages/channels';
import type { BrowserPhone } from '../support/browser-phone';
import { addMember } from '../support/client';
import { record } from '../support/records';
import { countEffort } from '../support/taps';
import { expect, test } from './fixtures';

const path = '/athletes/sam/reports';
const time = '2027-03-11T02:00Z';
const coach = record('coachContact', { id: 'rivera', phone: '+12015550123' });
const schedule = record('reportSchedule', { enabled: true, recipientIds: ['rivera'] });
const mailOnly = { ...coach, phone: null };

async function printed(phone: BrowserPhone) {
  const [page] = await Promise.all([phone.page.waitForEvent('popup'), phone.tap('Open to Print')]);
  const text = await page.getByRole('main').innerText();
  const file = await page.pdf({ format: 'Letter' });
  await page.close();
  return { text, pages: file.toString('latin1').match(/\/Type \/Page\b/g)?.length };
}

test('acceptance 10: Share opens the share sheet with a report that has this week’s workout', async ({
  family,
  openPhone,
}) => {
  await family.push(record('workout', { notes: 'A private note' }));
  // It is 10 March in the one and 11 March in the other.
  for (const timezoneId of ['America/New_York', 'Europe/Copenhagen']) {
    const phone = await openPhone({ as: family, path, time, timezoneId });
    await expect(phone.text('Mar 10, cardio')).toBeVisible();
    await phone.tap('Share');
    await expect(phone.role('dialog', 'Share')).toContainText('Easy Run: 30 min (Mar 10, cardio)');
    await expect(phone.role('dialog', 'Share')).not.toContainText('A private note');
  }
});

test('taps: coach: a report is in the mail composer, addressed to the coach, in 3', async ({ family, openPhone }) => {
  await family.push(record('athlete', { id: 'mia', name: 'Mia' }), record('workout'), coach);
  const phone = await openPhone({ as: family, time });
  const effort = await countEffort(phone);
  for (const name of [/^Sam, Age/, 'Reports', 'Email Coach Rivera']) await phone.tap(name);
  await expect(phone.role('dialog', 'New Email')).toContainText(
    /To: rivera@club\.example.*Sam’s soccer report.*Easy Run/s,
  );
  expect(await effort()).toEqual({ taps: 3, typed: 0 });

  await phone.tap('Done');
  await phone.tap('Text Coach Rivera');
  await expect(phone.role('dialog', 'New Text')).toContainText(/To: \+12015550123.*Easy Run/s);
});

test('the athlete and the range are picked', async ({ family, openPhone }) => {
  await family.push(
    record('athlete', { id: 'mia', name: 'Mia' }),
    record('workout', { date: '2027-02-20' }),
    record('workout', { athleteId: 'mia', title: 'Ladder Drills' }),
  );
  const phone = await openPhone({ as: family, path, time });
  await expect(phone.text('Nothing was logged on these days.')).toBeVisible();
  await phone.tap('30 days');
  await expect(phone.text('Easy Run')).toBeVisible();
  await phone.tap('Custom');
  await phone.pickDateTime('To', '2027-01-05');
  await expect(phone.button('From: Tue, Jan 5')).toBeVisible();
  await expect(phone.text('Easy Run')).toBeHidden();

  await phone.tap('7 days');
  await phone.tap('Mia');
  await expect(phone.button('Edit Mia')).toBeVisible();
  await expect(phone.text('Ladder Drills')).toBeVisible();
  await expect(phone.page).toHaveURL('/athletes/mia/reports');
  await phone.tap('Back');
  await expect(phone.button('Settings')).toBeVisible();
});

test('a coach is typed in, and auto-reports save by PUT, or by push after being offline', async ({
  family,
  openPhone,
}) => {
  const phone = await openPhone({ as: family, path });
  await phone.tap(/^Auto-report is off/);
  await phone.tap('Save settings');
  await expect(phone.role('alert')).toHaveText('Pick at least one coach.');
  await phone.tap('Add coach');
  await phone.fill({ Name: 'Coach Chen', Email: ' Chen@Club.example ', Phone: '555' });
  await phone.tap('Save coach');
  await expect(phone.role('alert')).toHaveText(/^Phone must/);
  await phone.fill({ Phone: '(201) 555-0123' });
  await phone.tap('Save coach');

  for (const name of ['Coach Chen', 'Friday', /^Hour: /, /^7:00\sPM$/]) await phone.tap(name);
  const [put] = await Promise.all([
    phone.page.waitForResponse((reply) => reply.request().method() === 'PUT'),
    phone.tap('Save settings'),
  ]);
  expect([new URL(put.url()).pathname, put.status()]).toEqual(['/report-schedules/sam', 200]);
  await expect(phone.button(/^Every Friday at 7:00\sPM To Coach Chen/)).toBeVisible();
  await expect(phone.text(/, 7:00\sPM$/)).toBeVisible();
  const sent = put.request().postDataJSON();
  expect(await family.find('reportSchedule', 'sam')).toMatchObject({ ...sent, weekday: 5, hour: 19 });
  expect(await family.find('coachContact', sent.recipientIds[0])).toMatchObject({
    email: 'chen@club.example',
    phone: '+12015550123',
  });

  await phone.setOffline(true);
  for (const name of [/^Every Friday/, 'Monday', 'Save settings', 'Send now']) await phone.tap(name);
  await expect(phone.text('Waiting to sync')).toBeVisible();
  await expect(phone.text(/^Your changes have not synced yet/)).toBeVisible();
  await phone.setOffline(false);
  await expect.poll(() => family.find('reportSchedule', 'sam')).toMatchObject({ weekday: 1, hour: 19 });
});

test('a failed send shows in Reports until one succeeds, and so does a coach who stops them', async ({
  server,
  family,
  openPhone,
}) => {
  await family.push(mailOnly, schedule);
  const phone = await openPhone({ as: family, path });
  const channel = server.context.channels.mail!;
  const { send } = channel;
  channel.send = () => {
    channel.send = send;
    throw new SendFailure('The mail server refused that address.', 'permanent');
  };
  await phone.tap('Send now');
  await expect(phone.role('alert')).toContainText('Email to Coach Rivera: The mail server refused that address.');
  await expect(phone.text('None yet')).toBeVisible();

  await family.call('POST', '/report-schedules/sam/send');
  await expect(phone.role('alert')).toBeHidden();
  await expect(phone.text('None yet')).toBeHidden();

  const inbox = await phone.page.context().newPage();
  await inbox.goto(server.url + new URL(server.mails.at(-1)!.unsubscribeUrl!).pathname);
  await inbox.getByRole('button', { name: 'Stop Reports' }).click();
  await expect(phone.text('Stopped the weekly emails')).toBeVisible();
  await expect(phone.text('No coach gets it now')).toBeVisible();
  await inbox.getByRole('button', { name: 'Get Them Again' }).click();
  await expect(phone.text('Stopped the weekly emails')).toBeHidden();
});

test('an athlete sees coaches and auto-reports, with no means to change them', async ({
  server,
  family,
  openPhone,
}) => {
  await family.push(mailOnly, schedule);
  const phone = await openPhone({ as: await addMember(server, family, 'athlete'), path });
  await expect(phone.text(/^Every Sunday/)).toBeVisible();
  await expect(phone.button('Email Coach Rivera')).toBeVisible();
  await expect(phone.button(/^(Add Coach|Coach Rivera|Every Sunday|Send Now)/)).toHaveCount(0);
});

test('the report and the profile are PDFs, and the profile is one page whatever it holds', async ({
  family,
  openPhone,
}) => {
  const wide = (length: number) => '⸻'.repeat(length);
  const skills = (await family.pullAll()).filter(({ recordType }) => recordType === 'skill');
  await family.push(
    record('athlete', {
      name: `Zoë ${wide(56)}`,
      position: wide(60),
      club: wide(120),
      jerseyNumber: 999,
      updatedAt: '2027-01-01T00:00:00Z',
    }),
    ...skills.flatMap(({ id }) => [
      record('skillRating', { skillId: id }),
      record('video', { highlight: true, title: wide(120), url: `https://video.example/${'w'.repeat(1900)}` }),
      record('event', { opponent: wide(120) }),
    ]),
    record('workout'),
  );
  const phone = await openPhone({ as: family, path, time });
  await phone.tap(/^This report/);
  expect((await printed(phone)).text).toContain('Easy Run');

  await phone.tap(/^Player profile/);
  await phone.tap('Share PDF');
  expect((await printed(phone)).text).not.toContain('3.0 of 5');
  await phone.tap('Include ratings');
  await phone.tap('Share PDF');
  expect(await printed(phone)).toEqual({ text: expect.stringMatching(/Zoë.*Born 2013.*#999.*3\.0 of 5/s), pages: 1 });
});
